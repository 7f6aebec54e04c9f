import { isOneOf, SHOP_TYPES, TRIP_TYPES } from '@multiservice/domain';
import type { ServiceType, VehicleClass } from '@multiservice/domain';
import type { Stack } from './routes';
import type { IconName } from './ui/Icon';

/** A service's gradient is `gradients[type]`, and its name `useCommon()(type)`. */
export const SERVICE_ICONS: Record<ServiceType, IconName> = {
  ride: 'car',
  private_driver: 'steering',
  food: 'noodles',
  goods: 'package',
  grocery: 'shopping-bag',
  car_rental: 'key',
  housekeeping: 'broom',
  medical: 'stethoscope',
  hotel: 'bed-outline',
  travel: 'compass',
};

export const VEHICLE_ICONS: Record<VehicleClass, IconName> = {
  bike: 'moped',
  car4: 'car-side',
  car7: 'van-passenger',
};

/** Opens the first screen of a service's flow. */
export function openService(stack: Stack, type: ServiceType): void {
  if (isOneOf(TRIP_TYPES, type)) stack.navigate('TripBooking', { type });
  else if (isOneOf(SHOP_TYPES, type)) stack.navigate('MerchantList', { type });
  else stack.navigate('BusinessList', { type });
}
