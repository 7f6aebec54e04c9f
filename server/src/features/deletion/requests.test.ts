import { randomUUID } from 'node:crypto';
import { DAY_MS, routes, SEARCH_MS } from '@multiservice/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  addOffering,
  requestFor,
  anotherAdmin,
  BANK_ACCOUNT,
  openWorld,
  rowsOf,
  START,
  startWorld,
  type Person,
  type TestWorld,
} from '../../testing';
import { payOutLeftover } from '.';

let world: TestWorld;
beforeAll(async () => void (world = await openWorld()));
afterAll(() => world.close());

const ask = (person: Person) => person.call(routes.requestDeletion);
const receiptOf = (receiptCode: string) => world.call(routes.deletionReceipt, { receiptCode });
const refusedWith = (call: Promise<unknown>, code: string) =>
  expect(call).rejects.toMatchObject({ code });

async function queueOf({ user }: Person, where = world) {
  const { items } = await (await where.admin()).call(routes.reviewQueue, { limit: 100 });
  return items.filter((item) => item.userId === user.id);
}

describe('asking', () => {
  test('a customer is pending, then erased, and their phone starts an empty account', async () => {
    const customer = await world.customer();
    const { receiptCode, dueAt } = await ask(customer);
    expect(receiptCode).toMatch(/^([2-9A-Z]{4}-){3}[2-9A-Z]{4}$/);
    expect(Date.parse(dueAt) - Date.parse(START)).toBe(20 * DAY_MS);
    expect((await customer.call(routes.me)).status).toBe('deletion_pending');
    expect(await receiptOf(receiptCode)).toMatchObject({ status: 'pending', dueAt });

    await world.decide(customer, 'deletion');
    expect(await receiptOf(receiptCode)).toMatchObject({ status: 'erased', decidedAt: START });
    const again = await world.signIn(customer.user.phone);
    expect(again.user).toBeNull();
    const profile = { name: 'New', role: 'customer', language: 'en' } as const;
    expect((await again.call(routes.saveProfile, profile)).id).not.toBe(customer.user.id);
  });

  test('an unfinished order blocks both its sides, and the refusal names it', async () => {
    const [customer, driver] = [await world.customer(), await world.onlineProvider('driver')];
    const { id } = await world.bookRide(customer);
    await world.drive(driver, id, 'in_progress');
    for (const person of [customer, driver])
      await expect(ask(person)).rejects.toMatchObject({
        code: 'deletion_blocked',
        details: { blockers: [{ kind: 'order', id, type: 'ride' }] },
      });
    await driver.call(routes.stepOrder, { orderId: id, state: 'completed' });
    await ask(driver);
    expect(await driver.call(routes.me)).toMatchObject({ provider: { online: false } });
  });

  test('an unfinished booking blocks both its sides, and a pending business is unlisted', async () => {
    const [customer, business] = [await world.customer(), await world.onlineProvider('business')];
    const request = requestFor(await addOffering(business));
    await customer.call(routes.createBooking, request);
    for (const person of [customer, business])
      await expect(ask(person)).rejects.toMatchObject({
        details: { blockers: [{ kind: 'booking', id: request.id, type: 'housekeeping' }] },
      });
    await customer.call(routes.cancelBooking, { bookingId: request.id });
    await ask(business);
    expect((await customer.call(routes.offerings)).items).toEqual([]);
  });

  test('a search that has run out blocks nothing, though no sweep has ended it', async () => {
    let now = Date.parse(START);
    const late = await startWorld({ clock: { now: () => new Date(now) } });
    const customer = await late.customer();
    const { id: orderId } = await late.bookRide(customer);
    await late.server.sweeps.stop();
    now += SEARCH_MS;
    await ask(customer);
    expect((await customer.call(routes.order, { orderId })).state).toBe('no_provider');
  });

  test('asking again replaces the receipt code and keeps the one request', async () => {
    const customer = await world.customer();
    const [first, second] = [await ask(customer), await ask(customer)];
    await refusedWith(receiptOf(first.receiptCode), 'receipt_unknown');
    const asTyped = ` ${second.receiptCode.toLowerCase().replaceAll('-', ' – ')}\n`;
    expect((await receiptOf(asTyped)).status).toBe('pending');
    expect(await queueOf(customer)).toHaveLength(1);
  });

  test('the last admin cannot ask, and another cannot approve their own request', async () => {
    await refusedWith(ask(await world.admin()), 'last_admin');
    const second = await anotherAdmin(world);
    await ask(second);
    const [item] = await queueOf(second);
    await refusedWith(second.call(routes.approve, { itemId: item.id }), 'own_request');
    await refusedWith(ask(await world.admin()), 'last_admin');
    await world.decide(second, 'deletion');
    await refusedWith(second.call(routes.me), 'signed_out');
  });
});

describe('while pending', () => {
  test('the user can sign in, read and withdraw, but not order, top up or work', async () => {
    const [customer, driver] = [await world.customer(), await world.provider('driver')];
    await world.topUp(driver, 50_000);
    await ask(customer);
    await ask(driver);
    const { date, feeVnd } = await driver.call(routes.dayPass);
    const id = randomUUID();
    for (const call of [
      () => world.bookRide(customer),
      () => customer.call(routes.requestTopUp, { id, amountVnd: 10_000, reference: 'NAP1234' }),
      () => driver.call(routes.buyDayPass, { id, date, feeVnd }),
      () => driver.call(routes.setOnline, { online: true, lat: 10.77, lng: 106.7 }),
    ])
      await refusedWith(call(), 'account_deletion_pending');
    const returning = await world.signIn(driver.user.phone);
    await returning.call(routes.withdraw, { id, amountVnd: 50_000, ...BANK_ACCOUNT });
    expect(await returning.call(routes.deletionStanding)).toMatchObject({
      requestedAt: START,
      balanceVnd: 0,
      openMatters: { payouts: 1 },
    });
  });

  test('taking it back restores a suspension with its reason', async () => {
    const [customer, admin] = [await world.customer(), await world.admin()];
    await admin.call(routes.suspendUser, { userId: customer.user.id, reason: 'Abuse' });
    const { receiptCode } = await ask(customer);
    await customer.call(routes.keepAccount);
    await customer.call(routes.keepAccount);
    expect(await customer.call(routes.me)).toMatchObject({
      status: 'suspended',
      statusReason: 'Abuse',
    });
    expect((await receiptOf(receiptCode)).status).toBe('withdrawn');
    expect(await queueOf(customer)).toEqual([]);
  });

  test('a Reject restores an applicant and tells them why, but not the public page', async () => {
    const applicant = await world.applicant('driver');
    const device = await world.connect(applicant);
    const { receiptCode } = await ask(applicant);
    await world.decide(applicant, 'deletion', 'A court order');
    expect(await device.hears('notice')).toMatchObject({ kind: 'deletion_rejected' });
    expect((await applicant.call(routes.me)).status).toBe('pending');
    expect((await applicant.call(routes.deletionStanding)).rejection?.reason).toBe('A court order');
    expect(JSON.stringify(await receiptOf(receiptCode))).not.toContain('court');
    await world.decide(applicant, 'provider');
  });
});

describe('the review', () => {
  test('shows the balance, what will be erased, and that 20 days have passed', async () => {
    const slow = await startWorld();
    const driver = await slow.provider('driver');
    await slow.topUp(driver, 30_000);
    await ask(driver);
    await slow.advanceClock(20 * DAY_MS);
    expect((await queueOf(driver, slow))[0].deletion).toMatchObject({
      overdue: false,
      balanceVnd: 30_000,
      erases: { users: 1, providers: 1, photos: 1, wallet_entries: 1 },
    });
    await slow.advanceClock(1);
    expect((await queueOf(driver, slow))[0].deletion?.overdue).toBe(true);
  });

  test("waits for a top-up, a withdrawal and the other side's report", async () => {
    const [customer, driver] = [await world.customer(), await world.onlineProvider('driver')];
    const { id: orderId } = await world.bookRide(customer);
    await world.drive(driver, orderId);
    await driver.call(routes.setOnline, { online: false });
    await world.topUp(customer, 20_000);
    await customer.call(routes.withdraw, { id: randomUUID(), amountVnd: 5000, ...BANK_ACCOUNT });
    await customer.call(routes.requestTopUp, { id: randomUUID(), amountVnd: 1, reference: 'WAIT' });
    await driver.call(routes.reportOrder, { orderId, id: randomUUID(), reason: 'Did not pay' });
    await ask(customer);
    for (const [person, kind] of [
      [customer, 'topup'],
      [customer, 'payout'],
      [driver, 'report'],
    ] as const) {
      await refusedWith(world.decide(customer, 'deletion'), 'deletion_waits');
      await world.decide(person, kind);
    }
    await world.decide(customer, 'deletion');
    expect(await queueOf(customer)).toEqual([]);
  });

  test("an applicant's own item leaves the queue with them", async () => {
    const applicant = await world.applicant('merchant');
    await ask(applicant);
    await world.decide(applicant, 'deletion');
    expect(await queueOf(applicant)).toEqual([]);
  });
});

describe('afterwards', () => {
  test('both of two open devices lose their token and their socket', async () => {
    const customer = await world.customer();
    const devices = [customer, await world.signIn(customer.user.phone)];
    const sockets = await Promise.all(devices.map(world.connect));
    await ask(customer);
    await world.decide(customer, 'deletion');
    for (const [index, device] of devices.entries()) {
      expect(await sockets[index].hears('session:ended')).toEqual({ erased: true });
      await expect.poll(() => sockets[index].socket.connected, { timeout: 30_000 }).toBe(false);
      await expect(device.call(routes.me)).rejects.toMatchObject({ status: 401 });
      await expect(world.connect(device)).rejects.toMatchObject({ data: { code: 'signed_out' } });
    }
  });

  test('a used top-up reference cannot be claimed again', async () => {
    const topUp = (person: Person) =>
      person.call(routes.requestTopUp, { id: randomUUID(), amountVnd: 9000, reference: 'FT27001' });
    const customer = await world.customer();
    await topUp(customer);
    await world.decide(customer, 'topup');
    await ask(customer);
    await world.decide(customer, 'deletion');
    await refusedWith(topUp(await world.customer()), 'reference_used');
  });

  test('the balance that was left is paid out once, against the receipt code', async () => {
    const customer = await world.customer();
    await world.topUp(customer, 70_000);
    const { receiptCode } = await ask(customer);
    const payOut = () => world.server.transact((tx) => payOutLeftover(tx, receiptCode));
    await refusedWith(payOut(), 'receipt_not_erased');
    await world.decide(customer, 'deletion');
    expect((await receiptOf(receiptCode)).leftoverVnd).toBe(70_000);

    const tries = await Promise.all([1, 2, 3].map(() => payOut().catch((error) => error.code)));
    expect(tries.sort()).toEqual([70_000, 'receipt_paid_out', 'receipt_paid_out']);
    expect(await receiptOf(receiptCode)).toMatchObject({ leftoverVnd: 0, paidOutAt: START });
  });
});

test('the embedded database downloads and erases the same way', async () => {
  const embedded = await startWorld({ database: {} });
  const driver = await embedded.provider('driver');
  const { tables } = await driver.call(routes.personalData);
  expect(tables.providers.rows).toMatchObject([{ plate: '51A-123.45' }]);
  expect(tables.photos.rows).toMatchObject([{ jpeg: expect.stringMatching(/^\/9j\//) }]);
  await ask(driver);
  await embedded.decide(driver, 'deletion');
  expect(
    await rowsOf(embedded, `select name, phone from users where id = '${driver.user.id}'`),
  ).toEqual([{ name: '', phone: null }]);
});
