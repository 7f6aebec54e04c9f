import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSignOut } from '../../shared/api';
import { useSession } from '../../shared/session';
import { tw } from '../../shared/theme';
import { Callout, Page, Text } from '../../shared/ui';
import { ReceiptStatus } from './ReceiptStatus';
import { useStrings } from './strings';
import { Terms } from './Terms';

/** Counts the sign-ins that found no account. Signing each out again removes all that it stored. */
function useStrangers(): number {
  const { token, user } = useSession();
  const signOut = useSignOut();
  const [count, setCount] = useState(0);
  const leave = useEffectEvent(() => signOut().then(() => setCount((before) => before + 1)));
  useEffect(() => {
    if (token && !user) void leave();
  }, [token, user]);
  return count;
}

/** The page for deleting without the app, until its visitor has signed in with `children`. */
export function PublicPage({ children }: { children: ReactNode }): ReactElement {
  const t = useStrings();
  const strangers = useStrangers();
  return (
    <Page navy>
      <View style={tw`gap-1 pt-6`}>
        <Text variant="title" color="white">
          {t('publicTitle')}
        </Text>
        <Text color="pale">{t('publicHint')}</Text>
      </View>
      {strangers > 0 && <Callout text={t('noAccount')} />}
      <View key={strangers}>{children}</View>
      <ReceiptStatus />
      <Terms />
    </Page>
  );
}
