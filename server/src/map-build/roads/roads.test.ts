import { encodeLine } from '@multiservice/domain';
import { expect } from 'vitest';
import { build, test } from '../testing/builds';
import { at, town } from '../testing/extract';
import { roadOf } from './road-tags';

test.each([
  [{ highway: 'trunk_link' }, { roadClass: 'trunk', oneway: 0 }],
  [{ highway: 'motorway' }, { roadClass: 'motorway', oneway: 1 }],
  [{ highway: 'motorway', oneway: 'no' }, { oneway: 0 }],
  [
    { highway: 'primary', oneway: '-1' },
    { oneway: 1, reversed: true },
  ],
  [{ highway: 'primary', oneway: 'reversible' }, { oneway: 0 }],
  [{ highway: 'primary', junction: 'roundabout' }, { oneway: 2 }],
  [{ highway: 'primary', bridge: 'viaduct' }, { level: 'bridge' }],
  [{ highway: 'primary', bridge: 'no', tunnel: 'yes' }, { level: 'tunnel' }],
  [{ highway: 'trunk', ref: 'QL.1;AH1' }, { name: 'QL.1' }],
  [{ highway: 'service', access: 'no', motorcar: 'yes' }, { drivable: true }],
  [{ highway: 'service', access: 'destination' }, { drivable: true }],
  [
    { highway: 'residential', motor_vehicle: 'no', name: 'Hẻm 5' },
    { roadClass: 'path', drivable: false },
  ],
  [{ route: 'ferry' }, { roadClass: 'ferry' }],
])('a way tagged %j is a road with %j', (tags, road) => {
  expect(roadOf(tags)).toMatchObject(road);
});

test.each([
  { highway: 'service', access: 'private' },
  { highway: 'footway' },
  { highway: 'construction', name: 'Vành đai 4' },
  { highway: 'service', area: 'yes' },
  { route: 'ferry', motor_vehicle: 'no', name: 'Buýt sông' },
])('a way tagged %j is left out', (tags) => {
  expect(roadOf(tags)).toBeUndefined();
});

// prettier-ignore
test('roads are split where they share a node, and not where one passes over another', async () => {
  const osm = town();
  osm.way([[2, -2], [2, 0], [2, 2]], { highway: 'residential', name: 'Hẻm 1' });
  osm.way([[10, 0], [7, -1], osm.node([7, 0]), [7, 1]], { highway: 'primary', name: 'Cầu Vượt', bridge: 'yes' });
  const pack = await build(osm);

  const [first, second] = pack.edgesOf('Lê Thánh Tôn');
  expect(first).toMatchObject({ class: 'secondary', oneway: '1', net: '0', length_m: '218', to: second.from });
  expect(pack.edgesOf('Hẻm 1')).toMatchObject([{ to: first.to }, { from: first.to }]);
  expect(pack.edgesOf('Cầu Vượt')).toMatchObject([{ level: 'bridge' }]);
});

test('a one-way street drawn against its traffic is turned round', async () => {
  const pack = await build(town());
  expect(pack.edgesOf('Lý Tự Trọng')).toMatchObject([
    { oneway: '1', polyline: encodeLine([at(4, 4), at(0, 4)]) },
  ]);
});

// prettier-ignore
test('a roundabout is on the net, and a one-way dead end and what lies behind a ban are not', async () => {
  const osm = town();
  osm.way([[16, 0], [17, -1], [18, 0], [17, 1], [16, 0]], { highway: 'primary', junction: 'roundabout', name: 'Vòng xoay' });
  osm.way([[18, 0], [20, 0]], { highway: 'residential', name: 'Lối ra' });
  osm.way([[0, 0], [-3, 0]], { highway: 'residential', name: 'Ngõ cụt', oneway: 'yes' });
  osm.way([[0, 4], [0, 6]], { highway: 'residential', name: 'Cổng', access: 'private' });
  osm.way([[0, 6], [0, 8]], { highway: 'residential', name: 'Sân trong' });
  const pack = await build(osm);

  expect(pack.edgesOf('Vòng xoay')).toMatchObject([{ oneway: '2', net: '0' }, { oneway: '2', net: '0' }]);
  expect(['Lối ra', 'Ngõ cụt', 'Cổng', 'Sân trong'].map((name) => pack.edgesOf(name)[0].net)).toEqual(['0', '', '', '']);
});

// prettier-ignore
test('a road that leaves the extract and returns is not joined across the gap', async () => {
  const osm = town();
  osm.way([[0, 0], [0, -2], 'n5', [4, -2], [4, 0]], { highway: 'tertiary', name: 'Ra ngoài' });
  const edges = (await build(osm)).edgesOf('Ra ngoài');
  expect(edges.map((edge) => edge.length_m)).toEqual(['222', '222']);
});

// prettier-ignore
test('a street has a row for each ward and for each stretch, with a point on it', async () => {
  const osm = town();
  osm.way([[-8, -8], [-8, -6]], { highway: 'residential', name: 'Pasteur' });
  const streets = (await build(osm)).rows('streets.csv.gz');
  const named = (name: string) => streets.filter((street) => street.name === name);

  expect(named('Đường Lê Lợi').map((street) => street.ward_code)).toEqual(['r2', 'r3']);
  expect(named('Pasteur')).toMatchObject([
    { lat: '10.77200', lng: '106.69000', class: 'tertiary', length_m: '445' },
    { lat: '10.76300', lng: '106.68200', class: 'minor', length_m: '222' },
  ]);
  expect(named('Hai Bà Trưng')).toHaveLength(1);
});

// prettier-ignore
test('over the limit, the lanes far from named streets are the ones left out', async () => {
  const osm = town();
  osm.way([[70, 70], [71, 70]], { highway: 'residential' });
  osm.way([[4, 4], [4, 6]], { highway: 'residential' });
  const lanes = async (maxLanes: number) => {
    const { rows } = await build(osm, { maxLanes });
    return [...rows('roads-hcmc.csv.gz'), ...rows('roads-other.csv.gz')].filter((edge) => edge.class === 'minor');
  };
  expect(await lanes(2)).toHaveLength(2);
  expect(await lanes(1)).toMatchObject([{ polyline: encodeLine([at(4, 4), at(4, 6)]) }]);
});
