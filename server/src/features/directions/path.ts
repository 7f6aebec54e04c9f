import type { LatLng } from '@multiservice/domain';
import Flatbush from 'flatbush';

export const UNITS_PER_DEGREE = 1e5;

/** A line or ring as longitude, latitude, longitude…, in hundred-thousandths of a degree. */
export type Path = Int32Array;
/** West, south, east and north, in the same units. */
export type Box = [number, number, number, number];

export const toPath = (points: LatLng[]): Path =>
  Int32Array.from(
    points.flatMap(({ lat, lng }) => [lng, lat]),
    (degrees) => Math.round(degrees * UNITS_PER_DEGREE),
  );

export const pointsOf = (path: Path): LatLng[] =>
  Array.from({ length: path.length / 2 }, (_, point) => ({
    lat: path[2 * point + 1]! / UNITS_PER_DEGREE,
    lng: path[2 * point]! / UNITS_PER_DEGREE,
  }));

function boxAround(path: Path): Box {
  const box: Box = [path[0]!, path[1]!, path[0]!, path[1]!];
  for (let at = 2; at < path.length; at += 2) {
    box[0] = Math.min(box[0], path[at]!);
    box[1] = Math.min(box[1], path[at + 1]!);
    box[2] = Math.max(box[2], path[at]!);
    box[3] = Math.max(box[3], path[at + 1]!);
  }
  return box;
}

/** No search reaches this far, and Flatbush cannot be empty. */
const NOWHERE = -(2 ** 30);

/** Finds paths, by their numbers, from the boxes around them. */
export function indexOfPaths(count: number, pathOf: (number: number) => Path): Flatbush {
  const index = new Flatbush(count || 1, 16, Int32Array);
  for (let number = 0; number < count; number++) index.add(...boxAround(pathOf(number)));
  if (!count) index.add(NOWHERE, NOWHERE);
  index.finish();
  return index;
}
