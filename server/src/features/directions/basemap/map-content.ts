import type { LabelKind, LatLng, MapTile, ShapeKind } from '@multiservice/domain';
import type { Geometry, Position } from 'geojson';
import { indexOfPaths, toPath, UNITS_PER_DEGREE, type Box, type Path } from '../path';

export interface Shape {
  kind: ShapeKind;
  path: Path;
  name?: string;
}

export interface Name extends LatLng {
  kind: LabelKind;
  text: string;
  /** The tile zoom from which it shows. Its fraction ranks it among those of that zoom. */
  fromZoom: number;
}

export type Finder<Item> = (box: Box, zoom: number) => Item[];

/** What tiles are cut from. */
export interface MapContent {
  source: MapTile['source'];
  shapesIn: Finder<Shape>;
  namesIn: Finder<Name>;
}

/** Leaves out what would be smaller than a point or two of the screen. */
export function shapeFinder(shapes: Shape[]): Finder<Shape> {
  const index = indexOfPaths(shapes.length, (number) => shapes[number]!.path);
  return (box) => {
    const speck = (box[2] - box[0]) / 400;
    return index
      .search(...box, (_, west, south, east, north) => east - west + north - south > speck)
      .map((number) => shapes[number]!);
  };
}

/** From this zoom the map is inside a city: its name says nothing, and towns are mere districts. */
const INSIDE_CITY_ZOOM = 11;

function seenFromInside(name: Name): Name[] {
  if (name.kind === 'city') return [];
  return [
    name.kind === 'town' ? { ...name, kind: 'ward', fromZoom: INSIDE_CITY_ZOOM + 0.9 } : name,
  ];
}

export function nameFinder(names: Name[]): Finder<Name> {
  const index = indexOfPaths(names.length, (number) => toPath([names[number]!]));
  return (box, zoom) =>
    index
      .search(...box, (number) => Math.floor(names[number]!.fromZoom) <= zoom)
      .flatMap((number) =>
        zoom < INSIDE_CITY_ZOOM ? names[number]! : seenFromInside(names[number]!),
      );
}

function pathFrom(positions: Position[]): Path {
  const path = new Int32Array(2 * positions.length);
  positions.forEach((position, point) => {
    path[2 * point] = Math.round(position[0]! * UNITS_PER_DEGREE);
    path[2 * point + 1] = Math.round(position[1]! * UNITS_PER_DEGREE);
  });
  return path;
}

function isClockwise(ring: Position[]): boolean {
  const twiceArea = ring.reduce((sum, point, index) => {
    const previous = ring.at(index - 1)!;
    return sum + (point[0]! - previous[0]!) * (point[1]! + previous[1]!);
  }, 0);
  return twiceArea > 0;
}

/** Outer rings run clockwise and holes against them, so that overlapping areas fill as one. */
const ringsOf = (polygon: Position[][]): Position[][] =>
  polygon.map((ring, index) => (isClockwise(ring) === (index === 0) ? ring : [...ring].reverse()));

function linesOf(geometry: Geometry): Position[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates];
  if (geometry.type === 'MultiLineString') return geometry.coordinates;
  if (geometry.type === 'Polygon') return ringsOf(geometry.coordinates);
  if (geometry.type === 'MultiPolygon') return geometry.coordinates.flatMap(ringsOf);
  return [];
}

export const shapesOf = (kind: ShapeKind, geometry: Geometry, name?: string): Shape[] =>
  linesOf(geometry)
    .filter((line) => line.length > 1)
    .map((line) => ({ kind, path: pathFrom(line), name }));
