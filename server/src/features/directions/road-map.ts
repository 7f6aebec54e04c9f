import {
  kmBetween,
  MAX_TRIP_KM,
  straightLine,
  type Directions,
  type LatLng,
  type MapTile,
  type TileAddress,
  type VehicleClass,
} from '@multiservice/domain';
import { LRUCache } from 'lru-cache';
import { startThread } from '../../shared/thread';
import { bundledContent } from './basemap/bundled-content';
import { cutTile } from './basemap/cut-tile';
import type { MapContent } from './basemap/map-content';
import type * as PackService from './pack-service';

export interface RoadMap {
  /** The way by road, or the straight line where none is known. */
  directions(from: LatLng, to: LatLng, vehicleClass: VehicleClass): Promise<Directions>;
  tile(address: TileAddress): Promise<MapTile>;
  close(): Promise<void>;
}

/** A driver can be some way beyond the longest trip. Farther than this, nothing is searched. */
const MAX_ROUTE_KM = MAX_TRIP_KM * 1.25;
const CACHED_TILES = 300;

function bundledMap(): RoadMap {
  // Only a browser asks for tiles, so most servers never read the coast.
  let content: MapContent | undefined;
  return {
    directions: async (from, to) => straightLine(from, to),
    tile: async (address) => cutTile((content ??= bundledContent()), address),
    close: async () => {},
  };
}

async function packMap(dir: string): Promise<RoadMap> {
  const { service, close } = startThread<typeof PackService>(
    new URL('./pack-service.ts', import.meta.url),
    { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 512 },
  );
  try {
    await service.load(dir);
  } catch (error) {
    await close();
    throw error;
  }
  let lastTile: Promise<unknown> = Promise.resolve();
  return {
    directions: async (from, to, vehicleClass) =>
      kmBetween(from, to) > MAX_ROUTE_KM
        ? straightLine(from, to)
        : service.directions(from, to, vehicleClass),
    // One at a time, so that a route waits for one tile and not for a whole screen of them.
    tile: (address) => {
      const tile = lastTile.then(() => service.tile(address));
      lastTile = tile.catch(() => {});
      return tile;
    },
    close,
  };
}

/** Rejects, naming the file, when the pack is missing or damaged. */
export async function openRoadMap(mapDataDir: string | undefined): Promise<RoadMap> {
  const map = mapDataDir ? await packMap(mapDataDir) : bundledMap();
  const tiles = new LRUCache<string, MapTile, TileAddress>({
    max: CACHED_TILES,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => map.tile(context),
  });
  return {
    ...map,
    tile: (address) =>
      tiles.forceFetch(`${address.z}/${address.x}/${address.y}`, { context: address }),
  };
}
