import type { LatLng } from '@multiservice/domain';
import { memo, type ReactElement } from 'react';
import { MAP_COLOURS } from './map-colours';
import { SurfaceLine } from './MapSurface';

interface RouteLineProps {
  points: LatLng[];
  /** A straight line is dashed, so that no one takes it for a road. */
  byRoad: boolean;
}

export const RouteLine = memo(function RouteLine({ points, byRoad }: RouteLineProps): ReactElement {
  const line = { points, dashed: !byRoad };
  return (
    <>
      <SurfaceLine
        {...line}
        colour={byRoad ? MAP_COLOURS.routeEdge : MAP_COLOURS.halo}
        width={7}
        zIndex={1}
      />
      <SurfaceLine {...line} colour={MAP_COLOURS.route} width={4.5} zIndex={2} />
    </>
  );
});
