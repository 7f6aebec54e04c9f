import {
  AREA_KINDS,
  encodePairs,
  TILE_EXTENT,
  TILE_POINTS,
  TILE_ZOOMS,
  type MapTile,
  type ShapeKind,
  type TileAddress,
  type TileLabel,
} from '@multiservice/domain';
import { clipPolygon, clipPolyline } from 'lineclip';
import simplify from 'simplify-js';
import { UNITS_PER_DEGREE, type Box, type Path } from '../path';
import { joinLines } from './join-lines';
import type { MapContent, Name, Shape } from './map-content';

type Point = [number, number];

const POINT = TILE_EXTENT / TILE_POINTS;
/** Shapes overlap the next tile by this much, so that no seam shows. */
const OVERLAP = 4 * POINT;
/** Streets are followed this far into the next tile, so that a name can lie across the edge. */
const NAME_REACH = 80 * POINT;
/** Of the names in a square of this side, only the first in rank could be shown. */
const NAME_CELL = 36 * POINT;
const LETTER_WIDTH = 5 * POINT;

/** The zoom from which a line carries its name. Its fraction ranks it, as for a `Name`. */
const NAMED_FROM: Partial<Record<ShapeKind, number>> = {
  river: 10.6,
  motorway: 11.5,
  trunk: 11.5,
  primary: 11.6,
  waterway: 12.9,
  secondary: 12.6,
  tertiary: 13.6,
  minor: 14.6,
  service: 15.9,
};

const square = (margin: number): Box => [
  -margin,
  -margin,
  TILE_EXTENT + margin,
  TILE_EXTENT + margin,
];

const simplified = (points: Point[], tolerance: number): Point[] =>
  simplify(
    points.map(([x, y]) => ({ x, y })),
    tolerance,
  ).map(({ x, y }) => [Math.round(x), Math.round(y)]);

/** Web Mercator, between a path's units and one tile's. */
class TileFrame {
  private readonly tiles: number;

  constructor(private readonly tile: TileAddress) {
    this.tiles = 2 ** tile.z;
  }

  boxWith(margin: number): Box {
    const { x, y } = this.tile;
    const reach = margin / TILE_EXTENT;
    const lng = (column: number): number => ((column / this.tiles) * 360 - 180) * UNITS_PER_DEGREE;
    const lat = (row: number): number =>
      (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / this.tiles))) * 180 * UNITS_PER_DEGREE) /
      Math.PI;
    return [lng(x - reach), lat(y + 1 + reach), lng(x + 1 + reach), lat(y - reach)];
  }

  place(lng: number, lat: number): Point {
    const sine = Math.sin((lat * Math.PI) / 180);
    const row = 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI);
    return [
      ((lng / 360 + 0.5) * this.tiles - this.tile.x) * TILE_EXTENT,
      (row * this.tiles - this.tile.y) * TILE_EXTENT,
    ];
  }

  trace(path: Path): Point[] {
    const points: Point[] = [];
    for (let at = 0; at < path.length; at += 2) {
      points.push(this.place(path[at]! / UNITS_PER_DEGREE, path[at + 1]! / UNITS_PER_DEGREE));
    }
    return points;
  }
}

/** A line's name, in the middle of each straight stretch that is long enough to hold it. */
function labelsAlong({ kind, name }: Shape, points: Point[], zoom: number): TileLabel[] {
  const rank = NAMED_FROM[kind] ?? Infinity;
  if (!name || Math.floor(rank) > zoom) return [];
  const needed = name.length * LETTER_WIDTH * (zoom === TILE_ZOOMS.max ? 0.7 : 1);
  const isWater = kind === 'river' || kind === 'waterway';
  return clipPolyline(points, square(NAME_REACH)).flatMap((line) =>
    simplified(line, 3 * POINT).flatMap((end, index, corners) => {
      const start = corners[index - 1] ?? end;
      const [dx, dy] = [end[0] - start[0], end[1] - start[1]];
      const length = Math.hypot(dx, dy);
      if (length < needed) return [];
      const places = Math.ceil(length / (TILE_EXTENT / 3));
      return Array.from({ length: places }, (_, place) => ({
        kind: isWater ? ('water' as const) : ('street' as const),
        text: name,
        x: Math.round(start[0] + (dx * (place + 0.5)) / places),
        y: Math.round(start[1] + (dy * (place + 0.5)) / places),
        rank,
        angle: Math.round((Math.atan(dy / dx) * 180) / Math.PI),
      }));
    }),
  );
}

function labelAt(frame: TileFrame, { kind, text, lng, lat, fromZoom }: Name): TileLabel {
  const [x, y] = frame.place(lng, lat);
  return { kind, text, x: Math.floor(x), y: Math.floor(y), rank: fromZoom };
}

function thinned(labels: TileLabel[]): TileLabel[] {
  const cells = new Map<string, TileLabel>();
  for (const label of labels.sort((a, b) => a.rank - b.rank)) {
    if (Math.min(label.x, label.y) < 0 || Math.max(label.x, label.y) >= TILE_EXTENT) continue;
    const cell = `${Math.floor(label.x / NAME_CELL)},${Math.floor(label.y / NAME_CELL)}`;
    if (!cells.has(cell)) cells.set(cell, label);
  }
  return [...cells.values()];
}

const isArea = ({ kind }: Shape): boolean => (AREA_KINDS as readonly string[]).includes(kind);

export function cutTile(content: MapContent, tile: TileAddress): MapTile {
  const frame = new TileFrame(tile);
  const box = frame.boxWith(NAME_REACH);
  const found = content.shapesIn(box, tile.z);
  const labels = content.namesIn(box, tile.z).map((name) => labelAt(frame, name));
  // The last zoom's tiles are also shown enlarged.
  const tolerance = tile.z === TILE_ZOOMS.max ? 1 : 0.4 * POINT;
  const shapes: MapTile['shapes'] = {};
  const add = (kind: ShapeKind, points: Point[]): void => {
    if (points.length < 2) return;
    (shapes[kind] ??= []).push(encodePairs(simplified(points, tolerance)));
  };

  for (const area of found.filter(isArea)) {
    add(area.kind, clipPolygon(frame.trace(area.path), square(OVERLAP)));
  }
  for (const line of joinLines(found.filter((shape) => !isArea(shape)))) {
    const points = frame.trace(line.path);
    clipPolyline(points, square(OVERLAP)).forEach((part) => add(line.kind, part));
    labels.push(...labelsAlong(line, points, tile.z));
  }
  return { source: content.source, shapes, labels: thinned(labels) };
}
