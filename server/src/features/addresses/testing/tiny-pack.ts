import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { encodeLine } from '@multiservice/domain';

const square = (code: string, west: number): object => ({
  type: 'Feature',
  properties: { code },
  geometry: {
    type: 'Polygon',
    // prettier-ignore
    coordinates: [[[west, 12], [west + 0.1, 12], [west + 0.1, 12.1], [west, 12.1], [west, 12]]],
  },
});

const ROADS = 'street_id,polyline\n';
const MAIN_STREET = encodeLine([108.01, 108.09].map((lng) => ({ lat: 12.05, lng })));

/** A made-up province of two wards side by side, without the optional files of former units. */
const FILES = {
  'provinces.csv': 'code,name,full_name,main_city,lat,lng\n01,Mây Ngàn,Tỉnh Mây Ngàn,,12.05,108.1',
  'wards.csv': `code,name,full_name,province_code,lat,lng,area_km2
001,Gió Tây,Phường Gió Tây,01,12.05,108.05,
002,Nắng Đông,Xã Nắng Đông,01,12.05,108.15,`,
  'ward-boundaries.geojson.gz': JSON.stringify({
    features: [square('001', 108), square('002', 108.1)],
  }),
  'streets.csv.gz': `street_id,name,ward_code,lat,lng,class,length_m
1,Đường Hoa Sữa,001,12.05,108.05,primary,8000
2,Hoa Sữa,002,12.05,108.18,primary,8000
3,Hẻm 40 Hoa Sữa,001,12.051,108.06,service,90`,
  'places.csv.gz': `name,alt_names,category,osm_type,lat,lng,ward_code,street_id,number
Chợ Sương Mai,,market,,12.08,108.02,001,,
Chợ Sương Mai,,attraction,,12.0801,108.0201,,,`,
  'addresses.csv.gz': 'street_id,number,lat,lng\n1,7,12.0501,108.045',
  'roads-hcmc.csv.gz': ROADS,
  'roads-hanoi.csv.gz': ROADS,
  'roads-danang.csv.gz': ROADS,
  'roads-other.csv.gz': `${ROADS}1,${MAIN_STREET}`,
};

export function writeTinyPack(): string {
  const dir = mkdtempSync(join(tmpdir(), 'tiny-pack-'));
  for (const [file, text] of Object.entries(FILES))
    writeFileSync(join(dir, file), file.endsWith('.gz') ? gzipSync(text) : text);
  return dir;
}
