import type { WalletEntry } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../shared/i18n';
import { useStack } from '../../shared/routes';
import { tw } from '../../shared/theme';
import { Badge, Card, Icon, Text, type IconName } from '../../shared/ui';
import { useStrings } from './strings';

const ICONS: Record<WalletEntry['kind'], IconName> = {
  topup: 'plus',
  day_pass: 'ticket-confirmation-outline',
  order_payment: 'file-text',
  payout: 'bank-outline',
  refund: 'rotate-ccw',
};
const STATUS_TONES = { pending: 'warning', rejected: 'danger' } as const;

export function LedgerEntry({ entry }: { entry: WalletEntry }): ReactElement {
  const { kind, status, amountVnd, reference, orderId, createdAt } = entry;
  const t = useStrings();
  const format = useFormat();
  const stack = useStack();
  const isIncome = amountVnd > 0;
  const counts = status === 'confirmed';
  const gained = isIncome && counts;
  return (
    <Card
      onPress={orderId ? () => stack.navigate('Receipt', { orderId }) : undefined}
      style={tw`flex-row items-center p-3`}
    >
      <View
        style={[
          tw`h-10 w-10 items-center justify-center rounded-xl`,
          gained ? tw`bg-success-tint` : tw`bg-chip`,
        ]}
      >
        <Icon name={ICONS[kind]} size={18} color={gained ? 'success' : 'soft'} />
      </View>
      <View style={tw`flex-1`}>
        <Text variant="label">{t(kind === 'order_payment' && isIncome ? 'earned' : kind)}</Text>
        <Text variant="caption" color="muted">
          {format.dateTime(createdAt)}
        </Text>
        {kind === 'topup' && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {reference}
          </Text>
        )}
      </View>
      <View style={tw`gap-1`}>
        <Text
          variant="cardTitle"
          color={gained ? 'success' : counts ? 'ink' : 'muted'}
          style={[tw`text-right`, status === 'rejected' && tw`line-through`]}
        >
          {`${isIncome ? '+' : ''}${format.money(amountVnd)}`}
        </Text>
        {!counts && <Badge label={t(status)} tone={STATUS_TONES[status]} style={tw`self-end`} />}
      </View>
    </Card>
  );
}
