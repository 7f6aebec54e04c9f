import { bundledPlaces, type BundledPlace } from '../../shared/bundled-places';
import { addTo, entryOf, type Area, type Entry, type Gazetteer, type Ward } from './gazetteer';
import { importanceOf, WELL_KNOWN, WELL_KNOWN_STREET } from './importance';
import { Nearby } from './nearby';

/** With no outlines, a city is taken to reach this far from its point. */
const CITY_REACH_M = 10_000;

export function entryOfBundled(place: BundledPlace, ward: Ward): Entry {
  const fame = { landmark: WELL_KNOWN, street: WELL_KNOWN_STREET, town: 0, city: 0 }[place.kind];
  return entryOf({ ...place, ward, importance: Math.max(fame, importanceOf(place.category)) });
}

/** Each place stands for its own ward here, and a point belongs to the nearest. */
export function bundledGazetteer(): Gazetteer {
  const wardsByArea = new Map<string, Ward[]>();
  const entries = bundledPlaces().map((place) => {
    const { name, lat, lng, province, ward: wardName = name, oldDistrict } = place;
    const ward = { line: wardName === province ? province : `${wardName}, ${province}`, lat, lng };
    for (const area of [wardName, oldDistrict, province]) if (area) addTo(wardsByArea, area, ward);
    return entryOfBundled(place, ward);
  });
  const wards = new Nearby(entries.map(({ ward }) => ward));
  const areas: Area[] = [...wardsByArea].map(([name, members]) => ({ name, wards: members }));
  for (const city of entries.filter(({ category }) => category === 'city'))
    areas.push({
      name: city.name,
      wards: wards.within(city, CITY_REACH_M).map(({ item }) => item),
    });
  return {
    entries,
    areas,
    houseNumbers: [],
    wardAt: (point) => wards.nearest(point),
    streetNear: () => undefined,
  };
}
