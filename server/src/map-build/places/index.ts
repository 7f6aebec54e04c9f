import type { Position } from 'geojson';
import { nameOf, tidy } from '../names';
import type { Tags } from '../opl';
import { featuresIn, select, type Job } from '../osmium';
import { csvWriter, positionCells } from '../pack-writer';
import type { Street } from '../roads/streets';
import { least, metresApart, pointInside } from '../shapes';
import type { WardAt } from '../wards/ward-map';
import { categoryOf } from './categories';
import { mapStreets } from './street-map';

const OTHER_NAMES = [
  'name:vi',
  'name:en',
  'alt_name',
  'short_name',
  'old_name',
  'official_name',
  'iata',
];
const AIRFIELD_RADIUS_M = 3000;
const DOMESTIC = /quốc nội|nội địa|domestic|\bT1\b/i;

interface Place {
  name: string;
  otherNames: string[];
  category: string;
  osmType: string;
  position: Position;
  street?: Street;
  number?: string;
}

function otherNamesOf(tags: Tags): string[] {
  const names = OTHER_NAMES.flatMap((key) => tags[key]?.split(';') ?? []).map(tidy);
  return [...new Set(names)].filter((name) => name && name !== nameOf(tags));
}

/** A ride to the middle of an airfield ends at its fence, so an airport moves to its terminal. */
function moveAirportsToTerminals(places: Place[]): void {
  const terminals = places.filter(({ category }) => category === 'airport_terminal');
  for (const airport of places.filter(({ category }) => category === 'airport')) {
    const metresTo = ({ position }: Place): number => metresApart(position, airport.position);
    const own = terminals.filter((terminal) => metresTo(terminal) < AIRFIELD_RADIUS_M);
    for (const { name, otherNames } of own) otherNames.push(`${name} ${airport.name}`);
    const main = own.find(({ name }) => DOMESTIC.test(name)) ?? least(own, metresTo);
    if (main) Object.assign(airport, { position: main.position, street: main.street, number: '' });
  }
}

/** Writes the named places and the house numbers. */
export async function writePlaces(
  job: Job,
  wardAt: WardAt,
  streets: Street[],
  year: number,
): Promise<void> {
  const streetMap = mapStreets(streets);
  const file = await select(job, 'places', ['na/name,name:vi,addr:housenumber']);
  const addresses = csvWriter(job.pack, 'addresses.csv.gz');
  const places: Place[] = [];
  for await (const { geometry, properties: tags } of featuresIn(job, file, 'point,polygon')) {
    const [name, kind, number] = [nameOf(tags), categoryOf(tags), tidy(tags['addr:housenumber'])];
    if (geometry.type === 'LineString' || !(number || (name && kind))) continue;
    const position =
      geometry.type === 'Point' ? geometry.coordinates : pointInside(geometry.coordinates);
    const tagged = tags['addr:street'];
    const street = number ? streetMap.ofHouse(position, tagged) : undefined;
    if (street) {
      addresses.add([street.id, number, ...positionCells(position), tagged ? 'tagged' : 'nearest']);
    }
    if (!name || !kind) continue;
    const address = street && tagged ? { street, number } : { street: streetMap.nearby(position) };
    places.push({ name, otherNames: otherNamesOf(tags), position, ...kind, ...address });
  }

  moveAirportsToTerminals(places);
  const rows = csvWriter(job.pack, 'places.csv.gz');
  places.forEach(({ name, otherNames, category, osmType, position, street, number }, at) => {
    const ward = wardAt(position);
    if (!ward) return;
    const what = [name, otherNames.join(';'), category, osmType];
    rows.add([at + 1, ...what, ...positionCells(position), ward.code, street?.id, number, year]);
  });
  job.report(`  ${rows.finish()} places, ${addresses.finish()} house numbers`);
}
