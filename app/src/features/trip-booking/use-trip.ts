import type { LatLng, Point, Quote, VehicleClass } from '@multiservice/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useAddressAt } from '../../shared/address-picker';
import { useWhereabouts, type Whereabouts } from '../../shared/device';
import { useQuoteQuery } from '../../shared/ordering';
import type { StackParams } from '../../shared/routes';

export type Stop = 'pickup' | 'dropoff';

export interface Trip extends Record<Stop, Point | undefined> {
  setStops: (stops: Partial<Record<Stop, Point>>) => void;
  /** Where the phone is, if that is in Vietnam. */
  here: LatLng | null;
  locationStatus: Whereabouts['status'];
  vehicleClass: VehicleClass;
  setVehicleClass: (vehicleClass: VehicleClass) => void;
  /** For the present stops only, so that a price never stands beside another trip. */
  quote: Quote | undefined;
  quoteError: unknown;
  requote: () => unknown;
  totalVnd: number | undefined;
}

export const fareOf = (quote: Quote | undefined, vehicleClass: VehicleClass): number | undefined =>
  quote?.options.find((option) => option.vehicleClass === vehicleClass)?.totalVnd;

/** The stops, class and price. The pickup follows the phone until the user chooses one. */
export function useTrip(start: StackParams['TripBooking'], needsCar: boolean): Trip {
  const { type } = start;
  const { status, position } = useWhereabouts({ ask: true });
  const here = status === 'found' ? position : null;
  const [chosen, setChosen] = useState({ pickup: start.pickup, dropoff: start.dropoff });
  const addressHere = useAddressAt(chosen.pickup ? null : here);
  const { pickup = addressHere, dropoff } = chosen;

  const [wanted, setVehicleClass] = useState(
    start.vehicleClass ?? (type === 'goods' ? 'bike' : 'car4'),
  );
  const vehicleClass = needsCar && wanted === 'bike' ? 'car4' : wanted;

  const { currentData, error, isFetching, refetch } = useQuoteQuery(
    pickup && dropoff ? { type, pickup, dropoff } : skipToken,
  );
  return {
    pickup,
    dropoff,
    setStops: (stops) => setChosen((before) => ({ ...before, ...stops })),
    here,
    locationStatus: status,
    vehicleClass,
    setVehicleClass,
    quote: currentData,
    quoteError: currentData || isFetching ? undefined : error,
    requote: refetch,
    totalVnd: fareOf(currentData, vehicleClass),
  };
}
