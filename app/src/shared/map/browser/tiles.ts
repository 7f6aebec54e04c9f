import {
  decodePairs,
  TILE_EXTENT,
  TILE_POINTS,
  TILE_ZOOMS,
  type MapTile,
  type ShapeKind,
  type TileAddress,
  type TileLabel,
} from '@multiservice/domain';

export type FetchTile = (address: TileAddress) => Promise<MapTile>;

/** A tile decoded for the canvas. */
export interface Tile {
  address: TileAddress;
  source: MapTile['source'];
  paths: Partial<Record<ShapeKind, Path2D>>;
  labels: TileLabel[];
}

/** A rectangle of the world, in points at Leaflet's zoom, where zoom 0 is 256 points wide. */
export interface Sheet {
  zoom: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

const KEPT_TILES = 120;
const kept = new Map<string, Promise<Tile>>();

function pathOf(lines: string[]): Path2D {
  const path = new Path2D();
  for (const line of lines) {
    decodePairs(line).forEach(([x, y], index) => path[index ? 'lineTo' : 'moveTo'](x, y));
  }
  return path;
}

function loadTile(address: TileAddress, fetchTile: FetchTile): Promise<Tile> {
  const key = `${address.z}/${address.x}/${address.y}`;
  const tile =
    kept.get(key) ??
    fetchTile(address).then(({ source, shapes, labels }) => ({
      address,
      source,
      labels,
      paths: Object.fromEntries(
        Object.entries(shapes).map(([kind, lines]) => [kind, pathOf(lines)]),
      ),
    }));
  tile.catch(() => kept.delete(key));
  // A Map keeps its keys in the order of setting, so the first is the longest unused.
  kept.delete(key);
  kept.set(key, tile);
  if (kept.size > KEPT_TILES) kept.delete(kept.keys().next().value!);
  return tile;
}

const sideOf = (z: number, sheet: Sheet): number => 256 * 2 ** (sheet.zoom - z);

export function loadTiles(sheet: Sheet, fetchTile: FetchTile): Promise<Tile[]> {
  const fitting = Math.round(sheet.zoom - Math.log2(TILE_POINTS / 256));
  const z = Math.max(TILE_ZOOMS.min, Math.min(TILE_ZOOMS.max, fitting));
  const numbersAcross = (start: number, length: number): number[] => {
    const first = Math.max(0, Math.floor(start / sideOf(z, sheet)));
    const end = Math.min(2 ** z, Math.ceil((start + length) / sideOf(z, sheet)));
    return Array.from({ length: end - first }, (_, index) => first + index);
  };
  return Promise.all(
    numbersAcross(sheet.left, sheet.width).flatMap((x) =>
      numbersAcross(sheet.top, sheet.height).map((y) => loadTile({ z, x, y }, fetchTile)),
    ),
  );
}

/** Where a tile's corner lies on a sheet, and how many points each of its units takes. */
export function placeOf({ address }: Tile, sheet: Sheet): { x: number; y: number; scale: number } {
  const side = sideOf(address.z, sheet);
  return {
    x: address.x * side - sheet.left,
    y: address.y * side - sheet.top,
    scale: side / TILE_EXTENT,
  };
}
