import { expect, test } from 'vitest';
import { expectCleanAudit, rowsOf, START, startWorld } from '../../testing';
import { seededRandom } from '../../testing/random';
import { Books } from './testing/books';
import { join, MOVES } from './testing/moves';

/** For a longer hunt: `MONEY_SEEDS=2,3,4`. */
const SEEDS = (process.env.MONEY_SEEDS ?? '1').split(',').map(Number);
const MIN_MOVES = 500;
const CAST = [
  'customer',
  'customer',
  'customer',
  'driver',
  'driver',
  'driver',
  'merchant',
] as const;

/** A run goes on until it has met each of these. */
const MUST_MEET = [
  'book: balance_too_low',
  'step: trip completed',
  'step: delivered by a courier',
  'step: delivered by the merchant',
  'cancel: ok',
  'abandon: ok',
  'decide: topup approved',
  'decide: payout rejected',
  'decide: report approved',
  'decide: report rejected',
  'wait: past midnight',
  'leave: erased',
];

test.each(SEEDS)(
  'whatever people do, the server and an independent tally agree (seed %i)',
  async (seed) => {
    const world = await startWorld();
    const [books, random] = [new Books(START), seededRandom(seed)];
    const scene = { world, books, random, admin: await world.admin() };
    for (const role of CAST) await join(scene, role);
    const story: string[] = [];
    const unmet = () => MUST_MEET.filter((event) => !story.includes(event));
    const column = async (text) =>
      Object.fromEntries((await rowsOf(world, text)).map((row) => Object.values(row)));

    for (let count = 0; count < MIN_MOVES || (unmet().length && count < 10 * MIN_MOVES); count++) {
      const { name, move } = random.pick(MOVES);
      const outcome = await move(scene);
      if (!outcome) continue;
      // This also runs the sweeps, so that the next move meets settled offers.
      await world.advanceClock(1000);
      books.passTime(1000);
      story.push(`${name}: ${outcome}`);
      expect(
        {
          totals: await expectCleanAudit(world),
          balances: await column('select user_id, balance_vnd from wallets'),
          states: await column('select id, state from orders'),
        },
        `after ${story.slice(-5).join(', ')}`,
      ).toEqual({
        totals: expect.objectContaining(books.totals),
        balances: Object.fromEntries(books.accounts.map(({ user, balance }) => [user.id, balance])),
        states: Object.fromEntries(books.deals.map(({ id, state }) => [id, state])),
      });
    }
    expect(unmet()).toEqual([]);
  },
  300_000,
);
