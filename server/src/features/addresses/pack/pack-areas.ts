// The pack's administrative units: today's wards and provinces, and those of before July 2025.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { metresBetween } from '@multiservice/domain';
import { readPackCsv } from '../../../shared/map-pack';
import { addTo, entryOf, type Area, type Entry, type Ward } from '../gazetteer';
import { importanceOf } from '../importance';
import { kept, positionIn } from './cells';

/** What stands in for the outline of a province's main city. */
const MAIN_CITY_REACH_M = 8000;

export interface PackWard extends Ward {
  areaKm2: number;
}

export interface PackAreas {
  wardsByCode: Map<string, PackWard>;
  areas: Area[];
  /** The areas that can themselves be found. */
  entries: Entry[];
}

/** Everyone says "Hà Nội" and "Huế", but nobody calls the city plain "Hồ Chí Minh". */
const shownName = (name: string): string => (name === 'Hồ Chí Minh' ? `TP. ${name}` : name);

const areaEntry = (
  category: string,
  name: string,
  position: Omit<Ward, 'line'>,
  ward: Ward,
): Entry => entryOf({ ...position, name, category, ward, importance: importanceOf(category) });

function readCurrentUnits(dir: string): PackAreas {
  const provinces = new Map<
    string,
    { seat: Ward; fullName: string; city: string; wards: Ward[] }
  >();
  const provinceColumns = ['code', 'name', 'full_name', 'main_city', 'lat', 'lng'] as const;
  readPackCsv(dir, 'provinces.csv', provinceColumns, ([code, name, fullName, city, lat, lng]) => {
    const seat = { line: kept(shownName(name)), ...positionIn(lat, lng) };
    provinces.set(code, { seat, fullName: kept(fullName || name), city: kept(city), wards: [] });
  });

  const units: PackAreas = { wardsByCode: new Map(), areas: [], entries: [] };
  const wardColumns = [
    'code',
    'name',
    'full_name',
    'province_code',
    'lat',
    'lng',
    'area_km2',
  ] as const;
  readPackCsv(dir, 'wards.csv', wardColumns, ([code, short, full, provinceCode, lat, lng, km2]) => {
    const province = provinces.get(provinceCode);
    const name = kept(full || short);
    const line = province ? `${name}, ${province.seat.line}` : name;
    const ward = { line, ...positionIn(lat, lng), areaKm2: Number(km2) || 10 };
    province?.wards.push(ward);
    units.wardsByCode.set(kept(code), ward);
    units.areas.push({ name, wards: [ward] });
    units.entries.push(areaEntry('ward', name, ward, ward));
  });
  if (!units.wardsByCode.size)
    throw new Error(`The map pack file ${join(dir, 'wards.csv')} has no wards`);

  for (const { seat, fullName, city, wards } of provinces.values()) {
    const inCity = wards.filter((ward) => metresBetween(ward, seat) < MAIN_CITY_REACH_M);
    units.areas.push({ name: fullName, wards }, { name: city, wards: inCity });
    units.entries.push(areaEntry('province', seat.line, seat, seat));
  }
  return units;
}

function addOldDistricts(dir: string, { wardsByCode, areas, entries }: PackAreas): void {
  const columns = ['old_district', 'lat', 'lng', 'ward_codes'] as const;
  readPackCsv(dir, 'old-districts.csv', columns, ([district, lat, lng, codes]) => {
    const name = kept(district);
    const wards = codes.split(';').flatMap((code) => wardsByCode.get(code) ?? []);
    if (!wards[0]) return;
    areas.push({ name, wards });
    entries.push(areaEntry('district', name, positionIn(lat, lng), wards[0]));
  });
}

function addOldWardsAndProvinces(dir: string, { wardsByCode, areas }: PackAreas): void {
  const wardsByName = new Map<string, Ward[]>();
  const columns = ['old_province', 'old_ward', 'ward_code'] as const;
  readPackCsv(dir, 'old-wards.csv.gz', columns, ([province, oldWard, code]) => {
    const ward = wardsByCode.get(code);
    if (ward) for (const name of [province, oldWard]) addTo(wardsByName, name, ward);
  });
  for (const [name, wards] of wardsByName)
    areas.push({ name: kept(name), wards: [...new Set(wards)] });
}

export function readAreas(dir: string): PackAreas {
  const units = readCurrentUnits(dir);
  if (existsSync(join(dir, 'old-districts.csv'))) addOldDistricts(dir, units);
  if (existsSync(join(dir, 'old-wards.csv.gz'))) addOldWardsAndProvinces(dir, units);
  return units;
}
