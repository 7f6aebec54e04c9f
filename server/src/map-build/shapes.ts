import { METRES_PER_DEGREE, metresBetween, type LatLng } from '@multiservice/domain';
import { area } from '@turf/area';
import { bbox } from '@turf/bbox';
import type { Geometry, MultiPolygon, Polygon, Position } from 'geojson';
import pointInPolygon from 'point-in-polygon-hao';
import polylabel from 'polylabel';
import simplify from 'simplify-js';

/** Polygons, each an outer ring and its holes. */
export type Outline = Position[][][];
export type Box = [west: number, south: number, east: number, north: number];

export const latLng = ([lng, lat]: Position): LatLng => ({ lat: lat!, lng: lng! });
const rounded = (position: Position): Position =>
  position.map((degrees) => Math.round(degrees * 1e5) / 1e5);
export const metresApart = (a: Position, b: Position): number =>
  metresBetween(latLng(a), latLng(b));

export const lengthOf = (line: Position[]): number =>
  line.reduce((sum, position, at) => sum + (at && metresApart(line[at - 1]!, position)), 0);

export const geometryOf = (outline: Outline): Polygon | MultiPolygon =>
  outline.length === 1
    ? { type: 'Polygon', coordinates: outline[0]! }
    : { type: 'MultiPolygon', coordinates: outline };

export const squareMetres = (outline: Outline): number => area(geometryOf(outline));
export const boxOf = (geometry: Geometry): Box => bbox(geometry) as Box;

export function widened([west, south, east, north]: Box, metres: number): Box {
  const dy = metres / METRES_PER_DEGREE;
  const dx = dy / Math.cos((north * Math.PI) / 180);
  return [west - dx, south - dy, east + dx, north + dy];
}

export const boxNear = ([lng, lat]: Position, metres: number): Box =>
  widened([lng!, lat!, lng!, lat!], metres);

export const overlap = (a: Box, b: Box): boolean =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

export const contains = (outline: Outline, position: Position): boolean =>
  outline.some((polygon) => pointInPolygon(position, polygon) !== false);

/** The item with the lowest score. */
export function least<T>(items: Iterable<T>, score: (item: T) => number): T | undefined {
  let best: T | undefined;
  let lowest = Infinity;
  for (const item of items) {
    const value = score(item);
    if (value < lowest) [best, lowest] = [item, value];
  }
  return best;
}

/** A point well inside the largest polygon, which the centre of a bent one is not. */
export function pointInside(outline: Outline): Position {
  const largest = least(outline, (polygon) => -squareMetres([polygon]))!;
  const [west, south, east, north] = boxOf(geometryOf([largest]));
  const precision = Math.min(east - west, north - south) / 20 || 1;
  const [lng, lat] = polylabel(largest as [number, number][][], precision);
  return [lng, lat];
}

export const simplifiedLine = (line: Position[], metres: number): Position[] =>
  simplify(
    line.map(([x, y]) => ({ x: x!, y: y! })),
    metres / METRES_PER_DEGREE,
    true,
  ).map(({ x, y }) => rounded([x, y]));

/** Rings that shrink to a line are dropped, with their holes. */
export const simplifiedOutline = (outline: Outline, metres: number): Outline =>
  outline
    .map((polygon) => polygon.map((ring) => simplifiedLine(ring, metres)))
    .filter(([outer]) => outer!.length > 3)
    .map((polygon) => polygon.filter((ring) => ring.length > 3));
