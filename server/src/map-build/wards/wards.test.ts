import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { writeCsv } from '../pack-writer';
import { build, test, emptyFolder, textOf } from '../testing/builds';
import { CUT_OFF, Extract, town } from '../testing/extract';
import { listProvinces } from './provinces';

test('each of the 34 provinces has a city by which to know its side of a boundary', () => {
  expect(listProvinces([]).filter(({ cities }) => cities.length)).toHaveLength(34);
});

test('wards and their province come from the boundaries, and foreign districts do not', async () => {
  const osm = town();
  osm.boundary(6, 'ស្រុកចន្ទ្រា', [osm.box([-40, -10], [-20, 10])]);
  osm.boundary(8, 'Phường Bến Nghé', [osm.box([0, 0], [5, 5])]);
  const pack = await build(osm);

  expect(pack.rows('wards.csv')).toMatchObject([
    {
      name: 'Bến Thành',
      full_name: 'Phường Bến Thành',
      province_code: '79',
      lat: '10.77000',
      area_km2: '4.9',
    },
    { name: 'Xuân Hòa' },
  ]);
  expect(pack.rows('provinces.csv')).toMatchObject([
    { code: '79', name: 'Hồ Chí Minh', full_name: 'Thành phố Hồ Chí Minh', ward_count: '2' },
  ]);
  expect(pack.features('ward-boundaries.geojson.gz')[0]).toMatchObject({
    properties: { code: 'r2', name: 'Phường Bến Thành', province_code: '79' },
    geometry: { type: 'Polygon' },
  });
});

// prettier-ignore
test('a city extract keeps its cut wards, each on its own side of a cut province boundary', async () => {
  const osm = new Extract();
  const border = osm.way([[20, -300], [20, 300]]);
  osm.boundary(4, 'Thành phố Hồ Chí Minh', [border, CUT_OFF]);
  osm.boundary(4, 'Tỉnh Đồng Nai', [border, CUT_OFF]);
  const corner = osm.way([[0, 10], [20, 10], [20, 0]]);
  osm.boundary(6, 'Phường Trọn', [corner, osm.way([[20, 0], [0, 0], [0, 10]])]);
  osm.boundary(6, 'Phường Bên Ngoài', [corner, CUT_OFF]);
  osm.boundary(6, 'Xã Bị Cắt', [osm.way([[40, 0], [21, 0]]), CUT_OFF, osm.way([[40, 10], [21, 10]]), osm.way([[21, 0], [21, 10]])]);
  osm.way([[25, 5], [35, 5]], { highway: 'primary', name: 'Ven Sông' });
  const pack = await build(osm);

  expect(pack.rows('wards.csv')).toMatchObject([
    { name: 'Trọn', province_code: '79' },
    { name: 'Bị Cắt', province_code: '75', code: pack.rows('streets.csv.gz')[0].ward_code, area_km2: '2.3' },
  ]);
  expect(pack.features('province-boundaries.geojson.gz')).toHaveLength(2);
  expect(pack.rows('roads-other.csv.gz')).toHaveLength(1);
});

// prettier-ignore
test('an extract from the middle of a province is given one province, and the build says so', async () => {
  const osm = new Extract();
  osm.boundary(6, 'Phường Giữa', [osm.box([0, 0], [10, 10])]);
  osm.boundary(6, 'Phường Kế Bên', [osm.box([10, 0], [20, 10])]);
  osm.boundary(6, 'Phường Gần Biên Hòa', [osm.box([100, 120], [110, 130])]);
  osm.way([[1, 1], [5, 1]], { highway: 'primary' });
  const pack = await build(osm);
  expect(pack.rows('wards.csv').map((ward) => ward.province_code)).toEqual(['79', '79', '79']);
  expect(pack.progress.join()).toContain('No boundary for Hồ Chí Minh');
});

// prettier-ignore
function oldTables(provinceCode = '79') {
  const dir = emptyFolder();
  const ward = (code: string, name: string, lng: number) => [code, name, '', '', provinceCode, 10.77, lng, 1];
  writeCsv(dir, 'wards.csv', [ward('00007', 'Bến Thạnh', 106.9), ward('00001', 'Bến Thành', 106.69), ward('00002', 'Xuân Hoà', 106.71)]);
  const district = (code: string, name: string) => ['79', 'Thành phố Hồ Chí Minh', code, name];
  writeCsv(dir, 'old-wards.csv.gz', [
    [...district('760', 'Quận 1'), '', '00011', 'Phường Cũ', '00001', 0],
    [...district('787', 'Huyện Xa'), '', '00017', 'Xã Xa', '00007', 0],
  ]);
  writeCsv(dir, 'old-districts.csv', [
    [...district('760', 'Quận 1'), '79', 10.77, 106.69, '00002;00007;00001'],
    [...district('787', 'Huyện Xa'), '79', 10.77, 106.9, '00007'],
  ]);
  writeFileSync(join(dir, 'LICENSES.txt'), 'Notice of the old tables');
  return dir;
}

test('old districts are linked by ward name, however its accents are placed', async () => {
  const pack = await build(town(), { oldDistricts: oldTables() });
  expect(pack.rows('wards.csv').map(({ code }) => code)).toEqual(['00001', '00002']);
  expect(pack.rows('places.csv.gz')).toMatchObject([{ ward_code: '00001' }]);
  expect(pack.rows('old-wards.csv.gz')).toMatchObject([
    { old_ward: 'Phường Cũ', ward_code: '00001' },
  ]);
  expect(pack.rows('old-districts.csv')).toMatchObject([
    { old_district: 'Quận 1', ward_codes: '00002;00001' },
  ]);
  expect(textOf(pack.dir, 'LICENSES.txt')).toMatch(/OpenStreetMap[^]*Notice of the old tables/);
});

test('a pack can be rebuilt in place with its own old districts', async () => {
  const { dir } = await build(town(), { oldDistricts: oldTables() });
  const read = () => ['old-districts.csv', 'LICENSES.txt'].map((file) => textOf(dir, file));
  const before = read();
  await build(town(), { out: dir, oldDistricts: dir });
  expect(read()).toEqual(before);
});

test('old districts that are missing or fit no ward stop the build', async () => {
  await expect(build(town(), { oldDistricts: emptyFolder() })).rejects.toThrow(
    /wards\.csv is missing/,
  );
  await expect(build(town(), { oldDistricts: oldTables('01') })).rejects.toThrow(
    /No ward of the extract/,
  );
});
