import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { encodeLine, metresBetween, type LatLng } from '@multiservice/domain';
import { afterAll } from 'vitest';

export interface TinyRoad {
  from: number;
  to: number;
  class?: string;
  oneway?: boolean;
  level?: string;
  street?: number;
  net?: number | '';
}

/** Nodes stand on a grid of about 550 m: node 23 is in row 2 and column 3. */
export const nodeAt = (node: number): LatLng => ({
  lat: 10.77 + Math.floor(node / 10) * 0.005,
  lng: 106.69 + (node % 10) * 0.005,
});

const root = mkdtempSync(join(tmpdir(), 'tiny-packs-'));
afterAll(() => rmSync(root, { recursive: true }));

function roadRow(road: TinyRoad) {
  const ends = [nodeAt(road.from), nodeAt(road.to)] as [LatLng, LatLng];
  const { from, to, oneway, level, street, net = 0 } = road;
  const length = Math.round(metresBetween(...ends));
  const kind = road.class ?? 'secondary';
  return [from, to, kind, Number(!!oneway), level, street, net, length, encodeLine(ends)].join();
}

const collection = (...features: object[]) =>
  JSON.stringify({ type: 'FeatureCollection', features });

export const ROAD_HEADER = 'from,to,class,oneway,level,street_id,net,length_m,polyline';

/** Writes a pack that has these roads and, unless `files` says otherwise, nothing else. */
export function writeTinyPack(roads: TinyRoad[], files: Record<string, string> = {}): string {
  const dir = mkdtempSync(join(root, 'pack-'));
  const empty = ['hcmc', 'hanoi', 'danang', 'vietnam-water']
    .map((part) => `basemap-${part}`)
    .concat('province-boundaries', 'ward-boundaries');
  const all = {
    ...Object.fromEntries(empty.map((name) => [`${name}.geojson.gz`, collection()])),
    'roads-hcmc.csv.gz': [ROAD_HEADER, ...roads.map(roadRow)].join('\n'),
    'roads-hanoi.csv.gz': ROAD_HEADER,
    'roads-danang.csv.gz': ROAD_HEADER,
    'roads-other.csv.gz': ROAD_HEADER,
    'streets.csv.gz': 'street_id,name',
    'places.csv.gz': 'name,category,lat,lng',
    'provinces.csv': 'main_city,lat,lng',
    'wards.csv': 'name,lat,lng',
    ...files,
  };
  for (const [file, text] of Object.entries(all)) {
    writeFileSync(join(dir, file), file.endsWith('.gz') ? gzipSync(text) : text);
  }
  return dir;
}

export const polygonFile = (kind: string, ...rings: number[][]) =>
  collection({
    type: 'Feature',
    properties: { kind },
    geometry: {
      type: 'Polygon',
      coordinates: rings.map((nodes) =>
        [...nodes, nodes[0]!].map(nodeAt).map(({ lat, lng }) => [lng, lat]),
      ),
    },
  });

export const tileAt = ({ lat, lng }: LatLng, z: number) => ({
  z,
  x: Math.floor((lng / 360 + 0.5) * 2 ** z),
  y: Math.floor((0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** z),
});
