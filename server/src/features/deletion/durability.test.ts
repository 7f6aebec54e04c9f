import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { routes } from '@multiservice/domain';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import {
  addOffering,
  BANK_ACCOUNT,
  expectCleanAudit,
  MARKET,
  newTestDatabase,
  outcomeOf,
  queryOnce,
  requestFor,
  startRide,
  startWorld,
  testOnPostgres,
  World,
} from '../../testing';
import { startProcess } from '../../testing/processes';
import { replayErasures } from '.';
import { askToLeave, dumpOf, foundIn, newDataDir, restored } from './testing/traces';

testOnPostgres('a kill during an erasure leaves it not done, and one after it done', async () => {
  const database = { url: await newTestDatabase() };
  const start = async () => {
    const running = await startProcess(database);
    onTestFinished(async () => void (await running.stop()));
    return Object.assign(new World(running.url), running);
  };
  const first = await start();
  const customer = await first.customer({ name: 'Zzname' });
  await customer.call(routes.savePlace, { ...MARKET, id: randomUUID(), label: 'Zzplace' });
  const { id: orderId } = await first.bookRide(customer, { note: 'Zznote' });
  await customer.call(routes.cancelOrder, { orderId });
  const { receiptCode } = await customer.call(routes.requestDeletion);
  const markers = ['Zzname', 'Zzplace', 'Zznote', customer.user.phone];

  // The erasure stops at this row, with part of its work behind it.
  const holder = new pg.Client(database.url);
  await holder.connect();
  await holder.query('begin; select from places for update');
  const approval = first.decide(customer, 'deletion').catch(() => 'cut off');
  const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(() => queryOnce(database.url, waiting), { timeout: 60_000 }).toHaveLength(1);
  await first.stop('SIGKILL');
  await holder.end();
  expect(await approval).toBe('cut off');

  const second = await start();
  expect(foundIn(await dumpOf({ database }), markers)).toEqual(markers);
  expect((await second.call(routes.deletionReceipt, { receiptCode })).status).toBe('pending');
  await second.decide(customer, 'deletion');
  await second.stop('SIGKILL');
  expect(foundIn(await dumpOf({ database }), markers)).toEqual([]);
});

testOnPostgres('a backup from the middle of a ride does not bring its customer back', async () => {
  const dataDir = newDataDir();
  const { world, customer, driver, orderId } = await startRide('in_progress', { dataDir });
  await customer.call(routes.requestTopUp, {
    id: randomUUID(),
    amountVnd: 900,
    reference: 'ZZREF',
  });
  const payout = { ...BANK_ACCOUNT, id: randomUUID(), amountVnd: 6000, accountName: 'ZZHOLDER' };
  await customer.call(routes.withdraw, payout);
  await driver.call(routes.reportOrder, { orderId, id: randomUUID(), reason: 'Zzreport' });
  const business = await world.onlineProvider('business');
  const offering = await addOffering(business);
  const { id: bookingId } = await customer.call(routes.createBooking, requestFor(offering));
  const markers = [customer.user.name, customer.user.phone, 'ZZREF', 'ZZHOLDER', 'Zzreport'];
  const backup = await dumpOf(world);
  expect(foundIn(backup, markers)).toEqual(markers);

  await customer.call(routes.cancelBooking, { bookingId });
  await world.decide(driver, 'report', 'The ride went ahead');
  for (const kind of ['topup', 'payout']) await world.decide(customer, kind);
  const { receiptCode } = await askToLeave(world, customer);
  await world.decide(customer, 'deletion');
  await world.close();

  const after = await startWorld({ dataDir, database: await restored(backup) });
  expect(foundIn(await dumpOf(after), markers)).toEqual([]);
  expect(await outcomeOf(after.host(customer).call(routes.me))).toBe('signed_out');
  expect((await after.call(routes.deletionReceipt, { receiptCode })).status).toBe('erased');
  expect(await after.stateOf(after.host(driver), orderId)).toBe('cancelled');
  expect((await (await after.admin()).call(routes.reviewQueue)).items).toEqual([]);
  const { slots } = await after.host(business).call(routes.offering, { offeringId: offering.id });
  expect(slots[0].booked).toBe(0);
  await expectCleanAudit(after);
  expect(await replayErasures(after.server)).toBe(0);
});

test('a line of the journal that a crash cut short is written again from the database', async () => {
  const dataDir = newDataDir();
  const journal = join(dataDir, 'erased.jsonl');
  const world = await startWorld({ dataDir, logLevel: 'error' });
  await world.server.sweeps.runAll();
  const [leaver, stayer] = [await world.customer(), await world.customer()];
  for (const customer of [leaver, stayer]) await customer.call(routes.requestDeletion);
  await world.decide(leaver, 'deletion');
  await world.decide(stayer, 'deletion', 'Not yet');
  const line = readFileSync(journal, 'utf8');
  expect(JSON.parse(line).userId).toBe(leaver.user.id);

  writeFileSync(journal, line.slice(0, 30));
  await replayErasures(world.server);
  await replayErasures(world.server);
  expect(readFileSync(journal, 'utf8')).toBe(`${line.slice(0, 30)}\n${line}`);
});
