import { randomUUID } from 'node:crypto';
import { HOUR_MS, REPORT_WINDOW_MS, routes } from '@multiservice/domain';
import { expect, test } from 'vitest';
import { BANK_ACCOUNT, expectCleanAudit, MARKET, outcomeOf, startRide } from '../../testing';

const report = (person, orderId, id = randomUUID()) =>
  outcomeOf(person.call(routes.reportOrder, { orderId, id, reason: 'Something went wrong' }));

test.each([
  ['in_progress', 'upheld', { state: 'cancelled', cancelledBy: 'system' }, [100_000, 0]],
  ['in_progress', 'rejected', { state: 'completed' }, [46_000, 54_000]],
  ['completed', 'upheld', { state: 'completed', refundedVnd: 54_000 }, [100_000, 0]],
  ['completed', 'rejected', { state: 'completed', refundedVnd: 0 }, [46_000, 54_000]],
] as const)(
  'both sides report a ride that is %s, and it is %s: money moves once',
  async (state, outcome, order, balances) => {
    const { world, customer, driver, orderId } = await startRide(state);
    for (const person of [customer, driver]) await report(person, orderId);
    for (const person of [customer, driver]) {
      expect((await customer.call(routes.order, { orderId })).report).toBe('open');
      await world.decide(person, 'report', outcome === 'rejected' ? 'No fault found' : undefined);
    }
    expect(await customer.call(routes.order, { orderId })).toMatchObject({
      ...order,
      report: outcome,
    });
    expect(await Promise.all([customer, driver].map(world.balanceOf))).toEqual(balances);
    await expectCleanAudit(world);
  },
);

test("a refund reaches only as far as the payee's balance", async () => {
  const { world, customer, driver, orderId } = await startRide('completed');
  await driver.call(routes.withdraw, { id: randomUUID(), amountVnd: 50_000, ...BANK_ACCOUNT });
  await report(customer, orderId);
  await world.decide(customer, 'report');
  expect(await Promise.all([customer, driver].map(world.balanceOf))).toEqual([50_000, 0]);
  await expectCleanAudit(world);
});

test('each side reports once, from the start of the trip until seven days after it', async () => {
  const { world, customer, driver, orderId } = await startRide('arriving');
  expect(await report(customer, orderId)).toBe('cannot_report');
  await world.drive(driver, orderId);
  await world.advanceClock(REPORT_WINDOW_MS);
  const id = randomUUID();
  for (const [sent, outcome] of [
    [id, 'ok'],
    [id, 'ok'],
    [randomUUID(), 'already_reported'],
  ] as const)
    expect(await report(customer, orderId, sent)).toBe(outcome);
  await world.advanceClock(1);
  expect(await report(driver, orderId)).toBe('cannot_report');
});

test("whoever reports is free again, and a freed driver's positions and calls end", async () => {
  const calls = { pool: ['+842871000001'], switchSecret: 'switch' };
  const { world, customer, driver, orderId } = await startRide('in_progress', { calls });
  await report(customer, orderId);
  const next = await world.bookRide(customer);
  expect(await world.offerTo(driver)).toBeUndefined();
  await report(driver, orderId);
  await world.advanceClock(0);
  await world.drive(driver, next.id, 'accepted');
  await driver.call(routes.sendPosition, MARKET);
  expect(await customer.call(routes.orderPosition, { orderId })).toEqual({ position: null });
  expect(await outcomeOf(customer.call(routes.callNumber, { orderId, to: 'provider' }))).toBe(
    'calling_unavailable',
  );

  await world.decide(driver, 'report', 'No fault found');
  expect(await customer.call(routes.orderPosition, { orderId: next.id })).toMatchObject({
    position: { lat: MARKET.lat },
  });
  await expectCleanAudit(world);
});

test('an order that is still active after 12 hours reports itself, once', async () => {
  const { world, orderId } = await startRide('accepted');
  const admin = await world.admin();
  await world.advanceClock(12 * HOUR_MS - 1);
  expect((await admin.call(routes.reviewQueue)).items).toEqual([]);
  await world.advanceClock(1);
  await world.advanceClock(HOUR_MS);
  expect((await admin.call(routes.reviewQueue)).items).toMatchObject([
    { kind: 'report', report: { by: 'system', order: { id: orderId } } },
  ]);
});
