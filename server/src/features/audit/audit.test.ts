import { randomUUID } from 'node:crypto';
import { routes } from '@multiservice/domain';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { BANK_ACCOUNT, openWorld, times, type TestWorld } from '../../testing';
import { audit } from '.';

let world: TestWorld;

// One ride paid, one cancelled, one under way and one on offer; one payout sent and one refused.
beforeAll(async () => {
  world = await openWorld();
  const [first, second] = await Promise.all(times(2, () => world.customer()));
  const driver = await world.onlineProvider('driver');
  const book = async (customer) => (await world.bookRide(customer, { payMethod: 'wallet' })).id;
  await world.topUp(first, 200_000);
  await world.topUp(second, 100_000);
  await first.call(routes.requestTopUp, { id: randomUUID(), amountVnd: 7000, reference: 'WAITS' });
  await world.drive(driver, await book(first));
  await first.call(routes.cancelOrder, { orderId: await book(first) });
  for (const [amountVnd, reason] of [[4000], [9000, 'No such account']] as const) {
    await driver.call(routes.withdraw, { id: randomUUID(), amountVnd, ...BANK_ACCOUNT });
    await world.decide(driver, 'payout', reason);
  }
  await world.server.sweeps.runAll();
  await world.drive(driver, await book(first), 'in_progress');
  await world.onlineProvider('driver');
  await book(second);
});
afterAll(() => world.close());

/** The audit of the database as it would be after these statements. */
async function auditAfter(statements: string) {
  const undo = new Error('undo');
  let result;
  const planting = world.server.transact(async (tx) => {
    for (const statement of statements.split(';')) await tx.db.execute(sql.raw(statement));
    result = await audit(tx);
    throw undo;
  });
  await expect(planting).rejects.toBe(undo);
  return result;
}

const SOUND = {
  totals: {
    balancesVnd: 188_000,
    heldVnd: 108_000,
    topUpsVnd: 340_000,
    passFeesVnd: 40_000,
    payoutsVnd: 4000,
  },
  mismatches: [],
};

test('sound books give their totals and no mismatch', async () => {
  expect(await audit(world.server)).toEqual(SOUND);
});

test.each(['customer_id', 'provider_id'])(
  'the books still add up once ended orders lose their %s and its links',
  async (side) => {
    const erasure = `
      update wallet_entries set order_id = null
        where (order_id, user_id) in (select id, ${side} from orders where ended_at is not null);
      update orders set ${side} = null where ended_at is not null`;
    expect(await auditAfter(erasure)).toEqual(SOUND);
  },
);

const PAID = `kind = 'order_payment' and amount_vnd > 0`;
const PAYEE = `(select user_id from wallet_entries where ${PAID})`;
const OFFER = 'offer_expires_at is not null';

test.each([
  [
    'a dong from nowhere',
    `update wallets set balance_vnd = balance_vnd + 1 where user_id = ${PAYEE}`,
    ['top-ups less', "user's balance"],
  ],
  [
    'a lost entry',
    `delete from wallet_entries where kind = 'refund' and order_id is null`,
    ["user's balance"],
  ],
  [
    'a commission',
    `update wallet_entries set amount_vnd = 50000 where ${PAID};
     update wallets set balance_vnd = balance_vnd - 4000 where user_id = ${PAYEE}`,
    ['top-ups less', "order's entries"],
  ],
  [
    'a fare paid to the wrong driver',
    `update orders set provider_id = (select driver_id from dispatches where ${OFFER}) where state = 'completed'`,
    ["order's entries"],
  ],
  [
    'a pass that nobody paid for',
    `update day_passes set fee_vnd = 25000`,
    ['top-ups less', 'passes differ'],
  ],
  [
    'a top-up that no admin approved',
    `update reviews set outcome = 'rejected' where kind = 'topup'`,
    ["top-up's status"],
  ],
  [
    'a driver with two jobs',
    `update orders set provider_id = ${PAYEE}, state = 'accepted' where state = 'searching'`,
    ['two jobs', 'dispatch disagree'],
  ],
  [
    'an order that nobody dispatches',
    `delete from dispatches where ${OFFER}`,
    ['dispatch disagree'],
  ],
  ['a search without end', 'update orders set accept_by = null', ['no deadline']],
  ['an offer in the wrong class', `update dispatches set vehicle_class = 'bike'`, ['may not take']],
  ['a driver asked twice', 'update dispatches set asked = asked || asked', ['asked twice']],
  ["yesterday's pass", 'update day_passes set date = date - 1', ['online without']],
  [
    'a suspended driver online',
    `update users set status = 'suspended' where role = 'driver'`,
    ['online without'],
  ],
  [
    'a position kept off duty',
    'update providers set online_until = null; delete from dispatches',
    ['dispatch disagree', 'off duty'],
  ],
  [
    'a sixth active order',
    `insert into orders (id, type, state, customer_id, distance_km, fare_vnd, items_total_vnd,
       delivery_fee_vnd, total_vnd, pay_method, accept_by, created_at, updated_at)
     select gen_random_uuid(), 'food', 'placed', customer_id, 1, 0, 1, 0, 1, 'cash', accept_by, now(), now()
     from orders, generate_series(1, 5) where state = 'searching'`,
    ['too many'],
  ],
])('it catches %s', async (_, fault, expected) => {
  const { mismatches } = await auditAfter(fault);
  expect([...new Set(mismatches.map(({ problem }) => problem))]).toEqual(
    expected.map((words) => expect.stringContaining(words)),
  );
});
