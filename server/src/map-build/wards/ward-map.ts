import Flatbush from 'flatbush';
import type { Position } from 'geojson';
import { boxNear, boxOf, contains, geometryOf, least, metresApart, type Outline } from '../shapes';
import type { Province } from './provinces';

export interface Ward {
  code: string;
  name: string;
  fullName: string;
  englishName: string;
  province: Province;
  outline: Outline;
  position: Position;
}

/** Bridges and ferries run outside every outline, and a cut ward loses its corners. */
const REACH_M = 3000;

export type WardAt = (position: Position) => Ward | undefined;

/** Finds the first of `wards` that holds a point, or else the nearest within reach. */
export function wardFinder(wards: Ward[]): WardAt {
  const index = new Flatbush(wards.length);
  for (const { outline } of wards) index.add(...boxOf(geometryOf(outline)));
  index.finish();
  const near = (position: Position, metres: number): Ward[] =>
    index
      .search(...boxNear(position, metres))
      .sort((a, b) => a - b)
      .map((number) => wards[number]!);
  const metresTo = ({ outline }: Ward, position: Position): number =>
    outline
      .flatMap(([outer]) => outer!)
      .reduce((nearest, corner) => Math.min(nearest, metresApart(corner, position)), Infinity);

  return (position) =>
    near(position, 0).find(({ outline }) => contains(outline, position)) ??
    least(near(position, REACH_M), (ward) => metresTo(ward, position));
}
