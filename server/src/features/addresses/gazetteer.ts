import type { LatLng } from '@multiservice/domain';

export interface Ward extends LatLng {
  /** Ward and city, as shown: "Phường Bến Thành, TP. Hồ Chí Minh". */
  line: string;
}

/** Something that search can find: a place, one ward's stretch of a street, or an area. */
export interface Entry extends LatLng {
  name: string;
  otherNames: readonly string[];
  /** A place's category, `street`, `alley`, `ward`, `district` or `province`. */
  category: string;
  ward: Ward;
  /** In points of the search's score: see `importance.ts`. */
  importance: number;
  /** The street that a place is on, or only near when it has no number. */
  street: string;
  number: string;
}

/** The wards that a name can mean: those of a ward, district or province, old or new. */
export interface Area {
  name: string;
  wards: readonly Ward[];
}

export interface HouseNumber extends LatLng {
  street: string;
  number: string;
}

export interface NearbyStreet {
  name: string;
  metres: number;
}

/** The data behind search, which the bundled list and a map pack both provide. */
export interface Gazetteer {
  entries: Entry[];
  areas: Area[];
  houseNumbers: HouseNumber[];
  /** The ward that holds the point, or else the nearest. */
  wardAt(point: LatLng): Ward;
  streetNear(point: LatLng, withinM: number): NearbyStreet | undefined;
}

const NO_NAMES: readonly string[] = [];

type EntryFacts = Pick<Entry, 'name' | 'category' | 'lat' | 'lng' | 'ward'> & Partial<Entry>;

/** Gives every entry one shape, which keeps 140,000 of them small and quick to read. */
export const entryOf = (facts: EntryFacts): Entry => ({
  name: facts.name,
  otherNames: facts.otherNames?.length ? facts.otherNames : NO_NAMES,
  category: facts.category,
  lat: facts.lat,
  lng: facts.lng,
  ward: facts.ward,
  importance: facts.importance ?? 0,
  street: facts.street ?? '',
  number: facts.number ?? '',
});

export const isStreet = ({ category }: Entry): boolean =>
  category === 'street' || category === 'alley';

export const isArea = ({ category }: Entry): boolean =>
  category === 'ward' || category === 'district' || category === 'province';

export const isTown = ({ category }: Entry): boolean => category === 'city' || category === 'town';

export const isSettlement = ({ category }: Entry): boolean =>
  ['city', 'town', 'village', 'neighbourhood', 'island'].includes(category);

export function addTo<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}
