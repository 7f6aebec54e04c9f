import {
  isOneOf,
  orderRequest,
  TRIP_TYPES,
  type Order,
  type OrderRequest,
} from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCommon, useFormat } from '../../shared/i18n';
import { usePlaceOrder, useQuoteQuery } from '../../shared/ordering';
import { useStack } from '../../shared/routes';
import { Button, Callout, Text, useShowError } from '../../shared/ui';
import { MapCard } from './MapCard';
import { Summary, type OrderProps } from './parts';
import { useStrings } from './strings';

type TripRequest = Extract<OrderRequest, { pickup: unknown }>;

/** The request that made a trip which failed through no choice of the customer's. */
function requestToRepeat(order: Order): TripRequest | undefined {
  const wasLetDown = order.state === 'no_provider' || order.cancelledBy === 'provider';
  if (!wasLetDown || !isOneOf(TRIP_TYPES, order.type)) return undefined;
  return orderRequest.safeParse(order).data as TripRequest | undefined;
}

/** One tap books it again, at today's fare, which the button shows. */
function BookAtOnce({ request }: { request: TripRequest }): ReactElement {
  const t = useStrings();
  const format = useFormat();
  const placeOrder = usePlaceOrder();
  const showError = useShowError();
  const [busy, setBusy] = useState(false);
  const { type, pickup, dropoff } = request;
  const { totalVnd } =
    useQuoteQuery({ type, pickup, dropoff }).currentData?.options.find(
      ({ vehicleClass }) => vehicleClass === request.vehicleClass,
    ) ?? request;
  const book = async (): Promise<void> => {
    setBusy(true);
    await placeOrder({ ...request, totalVnd }).catch(showError);
    setBusy(false);
  };
  return (
    <Button
      needsConnection
      label={t('bookAgainAt', { fare: format.money(totalVnd) })}
      busy={busy}
      onPress={book}
    />
  );
}

type Cause = 'no_provider' | 'byShop' | 'byDriver' | 'byCustomer' | 'bySystem';

function causeOf({ cancelledBy, state, merchant }: Order): Cause {
  if (state === 'no_provider') return state;
  if (cancelledBy === 'provider') return merchant ? 'byShop' : 'byDriver';
  return cancelledBy === 'customer' ? 'byCustomer' : 'bySystem';
}

/** An order that was cancelled, or that nobody took. */
export function UnfulfilledOrder({ order }: OrderProps): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const stack = useStack();
  const request = requestToRepeat(order);
  const amount = format.money(order.totalVnd);
  return (
    <MapCard order={order}>
      <View aria-live="polite">
        <Text variant="barTitle">{common(order.state)}</Text>
        <Text color="soft">
          {[t(causeOf(order)), order.cancelReason].filter(Boolean).join(': ')}
        </Text>
      </View>
      <Summary order={order} hidePrice />
      <Callout
        tone="success"
        text={order.payMethod === 'wallet' ? t('refunded', { amount }) : t('notCharged')}
      />
      {request && <BookAtOnce request={request} />}
      <Button
        variant={request ? 'outline' : 'primary'}
        label={t('home')}
        onPress={() => stack.popTo('Tabs', { screen: 'Home' })}
      />
    </MapCard>
  );
}
