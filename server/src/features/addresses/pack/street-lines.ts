import polyline from '@mapbox/polyline';
import { closestShare, METRES_PER_DEGREE, type LatLng } from '@multiservice/domain';
import Flatbush from 'flatbush';
import { IntList } from '../../../shared/int-list';
import { readPackCsv } from '../../../shared/map-pack';
import type { Entry, NearbyStreet } from '../gazetteer';
import { boxAround } from '../nearby';

const ROAD_FILES = ['hcmc', 'hanoi', 'danang', 'other'].map((part) => `roads-${part}.csv.gz`);
/** Polylines hold whole numbers of these. */
const UNITS_PER_DEGREE = 1e5;

/** The named roads' shapes: a street's one point cannot tell which street a pin is on. */
export class StreetLines {
  private readonly streets: Entry[] = [];
  /** Line n is the lng, lat pairs of `coordinates` from `starts[n]` up to `starts[n + 1]`. */
  private readonly starts: Int32Array;
  private readonly coordinates: Int32Array;
  private readonly index: Flatbush | undefined;

  constructor(dir: string, streetsById: ReadonlyMap<number, Entry>) {
    const starts = new IntList();
    const coordinates = new IntList();
    starts.push(0);
    for (const file of ROAD_FILES)
      readPackCsv(dir, file, ['street_id', 'polyline'], ([id, encoded]) => {
        const street = id && streetsById.get(Number(id));
        if (!street) return;
        for (const point of polyline.decode(encoded, 0)) {
          coordinates.push(point[1]);
          coordinates.push(point[0]);
        }
        this.streets.push(street);
        starts.push(coordinates.length);
      });
    this.starts = starts.filled();
    this.coordinates = coordinates.filled();
    if (this.streets.length) this.index = this.indexLines();
  }

  nearest(point: LatLng, withinM: number): NearbyStreet | undefined {
    const box = boxAround(point, withinM).map((degrees) => degrees * UNITS_PER_DEGREE);
    let nearest: NearbyStreet | undefined;
    for (const line of this.index?.search(...(box as ReturnType<typeof boxAround>)) ?? []) {
      const metres = this.metresTo(line, point);
      if (metres < (nearest?.metres ?? withinM))
        nearest = { name: this.streets[line]!.name, metres };
    }
    return nearest;
  }

  private metresTo(line: number, { lat, lng }: LatLng): number {
    const { coordinates, starts } = this;
    const narrowing = Math.cos((lat * Math.PI) / 180);
    let least = Infinity;
    for (let at = starts[line]!; at + 2 < starts[line + 1]!; at += 2) {
      const x = (coordinates[at]! - lng * UNITS_PER_DEGREE) * narrowing;
      const y = coordinates[at + 1]! - lat * UNITS_PER_DEGREE;
      const dx = (coordinates[at + 2]! - coordinates[at]!) * narrowing;
      const dy = coordinates[at + 3]! - coordinates[at + 1]!;
      const share = closestShare(x, y, dx, dy);
      least = Math.min(least, Math.hypot(x + share * dx, y + share * dy));
    }
    return (least / UNITS_PER_DEGREE) * METRES_PER_DEGREE;
  }

  private indexLines(): Flatbush {
    const { coordinates, starts, streets } = this;
    const index = new Flatbush(streets.length, 16, Int32Array);
    for (let line = 0; line < streets.length; line++) {
      let west = Infinity;
      let south = Infinity;
      let east = -Infinity;
      let north = -Infinity;
      for (let at = starts[line]!; at < starts[line + 1]!; at += 2) {
        west = Math.min(west, coordinates[at]!);
        east = Math.max(east, coordinates[at]!);
        south = Math.min(south, coordinates[at + 1]!);
        north = Math.max(north, coordinates[at + 1]!);
      }
      index.add(west, south, east, north);
    }
    index.finish();
    return index;
  }
}
