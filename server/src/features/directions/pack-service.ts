// Runs on the road map's own thread.
import type { Directions, MapTile, TileAddress } from '@multiservice/domain';
import { cutTile } from './basemap/cut-tile';
import type { MapContent } from './basemap/map-content';
import { readPackContent } from './basemap/pack-content';
import { readRoadNetwork } from './roads/road-network';
import { createRouter, type Router } from './roads/router';

let router: Router;
let content: MapContent;

export function load(dir: string): void {
  const roads = readRoadNetwork(dir);
  content = readPackContent(dir, roads);
  router = createRouter(roads);
}

export const directions = (...trip: Parameters<Router>): Directions => router(...trip);

export const tile = (address: TileAddress): MapTile => cutTile(content, address);
