import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fold, metresBetween, type FoundAddress, type LatLng } from '@multiservice/domain';
import { csvParse } from 'd3-dsv';

export interface Query {
  query: string;
  near?: LatLng;
  isRight(first: FoundAddress | undefined): boolean;
}

export const CENTRES: Record<string, LatLng> = {
  hcmc: { lat: 10.7769, lng: 106.7009 },
  hanoi: { lat: 21.0285, lng: 105.8542 },
  danang: { lat: 16.0544, lng: 108.2022 },
};

/**
 * Model-labelled. The first result's label and area, without accents, must hold these words, or one
 * of the alternatives between bars. A row with neither must find nothing.
 */
export const ownQueries = (): Query[] =>
  csvParse<'query' | 'near' | 'label' | 'area'>(
    readFileSync(new URL('./queries.csv', import.meta.url), 'utf8'),
  ).map((row) => ({
    query: row.query,
    near: CENTRES[row.near],
    isRight: (first) =>
      row.area
        ? !!first && !!fold(first.label).match(row.label) && !!fold(first.area).match(row.area)
        : !first,
  }));

/** The acceptance queries, which lie beside the map pack's folder. */
export const queriesBeside = (mapDataDir: string): Query[] =>
  csvParse<'query' | 'near_lat' | 'near_lng' | 'lat' | 'lng' | 'within_m'>(
    readFileSync(join(mapDataDir, '../address-queries.csv'), 'utf8'),
  ).map((row) => ({
    query: row.query,
    near: row.near_lat ? { lat: +row.near_lat, lng: +row.near_lng } : undefined,
    isRight: (first) =>
      !!first && metresBetween(first, { lat: +row.lat, lng: +row.lng }) <= +row.within_m,
  }));
