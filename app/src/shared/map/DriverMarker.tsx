import {
  lineAhead,
  progressAlong,
  type LatLng,
  type RouteTrace,
  type VehicleClass,
} from '@multiservice/domain';
import { use, useEffect, useMemo, type ReactElement } from 'react';
import { FramingContext } from './framing';
import { SurfaceMarker } from './MapSurface';
import { Bike, Car, MARKER_SIZE } from './marker-art';
import { RouteLine } from './RouteLine';
import { useGlide } from './use-glide';
import { useRouteAhead } from './use-route';

/** The line is sent to the map again only after the driver has covered this much of it. */
const LINE_STEP_M = 8;
const DRAWINGS = { bike: <Bike />, car: <Car /> };

interface DriverMarkerProps {
  position: LatLng;
  vehicleClass: VehicleClass;
  /** Where the driver is going. With it, the route ahead is drawn and kept in view. */
  target?: LatLng | null;
}

const routeLeft = (route: RouteTrace, position: LatLng): LatLng[] =>
  lineAhead(route, progressAlong(route, position).remainingM);

function useFollowingCamera({ lat, lng }: LatLng, route: RouteTrace | undefined): void {
  const framing = use(FramingContext);
  useEffect(() => () => framing?.stopFollowing(), [framing]);
  useEffect(() => {
    framing?.follow([{ lat, lng }, ...(route ? routeLeft(route, { lat, lng }) : [])]);
  }, [framing, lat, lng, route]);
}

export function DriverMarker({ position, vehicleClass, target }: DriverMarkerProps): ReactElement {
  const route = useRouteAhead(position, target, vehicleClass);
  const pose = useGlide(position, route);
  useFollowingCamera(pose.position, route);

  const steps = route && Math.floor(progressAlong(route, pose.position).remainingM / LINE_STEP_M);
  const ahead = useMemo(
    () => route && lineAhead(route, (steps ?? 0) * LINE_STEP_M),
    [route, steps],
  );
  const vehicle = vehicleClass === 'bike' ? 'bike' : 'car';

  return (
    <>
      {route && ahead && <RouteLine points={ahead} byRoad={route.byRoad} />}
      <SurfaceMarker
        key={vehicle}
        testID="map-driver"
        {...pose}
        size={MARKER_SIZE}
        anchor="centre"
        zIndex={5}
      >
        {DRAWINGS[vehicle]}
      </SurfaceMarker>
    </>
  );
}
