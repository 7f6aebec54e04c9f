import { after, SEARCH_MS, type Order } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { useCommon, useFormat } from '../../shared/i18n';
import {
  CallButton,
  CancelOrder,
  ChatButton,
  ItemLine,
  ReportProblem,
} from '../../shared/order-actions';
import { mapsLink } from '../../shared/device';
import { useStack } from '../../shared/routes';
import { tw } from '../../shared/theme';
import {
  Badge,
  Callout,
  Card,
  Divider,
  Fact,
  Row,
  ServiceMark,
  Text,
  useShowError,
} from '../../shared/ui';
import { NextStep } from './NextStep';
import { useStrings } from './strings';

interface Props {
  order: Order;
}

const isOwnDelivery = (order: Order): boolean => order.providerId === order.merchantId;
const shareOf = (order: Order): number =>
  isOwnDelivery(order) ? order.totalVnd : order.itemsTotalVnd;

/** Who carries the order, or what the merchant should do while nobody does. */
function Carrier({ order }: Props): ReactElement {
  const { state, provider, dropoff } = order;
  const t = useStrings();
  const format = useFormat();
  const showError = useShowError();
  if (state === 'placed') {
    const time = format.time(after(new Date(order.createdAt), SEARCH_MS));
    return <Callout tone="warning" icon="clock" text={t('answerBy', { time })} />;
  }
  if (order.courierOverdue)
    return <Callout tone="warning" text={t(state === 'ready' ? 'noCourier' : 'noCourierYet')} />;
  if (!provider) return <Callout tone="neutral" icon="search" text={t('findingCourier')} />;
  if (!dropoff || !isOwnDelivery(order))
    return (
      <Row icon="moped" title={provider.name} detail={`${t('courier')} · ${provider.plate}`} />
    );
  return (
    <Row
      icon="navigation"
      title={dropoff.address}
      detail={t('navigate')}
      onPress={() => void Linking.openURL(mapsLink(dropoff)).catch(showError)}
    />
  );
}

export function OrderCard({ order }: Props): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const isNew = order.state === 'placed';
  const amount = format.money(shareOf(order));
  const cash = isOwnDelivery(order) ? 'collect' : 'courierPays';
  return (
    <Card style={isNew && tw`border-primary`}>
      <Row
        left={<ServiceMark type={order.type} />}
        title={order.customer?.name ?? common('customer')}
        detail={`${format.time(order.createdAt)} · ${format.distance(order.distanceKm)}`}
        right={
          <Badge
            tone={isNew ? 'warning' : 'info'}
            label={isNew ? t('newOrder') : common(order.state)}
            style={tw`self-center`}
          />
        }
        style={tw`py-0`}
      />
      {order.items.map((item, index) => (
        <ItemLine key={index} {...item} />
      ))}
      {Boolean(order.note) && <Callout tone="neutral" icon="edit-3" text={order.note} />}
      <Divider />
      <View>
        <Fact strong label={t('yourShare')} value={amount} />
        <Text color="soft">{t(order.payMethod === 'cash' ? cash : 'paid', { amount })}</Text>
      </View>
      <Carrier order={order} />
      <NextStep order={order} />
      <View style={tw`flex-row flex-wrap gap-2`}>
        <ChatButton order={order} style={tw`grow`} />
        <CallButton order={order} style={tw`grow`} />
        {!isNew && <CancelOrder order={order} style={tw`grow`} />}
      </View>
      <ReportProblem order={order} />
    </Card>
  );
}

export function PastOrderCard({ order }: Props): ReactElement {
  const common = useCommon();
  const format = useFormat();
  const stack = useStack();
  return (
    <Card onPress={() => stack.navigate('Receipt', { orderId: order.id })} style={tw`py-2`}>
      <Row
        left={<ServiceMark type={order.type} />}
        title={order.customer?.name ?? common('customer')}
        detail={format.dateTime(order.createdAt)}
        right={
          order.state === 'completed' ? (
            <Text variant="label" color="price">
              {format.money(shareOf(order))}
            </Text>
          ) : (
            <Badge tone="neutral" label={common(order.state)} style={tw`self-center`} />
          )
        }
      />
    </Card>
  );
}
