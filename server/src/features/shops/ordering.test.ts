import { routes, SEARCH_MS } from '@multiservice/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  addItem,
  basketOf,
  MARKET,
  placeBasket,
  startWorld,
  testOnPostgres,
  type Person,
} from '../../testing';

const BALANCE_VND = 500_000;

async function aShop(stock = 5) {
  const world = await startWorld();
  const [merchant, customer] = [await world.onlineProvider('merchant'), await world.customer()];
  await world.topUp(customer, BALANCE_VND);
  const item = await addItem(merchant, { stock });
  return {
    world,
    merchant,
    customer,
    item,
    buyTwo: (payMethod = 'wallet') => placeBasket(customer, basketOf(item, 2), { payMethod }),
    stockLeft: async () => (await merchant.call(routes.catalogItems)).items.at(-1)!.stock,
  };
}

async function step(person: Person, orderId: string, ...states) {
  let order;
  for (const state of states) order = await person.call(routes.stepOrder, { orderId, state });
  return order;
}

test('the merchant gets the whole items total, and the courier the whole delivery fee', async () => {
  const { world, merchant, customer, buyTwo, stockLeft } = await aShop();
  const courier = await world.onlineProvider('driver');
  const { id: orderId, ...placed } = await buyTwo();
  const parcel = await customer.call(routes.quote, {
    type: 'goods',
    pickup: placed.pickup!,
    dropoff: placed.dropoff!,
  });
  const feeVnd = parcel.options.find((option) => option.vehicleClass === 'bike')!.totalVnd;
  expect(placed).toMatchObject({ state: 'placed', itemsTotalVnd: 90_000, deliveryFeeVnd: feeVnd });
  expect((await courier.call(routes.currentOffer)).offer).toBeNull();

  await merchant.call(routes.acceptOrder, { orderId });
  expect((await courier.call(routes.currentOffer)).offer).toMatchObject({ payVnd: feeVnd });
  expect(await courier.call(routes.acceptOrder, { orderId })).toMatchObject({ state: 'accepted' });
  await expect(step(courier, orderId, 'ready')).rejects.toMatchObject({ code: 'step_not_yours' });
  await step(merchant, orderId, 'ready');
  await expect(step(merchant, orderId, 'picked_up')).rejects.toMatchObject({
    code: 'step_not_yours',
  });
  await step(courier, orderId, 'picked_up', 'completed');

  expect(await Promise.all([merchant, courier, customer].map(world.balanceOf))).toEqual([
    90_000,
    feeVnd,
    BALANCE_VND - 90_000 - feeVnd,
  ]);
  expect(await stockLeft()).toBe(3);
  await customer.call(routes.rateOrder, { orderId, rating: 4 });
  expect((await merchant.call(routes.me)).provider!.ratingAvg).toBe(4);
  expect((await courier.call(routes.me)).provider!.ratingCount).toBe(0);
});

test('a merchant who delivers closes the open offer and earns the fee too; cash skips the wallet', async () => {
  const { world, merchant, buyTwo } = await aShop();
  const courier = await world.onlineProvider('driver');
  const orders = [await buyTwo(), await buyTwo('cash')];
  for (const { id } of orders) await step(merchant, id, 'accepted', 'ready', 'picked_up');
  expect((await courier.call(routes.currentOffer)).offer).toBeNull();
  for (const { id } of orders) await step(merchant, id, 'completed');
  expect(await world.balanceOf(merchant)).toBe(orders[0].totalVnd);
});

test('the merchant is prompted after five minutes, and the search goes on', async () => {
  const { world, merchant, buyTwo } = await aShop();
  const { id: orderId } = await buyTwo();
  const current = () => merchant.call(routes.order, { orderId });
  await step(merchant, orderId, 'accepted');
  await world.advanceClock(SEARCH_MS - 1);
  expect((await current()).courierOverdue).toBe(false);
  await world.advanceClock(1);
  expect(await current()).toMatchObject({ state: 'accepted', courierOverdue: true });

  const courier = await world.onlineProvider('driver');
  await courier.call(routes.acceptOrder, { orderId });
  expect(await current()).toMatchObject({ providerId: courier.user.id, courierOverdue: false });
});

test('a courier who cancels is only unassigned, and the next one is asked', async () => {
  const { world, merchant, buyTwo, stockLeft } = await aShop();
  const first = await world.onlineProvider('driver');
  const next = await world.onlineProvider('driver', { at: { ...MARKET, lat: MARKET.lat + 0.01 } });
  const { id: orderId } = await buyTwo();
  await step(merchant, orderId, 'accepted');
  await first.call(routes.acceptOrder, { orderId });
  expect(await first.call(routes.cancelOrder, { orderId, reason: 'Flat tyre' })).toMatchObject({
    state: 'accepted',
    providerId: null,
  });
  expect((await next.call(routes.currentOffer)).offer).toMatchObject({ orderId });
  expect(await stockLeft()).toBe(3);
});

test('an order that ends before it is ready returns its stock and its money, once', async () => {
  const { world, merchant, customer, buyTwo, stockLeft } = await aShop();
  const cancel = (orderId) => customer.call(routes.cancelOrder, { orderId, reason: 'Too slow' });
  const endings = [
    cancel,
    (orderId) => merchant.call(routes.declineOrder, { orderId }),
    (orderId) => customer.call(routes.abandonOrder, { orderId }),
    (orderId) => step(merchant, orderId, 'accepted').then(() => cancel(orderId)),
    () => world.advanceClock(SEARCH_MS),
  ];
  for (const end of endings) {
    const { id } = await buyTwo();
    expect(await stockLeft()).toBe(3);
    await end(id);
    await cancel(id).catch(() => {});
    expect([await stockLeft(), await world.balanceOf(customer)]).toEqual([5, BALANCE_VND]);
  }
  expect((await customer.call(routes.orders, {})).items).toMatchObject([
    { state: 'no_provider' },
    { state: 'cancelled', cancelledBy: 'customer' },
    { state: 'cancelled', cancelledBy: 'provider' },
    { state: 'cancelled', cancelledBy: 'customer' },
  ]);

  const { id } = await buyTwo();
  await step(merchant, id, 'accepted', 'ready');
  await cancel(id);
  expect([await stockLeft(), await world.balanceOf(customer)]).toEqual([3, BALANCE_VND]);
});

test('a refusal names its cause, and takes neither stock nor money', async () => {
  const { world, merchant, customer, item, stockLeft } = await aShop(2);
  const grocer = await world.onlineProvider('merchant', {
    provider: { serviceTypes: ['grocery'] },
  });
  const rice = await addItem(grocer);
  const place = (basket) =>
    customer.call(routes.createOrder, {
      ...basket,
      id: randomUUID(),
      payMethod: 'wallet',
      totalVnd: 1,
    });
  const refusals: [object, object][] = [
    [basketOf(item, 3), { said: 'Only 2 left of Phở bò. Lower the quantity to continue' }],
    [basketOf(await addItem(merchant, { stock: 0 })), { code: 'sold_out' }],
    [basketOf(await addItem(merchant, { hidden: true })), { code: 'item_unavailable' }],
    [{ ...basketOf(rice), merchantId: item.merchantId }, { code: 'item_unavailable' }],
    [basketOf(rice, 1, 'food'), { code: 'shop_closed' }],
    [{ ...basketOf(item), dropoff: { ...MARKET, lat: 10.9 } }, { code: 'shop_too_far' }],
    [basketOf(item, 100), { code: 'invalid_input' }],
    [basketOf(item), { code: 'price_changed' }],
  ];
  for (const [basket, refusal] of refusals)
    await expect(place(basket)).rejects.toMatchObject(refusal);
  await merchant.call(routes.setOnline, { online: false });
  await expect(place(basketOf(item))).rejects.toMatchObject({ code: 'shop_closed' });
  expect([await stockLeft(), await world.balanceOf(customer)]).toEqual([2, BALANCE_VND]);
});

test('99 of the dearest item add up without overflow', async () => {
  const { merchant, customer } = await aShop();
  const gold = await addItem(merchant, { priceVnd: 100_000_000 });
  const order = await placeBasket(customer, basketOf(gold, 99, 'grocery'));
  expect(order.itemsTotalVnd).toBe(9_900_000_000);
});

testOnPostgres('two buyers of the last item give exactly one winner', async () => {
  const { world, merchant, customer, item, stockLeft } = await aShop(1);
  const buyers = [customer, await world.customer()];
  const basket = basketOf(item);
  const [{ totalVnd }] = (await customer.call(routes.quote, basket)).options;
  for (let round = 0; round < 10; round++) {
    const outcomes = await Promise.all(
      buyers.map((buyer) =>
        buyer
          .call(routes.createOrder, { ...basket, id: randomUUID(), payMethod: 'cash', totalVnd })
          .catch((refusal) => refusal),
      ),
    );
    expect(outcomes.map(({ state, code }) => state ?? code).sort()).toEqual(['placed', 'sold_out']);
    expect(await stockLeft()).toBe(0);
    await merchant.call(routes.declineOrder, { orderId: outcomes.find(({ id }) => id).id });
  }
});
