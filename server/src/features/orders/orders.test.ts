import { randomUUID } from 'node:crypto';
import { routes, SEARCH_MS } from '@multiservice/domain';
import { expect, test } from 'vitest';
import {
  expectCleanAudit,
  FIVE_KM_NORTH,
  MARKET,
  northOfMarket,
  outcomeOf,
  outcomesOf,
  rowsOf,
  startRide,
  startWorld,
  times,
} from '../../testing';

const PARCEL = {
  type: 'goods',
  vehicleClass: 'bike',
  totalVnd: 31_000,
  packageSize: 'small',
  weightKg: '1,5',
  recipientName: 'Test Recipient',
  recipientPhone: '0987 654 321',
};

test('the price shown is the price paid, and a live order keeps it', async () => {
  const { world, customer, driver, orderId } = await startRide('accepted');
  const trip = { type: 'ride', pickup: MARKET, dropoff: FIVE_KM_NORTH } as const;
  expect(await customer.call(routes.quote, trip)).toMatchObject({
    distanceKm: 5.2,
    options: [
      { vehicleClass: 'bike', totalVnd: 27_000 },
      { vehicleClass: 'car4', totalVnd: 54_000 },
      { vehicleClass: 'car7', totalVnd: 67_000 },
    ],
  });
  await rowsOf(world, 'update fee_configs set base_vnd = base_vnd + 1000');
  await world.drive(driver, orderId);
  await expect(world.bookRide(customer)).rejects.toMatchObject({
    code: 'price_changed',
    details: { totalVnd: 55_000 },
  });
  expect(await Promise.all([customer, driver].map(world.balanceOf))).toEqual([46_000, 54_000]);
});

test('a refused booking names its cause and creates nothing', async () => {
  const world = await startWorld();
  const customer = await world.customer();
  await world.topUp(customer, 53_999);
  const cases = [
    [{ payMethod: 'wallet' }, 'balance_too_low'],
    [{ dropoff: northOfMarket(40) }, 'trip_too_short'],
    [{ dropoff: { address: 'Nha Trang', lat: 12.24, lng: 109.19 } }, 'trip_too_long'],
    [{ dropoff: { address: 'Phnom Penh', lat: 11.56, lng: 104.92 } }, 'outside_vietnam'],
    [{ pickup: { address: 'Nowhere', lat: 0, lng: 0 } }, 'outside_vietnam'],
    [{ ...PARCEL, packageSize: 'large' }, 'invalid_input'],
    [{ ...PARCEL, weightKg: 30.1 }, 'invalid_input'],
  ] as const;
  for (const [changes, code] of cases)
    expect(await outcomeOf(world.bookRide(customer, changes))).toBe(code);
  expect((await customer.call(routes.orders)).items).toEqual([]);
  expect(await world.balanceOf(customer)).toBe(53_999);
});

test('a repeated booking gives the first order, and its id serves nothing else', async () => {
  const { world, customer, orderId: id } = await startRide('accepted');
  const same = { id, payMethod: 'wallet' };
  expect(await world.bookRide(customer, same)).toMatchObject({ id, state: 'accepted' });
  expect(await outcomeOf(world.bookRide(customer, { ...same, note: 'Other' }))).toBe('id_reused');
  expect(await outcomeOf(world.bookRide(await world.customer(), same))).toBe('id_reused');
  expect(await world.balanceOf(customer)).toBe(46_000);
});

test('a customer has one ride and five orders in all', async () => {
  const world = await startWorld();
  const customer = await world.customer();
  const { id } = await world.bookRide(customer);
  await expect(
    world.bookRide(customer, { type: 'private_driver', totalVnd: 138_000 }),
  ).rejects.toMatchObject({
    code: 'ride_in_progress',
    details: { orderId: id },
  });
  expect(await outcomesOf(times(5, () => world.bookRide(customer, PARCEL)))).toEqual({
    ok: 4,
    too_many_orders: 1,
  });
});

test('after a lost reply, abandoning and booking again gives one live order and one debit', async () => {
  const world = await startWorld();
  const customer = await world.customer();
  await world.topUp(customer, 54_000);
  const lost = { id: randomUUID(), payMethod: 'wallet' };
  await world.fault('POST /orders', 'drop-reply');
  await expect(world.bookRide(customer, lost)).rejects.toThrow('fetch failed');
  await world.fault('POST /orders', 'off');
  expect(await world.balanceOf(customer)).toBe(0);

  const unsent = { id: randomUUID() };
  for (const { id } of [lost, lost, unsent])
    expect(await customer.call(routes.abandonOrder, { orderId: id })).toEqual({ order: null });
  for (const late of [lost, unsent])
    expect(await outcomeOf(world.bookRide(customer, late))).toBe('order_abandoned');
  const { id } = await world.bookRide(customer, { payMethod: 'wallet' });
  expect((await customer.call(routes.orders)).items).toMatchObject([{ id }]);
  expect(await expectCleanAudit(world)).toMatchObject({ balancesVnd: 0, heldVnd: 54_000 });
});

test('abandoning gives back a ride that a driver has accepted', async () => {
  const { customer, orderId } = await startRide('accepted');
  expect(await customer.call(routes.abandonOrder, { orderId })).toMatchObject({
    order: { state: 'accepted' },
  });
});

test('only the driver steps a ride: a repeat changes nothing, and a skip is refused', async () => {
  const { world, customer, driver, orderId } = await startRide('accepted', { payMethod: 'cash' });
  const step = (who, state) => who.call(routes.stepOrder, { orderId, state });
  for (const state of ['in_progress', 'completed', 'cancelled', 'searching', 'ready'])
    expect(await outcomeOf(step(driver, state))).toBe('step_not_next');
  expect(await outcomeOf(step(customer, 'arriving'))).toBe('step_not_yours');
  const arriving = await step(driver, 'arriving');
  expect(await step(driver, 'arriving')).toEqual(arriving);
  expect((await world.drive(driver, orderId)).version).toBe(arriving.version + 2);
  expect(await outcomeOf(step(driver, 'in_progress'))).toBe('order_ended');
  // Cash never touches the wallet.
  expect(await Promise.all([customer, driver].map(world.balanceOf))).toEqual([100_000, 0]);
});

test('cancelling is free, then needs a reason, then is too late; each refunds in full', async () => {
  const world = await startWorld();
  const [customer, provider] = [await world.customer(), await world.onlineProvider('driver')];
  await world.topUp(customer, 54_000);
  const cases = [
    ['searching', 'customer', 'ok', 'ok'],
    ['accepted', 'customer', 'reason_required', 'ok'],
    ['arriving', 'customer', 'reason_required', 'ok'],
    ['arriving', 'provider', 'reason_required', 'ok'],
    ['in_progress', 'customer', 'too_late_to_cancel', 'too_late_to_cancel'],
  ] as const;
  for (const [state, side, ...outcomes] of cases) {
    const { id: orderId } = await world.bookRide(customer, { payMethod: 'wallet' });
    await world.advanceClock(0);
    if (state !== 'searching') await world.drive(provider, orderId, state);
    const cancel = (reason) =>
      outcomeOf({ customer, provider }[side].call(routes.cancelOrder, { orderId, reason }));
    expect([await cancel('  '), await cancel('Plans changed')]).toEqual(outcomes);
    const cancelled = outcomes[1] === 'ok';
    expect((await customer.call(routes.order, { orderId })).cancelledBy).toBe(
      cancelled ? side : null,
    );
    expect(await world.balanceOf(customer)).toBe(cancelled ? 54_000 : 0);
  }
  await expectCleanAudit(world);
});

test('after five minutes without a driver the customer is told and refunded', async () => {
  const world = await startWorld();
  const customer = await world.customer();
  await world.topUp(customer, 54_000);
  const phone = await world.connect(customer);
  const { id: orderId } = await world.bookRide(customer, { payMethod: 'wallet' });
  await world.advanceClock(SEARCH_MS - 1);
  expect(await world.stateOf(customer, orderId)).toBe('searching');
  await world.advanceClock(1);
  await phone.hears('order:state', (order) => order.state === 'no_provider');
  await phone.hears('notice', (notice) => notice.kind === 'no_provider');
  expect(await world.balanceOf(customer)).toBe(54_000);
});

test('a late sweep changes no outcome', async () => {
  let lateMs = 0;
  const clock = { now: () => new Date(Date.UTC(2027, 2, 1) + lateMs) };
  const { world, customer, driver, orderId } = await startRide('searching', { clock });
  const sender = await world.customer();
  await world.topUp(sender, 31_000);
  const sendParcel = () => world.bookRide(sender, { ...PARCEL, payMethod: 'wallet' });
  await sendParcel();
  await world.server.sweeps.stop();

  lateMs = SEARCH_MS;
  expect(await outcomeOf(driver.call(routes.acceptOrder, { orderId }))).toBe('offer_closed');
  expect(await outcomeOf(customer.call(routes.cancelOrder, { orderId }))).toBe('order_ended');
  // Each can pay only with the refund of the order that has run out.
  await world.bookRide(customer, { payMethod: 'wallet' });
  await sendParcel();
  expect(await world.stateOf(customer, orderId)).toBe('no_provider');
  await expectCleanAudit(world);
});

test('the customer rates once, after completion', async () => {
  const { world, customer, driver, orderId } = await startRide('in_progress');
  const rate = (who, changes = {}) =>
    outcomeOf(who.call(routes.rateOrder, { orderId, rating: 4, ...changes }));
  expect(await rate(customer)).toBe('not_completed');
  await world.drive(driver, orderId);
  for (const changes of [
    { rating: 0 },
    { rating: 6 },
    { rating: 4.5 },
    { review: 'a'.repeat(501) },
  ])
    expect(await rate(customer, changes)).toBe('invalid_input');
  expect([await rate(driver), await rate(customer), await rate(customer)]).toEqual([
    'not_for_role',
    'ok',
    'already_rated',
  ]);

  const { id } = await world.bookRide(customer);
  await world.advanceClock(0);
  await world.drive(driver, id);
  await rate(customer, { orderId: id, rating: 5 });
  expect((await driver.call(routes.me)).provider).toMatchObject({ ratingAvg: 4.5, ratingCount: 2 });
});

test("no reply or event holds another party's phone", async () => {
  const world = await startWorld();
  const customer = await world.customer();
  const driver = await world.onlineProvider('driver', { provider: { vehicleClass: 'bike' } });
  const phones = await Promise.all([customer, driver].map(world.connect));
  const { id, ...booked } = await world.bookRide(customer, PARCEL);
  expect(booked).toMatchObject({ weightKg: 1.5, recipientPhone: '+84987654321' });
  await phones[1].hears('offer:new');
  const driven = await world.drive(driver, id);
  for (const phone of phones)
    await phone.hears('order:state', (order) => order.state === 'completed');

  const toDriver = JSON.stringify([phones[1].log, driven, await driver.call(routes.orders)]);
  for (const phone of [customer.user.phone, booked.recipientPhone])
    expect(toDriver).not.toContain(phone.slice(3));
  expect(JSON.stringify([phones[0].log, await customer.call(routes.orders)])).not.toContain(
    driver.user.phone.slice(3),
  );
});
