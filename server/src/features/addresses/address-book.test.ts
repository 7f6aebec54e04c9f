import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { foundAddress, isInVietnam } from '@multiservice/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { readPackCsv } from '../../shared/map-pack';
import { openAddressBook, type AddressBook } from '.';
import { CENTRES, ownQueries, queriesBeside, type Query } from './testing/queries';
import { writeTinyPack } from './testing/tiny-pack';

let book: AddressBook;
const first = async (query: string, near = undefined as any) => (await book.search(query, near))[0];

function useBook(dir: () => string | undefined) {
  beforeAll(async () => void (book = await openAddressBook(dir())));
  afterAll(() => book.close());
}

function testWhatEveryRealBookDoes() {
  test('finds the same street with no accents, and with accents composed or decomposed', async () => {
    const plain = await first('dong khoi', CENTRES.hcmc);
    expect(plain.label).toContain('Đồng Khởi');
    for (const form of ['NFC', 'NFD'])
      expect(await first('Đồng Khởi'.normalize(form), CENTRES.hcmc)).toEqual(plain);
  });

  test('names the landmark under a pin, but only ward and city as its area', async () => {
    const pin = { lat: 10.77255, lng: 106.69802 };
    const area = 'Phường Bến Thành, TP. Hồ Chí Minh';
    expect(await book.reverse(pin)).toMatchObject({ ...pin, label: 'Chợ Bến Thành', area });
    expect(await book.areaOf(pin)).toBe(area);
  });

  test('answers any text and any pin with points that can be booked', async () => {
    const pieces = fc.constantFrom(
      '12/3',
      'Q.1',
      'chợ',
      'hẻm',
      ',',
      'constructor',
      'số',
      'tp',
      'an',
    );
    const text = fc
      .array(fc.oneof(pieces, fc.string({ unit: 'binary' })))
      .map((parts) => parts.join(' '));
    const degrees = (max: number) => fc.double({ min: -max, max, noNaN: true });
    const abroad = fc.record({ lat: degrees(90), lng: degrees(180) });
    const atHome = fc.record({
      lat: degrees(8).map((d) => 16 + d),
      lng: degrees(6).map((d) => 108 + d),
    });
    const property = fc.asyncProperty(text, fc.oneof(abroad, atHome), async (query, pin) => {
      for (const found of [...(await book.search(query, pin)), await book.reverse(pin)])
        expect(foundAddress.safeParse(found).error).toBeUndefined();
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
}

describe('with no map pack', () => {
  useBook(() => undefined);
  testWhatEveryRealBookDoes();

  test.each([
    ['cho ben thanh', 'Chợ Bến Thành'],
    ['tan son nhat airport', 'Sân bay Tân Sơn Nhất'],
    ['12 Nguyễn Huệ, Q.1, TP.HCM', '12 Đường Nguyễn Huệ'],
    ['vung tau', 'Vũng Tàu'],
    ['asdfgh', undefined],
  ])('reads "%s" as %s', async (query, label) => expect((await first(query))?.label).toBe(label));
});

describe('with a small map pack', () => {
  let dir: string;
  useBook(() => (dir = writeTinyPack()));
  afterAll(() => rmSync(dir, { recursive: true }));
  const east = { lat: 12.05, lng: 108.17 };

  test('merges the records of one place, and gives its ward, city and distance', async () => {
    expect(await book.search('suong mai market', { lat: 12.07, lng: 108.02 })).toMatchObject([
      { address: 'Chợ Sương Mai, Phường Gió Tây, Mây Ngàn', distanceKm: 1.1 },
    ]);
  });

  test('prefers the nearer namesake unless an area is named', async () => {
    expect((await first('hoa sua', east)).area).toBe('Xã Nắng Đông, Mây Ngàn');
    expect((await first('hoa sua, p. gio tay', east)).area).toBe('Phường Gió Tây, Mây Ngàn');
  });

  test('gives a known house its own position', async () => {
    const house = await first('7 hoa sua gio tay');
    expect(house).toMatchObject({ label: '7 Đường Hoa Sữa', lat: 12.0501, lng: 108.045 });
    expect(house.needsPin).toBeUndefined();
  });

  test('keeps an unknown number as typed, at its alley or street, and asks for a pin', async () => {
    expect(await first('40/2B hoa sua gio tay')).toMatchObject({
      label: '40/2B Đường Hoa Sữa',
      lng: 108.06,
      needsPin: true,
    });
    expect(await first('999 hoa sua gio tay')).toMatchObject({ lng: 108.05, needsPin: true });
  });

  test('finds nothing in an area that does not have the place', async () => {
    expect(await book.search('cho suong mai, xa nang dong')).toEqual([]);
  });

  test('names a pin by its house, or by its street anywhere along it', async () => {
    expect((await book.reverse({ lat: 12.0501, lng: 108.045 })).label).toBe('7 Đường Hoa Sữa');
    expect((await book.reverse({ lat: 12.0502, lng: 108.085 })).label).toBe('Đường Hoa Sữa');
  });
});

test.each([
  ['places.csv.gz', undefined],
  ['streets.csv.gz', 'not gzip'],
  ['provinces.csv', 'code,name,full_name,main_city,lat,lng\n01,A,A,A,north,108'],
  ['wards.csv', 'code,name,full_name,province_code,lat,lng,area_km2'],
])('refuses a pack whose %s is missing or damaged, and names it', async (file, content) => {
  const dir = writeTinyPack();
  onTestFinished(() => rmSync(dir, { recursive: true }));
  if (content) writeFileSync(join(dir, file), content);
  else rmSync(join(dir, file));
  await expect(openAddressBook(dir)).rejects.toThrow(join(dir, file));
});

const fullPack = process.env.MAP_DATA_DIR!;

describe.skipIf(!fullPack)('with the full map pack', () => {
  useBook(() => fullPack);
  testWhatEveryRealBookDoes();

  async function missesAmong(queries: Query[]) {
    const firsts = await Promise.all(queries.map(({ query, near }) => first(query, near)));
    return queries.filter(({ isRight }, at) => !isRight(firsts[at])).map(({ query }) => query);
  }

  test('gets at least 19 in 20 queries right at first place', async () => {
    for (const queries of [queriesBeside(fullPack), ownQueries()]) {
      const misses = await missesAmong(queries);
      expect(misses.length, misses.join('; ')).toBeLessThanOrEqual(queries.length / 20);
    }
  });

  test.each(['wards.csv', 'places.csv.gz'])(
    'has all of %s inside the outline of Vietnam',
    (file) => {
      const outside: string[] = [];
      readPackCsv(fullPack, file, ['name', 'lat', 'lng'], ([name, lat, lng]) => {
        if (!isInVietnam({ lat: +lat, lng: +lng })) outside.push(name);
      });
      expect(outside).toEqual([]);
    },
  );
});
