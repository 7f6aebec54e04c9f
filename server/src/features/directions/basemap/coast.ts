// Land from Natural Earth (public domain), through the world-atlas package. It has no borders.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { FeatureCollection, MultiPolygon } from 'geojson';
import { clipPolygon } from 'lineclip';
import { feature } from 'topojson-client';
import { shapesOf, type Shape } from './map-content';

const SOUTH_EAST_ASIA: [number, number, number, number] = [85, -10, 130, 35];

/** Right to about a kilometre. */
export function readCoast(): Shape[] {
  const file = createRequire(import.meta.url).resolve('world-atlas/land-10m.json');
  const topology = JSON.parse(readFileSync(file, 'utf8')) as Parameters<typeof feature>[0];
  const land = feature(topology, topology.objects.land!) as FeatureCollection<MultiPolygon>;
  return land.features
    .flatMap(({ geometry }) => geometry.coordinates)
    .map(([outline]) => clipPolygon(outline as [number, number][], SOUTH_EAST_ASIA))
    .flatMap((ring) => shapesOf('land', { type: 'Polygon', coordinates: [ring] }));
}
