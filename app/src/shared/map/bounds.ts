import { METRES_PER_DEGREE, type LatLng } from '@multiservice/domain';
import type { Bounds } from './surface-props';

/** One point, or two on a street corner, still shows the blocks around it. */
const LEAST_SPAN = 420 / METRES_PER_DEGREE;

function extentOf(values: number[]): [number, number] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const missing = Math.max(0, LEAST_SPAN - (high - low)) / 2;
  return [low - missing, high + missing];
}

export function boundsAround(points: LatLng[]): Bounds {
  const [south, north] = extentOf(points.map(({ lat }) => lat));
  const [west, east] = extentOf(points.map(({ lng }) => lng));
  return { south, west, north, east };
}

const spanOf = ({ south, west, north, east }: Bounds): number =>
  Math.max(north - south, east - west);

/** Whether a camera on `shown` still serves `wanted`: it holds it, and not as a mere speck. */
export function stillFrames(shown: Bounds, wanted: Bounds): boolean {
  const slack = spanOf(shown) * 0.04;
  return (
    wanted.south >= shown.south - slack &&
    wanted.west >= shown.west - slack &&
    wanted.north <= shown.north + slack &&
    wanted.east <= shown.east + slack &&
    spanOf(wanted) > spanOf(shown) * 0.45
  );
}
