import { metresBetween, type LatLng } from '@multiservice/domain';
import { addTo, type Entry, type Gazetteer } from '../gazetteer';
import { pathOf, type TypedNumber } from './query';
import { remembering, streetKeyOf } from './words';

/** A stretch is one ward's part of a street, so its houses are rarely farther from its point. */
const STRETCH_REACH_M = 1500;

/** "Hẻm 12/3 Nguyễn Trãi": the alley's number, then its street. */
export const NUMBERED_ALLEY = /^(?:hẻm|ngõ|ngách|kiệt) +(?:số +)?(\d\S*)(?: +(.+))?$/i;

interface Door extends LatLng {
  number: string;
}

export interface Located {
  stretch: Entry;
  point: LatLng;
  exact: boolean;
}

/** The known house numbers and numbered alleys of each street name. */
export class HouseNumbers {
  private readonly houses = new Map<string, Door[]>();
  private readonly alleys = new Map<string, Door[]>();

  constructor({ houseNumbers, entries }: Gazetteer) {
    const keyOf = remembering(streetKeyOf);
    for (const house of houseNumbers) addTo(this.houses, keyOf(house.street), house);
    for (const entry of entries) {
      if (entry.number && entry.street) addTo(this.houses, keyOf(entry.street), entry);
      const [, number, street] =
        (entry.category === 'alley' && NUMBERED_ALLEY.exec(entry.name)) || [];
      if (number && street)
        addTo(this.alleys, keyOf(street), { number, lat: entry.lat, lng: entry.lng });
    }
  }

  /**
   * Where a number is on a street, given the street's stretches, likeliest first: the house itself,
   * else the alley that leads to it, else the stretch with the closest known number.
   */
  locate({ path }: TypedNumber, stretches: readonly Entry[]): Located {
    const key = streetKeyOf(stretches[0]!.name);
    const houses = doorsOn(stretches, this.houses.get(key));
    const doors = [...doorsOn(stretches, this.alleys.get(key)), ...houses];
    const house = houses.find(({ number }) => number === path.join('/'));
    if (house) return { ...house, exact: true };
    for (let depth = path.length; depth > 0; depth--) {
      const way = doors.find(({ number }) => number === path.slice(0, depth).join('/'));
      if (way) return { ...way, exact: false };
    }
    const gapTo = ({ number }: { number: string }): number =>
      Math.abs(parseInt(number) - parseInt(path[0]!));
    const [closest] = doors.filter((door) => gapTo(door) <= 40).sort((a, b) => gapTo(a) - gapTo(b));
    const stretch = closest?.stretch ?? stretches[0]!;
    return { stretch, point: stretch, exact: false };
  }
}

function doorsOn(
  stretches: readonly Entry[],
  doors: readonly Door[] = [],
): { number: string; point: LatLng; stretch: Entry }[] {
  return doors.flatMap((point) => {
    const metres = stretches.map((stretch) => metresBetween(stretch, point));
    const least = Math.min(...metres);
    if (least > STRETCH_REACH_M) return [];
    const stretch = stretches[metres.indexOf(least)]!;
    return { number: pathOf(point.number).join('/'), point, stretch };
  });
}
