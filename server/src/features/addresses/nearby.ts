import { METRES_PER_DEGREE, metresBetween, type LatLng } from '@multiservice/domain';
import KDBush from 'kdbush';

/** West, south, east and north of a box that holds everything within `metres` of the point. */
export function boxAround({ lat, lng }: LatLng, metres: number): [number, number, number, number] {
  const north = metres / METRES_PER_DEGREE;
  const east = north / Math.cos((lat * Math.PI) / 180);
  return [lng - east, lat - north, lng + east, lat + north];
}

export interface Neighbour<Item> {
  item: Item;
  metres: number;
}

export class Nearby<Item extends LatLng> {
  private readonly tree: KDBush;

  constructor(private readonly items: readonly Item[]) {
    this.tree = new KDBush(items.length, 64, Float32Array);
    for (const { lat, lng } of items) this.tree.add(lng, lat);
    this.tree.finish();
  }

  /** Nearest first. */
  within(point: LatLng, reachM: number): Neighbour<Item>[] {
    return this.tree
      .range(...boxAround(point, reachM))
      .map((index) => this.items[index]!)
      .map((item) => ({ item, metres: metresBetween(point, item) }))
      .filter(({ metres }) => metres <= reachM)
      .sort((a, b) => a.metres - b.metres);
  }

  /** There must be at least one item. */
  nearest(point: LatLng, reachM = 2000): Item {
    return this.within(point, reachM)[0]?.item ?? this.nearest(point, reachM * 3);
  }
}
