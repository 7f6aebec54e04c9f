import {
  metresBetween,
  OFFER_MS,
  POSITION_SILENT_MS,
  routes,
  SEARCH_MS,
} from '@multiservice/domain';
import { expect, test } from 'vitest';
import {
  expectCleanAudit,
  MARKET,
  northOfMarket,
  outcomeOf,
  rowsOf,
  startRide,
  startWorld,
  times,
} from '../../testing';
import { seededRandom } from '../../testing/random';

const offersTo = (world, drivers) => Promise.all(drivers.map(world.offerTo));
const driversAt = (world, ...metres) =>
  Promise.all(metres.map((north) => world.onlineProvider('driver', { at: northOfMarket(north) })));

test('declines pass an order through the drivers within 5 km, in the order that brute force gives', async () => {
  const world = await startWorld();
  const random = seededRandom(1);
  const customer = await world.customer();
  const drivers = await driversAt(world, ...times(10, () => 0));
  const around = ({ lat, lng }, degrees) => {
    const [north, east] = times(2, () => ((random.below(2001) - 1000) / 1000) * degrees);
    return { address: 'Somewhere', lat: lat + north, lng: lng + east };
  };
  // Cells are narrowest in the far north.
  const centres = [MARKET, { lat: 21.0285, lng: 105.8542 }, { lat: 22.75, lng: 105.2 }];
  let asked = 0;
  for (let round = 0; round < 12; round++) {
    const pickup = around(centres[round % 3], 0.01);
    const spots = drivers.map(() => around(pickup, random.pick([0.012, 0.05, 0.05])));
    await Promise.all(
      drivers.map((driver, index) => driver.call(routes.sendPosition, spots[index])),
    );
    const dropoff = { ...pickup, lat: pickup.lat - 0.04676 };
    const { id: orderId } = await world.bookRide(customer, { pickup, dropoff });
    const inTurn = drivers
      .map((driver, index) => ({ driver, metres: metresBetween(pickup, spots[index]) }))
      .filter(({ metres }) => metres <= 5000)
      .sort((a, b) => a.metres - b.metres);
    for (const { driver } of inTurn) {
      expect(await world.offerTo(driver)).toBe(orderId);
      await driver.call(routes.declineOrder, { orderId });
    }
    expect(await rowsOf(world, 'select driver_id from dispatches')).toEqual([{ driver_id: null }]);
    await customer.call(routes.cancelOrder, { orderId });
    asked += inTurn.length;
  }
  expect(asked).toBeGreaterThan(60);
  expect(asked).toBeLessThan(120);
});

test('a nearer driver is passed over if offline, busy, suspended, or of another class or service', async () => {
  const { world } = await startRide('accepted');
  const [offline, suspended, far, tooFar] = await driversAt(world, 0, 0, 4995, 5005);
  await world.onlineProvider('driver', { provider: { vehicleClass: 'car7' } });
  await world.onlineProvider('driver', { provider: { serviceTypes: ['goods'] } });
  await offline.call(routes.setOnline, { online: false });
  await (
    await world.admin()
  ).call(routes.suspendUser, { userId: suspended.user.id, reason: 'Why' });
  const { id: orderId } = await world.bookRide(await world.customer());
  expect(await world.offerTo(far)).toBe(orderId);
  await far.call(routes.declineOrder, { orderId });
  expect(await world.offerTo(tooFar)).toBeUndefined();
});

test('a tie goes to the longest idle, and saying online again keeps the place', async () => {
  const world = await startWorld();
  const customer = await world.customer();
  const drivers = [];
  for (let count = 0; count < 3; count++) {
    drivers.push(await world.onlineProvider('driver'));
    await world.advanceClock(1000);
  }
  await drivers[0].call(routes.setOnline, { online: true, ...MARKET });
  for (const driver of [...drivers, ...drivers]) {
    const { id } = await world.bookRide(customer);
    expect(await world.offerTo(driver)).toBe(id);
    await world.drive(driver, id);
    await world.advanceClock(1000);
  }
});

test('an offer shows the trip and the pay, no person, and after 20 s moves on for good', async () => {
  const world = await startWorld();
  const [near, far] = await driversAt(world, 300, 900);
  const phone = await world.connect(near);
  const customer = await world.customer({ name: 'SECRET' });
  const { id: orderId } = await world.bookRide(customer, {
    note: 'SECRET',
    pickup: { ...MARKET, label: 'SECRET' },
    dropoff: { ...northOfMarket(5200), address: 'SECRET' },
  });
  const offer = await phone.hears('offer:new');
  expect(offer).toMatchObject({
    orderId,
    expiresInMs: OFFER_MS,
    payVnd: 54_000,
    distanceKm: 5.2,
    pickupKm: 0.3,
  });
  expect(JSON.stringify(offer)).not.toContain('SECRET');
  expect(await outcomeOf(far.call(routes.acceptOrder, { orderId }))).toBe('offer_unknown');

  await world.advanceClock(OFFER_MS - 1);
  expect((await near.call(routes.currentOffer)).offer).toEqual({ ...offer, expiresInMs: 1 });
  await world.advanceClock(1);
  await phone.hears('offer:closed');
  expect(await offersTo(world, [near, far])).toEqual([undefined, orderId]);
  expect(await outcomeOf(near.call(routes.acceptOrder, { orderId }))).toBe('offer_closed');
  await near.call(routes.declineOrder, { orderId });
  expect(await world.offerTo(far)).toBe(orderId);

  await world.advanceClock(OFFER_MS);
  expect(await offersTo(world, [near, far])).toEqual([undefined, undefined]);
  expect(await world.stateOf(customer, orderId)).toBe('searching');
});

test('going offline passes an open offer on at once', async () => {
  const world = await startWorld();
  const [near, far] = await driversAt(world, 300, 900);
  const { id } = await world.bookRide(await world.customer());
  await near.call(routes.setOnline, { online: false });
  expect(await offersTo(world, [near, far])).toEqual([undefined, id]);
  await expectCleanAudit(world);
});

test('a driver who becomes free gets the oldest waiting order, not the nearest', async () => {
  const { world, driver, orderId } = await startRide('in_progress');
  const waiting = [];
  for (const metres of [3000, 0, 1500]) {
    const trip = { pickup: northOfMarket(metres), dropoff: northOfMarket(metres + 5200) };
    waiting.push((await world.bookRide(await world.customer(), trip)).id);
  }
  await world.drive(driver, orderId);
  for (const id of waiting) {
    await world.advanceClock(0);
    expect(await world.offerTo(driver)).toBe(id);
    await world.drive(driver, id);
  }
});

test('a driver silent for 90 s gets no offer until heard from, up to the end of the search', async () => {
  const world = await startWorld();
  const [customer, driver] = [await world.customer(), await world.onlineProvider('driver')];
  await world.advanceClock(POSITION_SILENT_MS - 1);
  const first = await world.bookRide(customer);
  expect(await world.offerTo(driver)).toBe(first.id);
  await customer.call(routes.cancelOrder, { orderId: first.id });
  await world.advanceClock(1);
  const { id: orderId } = await world.bookRide(customer);
  expect(await world.offerTo(driver)).toBeUndefined();

  await world.advanceClock(SEARCH_MS - 3000);
  await driver.call(routes.sendPosition, MARKET);
  await world.advanceClock(0);
  expect((await driver.call(routes.currentOffer)).offer).toMatchObject({
    orderId,
    expiresInMs: 3000,
  });
  await world.advanceClock(2999);
  await driver.call(routes.acceptOrder, { orderId });
  await world.advanceClock(SEARCH_MS);
  expect(await world.stateOf(customer, orderId)).toBe('accepted');
});

test('positions flow from acceptance to the end, with their age, and none is kept off duty', async () => {
  const { world, customer, driver, orderId } = await startRide('searching');
  const phone = await world.connect(customer);
  const shown = async () => (await customer.call(routes.orderPosition, { orderId })).position;
  await driver.call(routes.sendPosition, northOfMarket(2000));
  expect(await shown()).toBeNull();

  await world.drive(driver, orderId, 'arriving');
  await driver.call(routes.setOnline, { online: false });
  const { lat, lng } = northOfMarket(1000);
  await (await world.connect(driver)).ask('position:send', { lat, lng });
  const { eta } = await phone.hears('provider:position');
  expect(phone.heard('provider:position')).toMatchObject([{ orderId, lat, lng }]);
  await world.advanceClock(30_000);
  expect(await shown()).toMatchObject({ lat, ageMs: 30_000 });
  await world.drive(driver, orderId, 'in_progress');
  expect((await shown()).eta).toBeGreaterThan(3 * eta);

  await world.drive(driver, orderId);
  expect(await driver.call(routes.sendPosition, MARKET)).toEqual({ onDuty: false });
  expect(await shown()).toBeNull();
  expect(await rowsOf(world, 'select * from positions')).toEqual([]);
});

test("a phone's clock drops only a point older than its own last one, for 30 s", async () => {
  const world = await startWorld();
  const driver = await world.onlineProvider('driver');
  const otherPhone = await world.signIn(driver.user.phone);
  const send = async (who, lat, takenAt) => {
    await who.call(routes.sendPosition, { lat, lng: 106.7, takenAt });
    return (await rowsOf(world, 'select lat from positions'))[0].lat;
  };
  expect([await send(driver, 10.1, 5000), await send(driver, 10.2, 4000)]).toEqual([10.1, 10.1]);
  expect(await send(otherPhone, 10.3, 3000)).toBe(10.3);
  await world.advanceClock(30_000);
  expect(await send(otherPhone, 10.4, 2000)).toBe(10.4);
  // A crash of PostgreSQL empties this table.
  await rowsOf(world, 'delete from positions');
  expect(await send(driver, 10.5, 1000)).toBe(10.5);
});
