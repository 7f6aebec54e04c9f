import { closestShare, METRES_PER_DEGREE } from '@multiservice/domain';
import Flatbush from 'flatbush';
import type { Position } from 'geojson';
import { streetKey } from '../names';
import type { Street } from '../roads/streets';
import { boxNear, boxOf } from '../shapes';

/** A house deep in an alley still has the address of the street. */
const TAGGED_REACH_M = 400;
const INFERRED_REACH_M = 30;
/** At a corner, a house could belong to either street. */
const CLEARLY_CLOSER_M = 10;
const NEARBY_M = 100;

export interface StreetMap {
  /** The street of a house: the one named, or with no name, the one that is clearly closest. */
  ofHouse(position: Position, name: string | undefined): Street | undefined;
  nearby(position: Position): Street | undefined;
}

function metresTo(line: Position[], [lng, lat]: Position): number {
  const narrowing = Math.cos((lat! * Math.PI) / 180);
  const flat = line.map(([x, y]) => [(x! - lng!) * narrowing, y! - lat!] as const);
  const degrees = flat.slice(1).map(([x, y], at) => {
    const [dx, dy] = [flat[at]![0] - x, flat[at]![1] - y];
    const share = closestShare(x, y, dx, dy);
    return Math.hypot(x + share * dx, y + share * dy);
  });
  return Math.min(...degrees) * METRES_PER_DEGREE;
}

export function mapStreets(streets: Street[]): StreetMap {
  const lines = streets.flatMap((street) => street.pieces.map(({ line }) => ({ street, line })));
  const index = lines.length ? new Flatbush(lines.length) : undefined;
  for (const { line } of lines) index?.add(...boxOf({ type: 'LineString', coordinates: line }));
  index?.finish();

  const within = (position: Position, reachM: number, key?: string) =>
    (index?.search(...boxNear(position, reachM)) ?? [])
      .map((number) => lines[number]!)
      .filter(({ street }) => key === undefined || street.key === key)
      .map(({ street, line }) => ({ street, metres: metresTo(line, position) }))
      .filter(({ metres }) => metres <= reachM)
      .sort((a, b) => a.metres - b.metres);

  return {
    nearby: (position) => within(position, NEARBY_M)[0]?.street,
    ofHouse(position, name) {
      if (name) return within(position, TAGGED_REACH_M, streetKey(name))[0]?.street;
      const [closest, ...others] = within(position, INFERRED_REACH_M + CLEARLY_CLOSER_M);
      if (!closest || closest.metres > INFERRED_REACH_M) return undefined;
      const rival = others.find(({ street }) => street.key !== closest.street.key);
      return rival && rival.metres < closest.metres + CLEARLY_CLOSER_M ? undefined : closest.street;
    },
  };
}
