import { expect } from 'vitest';
import { build, test } from '../testing/builds';
import { town } from '../testing/extract';

test('a place has its names, category, point, ward, street and the year of the extract', async () => {
  const osm = town();
  const address = { 'addr:housenumber': '7', 'addr:street': 'duong hai ba trung' };
  osm.node([3, 0.1], { amenity: 'cafe', name: 'Cà phê\u2028Góc', ...address });
  osm.box([5, 5], [6, 6], { building: 'house', name: 'Nhà ông Tư' });
  osm.node([500, 500], { amenity: 'cafe', name: 'Beyond every ward' });
  const pack = await build(osm);
  const idOf = (name: string) => pack.edgesOf(name)[0].street_id;

  expect(pack.rows('places.csv.gz')).toMatchObject([
    { name: 'Cà phê Góc', category: 'cafe', street_id: idOf('Hai Bà Trưng'), number: '7' },
    {
      name: 'Chợ Hoa Mai',
      alt_names: 'Apricot, "Old" Market',
      category: 'market',
      osm_type: 'marketplace',
      lat: '10.77060',
      ward_code: 'r2',
      street_id: idOf('Lê Thánh Tôn'),
      number: '',
      year: '2026',
    },
  ]);
});

test('a house number is given a street only when there is no doubt which', async () => {
  const osm = town();
  osm.node([0.1, 2], { 'addr:housenumber': '1' });
  osm.node([0.1, 0.1], { 'addr:housenumber': 'at a corner' });
  osm.node([2, 2], { 'addr:housenumber': 'far from any' });
  osm.node([0.1, 3], { 'addr:housenumber': 'elsewhere', 'addr:street': 'Không Có' });
  const pack = await build(osm);

  expect(pack.rows('addresses.csv.gz')).toMatchObject([
    { number: '12/3', street_id: pack.edgesOf('Đường Lê Lợi')[0].street_id, street_from: 'tagged' },
    { number: '1', street_id: pack.edgesOf('Pasteur')[0].street_id, street_from: 'nearest' },
  ]);
});

test('an airport is placed at its domestic terminal', async () => {
  const osm = town();
  osm.box([12, 2], [28, 9], { aeroway: 'aerodrome', name: 'Sân bay Thử', iata: 'XYZ' });
  osm.node([20, 3], { aeroway: 'terminal', name: 'Ga quốc tế' });
  osm.node([13, 3], { aeroway: 'terminal', name: 'Ga quốc nội' });
  const places = (await build(osm)).rows('places.csv.gz');

  expect(places.find(({ category }) => category === 'airport')).toMatchObject({
    lng: '106.70300',
    alt_names: 'XYZ',
  });
  expect(places[0].alt_names).toBe('Ga quốc tế Sân bay Thử');
});
