import { z } from 'zod';

/** Tiles are numbered as on every web map, and drawn 512 points wide. */
export const TILE_POINTS = 512;
/** Coordinates in a tile run from 0 to this, from its north-west corner. */
export const TILE_EXTENT = 4096;
export const TILE_ZOOMS = { min: 4, max: 15 };

/** Each list is in drawing order. Whatever is not land is sea. */
export const AREA_KINDS = ['land', 'green', 'airport', 'water'] as const;
export const LINE_KINDS = ['waterway', 'river', 'runway', 'rail'] as const;
export const ROAD_KINDS = [
  'service',
  'minor',
  'tertiary',
  'secondary',
  'primary',
  'trunk',
  'motorway',
] as const;
export type AreaKind = (typeof AREA_KINDS)[number];
export type LineKind = (typeof LINE_KINDS)[number];
export type RoadKind = (typeof ROAD_KINDS)[number];
export type ShapeKind = AreaKind | LineKind | RoadKind;

const LABEL_KINDS = [
  'city',
  'town',
  'ward',
  'street',
  'water',
  'park',
  'transport',
  'health',
  'sight',
  'shopping',
  'place',
] as const;
export type LabelKind = (typeof LABEL_KINDS)[number];

const tileLabel = z.object({
  kind: z.enum(LABEL_KINDS),
  text: z.string(),
  x: z.int(),
  y: z.int(),
  /** Where two labels collide, the lower rank stays. */
  rank: z.number(),
  /** Degrees clockwise, for a name that runs along a street or river. */
  angle: z.int().optional(),
});
export type TileLabel = z.output<typeof tileLabel>;

export const mapTile = z.object({
  /** Whom the map must credit: OpenStreetMap for a pack, GeoNames for the bundled data. */
  source: z.enum(['pack', 'bundled']),
  /** Encoded polylines of precision 0, x first. An area's rings fill by the nonzero rule. */
  shapes: z.partialRecord(
    z.enum([...AREA_KINDS, ...LINE_KINDS, ...ROAD_KINDS]),
    z.array(z.string()),
  ),
  labels: z.array(tileLabel),
});
export type MapTile = z.output<typeof mapTile>;

const tileNumber = z.coerce.number<number | string>().int().min(0);

export const tileAddress = z
  .object({ z: tileNumber.min(TILE_ZOOMS.min).max(TILE_ZOOMS.max), x: tileNumber, y: tileNumber })
  .refine((tile) => tile.x < 2 ** tile.z, { path: ['x'], message: 'invalid' })
  .refine((tile) => tile.y < 2 ** tile.z, { path: ['y'], message: 'invalid' });
export type TileAddress = z.output<typeof tileAddress>;
