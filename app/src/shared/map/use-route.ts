import {
  progressAlong,
  routes,
  straightLine,
  traceRoute,
  type Directions,
  type LatLng,
  type RouteTrace,
  type VehicleClass,
} from '@multiservice/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { api, read } from '../api';

const { useDirectionsQuery } = api.injectEndpoints({
  endpoints: (build) => ({ directions: read(build, routes.directions) }),
});

type MaybePoint = LatLng | null | undefined;

const isSame = (a: MaybePoint, b: MaybePoint): boolean => a?.lat === b?.lat && a?.lng === b?.lng;

/** The same object for as long as the coordinates stay the same. */
function useSteady(point: MaybePoint): LatLng | undefined {
  const [lat, lng] = [point?.lat, point?.lng];
  return useMemo(
    () => (lat === undefined || lng === undefined ? undefined : { lat, lng }),
    [lat, lng],
  );
}

interface Answer {
  /** The answer to the present question: the straight line when the server cannot give one. */
  current?: Directions;
  /** The last answer that led to the same end, to show until the present one comes. */
  shown?: Directions;
}

function useDirections(start: MaybePoint, end: MaybePoint, vehicleClass: VehicleClass): Answer {
  const [from, to] = [useSteady(start), useSteady(end)];
  const { currentData, isError } = useDirectionsQuery(
    from && to
      ? { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng, vehicleClass }
      : skipToken,
    { refetchOnMountOrArgChange: false },
  );
  const current = useMemo(
    () => from && to && (currentData ?? (isError ? straightLine(from, to) : undefined)),
    [from, to, currentData, isError],
  );
  const [last, setLast] = useState({ to, route: current });
  if (current && current !== last.route) setLast({ to, route: current });
  return { current, shown: current ?? (from && last.to === to ? last.route : undefined) };
}

/** The way between two points, once both are known and the server has answered. */
export const useRoute = (
  from: MaybePoint,
  to: MaybePoint,
  vehicleClass: VehicleClass,
): Directions | undefined => useDirections(from, to, vehicleClass).shown;

/** A moving driver's route. It is asked for again only when they leave it or the target changes. */
export function useRouteAhead(
  position: LatLng,
  target: MaybePoint,
  vehicleClass: VehicleClass,
): (RouteTrace & { byRoad: boolean }) | undefined {
  const [asked, setAsked] = useState({ from: position, to: target });
  const { current, shown } = useDirections(asked.from, asked.to, vehicleClass);
  const route = useMemo(() => shown && { ...traceRoute(shown), byRoad: shown.byRoad }, [shown]);
  const hasLeft =
    current && route && !isSame(position, asked.from) && progressAlong(route, position).offRoute;
  if (hasLeft || !isSame(target, asked.to)) setAsked({ from: position, to: target });
  return route;
}
