// Each race is run through two servers on one PostgreSQL database.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { OFFER_MS, routes } from '@multiservice/domain';
import { expect } from 'vitest';
import {
  anotherAdmin,
  BANK_ACCOUNT,
  expectCleanAudit,
  MARKET,
  northOfMarket,
  outcomeOf,
  outcomesOf,
  rowsOf,
  startRide,
  startWorld,
  testOnPostgres,
  times,
  type Person,
  type TestWorld,
} from '../../testing';

const ROUNDS = 12;
const PATIENCE = { timeout: 30_000 };

/** Gives `race`, which sends ten calls at once, half of them through a second server. */
async function twoServers(world: TestWorld) {
  const other = await startWorld({ database: world.database });
  const race = (person: Person, call: (person: Person, index: number) => Promise<unknown>) =>
    outcomesOf(times(10, (index) => call(index % 2 ? other.host(person) : person, index)));
  return { other, race };
}

testOnPostgres('ten completions at once pay the driver once', async () => {
  const { world, driver, orderId } = await startRide('in_progress');
  const { race } = await twoServers(world);
  expect(
    await race(driver, (who) => who.call(routes.stepOrder, { orderId, state: 'completed' })),
  ).toEqual({ ok: 10 });
  const { items } = await driver.call(routes.walletEntries);
  expect(items.filter((entry) => entry.orderId)).toMatchObject([{ amountVnd: 54_000 }]);
  await expectCleanAudit(world);
});

testOnPostgres('ten cancellations at once refund once', async () => {
  const { world, customer, orderId } = await startRide('arriving');
  const { race } = await twoServers(world);
  await race(customer, (who) => who.call(routes.cancelOrder, { orderId, reason: 'Late' }));
  expect(await world.balanceOf(customer)).toBe(100_000);
  await expectCleanAudit(world);
});

testOnPostgres('two admins deciding at once give one outcome, and money moves once', async () => {
  const world = await startWorld();
  const { other, race } = await twoServers(world);
  const [customer, admin] = [await world.customer(), await world.admin()];
  const admins = [admin, other.host(await anotherAdmin(world))];
  const itemId = randomUUID();
  await customer.call(routes.requestTopUp, { id: itemId, amountVnd: 50_000, reference: 'ONCE' });
  expect(await race(admin, (_, n) => admins[n % 2].call(routes.approve, { itemId }))).toEqual({
    ok: 1,
    already_decided: 9,
  });
  expect(await world.balanceOf(customer)).toBe(50_000);

  const payout = { id: randomUUID(), amountVnd: 50_000, ...BANK_ACCOUNT };
  await customer.call(routes.withdraw, payout);
  const decision = { itemId: payout.id, reason: 'No such account' };
  expect(
    await race(admin, (_, n) =>
      admins[n % 2].call(n < 5 ? routes.reject : routes.approve, decision),
    ),
  ).toEqual({ ok: 1, already_decided: 9 });
  const [{ outcome }] = await rowsOf(world, `select outcome from reviews where kind = 'payout'`);
  expect(await world.balanceOf(customer)).toBe(outcome === 'rejected' ? 50_000 : 0);
  await expectCleanAudit(world);
});

testOnPostgres.each([
  ['ten ids', false, { ok: 1, pass_already_bought: 9 }],
  ['one id', true, { ok: 10 }],
])('ten purchases at once under %s buy one pass', async (_, repeats, outcomes) => {
  const world = await startWorld();
  const { race } = await twoServers(world);
  const driver = await world.provider('driver');
  await world.topUp(driver, 50_000);
  const pass = { ...(await driver.call(routes.dayPass)), id: randomUUID() };
  expect(
    await race(driver, (who) =>
      who.call(routes.buyDayPass, repeats ? pass : { ...pass, id: randomUUID() }),
    ),
  ).toEqual(outcomes);
  expect(await world.balanceOf(driver)).toBe(30_000);
  await expectCleanAudit(world);
});

testOnPostgres('calls at once pass no limit on money, rides, top-ups or references', async () => {
  const world = await startWorld();
  const { other, race } = await twoServers(world);
  const customer = await world.customer();
  await world.topUp(customer, 154_000);
  const topUp = (who, reference) =>
    who.call(routes.requestTopUp, { id: randomUUID(), amountVnd: 1000, reference });

  expect(await race(customer, (who) => world.bookRide(who, { payMethod: 'wallet' }))).toEqual({
    ok: 1,
    ride_in_progress: 9,
  });
  expect(
    await race(customer, (who) =>
      who.call(routes.withdraw, { id: randomUUID(), amountVnd: 30_000, ...BANK_ACCOUNT }),
    ),
  ).toEqual({ ok: 3, balance_too_low: 7 });
  expect(await race(customer, (who, n) => topUp(who, `OWN${n}`))).toEqual({
    ok: 3,
    too_many_topups: 7,
  });
  const claimants = await Promise.all(times(6, (n) => (n % 2 ? other : world).customer()));
  expect(await outcomesOf(claimants.map((who) => topUp(who, 'SAME')))).toEqual({
    ok: 1,
    reference_used: 5,
  });
  expect(await world.balanceOf(customer)).toBe(10_000);
  await expectCleanAudit(world);
});

testOnPostgres(
  'a driver accepts as the offer expires while the next accepts: one driver',
  async () => {
    const world = await startWorld();
    const { other } = await twoServers(world);
    const customer = await world.customer();
    const near = await world.onlineProvider('driver');
    const far = other.host(await world.onlineProvider('driver', { at: northOfMarket(500) }));

    for (let round = 0; round < ROUNDS; round++) {
      await near.call(routes.sendPosition, MARKET);
      await far.call(routes.sendPosition, northOfMarket(500));
      const { id: orderId } = await world.bookRide(customer);
      // On the first server the offer has a millisecond left. On the second it is running out.
      await world.advanceClock(OFFER_MS - 1);
      const accept = (driver) => outcomeOf(driver.call(routes.acceptOrder, { orderId }));
      const outcomes = await Promise.all([
        sleep(round * 2).then(() => accept(near)),
        other.advanceClock(OFFER_MS).then(() => accept(far)),
      ]);
      expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1);
      const winner = outcomes[0] === 'ok' ? near : far;
      expect(await customer.call(routes.order, { orderId })).toMatchObject({
        providerId: winner.user.id,
      });
      await expectCleanAudit(world);
      await world.drive(winner, orderId);
      await world.advanceClock(1);
    }
  },
);

testOnPostgres(
  'an accept that races a cancel or an abandon ends one way, with the money right',
  async () => {
    const world = await startWorld();
    const { other } = await twoServers(world);
    const customer = await world.customer();
    const driver = other.host(await world.onlineProvider('driver'));
    await world.topUp(customer, ROUNDS * 54_000);
    let paid = 0;
    for (let round = 0; round < ROUNDS; round++) {
      const { id: orderId } = await world.bookRide(customer, { payMethod: 'wallet' });
      await expect.poll(() => world.offerTo(driver), PATIENCE).toBe(orderId);
      const [accepted] = await Promise.all([
        outcomeOf(driver.call(routes.acceptOrder, { orderId })),
        outcomeOf(customer.call(round % 2 ? routes.cancelOrder : routes.abandonOrder, { orderId })),
      ]);
      expect(['ok', 'offer_unknown']).toContain(accepted);
      if (accepted === 'ok') paid += (await world.drive(driver, orderId)).totalVnd;
      expect(await world.balanceOf(driver)).toBe(paid);
      expect(await world.balanceOf(customer)).toBe(ROUNDS * 54_000 - paid);
    }
    await expectCleanAudit(world);
  },
);

testOnPostgres('an abandon that races its own booking leaves no order and no debit', async () => {
  const world = await startWorld();
  const { other } = await twoServers(world);
  const customer = await world.customer();
  await world.topUp(customer, 54_000);
  for (let round = 0; round < ROUNDS; round++) {
    const id = randomUUID();
    const [booked, abandoned] = await Promise.all([
      outcomeOf(world.bookRide(customer, { id, payMethod: 'wallet' })),
      sleep(round).then(() => other.host(customer).call(routes.abandonOrder, { orderId: id })),
    ]);
    expect(['ok', 'order_abandoned']).toContain(booked);
    expect(abandoned).toEqual({ order: null });
    expect((await customer.call(routes.orders)).items).toEqual([]);
    expect(await world.balanceOf(customer)).toBe(54_000);
  }
  await expectCleanAudit(world);
});

testOnPostgres('twelve bookings at once share four drivers, one offer each', async () => {
  const world = await startWorld();
  const { other } = await twoServers(world);
  const drivers = await Promise.all(times(4, () => world.onlineProvider('driver')));
  const customers = await Promise.all(times(12, (n) => (n % 2 ? other : world).customer()));
  await Promise.all(customers.map((customer) => world.bookRide(customer)));
  await world.advanceClock(0);
  const offers = await Promise.all(drivers.map(world.offerTo));
  expect(new Set(offers.filter(Boolean)).size).toBe(4);
  await expectCleanAudit(world);
});
