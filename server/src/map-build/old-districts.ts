// The tables of former wards and districts are not in OpenStreetMap. They come from another pack.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Position } from 'geojson';
import { readPackCsv } from '../shared/map-pack';
import { spellingKey } from './names';
import type { Job } from './osmium';
import { CSV_COLUMNS, writeCsv, type CsvFile } from './pack-writer';
import { least, metresApart } from './shapes';
import type { Ward } from './wards/ward-map';

export interface OldDistricts {
  /** The wards that the two tables refer to. */
  wards: { code: string; key: string; position: Position }[];
  oldWards: string[][];
  oldDistricts: string[][];
  licences: string;
}

const WARD_CODE = CSV_COLUMNS['old-wards.csv.gz'].split(',').indexOf('ward_code');

const wardKey = (provinceCode: string, name: string): string =>
  `${provinceCode} ${spellingKey(name)}`;

function rowsOf(dir: string, file: CsvFile): string[][] {
  const rows: string[][] = [];
  readPackCsv(dir, file, CSV_COLUMNS[file].split(','), (row) => rows.push([...row]));
  return rows;
}

export function readOldDistricts(dir: string): OldDistricts {
  const wards: OldDistricts['wards'] = [];
  const columns = ['code', 'name', 'province_code', 'lat', 'lng'] as const;
  readPackCsv(dir, 'wards.csv', columns, ([code, name, province, lat, lng]) =>
    wards.push({ code, key: wardKey(province, name), position: [Number(lng), Number(lat)] }),
  );
  const licences = join(dir, 'LICENSES.txt');
  return {
    wards,
    oldWards: rowsOf(dir, 'old-wards.csv.gz'),
    oldDistricts: rowsOf(dir, 'old-districts.csv'),
    licences: existsSync(licences) ? readFileSync(licences, 'utf8') : '',
  };
}

/** Gives each ward the code of its namesake. Nearness parts names that differ only by accents. */
function adoptCodes(wards: Ward[], known: OldDistricts['wards']): Set<string> {
  const keys = wards.map((ward) => wardKey(ward.province.code, ward.name));
  const adopted = new Set<string>();
  for (const listed of known) {
    const namesakes = wards.filter((_, at) => keys[at] === listed.key);
    const ward = least(namesakes, ({ position }) => metresApart(position, listed.position));
    if (!ward) continue;
    const rivals = known.filter(({ key }) => key === listed.key);
    if (least(rivals, ({ position }) => metresApart(position, ward.position)) !== listed) continue;
    ward.code = listed.code;
    adopted.add(listed.code);
  }
  return adopted;
}

/** Recodes `wards` to line up with the old tables, and writes the rows that lead to one of them. */
export function linkOldDistricts(job: Job, wards: Ward[], old: OldDistricts): void {
  const codes = adoptCodes(wards, old.wards);
  if (!codes.size)
    throw new Error('No ward of the extract is in the wards.csv of --old-districts.');
  job.report(`  ${codes.size} of ${wards.length} wards matched to the old districts by name`);

  const oldWards = old.oldWards.filter((row) => codes.has(row[WARD_CODE]!));
  writeCsv(job.pack, 'old-wards.csv.gz', oldWards);
  const oldDistricts = old.oldDistricts.flatMap((row) => {
    const present = row
      .at(-1)!
      .split(';')
      .filter((code) => codes.has(code));
    return present.length ? [row.with(-1, present.join(';'))] : [];
  });
  writeCsv(job.pack, 'old-districts.csv', oldDistricts);
}
