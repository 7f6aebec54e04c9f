import { isActive, type Order } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOrderQuery } from '../../shared/api';
import { useCommon, useFormat } from '../../shared/i18n';
import {
  BookAgain,
  otherSides,
  RateOrder,
  ReportProblem,
  sideOf,
} from '../../shared/order-actions';
import { useParams, useStack } from '../../shared/routes';
import { useUser } from '../../shared/session';
import { tw } from '../../shared/theme';
import {
  Badge,
  Card,
  IconButton,
  Page,
  Pending,
  ServiceMark,
  Stars,
  Text,
  type Tone,
} from '../../shared/ui';
import { Charges } from './Charges';
import { Journey } from './Journey';
import { useStrings } from './strings';

const toneOf = ({ state }: Order): Tone =>
  state === 'completed' ? 'success' : isActive(state) ? 'info' : 'neutral';

function Summary({ order }: { order: Order }): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const { cancelledBy, cancelReason, merchantId } = order;
  const canceller = cancelledBy === 'provider' && merchantId ? 'merchant' : cancelledBy;
  return (
    <View style={tw`items-center gap-2 pb-1`}>
      <ServiceMark type={order.type} />
      <Text color="soft">{`${common(order.type)} · ${format.dateTime(order.createdAt)}`}</Text>
      <Badge label={common(order.state)} tone={toneOf(order)} style={tw`self-center`} />
      {order.state === 'cancelled' && canceller && (
        <Text color="soft" style={tw`text-center`}>
          {[t(`${canceller}Cancelled`), cancelReason].filter(Boolean).join(': ')}
        </Text>
      )}
    </View>
  );
}

function Verdict({ order }: { order: Order }): ReactElement | null {
  const isCustomer = sideOf(order, useUser().id) === 'customer';
  if (order.rating !== null)
    return (
      <Card style={tw`items-center`}>
        <Stars value={order.rating} />
        {Boolean(order.review) && <Text style={tw`text-center`}>{order.review}</Text>}
      </Card>
    );
  if (!isCustomer || order.state !== 'completed') return null;
  return (
    <Card>
      <RateOrder order={order} />
    </Card>
  );
}

/** What was ordered and what it cost, for whichever side reads it. */
export function Receipt(): ReactElement {
  const { orderId } = useParams<'Receipt'>();
  const t = useStrings();
  const stack = useStack();
  const user = useUser();
  const query = useOrderQuery({ orderId });
  const order = query.data;
  const chat = order && otherSides(order, user.id).length > 0 && (
    <IconButton
      icon="message-circle"
      label={t('messages')}
      onPress={() => stack.navigate('Chat', { orderId })}
    />
  );
  return (
    <Page title={t('receipt')} action={chat}>
      {order ? (
        <>
          <Summary order={order} />
          <Charges order={order} />
          <Verdict order={order} />
          <Journey order={order} />
          <BookAgain order={order} />
          <ReportProblem order={order} />
        </>
      ) : (
        <Pending query={query} />
      )}
    </Page>
  );
}
