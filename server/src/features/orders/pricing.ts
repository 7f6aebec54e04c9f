import {
  fareFor,
  isInVietnam,
  kmBetween,
  MAX_DELIVERY_KM,
  MAX_TRIP_KM,
  MIN_TRIP_KM,
  type Basket,
  type OrderItem,
  type Point,
  type Quote,
  type QuoteRequest,
  type TripType,
} from '@multiservice/domain';
import { Refusal } from '../../shared/refusal';
import type { Reader, Tx } from '../../shared/server';
import { tripFees } from '../fares';

/** What orders need from the shops, which sit above them. */
export interface Shopfront {
  /** The shop's address and today's prices. Refuses a closed shop, or an item that is not to be had. */
  look(reader: Reader, basket: Basket): Promise<{ pickup: Point; items: OrderItem[] }>;
  takeStock(tx: Tx, basket: Basket): Promise<void>;
}

export interface Pricing extends Quote {
  pickup: Point;
  items: OrderItem[];
}

export async function priceOf(
  reader: Reader,
  shopfront: Shopfront,
  request: QuoteRequest,
): Promise<Pricing> {
  if (!isInVietnam(request.dropoff)) throw Refusal.of('dropoff', 'outside_vietnam');
  return 'items' in request
    ? priceBasket(reader, await shopfront.look(reader, request), request.dropoff)
    : priceTrip(reader, request);
}

async function priceTrip(
  reader: Reader,
  { type, pickup, dropoff }: { type: TripType; pickup: Point; dropoff: Point },
): Promise<Pricing> {
  if (!isInVietnam(pickup)) throw Refusal.of('pickup', 'outside_vietnam');
  const distanceKm = kmBetween(pickup, dropoff);
  if (distanceKm < MIN_TRIP_KM) throw Refusal.of('dropoff', 'trip_too_short');
  if (distanceKm > MAX_TRIP_KM) throw new Refusal('trip_too_long', { maxKm: MAX_TRIP_KM });
  const options = (await tripFees(reader, type)).map(({ vehicleClass, ...rates }) => {
    const fareVnd = fareFor(rates, distanceKm);
    return { vehicleClass, fareVnd, itemsTotalVnd: 0, deliveryFeeVnd: 0, totalVnd: fareVnd };
  });
  return { distanceKm, options, pickup, items: [] };
}

/** Delivery costs the goods fare for a bike, whichever class then carries it. */
async function priceBasket(
  reader: Reader,
  { pickup, items }: Pick<Pricing, 'pickup' | 'items'>,
  dropoff: Point,
): Promise<Pricing> {
  const distanceKm = kmBetween(pickup, dropoff);
  if (distanceKm > MAX_DELIVERY_KM) throw new Refusal('shop_too_far', { maxKm: MAX_DELIVERY_KM });
  const bike = (await tripFees(reader, 'goods')).find((fee) => fee.vehicleClass === 'bike')!;
  const deliveryFeeVnd = fareFor(bike, distanceKm);
  const itemsTotalVnd = items.reduce((sum, item) => sum + item.unitPriceVnd * item.qty, 0);
  const totalVnd = itemsTotalVnd + deliveryFeeVnd;
  return {
    distanceKm,
    pickup,
    items,
    options: [{ vehicleClass: 'bike', fareVnd: 0, itemsTotalVnd, deliveryFeeVnd, totalVnd }],
  };
}
