import type { LatLng } from '@multiservice/domain';
import { readPackCsv } from '../../../shared/map-pack';
import {
  entryOf,
  isSettlement,
  type Entry,
  type Gazetteer,
  type HouseNumber,
  type Ward,
} from '../gazetteer';
import { bustleOf, importanceOf, importanceOfStreet } from '../importance';
import { Nearby } from '../nearby';
import { NUMBERED_ALLEY } from '../search/house-numbers';
import { kept, positionIn } from './cells';
import { readAreas, type PackWard } from './pack-areas';
import { StreetLines } from './street-lines';
import { WardOutlines } from './ward-outlines';
import { addWellKnown } from './well-known';

type WardFinder = (code: string, point: LatLng) => Ward;

function readStreets(dir: string, wardOf: WardFinder): Map<number, Entry> {
  const streets = new Map<number, Entry>();
  const columns = ['street_id', 'name', 'ward_code', 'lat', 'lng', 'class', 'length_m'] as const;
  readPackCsv(
    dir,
    'streets.csv.gz',
    columns,
    ([id, name, wardCode, lat, lng, roadClass, length]) => {
      const position = positionIn(lat, lng);
      const category = NUMBERED_ALLEY.test(name) ? 'alley' : 'street';
      const importance = importanceOfStreet(
        category === 'alley' ? 'service' : roadClass,
        Number(length) || 0,
      );
      const ward = wardOf(wardCode, position);
      streets.set(
        Number(id),
        entryOf({
          name: kept(name),
          category,
          lat: position.lat,
          lng: position.lng,
          ward,
          importance,
        }),
      );
    },
  );
  return streets;
}

function readPlaces(dir: string, wardOf: WardFinder, streets: Map<number, Entry>): Entry[] {
  const places: Entry[] = [];
  const categories = new Map<string, string>();
  // prettier-ignore
  const columns = [
    'name', 'alt_names', 'category', 'osm_type', 'lat', 'lng', 'ward_code', 'street_id', 'number',
  ] as const;
  readPackCsv(dir, 'places.csv.gz', columns, (row) => {
    const [name, otherNames, packCategory, osmType, lat, lng, wardCode, streetId, number] = row;
    const category = packCategory === 'town' && osmType === 'city' ? 'city' : packCategory;
    if (!categories.has(category)) categories.set(category, kept(category));
    const position = positionIn(lat, lng);
    places.push(
      entryOf({
        name: kept(name),
        otherNames: otherNames ? otherNames.split(';').map(kept) : undefined,
        category: categories.get(category)!,
        lat: position.lat,
        lng: position.lng,
        ward: wardOf(wardCode, position),
        importance: importanceOf(category),
        street: streetId && streets.get(Number(streetId))?.name,
        number: kept(number),
      }),
    );
  });
  return places;
}

function readHouseNumbers(dir: string, streets: Map<number, Entry>): HouseNumber[] {
  const houses: HouseNumber[] = [];
  const columns = ['street_id', 'number', 'lat', 'lng'] as const;
  readPackCsv(dir, 'addresses.csv.gz', columns, ([streetId, number, lat, lng]) => {
    const street = streetId && streets.get(Number(streetId))?.name;
    if (street) houses.push({ street, number: kept(number), ...positionIn(lat, lng) });
  });
  return houses;
}

function favourBusyWards(entries: Entry[], places: Entry[], wards: Iterable<PackWard>): void {
  const counts = new Map<Ward, number>();
  for (const { ward } of places) counts.set(ward, (counts.get(ward) ?? 0) + 1);
  const bustle = new Map<Ward, number>();
  for (const ward of wards) bustle.set(ward, bustleOf((counts.get(ward) ?? 0) / ward.areaKm2));
  for (const entry of entries) entry.importance += bustle.get(entry.ward) ?? 0;
}

export function packGazetteer(dir: string): Gazetteer {
  const { wardsByCode, areas, entries: areaEntries } = readAreas(dir);
  const outlines = new WardOutlines(dir, wardsByCode);
  const wards = new Nearby([...wardsByCode.values()]);
  const wardAt = (point: LatLng): Ward =>
    outlines.holding(point) ?? outlines.bordering(point) ?? wards.nearest(point);
  const wardOf: WardFinder = (code, point) => wardsByCode.get(code) ?? wardAt(point);

  const streets = readStreets(dir, wardOf);
  const lines = new StreetLines(dir, streets);
  const places = readPlaces(dir, wardOf, streets);
  addWellKnown(places, (point) => outlines.holding(point));
  const entries = [...areaEntries, ...streets.values(), ...places];
  favourBusyWards(entries, places, wardsByCode.values());
  // Addresses also name towns and neighbourhoods: "Thảo Điền", "Mũi Né".
  for (const { name, ward } of places.filter(isSettlement)) areas.push({ name, wards: [ward] });
  return {
    entries,
    areas,
    houseNumbers: readHouseNumbers(dir, streets),
    wardAt,
    streetNear: (point, withinM) => lines.nearest(point, withinM),
  };
}
