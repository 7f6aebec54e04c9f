import type { Geometry } from 'geojson';
import { CITY_EXTENTS } from '../shared/map-pack';
import { nameOf } from './names';
import type { Tags } from './opl';
import { featuresIn, select, type Job, type OsmFeature } from './osmium';
import { geoJsonWriter, type GeoJsonFile } from './pack-writer';
import {
  boxOf,
  overlap,
  simplifiedLine,
  simplifiedOutline,
  squareMetres,
  type Box,
} from './shapes';

type Rule = [kind: string, key: string, values: string[]];

const AREAS: Rule[] = [
  ['water', 'natural', ['water']],
  ['water', 'waterway', ['riverbank']],
  ['water', 'landuse', ['reservoir']],
  ['airport', 'aeroway', ['aerodrome']],
  ['green', 'leisure', ['park', 'garden', 'golf_course', 'pitch']],
  ['green', 'landuse', ['grass', 'forest', 'recreation_ground']],
  ['green', 'natural', ['wood']],
];
const LINES: Rule[] = [
  ['waterway', 'waterway', ['river', 'canal']],
  ['rail', 'railway', ['rail', 'narrow_gauge', 'light_rail', 'subway']],
  ['runway', 'aeroway', ['runway']],
];

interface Sheet {
  file: GeoJsonFile;
  toleranceM: number;
  smallestM2: number;
  shows(kind: string, box: Box): boolean;
}

const city = (file: GeoJsonFile, extent: Box): Sheet => ({
  file,
  toleranceM: 3,
  smallestM2: 1000,
  shows: (_, box) => overlap(extent, box),
});

const SHEETS: Sheet[] = [
  city('basemap-hcmc.geojson.gz', CITY_EXTENTS.hcmc),
  city('basemap-hanoi.geojson.gz', CITY_EXTENTS.hanoi),
  city('basemap-danang.geojson.gz', CITY_EXTENTS.danang),
  {
    file: 'basemap-vietnam-water.geojson.gz',
    toleranceM: 30,
    smallestM2: 200_000,
    shows: (kind) => kind === 'water',
  },
];

const kindOf = (rules: Rule[], tags: Tags): string | undefined =>
  rules.find(([, key, values]) => values.includes(tags[key] ?? ''))?.[0];

function shapesOn({ toleranceM, smallestM2 }: Sheet, { geometry }: OsmFeature): Geometry[] {
  if (geometry.type === 'Point') return [];
  if (geometry.type === 'LineString') {
    return [{ ...geometry, coordinates: simplifiedLine(geometry.coordinates, toleranceM) }];
  }
  const large = geometry.coordinates.filter((polygon) => squareMetres([polygon]) >= smallestM2);
  return simplifiedOutline(large, toleranceM).map((coordinates) => ({
    type: 'Polygon',
    coordinates,
  }));
}

export async function writeBasemap(job: Job): Promise<void> {
  const filters = [...AREAS, ...LINES].map(([, key, values]) => `wr/${key}=${values.join()}`);
  const file = await select(job, 'basemap', filters);
  const sheets = SHEETS.map((sheet) => ({ ...sheet, ...geoJsonWriter(job.pack, sheet.file) }));
  for await (const feature of featuresIn(job, file, 'linestring,polygon')) {
    const { geometry, properties: tags } = feature;
    const kind = kindOf(geometry.type === 'LineString' ? LINES : AREAS, tags);
    if (!kind || (tags.tunnel ?? 'no') !== 'no') continue;
    const name = (kind === 'waterway' && nameOf(tags)) || undefined;
    const box = boxOf(geometry);
    for (const sheet of sheets.filter(({ shows }) => shows(kind, box))) {
      for (const shape of shapesOn(sheet, feature)) sheet.add(shape, { kind, name });
    }
  }
  job.report(`  ${sheets.reduce((sum, { finish }) => sum + finish(), 0)} shapes`);
}
