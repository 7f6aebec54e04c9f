import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS, routes } from '@multiservice/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startDemo } from '.';
import { assemble } from '../assemble';
import { addAdmin } from '../features/accounts';
import { practiceOptions } from '../stand-in/practice';
import { MARKET, newTestDatabase, requestFor, START, testOnPostgres, World } from '../testing';

const PATIENT = { timeout: 100_000, interval: 250 };

function aFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'multiservice-demo-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function start(folder: string, { days = 0, drivers = true } = {}) {
  const clock = { now: () => new Date(Date.parse(START) + days * DAY_MS) };
  const demo = await startDemo({
    database: { folder },
    port: 0,
    drivers,
    clock,
    mapDataDir: undefined,
  });
  onTestFinished(demo.close);
  const world = new World(demo.url);
  return { demo, world, customer: await world.signIn('0900000002') };
}

test(
  'a ride begun one day is finished by its simulated driver after a restart on the next',
  { timeout: 300_000 },
  async () => {
    const folder = aFolder();
    const first = await start(folder);
    const { id: orderId } = await first.world.bookRide(first.customer);
    await vi.waitUntil(
      async () => (await first.customer.call(routes.order, { orderId })).providerId,
      PATIENT,
    );
    await first.demo.close();

    const { world, customer } = await start(folder, { days: 1 });
    const stateOf = async (id: string) =>
      (await customer.call(routes.order, { orderId: id })).state;
    await vi.waitUntil(async () => (await stateOf(orderId)) === 'completed', PATIENT);
    expect((await customer.call(routes.order, { orderId })).provider?.name).toContain('mô phỏng');

    const next = await world.bookRide(customer);
    await vi.waitUntil(async () => (await stateOf(next.id)) === 'arriving', PATIENT);
  },
);

test('simulated drivers leave a ride to a person who is online nearby', async () => {
  const { world, customer } = await start(aFolder());
  const person = await world.signIn('0900000003');
  await person.call(routes.buyDayPass, {
    id: crypto.randomUUID(),
    ...(await person.call(routes.dayPass)),
  });
  await person.call(routes.setOnline, { online: true, lat: MARKET.lat - 0.04, lng: MARKET.lng });

  const { id } = await world.bookRide(customer);
  const offer = await vi.waitUntil(
    async () => (await person.call(routes.currentOffer)).offer,
    PATIENT,
  );
  expect(offer.orderId).toBe(id);
});

testOnPostgres('the fixed code never opens a database of real accounts', async () => {
  const database = { url: await newTestDatabase() };
  const real = await assemble({
    ...practiceOptions(),
    mapDataDir: undefined,
    database,
    codes: { send: async () => {} },
  });
  await addAdmin(real, '+84912345678', 'Operator');
  await real.close();

  await expect(
    startDemo({ database, port: 0, drivers: false, mapDataDir: undefined }),
  ).rejects.toThrow('real accounts');
});

test(
  'a simulated hotel has nights open, and confirms a stay by itself',
  { timeout: 300_000 },
  async () => {
    const { customer } = await start(aFolder(), { drivers: false });
    const room = await vi.waitUntil(async () => {
      const [listed] = (await customer.call(routes.offerings, { type: 'hotel' })).items;
      const offering = listed && (await customer.call(routes.offering, { offeringId: listed.id }));
      return offering?.slots.length && offering;
    }, PATIENT);
    const { id: bookingId } = await customer.call(routes.createBooking, requestFor(room, 26, 2));
    const stateOf = async () => (await customer.call(routes.booking, { bookingId })).state;
    await expect.poll(stateOf, PATIENT).toBe('confirmed');
  },
);
