import { isActive, isOneOf, TRIP_TYPES } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { useStack } from '../routes';
import { useUser } from '../session';
import { Button } from '../ui';
import type { ActionProps } from './parties';
import { useStrings } from './strings';

/** Opens booking with the places and class of a trip that has ended, at today's price. */
export function BookAgain({ order, style }: ActionProps): ReactElement | null {
  const t = useStrings();
  const stack = useStack();
  const user = useUser();
  const { type, pickup, dropoff } = order;
  if (order.customerId !== user.id || isActive(order.state)) return null;
  if (!isOneOf(TRIP_TYPES, type) || !pickup || !dropoff) return null;
  const trip = { type, pickup, dropoff, vehicleClass: order.vehicleClass ?? undefined };
  return (
    <Button
      variant="soft"
      icon="repeat"
      label={t('bookAgain')}
      onPress={() => stack.navigate('TripBooking', trip)}
      style={style}
    />
  );
}
