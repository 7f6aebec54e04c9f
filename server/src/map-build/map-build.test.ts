import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import { readPackCsv } from '../shared/map-pack';
import { CSV_COLUMNS, GEOJSON_FILES, writeCsv } from './pack-writer';
import { build, test, emptyFolder, textOf } from './testing/builds';
import { Extract, town } from './testing/extract';

const contentsOf = (dir: string) =>
  Object.fromEntries(readdirSync(dir).map((file) => [file, readFileSync(join(dir, file))]));

test('every file but the old districts is written, even with no rows', async () => {
  const pack = await build(town());
  const expected = [...Object.keys(CSV_COLUMNS), ...GEOJSON_FILES, 'LICENSES.txt'];
  expect(readdirSync(pack.dir).sort()).toEqual(
    expected.filter((file) => !file.startsWith('old-')).sort(),
  );
  expect(textOf(pack.dir, 'roads-hanoi.csv.gz')).toBe(
    'from,to,class,oneway,level,street_id,net,length_m,polyline\n',
  );
  expect(pack.features('basemap-danang.geojson.gz')).toEqual([]);
  expect(pack.progress).toContain('  6 edges, 6 streets');
});

test.runIf(process.env.MAP_DATA_DIR)('the files and columns are those of the full pack', () => {
  const full = process.env.MAP_DATA_DIR!;
  for (const file of readdirSync(full).filter((name) => name.includes('.csv'))) {
    expect(CSV_COLUMNS).toHaveProperty([file], textOf(full, file).split(/\r?\n/, 1)[0]);
  }
  expect(
    readdirSync(full)
      .filter((name) => name.includes('.geojson'))
      .sort(),
  ).toEqual([...GEOJSON_FILES].sort());
});

test('a file written in several batches reads as one', () => {
  const dir = emptyFolder();
  writeCsv(
    dir,
    'addresses.csv.gz',
    Array.from({ length: 9 }, (_, id) => [id, 'ố'.repeat(1e6), 0, 0, '']),
  );
  let ids = '';
  readPackCsv(dir, 'addresses.csv.gz', ['street_id'], ([id]) => (ids += id));
  expect(ids).toBe('012345678');
});

// prettier-ignore
test('the base map has a city’s water, parks and lines, and only large water nationwide', async () => {
  const osm = town();
  osm.box([-9, -9], [-2, -2], { natural: 'water' });
  osm.box([5, 5], [6, 6], { natural: 'water' });
  osm.box([7, 7], [9, 9], { leisure: 'park' });
  osm.way([[-9, 9], [9, 9.5]], { waterway: 'canal', name: 'Kênh Thử' });
  osm.way([[-9, 8], [9, 8.5]], { railway: 'subway', tunnel: 'yes' });
  const { features } = await build(osm);

  const drawn = (file: string) => features(file).map(({ geometry, properties }) => `${geometry.type} ${Object.values(properties!)}`).sort();
  expect(drawn('basemap-hcmc.geojson.gz')).toEqual(['LineString waterway,Kênh Thử', 'Polygon green', 'Polygon water', 'Polygon water']);
  expect(drawn('basemap-vietnam-water.geojson.gz')).toEqual(['Polygon water']);
});

function savedTown(damage: (file: string) => void) {
  const file = town().save(join(emptyFolder(), 'town.osm.pbf'));
  damage(file);
  return file;
}

function onlyWard(level: number, name: string) {
  const osm = new Extract();
  osm.boundary(level, name, [osm.box([0, 0], [9, 9])]);
  return osm;
}

test.each([
  ['a missing file', () => join(emptyFolder(), 'no.osm.pbf'), /There is no file .*no\.osm\.pbf/],
  [
    'a web page',
    () => savedTown((file) => writeFileSync(file, '<html>404</html>')),
    /town\.osm\.pbf could not be read/,
  ],
  [
    'half a download',
    () => savedTown((file) => truncateSync(file, 400)),
    /town\.osm\.pbf could not be read/,
  ],
  ['an extract with districts for wards', () => onlyWard(6, 'Quận 1'), /no wards.*after July 2025/],
  ['an extract with no roads', () => onlyWard(6, 'Phường Trống'), /no roads/],
])('%s is named as the cause, and the pack in place is kept', async (_, extract, message) => {
  const { dir } = await build(town());
  const before = contentsOf(dir);
  await expect(build(extract(), { out: dir })).rejects.toThrow(message);
  expect(contentsOf(dir)).toEqual(before);
  expect(readdirSync(dirname(dir)).sort()).toEqual(['pack', 'town.osm.pbf']);
});

test('without osmium, the message says how to install it', async () => {
  const extract = savedTown(() => {});
  vi.stubEnv('PATH', emptyFolder());
  onTestFinished(() => void vi.unstubAllEnvs());
  await expect(build(extract)).rejects.toThrow('apt install osmium-tool');
});

test('an interrupted build leaves nothing behind', async () => {
  const [folder, stop] = [emptyFolder(), new AbortController()];
  const report = (line: string) => line.startsWith('[4/5]') && stop.abort();
  const building = build(town(), { out: join(folder, 'pack'), signal: stop.signal, report });
  await expect(building).rejects.toThrow(/abort/);
  expect(readdirSync(folder)).toEqual([]);
});

test.each([['thesis.doc'], ['README.md'], ['wards.csv', 'thesis.doc']])(
  'a folder that holds %s is not overwritten',
  async (...files) => {
    const out = emptyFolder();
    for (const file of files) writeFileSync(join(out, file), 'mine');
    await expect(build(town(), { out })).rejects.toThrow(
      `is not a map pack (it holds ${files.at(-1)})`,
    );
    expect(readdirSync(out).map((file) => textOf(out, file))).toEqual(files.map(() => 'mine'));
  },
);

test('an empty folder is filled, and a pack is replaced with nothing of it left', async () => {
  const out = join(emptyFolder(), 'bản đồ; $HOME');
  mkdirSync(out);
  await build(town(), { out });
  writeCsv(out, 'old-districts.csv', []);
  const newer = town();
  newer.node([1, 1], { amenity: 'bank', name: 'Ngân hàng Mới' });
  await build(newer, { out });
  expect(textOf(out, 'places.csv.gz')).toContain('Ngân hàng Mới');
  expect(existsSync(join(out, 'old-districts.csv'))).toBe(false);
});
