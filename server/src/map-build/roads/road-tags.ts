import { nameOf, tidy } from '../names';
import type { Tags } from '../opl';

/** The `highway` values of each class that cars use, the most important class first. */
const FOR_CARS = {
  motorway: ['motorway', 'motorway_link'],
  trunk: ['trunk', 'trunk_link'],
  primary: ['primary', 'primary_link'],
  secondary: ['secondary', 'secondary_link'],
  tertiary: ['tertiary', 'tertiary_link'],
  minor: ['unclassified', 'residential', 'living_street', 'road'],
  service: ['service'],
  ferry: [],
};
const NOT_FOR_CARS = {
  pedestrian: ['pedestrian'],
  track: ['track'],
  path: ['path', 'footway', 'cycleway', 'steps'],
};
const HIGHWAYS: Record<string, string[]> = { ...FOR_CARS, ...NOT_FOR_CARS };
const CLASS_OF = new Map(
  Object.entries(HIGHWAYS).flatMap(([name, values]) => values.map((value) => [value, name])),
);

export const ROAD_FILTERS = [`w/highway=${[...CLASS_OF.keys()].join()}`, 'w/route=ferry'];
export const CLASSES_BY_RANK = Object.keys(HIGHWAYS);

const BANS = ['no', 'private', 'agricultural', 'forestry', 'military', 'emergency'];
const LANES = ['residential', 'living_street', 'service'];

export interface Road {
  name: string;
  roadClass: string;
  drivable: boolean;
  /** 0 both ways, 1 forwards only, 2 the same on a roundabout. */
  oneway: number;
  /** Traffic runs against the order of the way's nodes. */
  reversed: boolean;
  level: string;
  /** An unnamed lane that only leads to houses. */
  lane: boolean;
}

function onewayOf({ oneway, junction, highway }: Tags): number {
  const roundabout = junction === 'roundabout' || junction === 'circular';
  const implied = roundabout || highway === 'motorway';
  const applies = oneway === undefined ? implied : ['yes', 'true', '1', '-1'].includes(oneway);
  if (!applies) return 0;
  return roundabout ? 2 : 1;
}

/** Undefined for a way that has no place in a pack. */
export function roadOf(tags: Tags): Road | undefined {
  const mapped = tags.route === 'ferry' ? 'ferry' : CLASS_OF.get(tags.highway ?? '');
  if (!mapped || (tags.area === 'yes' && mapped in FOR_CARS)) return undefined;
  // The most specific tag decides. A closed road stays a path, so that its name is still found.
  const access = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access ?? 'yes';
  const roadClass = mapped in FOR_CARS && BANS.includes(access) ? 'path' : mapped;
  const drivable = roadClass in FOR_CARS;
  const name = mapped === 'ferry' ? '' : nameOf(tags) || tidy(tags.ref?.split(';')[0]);
  if (!drivable && !name) return undefined;
  return {
    name,
    roadClass,
    drivable,
    oneway: onewayOf(tags),
    reversed: tags.oneway === '-1',
    level:
      ['bridge', 'tunnel'].find(
        (key) => (tags[key] ?? 'no') !== 'no' && tags[key] !== 'building_passage',
      ) ?? '',
    lane: !name && LANES.includes(tags.highway ?? ''),
  };
}
