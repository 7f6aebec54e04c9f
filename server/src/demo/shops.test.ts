import { routes, SHOP_TYPES } from '@multiservice/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startDemo } from '.';
import { basketOf, placeBasket, START, World } from '../testing';
import { CITIES } from './cities';

const PATIENT = { timeout: 100_000, interval: 250 };

test(
  'every city has open shops, and with no courier one delivers by itself',
  { timeout: 300_000 },
  async () => {
    let now = Date.parse(START);
    const demo = await startDemo({
      database: {},
      port: 0,
      drivers: false,
      clock: { now: () => new Date(now) },
      mapDataDir: undefined,
    });
    onTestFinished(demo.close);
    const world = new World(demo.url);
    const customer = await world.signIn('0900000002');
    const shopsAt = async ({ lat, lng }, type) =>
      (await customer.call(routes.merchants, { type, lat, lng })).items;
    for (const city of CITIES)
      for (const type of SHOP_TYPES)
        await vi.waitUntil(async () => (await shopsAt(city, type)).length === 2, PATIENT);

    const [shop] = await shopsAt(CITIES[0], 'food');
    const { items } = await customer.call(routes.menu, { merchantId: shop.id });
    const { id: orderId } = await placeBasket(customer, basketOf(items[0]));
    for (const state of ['accepted', 'ready', 'picked_up', 'completed']) {
      now += 60_000;
      await vi.waitUntil(
        async () => (await customer.call(routes.order, { orderId })).state === state,
        PATIENT,
      );
    }
    expect((await customer.call(routes.order, { orderId })).providerId).toBe(shop.id);

    const merchant = await world.signIn('0900000004');
    expect((await merchant.call(routes.catalogItems)).items).toHaveLength(3);
  },
);
