import type { LatLng } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { DriverMarker } from '../../../shared/map';
import { useUser } from '../../../shared/session';
import { signalSlice } from './slices';

/** The driver on a `TripMap`. A new position renders nothing else. */
export function OwnMarker({ target }: { target?: LatLng | null }): ReactElement | null {
  const vehicleClass = useUser().provider?.vehicleClass ?? 'bike';
  const position = useSelector(signalSlice.selectors.position, shallowEqual);
  return position && <DriverMarker {...{ position, vehicleClass, target }} />;
}
