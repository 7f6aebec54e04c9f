import { isActive, type Order } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { nameOf } from '../../shared/address-picker';
import { errorText, useActiveOrdersQuery, useOrderHistoryInfiniteQuery } from '../../shared/api';
import { useCommon, useFormat, useUiLanguage } from '../../shared/i18n';
import { useStack } from '../../shared/routes';
import { tw } from '../../shared/theme';
import { Card, itemsOf, Row, ServiceMark, Skeleton, Tap, Text } from '../../shared/ui';
import { useStrings } from './strings';

const RECENT_SHOWN = 2;

function OrderRow({ order }: { order: Order }): ReactElement {
  const common = useCommon();
  const format = useFormat();
  const stack = useStack();
  const active = isActive(order.state);
  return (
    <Tap
      onPress={() => stack.navigate(active ? 'Tracking' : 'Receipt', { orderId: order.id })}
      style={tw`flex-row items-center gap-3 py-2`}
    >
      <ServiceMark type={order.type} />
      <View style={tw`flex-1`}>
        <Text variant="label" numberOfLines={1}>
          {order.merchant?.name || (order.dropoff ? nameOf(order.dropoff) : common(order.type))}
        </Text>
        <Text color={active ? 'success' : 'muted'} style={active && tw`font-semibold`}>
          {common(order.state)}
        </Text>
      </View>
      <Text variant="label" color="price">
        {format.money(order.totalVnd)}
      </Text>
    </Tap>
  );
}

/** The active orders or, with none, the latest ones. */
export function Orders(): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const language = useUiLanguage();
  const active = useActiveOrdersQuery().data ?? [];
  const history = useOrderHistoryInfiniteQuery({});
  const shown = active.length ? active : itemsOf(history.data).slice(0, RECENT_SHOWN);

  if (shown.length > 0)
    return (
      <Card style={tw`gap-0 pb-2 pt-3`}>
        <Text role="heading" variant="overline" color="muted">
          {t(active.length ? 'activeOrders' : 'recentOrders')}
        </Text>
        {shown.map((order) => (
          <OrderRow key={order.id} order={order} />
        ))}
      </Card>
    );
  if (!history.data && !history.error) return <Skeleton rows={1} />;
  return (
    <Card style={tw`py-2`}>
      {history.data ? (
        <Row icon="inbox" title={common('noOrders')} detail={t('noOrdersHint')} />
      ) : (
        <Row
          icon="refresh-cw"
          title={errorText(history.error, language)}
          detail={common('retry')}
          onPress={history.refetch}
        />
      )}
    </Card>
  );
}
