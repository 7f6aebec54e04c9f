import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { errorText, type ApiError } from '../api';
import { useCommon, useUiLanguage } from '../i18n';
import { tw } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useStrings } from './strings';
import { Text } from './Text';

export interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

export const Empty = ({ icon, title, hint, children }: EmptyProps): ReactElement => (
  <View style={tw`items-center gap-2 px-6 py-10`}>
    <View style={tw`mb-1 h-16 w-16 items-center justify-center rounded-full bg-tint`}>
      <Icon name={icon} size={28} color="price" />
    </View>
    <Text variant="cardTitle" style={tw`text-center`}>
      {title}
    </Text>
    {hint && (
      <Text color="muted" style={tw`text-center`}>
        {hint}
      </Text>
    )}
    {children}
  </View>
);

export function Skeleton({ rows = 4 }: { rows?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={useCommon()('loading')} style={tw`gap-3`}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={tw`flex-row items-center gap-3 rounded-2xl bg-white p-4`}>
          <View style={tw`h-10 w-10 rounded-xl bg-line`} />
          <View style={tw`flex-1 gap-2`}>
            <View style={tw`h-3.5 w-2/3 rounded bg-line`} />
            <View style={tw`h-3 w-2/5 rounded bg-chip`} />
          </View>
        </View>
      ))}
    </View>
  );
}

export interface QueryState {
  error?: unknown;
  refetch: () => unknown;
}

/** What stands in for a query with no answer yet: a skeleton, or why it failed and a retry. */
export function Pending({ query }: { query: QueryState }): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const language = useUiLanguage();
  if (!query.error) return <Skeleton />;
  const offline = (query.error as ApiError).kind === 'offline';
  return (
    <Empty
      icon={offline ? 'wifi-off' : 'alert-circle'}
      title={errorText(query.error, language)}
      hint={offline ? t('offlineHint') : undefined}
    >
      <Button compact variant="soft" label={common('retry')} onPress={query.refetch} />
    </Empty>
  );
}
