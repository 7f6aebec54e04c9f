import { DAY_MS, HOUR_MS, MINUTE_MS, type ReviewItem } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../shared/device';
import { tw } from '../../shared/theme';
import { Badge, Button, Card, Divider, Text } from '../../shared/ui';
import { KINDS } from './kinds';
import { useStrings } from './strings';
import { UserRow } from './UserRow';

const AGE_UNITS = [
  ['daysAgo', DAY_MS],
  ['hoursAgo', HOUR_MS],
  ['minutesAgo', MINUTE_MS],
] as const;

function Age({ ms }: { ms: number }): ReactElement {
  const t = useStrings();
  const unit = AGE_UNITS.find(([, length]) => ms >= length);
  return (
    <Text variant="caption" color="muted">
      {unit ? t(unit[0], { count: Math.floor(ms / unit[1]) }) : t('justNow')}
    </Text>
  );
}

interface Props {
  item: ReviewItem;
  busy: boolean;
  onApprove: () => unknown;
  onReject: () => unknown;
}

export function ReviewCard({ item, busy, onApprove, onReject }: Props): ReactElement {
  const t = useStrings();
  const offline = useIsOffline();
  const { tone, Details } = KINDS[item.kind];
  return (
    <Card>
      <View style={tw`flex-row items-center justify-between gap-2`}>
        <Badge label={t(item.kind)} tone={tone} />
        <Age ms={item.ageMs} />
      </View>
      <UserRow user={item.user} />
      <Divider />
      <Details item={item} />
      <View style={tw`flex-row gap-3 pt-1`}>
        <Button
          compact
          variant="outline"
          label={t('reject')}
          disabled={offline}
          onPress={onReject}
          style={tw`flex-1`}
        />
        <Button
          compact
          label={t('approve')}
          busy={busy}
          disabled={offline}
          onPress={onApprove}
          style={tw`flex-1`}
        />
      </View>
    </Card>
  );
}
