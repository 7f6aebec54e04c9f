import { isInVietnam, type FoundAddress, type LatLng } from '@multiservice/domain';
import { foundAt, foundEntry } from './found-address';
import {
  isArea,
  isSettlement,
  isStreet,
  type Entry,
  type Gazetteer,
  type HouseNumber,
} from './gazetteer';
import { Nearby, type Neighbour } from './nearby';

const AT_HOUSE_M = 20;
const ON_STREET_M = 60;
const NEAR_STREET_M = 300;
const NEAR_PLACE_M = 1500;

/** How far from its point a pin is still at a place: a market is larger than a noodle shop. */
function groundsOf({ category, importance }: Entry): number {
  if (category === 'airport') return 250;
  return importance > 3 ? 80 : importance > 2 ? 40 : 20;
}

/** Names the spot under a pin. The answer keeps the pin's own coordinates. */
export class PinNames {
  private readonly entries: Nearby<Entry>;
  private readonly houses: Nearby<HouseNumber>;

  constructor(private readonly gazetteer: Gazetteer) {
    this.entries = new Nearby(
      gazetteer.entries.filter((entry) => !isArea(entry) && entry.category !== 'bus_stop'),
    );
    this.houses = new Nearby(gazetteer.houseNumbers);
  }

  /** Ward and city, or nothing abroad. */
  areaOf(point: LatLng): string {
    return isInVietnam(point) ? this.gazetteer.wardAt(point).line : '';
  }

  reverse(point: LatLng): FoundAddress {
    const area = this.areaOf(point);
    const coordinates = `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;
    if (!area) return foundAt(point, coordinates, area);
    const place = this.placeAt(point);
    if (place) return foundEntry({ ...place, ward: this.gazetteer.wardAt(point) }, point);
    return foundAt(point, this.addressAt(point) ?? this.landmarkNear(point) ?? coordinates, area);
  }

  private placeAt(point: LatLng): Entry | undefined {
    const depth = ({ item, metres }: Neighbour<Entry>): number => metres / groundsOf(item);
    return this.entries
      .within(point, 250)
      .filter((found) => !isStreet(found.item) && !isSettlement(found.item) && depth(found) <= 1)
      .sort((a, b) => depth(a) - depth(b))[0]?.item;
  }

  private addressAt(point: LatLng): string | undefined {
    const street = this.gazetteer.streetNear(point, ON_STREET_M);
    const house = this.houses.within(point, AT_HOUSE_M)[0];
    if (
      house &&
      (house.item.street === street?.name || house.metres < (street?.metres ?? Infinity))
    )
      return `${house.item.number} ${house.item.street}`;
    return street?.name;
  }

  private landmarkNear(point: LatLng): string | undefined {
    const street = this.gazetteer.streetNear(point, NEAR_STREET_M);
    const place = this.entries.within(point, street?.metres ?? NEAR_PLACE_M)[0];
    if (place && isStreet(place.item) && place.metres < ON_STREET_M) return place.item.name;
    const name = place?.item.name ?? street?.name;
    return name && `Gần ${name}`;
  }
}
