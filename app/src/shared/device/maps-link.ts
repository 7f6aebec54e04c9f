import type { LatLng, VehicleClass } from '@multiservice/domain';
import { Platform } from 'react-native';

/** Directions in the phone's maps app. Apple's has no motorbike mode, so bikes get Google's. */
export function mapsLink({ lat, lng }: LatLng, vehicleClass?: VehicleClass | null): string {
  const isBike = vehicleClass === 'bike';
  if (Platform.OS === 'ios' && !isBike)
    return `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`;
  const mode = isBike ? 'two-wheeler' : 'driving';
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=${mode}&dir_action=navigate`;
}
