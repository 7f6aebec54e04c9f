import { sql } from 'drizzle-orm';
import { statement } from '../../shared/database/prepared';
import type { Reader } from '../../shared/server';
import { DISPATCH_CHECKS } from './dispatch';
import { MONEY_CHECKS, MONEY_TOTALS, type MoneyTotals } from './money';

export interface Audit {
  totals: MoneyTotals;
  /** Empty when all is well. `id` is the user, entry or order, or null for the totals. */
  mismatches: { problem: string; id: string | null }[];
}

const MAX_IDS_PER_PROBLEM = sql.raw('100');

const MISMATCHES = sql.join(
  Object.entries({ ...MONEY_CHECKS, ...DISPATCH_CHECKS }).map(
    ([problem, find]) => sql`(
      select ${problem}::text as problem, id::text from (${find}) found(id) limit ${MAX_IDS_PER_PROBLEM})`,
  ),
  sql` union all `,
);

// One statement reads one snapshot, so the audit is exact while servers keep writing.
const run = statement<Audit>(sql`
  with totals as (${MONEY_TOTALS})
  select to_json(totals) as totals,
    (select coalesce(json_agg(mismatch), '[]') from (${MISMATCHES}) mismatch) as mismatches
  from totals`);

/** Checks that the money adds up to the dong, and that orders, offers and drivers agree. */
export const audit = async ({ db, now }: Reader): Promise<Audit> => (await run(db, { now }))[0]!;
