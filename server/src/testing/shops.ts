// Shortcuts for food and grocery orders, through the public API.
import { routes, type ArgsOf, type CatalogItem, type ShopType } from '@multiservice/domain';
import { randomUUID } from 'node:crypto';
import { FIVE_KM_NORTH } from './places';
import type { Person } from './world';

/** A 45,000 VND dish that never runs out, unless `changes` says otherwise. */
export const addItem = (
  merchant: Person,
  changes: Partial<ArgsOf<typeof routes.createCatalogItem>> = {},
) =>
  merchant.call(routes.createCatalogItem, {
    id: randomUUID(),
    name: 'Phở bò',
    priceVnd: 45_000,
    ...changes,
  });

export const basketOf = (item: CatalogItem, qty = 1, type: ShopType = 'food') => ({
  type,
  merchantId: item.merchantId,
  items: [{ catalogItemId: item.id, qty }],
  dropoff: FIVE_KM_NORTH,
});

/** Places a cash order for the basket at its quoted total, unless `changes` says otherwise. */
export async function placeBasket(
  customer: Person,
  basket: ReturnType<typeof basketOf>,
  changes: object = {},
) {
  const { options } = await customer.call(routes.quote, basket);
  return customer.call(routes.createOrder, {
    ...basket,
    id: randomUUID(),
    payMethod: 'cash',
    totalVnd: options[0]!.totalVnd,
    ...changes,
  });
}
