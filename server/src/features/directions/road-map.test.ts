import { rmSync } from 'node:fs';
import { join } from 'node:path';
import {
  decodePairs,
  mapTile,
  straightLine,
  TILE_EXTENT,
  type MapTile,
} from '@multiservice/domain';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { openRoadMap, type RoadMap } from '.';
import { nodeAt, polygonFile, ROAD_HEADER, tileAt, writeTinyPack } from './testing/tiny-pack';

const BEN_THANH = { lat: 10.77257, lng: 106.69801 };
const TAN_SON_NHAT = { lat: 10.81387, lng: 106.6621 };
const HOAN_KIEM = { lat: 21.02887, lng: 105.85245 };

async function open(dir: string | undefined) {
  const roadMap = await openRoadMap(dir);
  onTestFinished(roadMap.close);
  return roadMap;
}
const namesOn = (tile: MapTile) => tile.labels.map(({ text }) => text);

describe('with no pack', () => {
  test('the route is the straight line', async () => {
    const route = await (await open(undefined)).directions(BEN_THANH, TAN_SON_NHAT, 'bike');
    expect(route).toEqual(straightLine(BEN_THANH, TAN_SON_NHAT));
  });

  test('the map has the coast, towns, landmarks and main avenues', async () => {
    const roadMap = await open(undefined);
    const city = mapTile.parse(await roadMap.tile(tileAt(BEN_THANH, 13)));
    expect(city.source).toBe('bundled');
    expect(Object.keys(city.shapes)).toEqual(expect.arrayContaining(['land', 'green', 'primary']));
    expect(namesOn(city)).toContain('Chợ Bến Thành');
    expect(namesOn(await roadMap.tile(tileAt({ lat: 12.25, lng: 109.19 }, 7)))).toContain(
      'Nha Trang',
    );
    expect((await roadMap.tile(tileAt({ lat: 13, lng: 111 }, 10))).shapes).toEqual({});
  });
});

describe('with a tiny pack', () => {
  test('a tile joins a street from its blocks, names it, and leaves small things to later zooms', async () => {
    const roads = [
      { from: 1, to: 2, street: 4 },
      { from: 1, to: 0, street: 4 },
      { from: 1, to: 11, class: 'service' },
    ];
    const roadMap = await open(
      writeTinyPack(roads, {
        'streets.csv.gz': 'street_id,name\n4,Đường Lê Lợi',
        'places.csv.gz': 'name,category,lat,lng\nTrường <b>Một</b>,school,10.7645,106.6955',
      }),
    );
    const far = await roadMap.tile(tileAt(nodeAt(1), 12));
    expect(far.shapes.secondary!.map((line) => decodePairs(line).length)).toEqual([2]);
    expect(far.shapes.service).toBeUndefined();
    expect(namesOn(far)).not.toContain('Trường <b>Một</b>');

    const near = await roadMap.tile(tileAt(nodeAt(1), 15));
    expect(near.shapes.service).toHaveLength(1);
    expect(near.labels).toContainEqual(expect.objectContaining({ text: 'Lê Lợi', kind: 'street' }));
    const school = await roadMap.tile(tileAt({ lat: 10.7645, lng: 106.6955 }, 15));
    expect(namesOn(school)).toContain('Trường <b>Một</b>');
  });

  test('an island winds against its lake, however the file winds them', async () => {
    const lake = polygonFile('water', [0, 3, 33, 30], [11, 12, 22, 21]);
    const roadMap = await open(writeTinyPack([], { 'basemap-hcmc.geojson.gz': lake }));
    const { shapes } = await roadMap.tile(tileAt(nodeAt(11), 10));
    const windings = shapes
      .water!.map(decodePairs)
      .map((ring) =>
        Math.sign(
          ring.reduce((sum, [x, y], i) => sum + x * ring.at(i - 1)![1] - y * ring.at(i - 1)![0], 0),
        ),
      );
    expect(windings.sort()).toEqual([-1, 1]);
  });

  test('a missing file is named', async () => {
    const dir = writeTinyPack([]);
    rmSync(join(dir, 'basemap-hanoi.geojson.gz'));
    await expect(openRoadMap(dir)).rejects.toThrow(
      /basemap-hanoi\.geojson\.gz is missing or damaged/,
    );
  });

  test.each([
    ['roads-other.csv.gz', `${ROAD_HEADER}\n0,one,minor,0,,,0,5,??AA`],
    ['roads-other.csv.gz', `${ROAD_HEADER}\n0,1,canal,0,,,0,5,??AA`],
    ['roads-other.csv.gz', `${ROAD_HEADER}\n0,1,minor,0,,,0,5,`],
    ['ward-boundaries.geojson.gz', '{"type":"FeatureColl'],
    ['wards.csv', 'name,lat,lng\nBến Thành,north,106'],
  ])('a damaged %s is named', async (file, text) => {
    await expect(openRoadMap(writeTinyPack([], { [file]: text }))).rejects.toThrow(file);
  });
});

describe.runIf(process.env.MAP_DATA_DIR)('with the full pack', () => {
  let roadMap: RoadMap;
  beforeAll(async () => void (roadMap = await openRoadMap(process.env.MAP_DATA_DIR)));
  afterAll(() => roadMap.close());

  test.each([
    ['Bến Thành to Tân Sơn Nhất', BEN_THANH, TAN_SON_NHAT, [6.5, 8.5], [15, 30]],
    ['Hoàn Kiếm to Nội Bài', HOAN_KIEM, { lat: 21.2148, lng: 105.80313 }, [24, 30], [30, 55]],
    ['Bến Thành to Vũng Tàu', BEN_THANH, { lat: 10.346, lng: 107.084 }, [90, 110], [90, 150]],
    [
      'across Phú Quốc',
      { lat: 10.217, lng: 103.96 },
      { lat: 10.02, lng: 104.015 },
      [23, 35],
      [25, 60],
    ],
  ])('%s has a believable length and time', async (_, from, to, km, minutes) => {
    const { byRoad, distanceM, durationS } = await roadMap.directions(from, to, 'car4');
    expect(byRoad).toBe(true);
    expect(distanceM / 1000).toSatisfy((value: number) => value > km[0] && value < km[1]);
    expect(durationS / 60).toSatisfy((value: number) => value > minutes[0] && value < minutes[1]);
  });

  test('a route far beyond the longest trip, or over the sea, is the straight line', async () => {
    expect(await roadMap.directions(BEN_THANH, HOAN_KIEM, 'car4')).toEqual(
      straightLine(BEN_THANH, HOAN_KIEM),
    );
    const conDao = { lat: 8.683, lng: 106.607 };
    expect((await roadMap.directions(BEN_THANH, conDao, 'car4')).byRoad).toBe(false);
  });

  test.each([4, 8, 12, 15])('a tile at zoom %i is small and keeps to its square', async (zoom) => {
    const tile = mapTile.parse(await roadMap.tile(tileAt(BEN_THANH, zoom)));
    expect(tile.shapes.land).toBeDefined();
    expect(tile.labels).not.toEqual([]);
    expect(JSON.stringify(tile).length).toBeLessThan(150_000);
    const coordinates = Object.values(tile.shapes).flat().flatMap(decodePairs).flat();
    expect(coordinates.filter((at) => at < -64 || at > TILE_EXTENT + 64)).toEqual([]);
  });
});
