import { appendFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { csvFormatRow } from 'd3-dsv';
import type { Feature, Geometry } from 'geojson';

const ROAD_COLUMNS = 'from,to,class,oneway,level,street_id,net,length_m,polyline';

export const CSV_COLUMNS = {
  'roads-hcmc.csv.gz': ROAD_COLUMNS,
  'roads-hanoi.csv.gz': ROAD_COLUMNS,
  'roads-danang.csv.gz': ROAD_COLUMNS,
  'roads-other.csv.gz': ROAD_COLUMNS,
  'streets.csv.gz': 'street_id,name,ward_code,lat,lng,class,length_m',
  'places.csv.gz':
    'place_id,name,alt_names,category,osm_type,lat,lng,ward_code,street_id,number,year',
  'addresses.csv.gz': 'street_id,number,lat,lng,street_from',
  'provinces.csv': 'code,name,full_name,name_en,main_city,lat,lng,ward_count',
  'wards.csv': 'code,name,full_name,full_name_en,province_code,lat,lng,area_km2',
  'old-wards.csv.gz':
    'old_province_code,old_province,old_district_code,old_district,district_before_2021,old_ward_code,old_ward,ward_code,split',
  'old-districts.csv':
    'old_province_code,old_province,old_district_code,old_district,province_code,lat,lng,ward_codes',
};

export const GEOJSON_FILES = [
  'province-boundaries.geojson.gz',
  'ward-boundaries.geojson.gz',
  'basemap-hcmc.geojson.gz',
  'basemap-hanoi.geojson.gz',
  'basemap-danang.geojson.gz',
  'basemap-vietnam-water.geojson.gz',
] as const;

export type CsvFile = keyof typeof CSV_COLUMNS;
export type GeoJsonFile = (typeof GEOJSON_FILES)[number];
export type Row = (string | number | undefined)[];

export interface Writer<Item extends unknown[]> {
  add(...item: Item): void;
  /** Gives the number of items written. */
  finish(): number;
}

const BATCH_CHARACTERS = 1 << 22;

/** Writes in batches, each a gzip member of its own, so that no file is ever whole in memory. */
function textWriter(path: string, head: string, separator: string, tail: string): Writer<[string]> {
  let batch = head;
  let count = 0;
  const flush = (): void => {
    appendFileSync(path, path.endsWith('.gz') ? gzipSync(batch) : batch, { flush: true });
    batch = '';
  };
  return {
    add(text) {
      batch += count++ ? separator + text : text;
      if (batch.length > BATCH_CHARACTERS) flush();
    },
    finish() {
      batch += tail;
      flush();
      return count;
    },
  };
}

export function csvWriter(dir: string, file: CsvFile): Writer<[Row]> {
  const { add, finish } = textWriter(join(dir, file), `${CSV_COLUMNS[file]}\n`, '', '');
  return { finish, add: (row) => add(`${csvFormatRow(row.map((cell) => `${cell ?? ''}`))}\n`) };
}

export function writeCsv(dir: string, file: CsvFile, rows: Row[]): void {
  const writer = csvWriter(dir, file);
  for (const row of rows) writer.add(row);
  writer.finish();
}

export function geoJsonWriter(
  dir: string,
  file: GeoJsonFile,
): Writer<[Geometry, Feature['properties']]> {
  const head = '{"type":"FeatureCollection","features":[';
  const { add, finish } = textWriter(join(dir, file), head, ',', ']}');
  return {
    finish,
    add: (geometry, properties) => add(JSON.stringify({ type: 'Feature', properties, geometry })),
  };
}

/** The `lat` and `lng` cells of a GeoJSON position. */
export const positionCells = ([lng, lat]: number[]): Row => [lat!.toFixed(5), lng!.toFixed(5)];
