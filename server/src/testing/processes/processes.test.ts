import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { routes } from '@multiservice/domain';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { connect, MARKET, newTestDatabase, outcomeOf, queryOnce, testOnPostgres, World } from '..';
import { migrationsFolder } from '../../shared/database/database';
import { startProcess } from '.';

const PATIENCE = { timeout: 60_000 };

async function start(database) {
  const running = await startProcess(database);
  onTestFinished(async () => void (await running.stop()));
  return Object.assign(new World(running.url), running);
}

testOnPostgres(
  'two processes migrate once, and share dispatch, sockets and sign-outs',
  async () => {
    const url = await newTestDatabase();
    const [first, second] = await Promise.all([start({ url }), start({ url })]);
    const journal = JSON.parse(readFileSync(join(migrationsFolder, 'meta/_journal.json'), 'utf8'));
    expect(await queryOnce(url, 'select from drizzle.__drizzle_migrations')).toHaveLength(
      journal.entries.length,
    );

    const customer = await first.customer();
    const driver = second.host(await first.onlineProvider('driver'));
    const customersPhone = await connect(first.url, customer.token);
    const driversPhone = await connect(second.url, driver.token);
    const { id: orderId } = await first.bookRide(customer);
    expect(await driversPhone.hears('offer:new')).toMatchObject({ orderId });
    await second.drive(driver, orderId, 'arriving');
    await customersPhone.hears('order:state', (order) => order.state === 'arriving');
    await driver.call(routes.sendPosition, { lat: 10.78, lng: 106.7 });
    expect(await customersPhone.hears('provider:position')).toMatchObject({ orderId, lat: 10.78 });

    // Longer than one NOTIFY can hold.
    const text = '😀'.repeat(1000);
    await Promise.all(
      [1, 2, 3].map(() => driversPhone.ask('chat:send', { id: randomUUID(), orderId, text })),
    );
    await expect
      .poll(() => customersPhone.heard('chat:message').map((message) => message.text), PATIENCE)
      .toEqual([text, text, text]);

    await second.host(customer).call(routes.signOut);
    expect(await customersPhone.hears('session:ended')).toEqual({ erased: false });
    await expect.poll(() => customersPhone.socket.connected, PATIENCE).toBe(false);
    expect(await outcomeOf(customer.call(routes.me))).toBe('signed_out');
  },
);

testOnPostgres(
  'on SIGTERM a process finishes the request under way, then exits cleanly',
  async () => {
    const url = await newTestDatabase();
    const world = await start({ url });
    const customer = await world.customer();
    const { socket } = await connect(world.url, customer.token);
    const holder = new pg.Client(url);
    await holder.connect();
    onTestFinished(() => holder.end());
    await holder.query('begin; select from users for no key update');
    const booking = world.bookRide(customer);
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(() => queryOnce(url, waiting), PATIENCE).toHaveLength(1);

    const exitCode = world.stop('SIGTERM');
    // With this reason the app reconnects by itself, and so reaches another process.
    expect((await once(socket as any, 'disconnect'))[0]).toBe('transport close');
    await holder.query('commit');
    expect(await booking).toMatchObject({ state: 'searching' });
    expect(await exitCode).toBe(0);
  },
);

test('a data folder serves one process at a time, and keeps its data through a kill', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'multiservice-data-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const first = await start({ folder });
  const [customer, driver] = [await first.customer(), await first.onlineProvider('driver')];
  await first.topUp(customer, 60_000);
  const { id: orderId } = await first.bookRide(customer, { payMethod: 'wallet' });
  await first.drive(driver, orderId, 'in_progress');
  await expect(start({ folder })).rejects.toThrow('is in use by another process');

  await first.stop('SIGKILL');
  const again = await start({ folder });
  const { lat, lng } = MARKET;
  expect(await again.host(driver).call(routes.sendPosition, { lat, lng })).toEqual({
    onDuty: true,
  });
  await again.host(driver).call(routes.stepOrder, { orderId, state: 'completed' });
  expect(await again.balanceOf(again.host(customer))).toBe(6000);
  expect(await again.balanceOf(again.host(driver))).toBe(54_000);
});
