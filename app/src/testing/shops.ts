import type { CatalogItem, ListedShop, Order } from '@multiservice/domain';
import { randomUUID } from 'node:crypto';
import { anOrder, aProvider, MARKET } from './factories';

const MERCHANT_ID = '00000000-0000-4000-8000-000000000003';

export const aMerchant = () =>
  aProvider(
    { id: MERCHANT_ID, role: 'merchant' },
    { serviceTypes: ['food'], businessName: 'Quán Phở', premises: MARKET, online: true },
  );

export const aShop = (changes: Partial<ListedShop> = {}): ListedShop => ({
  id: MERCHANT_ID,
  name: 'Quán Phở',
  serviceTypes: ['food'],
  premises: MARKET,
  ratingAvg: 0,
  ratingCount: 0,
  open: true,
  distanceKm: 1.2,
  photoUrl: null,
  sampleItems: ['Phở bò'],
  ...changes,
});

export const anItem = (changes: Partial<CatalogItem> = {}): CatalogItem => ({
  id: randomUUID(),
  merchantId: MERCHANT_ID,
  name: 'Phở bò',
  priceVnd: 45_000,
  stock: null,
  hidden: false,
  photoUrl: null,
  ...changes,
});

/** Two bowls from `aShop`, just placed. */
export const aFoodOrder = (changes: Partial<Order> = {}): Order =>
  anOrder({
    type: 'food',
    state: 'placed',
    merchantId: MERCHANT_ID,
    merchant: { name: 'Quán Phở' },
    vehicleClass: null,
    items: [{ catalogItemId: null, name: 'Phở bò', unitPriceVnd: 45_000, qty: 2 }],
    fareVnd: 0,
    itemsTotalVnd: 90_000,
    deliveryFeeVnd: 15_000,
    totalVnd: 105_000,
    ...changes,
  });
