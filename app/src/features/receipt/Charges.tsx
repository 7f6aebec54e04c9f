import { isActive, isOneOf, SHOP_TYPES, type Order } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommon, useFormat } from '../../shared/i18n';
import { sideOf } from '../../shared/order-actions';
import { useUser } from '../../shared/session';
import { tw } from '../../shared/theme';
import { Callout, Card, Divider, Fact, Text } from '../../shared/ui';
import { useStrings } from './strings';

function Basket({ order }: { order: Order }): ReactElement {
  const t = useStrings();
  const { money } = useFormat();
  return (
    <>
      {order.items.map(({ name, qty, unitPriceVnd }, line) => (
        <View key={line} style={tw`flex-row justify-between gap-4`}>
          <Text style={tw`flex-1`}>{`${qty} × ${name || t('erasedItem')}`}</Text>
          <Text>{money(unitPriceVnd * qty)}</Text>
        </View>
      ))}
      <Divider />
      <Fact label={t('items')} value={money(order.itemsTotalVnd)} />
      <Fact label={t('deliveryFee')} value={money(order.deliveryFeeVnd)} />
    </>
  );
}

/** Where the money of an order that has ended went. */
function Outcome({ order }: { order: Order }): ReactElement | null {
  const t = useStrings();
  const { money } = useFormat();
  const side = sideOf(order, useUser().id);
  const { state, payMethod, totalVnd, refundedVnd, fareVnd, itemsTotalVnd, deliveryFeeVnd } = order;
  const refund = (amountVnd: number): ReactElement => (
    <Callout icon="rotate-ccw" text={t('refunded', { amount: money(amountVnd) })} />
  );
  if (isActive(state)) return null;
  if (state !== 'completed')
    return payMethod === 'wallet' ? refund(totalVnd) : <Callout tone="neutral" text={t('free')} />;
  if (refundedVnd) return refund(refundedVnd);

  const isShop = isOneOf(SHOP_TYPES, order.type);
  if (!side || side === 'customer')
    return <Callout tone="success" text={t(isShop ? 'shopGotAll' : 'driverGotAll')} />;
  const carried = side === 'provider' || order.providerId === order.merchantId;
  const sold = side === 'merchant' ? itemsTotalVnd : 0;
  const share = isShop ? sold + (carried ? deliveryFeeVnd : 0) : fareVnd;
  return <Callout tone="success" text={t('youGotAll', { amount: money(share) })} />;
}

export function Charges({ order }: { order: Order }): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const { money } = useFormat();
  return (
    <Card>
      {isOneOf(SHOP_TYPES, order.type) ? (
        <Basket order={order} />
      ) : (
        <Fact label={t('fare')} value={money(order.fareVnd)} />
      )}
      <Fact label={t('payment')} value={common(order.payMethod)} />
      <Divider />
      <Fact strong label={common('total')} value={money(order.totalVnd)} />
      <Outcome order={order} />
    </Card>
  );
}
