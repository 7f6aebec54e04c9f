import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWalletQuery } from '../../shared/api';
import { useFormat } from '../../shared/i18n';
import { useStack } from '../../shared/routes';
import { useUser } from '../../shared/session';
import { tw } from '../../shared/theme';
import { Button, List, Page, Text } from '../../shared/ui';
import { useWalletEntriesInfiniteQuery } from './api';
import { LedgerEntry } from './LedgerEntry';
import { PassCard } from './PassCard';
import { useStrings } from './strings';

function Balance(): ReactElement {
  const { balanceVnd, pendingVnd } = useWalletQuery().data ?? {};
  const t = useStrings();
  const stack = useStack();
  const { money } = useFormat();
  const { status } = useUser();
  return (
    <View style={tw`gap-4 pb-3`}>
      <View accessible testID="balance">
        <Text color="pale">{t('balance')}</Text>
        <Text variant="amount" color="white" numberOfLines={1} adjustsFontSizeToFit>
          {balanceVnd === undefined ? '–' : money(balanceVnd)}
        </Text>
        {pendingVnd ? (
          <Text color="pale">{t('waiting', { amount: money(pendingVnd) })}</Text>
        ) : null}
      </View>
      <View style={tw`flex-row gap-3`}>
        {status === 'active' && (
          <Button
            compact
            icon="plus"
            label={t('topUp')}
            onPress={() => stack.navigate('TopUp')}
            style={tw`flex-1`}
          />
        )}
        <Button
          compact
          variant="onNavy"
          icon="bank-outline"
          label={t('withdraw')}
          onPress={() => stack.navigate('Withdraw')}
          style={tw`flex-1`}
        />
      </View>
    </View>
  );
}

export function Wallet(): ReactElement {
  const t = useStrings();
  const { provider, status } = useUser();
  const wallet = useWalletQuery();
  const entries = useWalletEntriesInfiniteQuery();
  const refetch = (): Promise<unknown> => Promise.all([wallet.refetch(), entries.refetch()]);
  const header = (
    <>
      {provider && status === 'active' && <PassCard />}
      <Text variant="heading">{t('ledger')}</Text>
    </>
  );
  return (
    <Page navy title={t(provider ? 'walletAndPass' : 'wallet')} header={<Balance />} scroll={false}>
      <View style={tw`flex-1 overflow-hidden rounded-t-3xl bg-page pt-2`}>
        <List
          query={{ ...entries, refetch }}
          header={header}
          empty={{ icon: 'wallet-outline', title: t('noEntries'), hint: t('noEntriesHint') }}
          renderItem={(entry) => <LedgerEntry entry={entry} />}
        />
      </View>
    </Page>
  );
}
