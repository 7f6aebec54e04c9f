import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { csvParseRows } from 'd3-dsv';
import type { FeatureCollection } from 'geojson';

/** West, south, east and north of what each city's `basemap-` file covers. */
export const CITY_EXTENTS: Record<'hcmc' | 'hanoi' | 'danang', [number, number, number, number]> = {
  hcmc: [106.45, 10.6, 106.98, 11.08],
  hanoi: [105.62, 20.85, 106.05, 21.28],
  danang: [108.02, 15.82, 108.42, 16.18],
};

/** Runs `use` on the text of one file of a map pack. Whatever goes wrong names the file. */
function withFile<T>(dir: string, file: string, use: (text: string) => T): T {
  const path = join(dir, file);
  try {
    const bytes = readFileSync(path);
    return use(new TextDecoder().decode(file.endsWith('.gz') ? gunzipSync(bytes) : bytes));
  } catch (cause) {
    throw new Error(`The map pack file ${path} is missing or damaged: ${(cause as Error).message}`);
  }
}

/** Calls `onRow` with the named columns of each row, in the order in which they are named. */
export function readPackCsv<const Columns extends readonly string[]>(
  dir: string,
  file: string,
  columns: Columns,
  onRow: (row: { [Index in keyof Columns]: string }) => void,
): void {
  withFile(dir, file, (text) => {
    let header: string[] | undefined;
    let positions: number[] = [];
    csvParseRows(text, (cells, line) => {
      if (header) {
        if (cells.length !== header.length) throw new Error(`row ${line + 1} has the wrong length`);
        onRow(positions.map((position) => cells[position]) as Parameters<typeof onRow>[0]);
        return null;
      }
      header = cells;
      positions = columns.map((column) => cells.indexOf(column));
      const absent = columns[positions.indexOf(-1)];
      if (absent) throw new Error(`it has no column "${absent}"`);
      return null;
    });
    if (!header) throw new Error('it is empty');
  });
}

export const readPackGeoJson = <T>(
  dir: string,
  file: string,
  use: (collection: FeatureCollection) => T,
): T => withFile(dir, file, (text) => use(JSON.parse(text) as FeatureCollection));
