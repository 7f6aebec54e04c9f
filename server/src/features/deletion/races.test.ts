// Each race runs 100 times, through two servers on one PostgreSQL database.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { routes } from '@multiservice/domain';
import { expect } from 'vitest';
import {
  addOffering,
  anotherAdmin,
  expectCleanAudit,
  MARKET,
  outcomeOf,
  requestFor,
  rowsOf,
  startWorld,
  testOnPostgres,
  times,
} from '../../testing';
import { askToLeave, dumpOf } from './testing/traces';

const ROUNDS = 100;
const AT_ONCE = 4;
const SLOW = { timeout: 300_000 };
const MARKER = 'Zzmarker';

/** Starts two calls up to 20 ms apart, either way round, and gives their outcomes. */
async function race(round: number, first: () => Promise<unknown>, second: () => Promise<unknown>) {
  const leadMs = ((round % 21) - 10) * 2;
  const after = (ms: number, call: typeof first) =>
    outcomeOf(ms > 0 ? sleep(ms).then(call) : call());
  return (await Promise.all([after(leadMs, first), after(-leadMs, second)])).join();
}

async function twoServers() {
  const world = await startWorld();
  return { world, other: await startWorld({ database: world.database }) };
}

/** Plays every round, each with a new customer who has asked to leave. */
async function eachLeaver(world, play: (round: number, leaver, itemId: string) => Promise<void>) {
  const lane = async (first: number) => {
    for (let round = first; round < ROUNDS; round += AT_ONCE) {
      const customer = await world.customer({ name: MARKER });
      const { id: orderId } = await world.bookRide(customer, { note: MARKER });
      await customer.call(routes.cancelOrder, { orderId });
      await play(round, { ...customer, orderId }, (await askToLeave(world, customer)).itemId);
    }
  };
  await Promise.all(times(AT_ONCE, lane));
}

testOnPostgres('of a request and an order, exactly one succeeds', SLOW, async () => {
  const { world, other } = await twoServers();
  const customer = await world.customer();
  for (let round = 0; round < ROUNDS; round++) {
    const orderId = randomUUID();
    const outcome = await race(
      round,
      () => customer.call(routes.requestDeletion),
      () => other.bookRide(other.host(customer), { id: orderId }),
    );
    expect(['ok,account_deletion_pending', 'deletion_blocked,ok']).toContain(outcome);
    if (outcome.startsWith('ok')) await customer.call(routes.keepAccount);
    else await customer.call(routes.cancelOrder, { orderId });
  }
  await expectCleanAudit(world);
});

testOnPostgres("of a booking and either side's request, exactly one succeeds", SLOW, async () => {
  const { world, other } = await twoServers();
  const [customer, business] = [await world.customer(), await world.onlineProvider('business')];
  const offering = await addOffering(business);
  for (let round = 0; round < ROUNDS; round++) {
    const [leaver, refusal] =
      round % 2 ? [customer, 'account_deletion_pending'] : [business, 'business_closed'];
    const request = requestFor(offering);
    await business.call(routes.setOnline, { online: true });
    const outcome = await race(
      round,
      () => leaver.call(routes.requestDeletion),
      () => other.host(customer).call(routes.createBooking, request),
    );
    expect([`ok,${refusal}`, 'deletion_blocked,ok']).toContain(outcome);
    if (outcome.startsWith('ok')) await leaver.call(routes.keepAccount);
    else await customer.call(routes.cancelBooking, { bookingId: request.id });
  }
});

testOnPostgres("of a driver's request and their accept, exactly one succeeds", SLOW, async () => {
  const { world, other } = await twoServers();
  const [customer, driver] = [await world.customer(), await world.onlineProvider('driver')];
  for (let round = 0; round < ROUNDS; round++) {
    await driver.call(routes.setOnline, { online: true, lat: MARKET.lat, lng: MARKET.lng });
    const { id: orderId } = await world.bookRide(customer);
    await expect.poll(() => world.offerTo(driver), SLOW).toBe(orderId);
    const outcome = await race(
      round,
      () => driver.call(routes.requestDeletion),
      () => other.host(driver).call(routes.acceptOrder, { orderId }),
    );
    expect(['ok,offer_closed', 'deletion_blocked,ok']).toContain(outcome);
    const { state } = await customer.call(routes.order, { orderId });
    expect(state).toBe(outcome.startsWith('ok') ? 'searching' : 'accepted');
    await customer.call(routes.cancelOrder, { orderId, reason: 'Next round' });
    await driver.call(routes.keepAccount);
  }
  await expectCleanAudit(world);
});

testOnPostgres('an account is either erased or kept whole, never both', SLOW, async () => {
  const { world, other } = await twoServers();
  const admin = await world.admin();
  await eachLeaver(world, async (round, leaver, itemId) => {
    const outcome = await race(
      round,
      () => admin.call(routes.approve, { itemId }),
      () => other.host(leaver).call(routes.keepAccount),
    );
    expect(['ok,signed_out', 'already_decided,ok']).toContain(outcome);
    expect(
      await rowsOf(
        world,
        `select name, status, note from users, orders
         where users.id = '${leaver.user.id}' and orders.id = '${leaver.orderId}'`,
      ),
    ).toEqual([
      outcome.startsWith('ok')
        ? { name: '', status: 'deletion_pending', note: '' }
        : { name: MARKER, status: 'active', note: MARKER },
    ]);
  });
});

testOnPostgres('no message, upload or edit that races the approval survives it', SLOW, async () => {
  const { world, other } = await twoServers();
  const admin = await world.admin();
  await eachLeaver(world, async (round, leaver, itemId) => {
    const device = await other.connect(leaver);
    const { call } = other.host(leaver);
    const message = { id: randomUUID(), orderId: leaver.orderId, text: MARKER };
    const writes = () =>
      Promise.all(
        [
          other.uploadPhoto(leaver),
          call(routes.savePlace, { ...MARKET, id: randomUUID(), label: MARKER }),
          call(routes.saveProfile, { name: `${MARKER} again`, role: 'customer', language: 'en' }),
          // The erasure may close the socket before it answers.
          device.socket.connected ? device.ask('chat:send', message).catch(() => {}) : sleep(0),
        ].map(outcomeOf),
      ).then((outcomes) => {
        for (const outcome of outcomes.slice(0, 3)) expect(['ok', 'signed_out']).toContain(outcome);
      });
    expect(await race(round, () => admin.call(routes.approve, { itemId }), writes)).toBe('ok,ok');
  });
  expect(await dumpOf(world)).not.toContain(MARKER);
  expect(await rowsOf(world, 'select id from photos')).toEqual([]);
});

testOnPostgres('of two approvals at once, exactly one erases', SLOW, async () => {
  const { world, other } = await twoServers();
  const admins = [await world.admin(), await anotherAdmin(other)];
  await eachLeaver(world, async (round, _leaver, itemId) => {
    const [first, second] = admins.map((admin) => () => admin.call(routes.approve, { itemId }));
    expect(['ok,already_decided', 'already_decided,ok']).toContain(
      await race(round, first, second),
    );
  });
  expect(await dumpOf(world)).not.toContain(MARKER);
});
