import { randomUUID } from 'node:crypto';
import type { Page, PageQuery, RefusalCode, WalletEntry } from '@multiservice/domain';
import { and, desc, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { pageBounds, toPage } from '../../shared/database/paging';
import { arg, prepared, statement, type Prepared } from '../../shared/database/prepared';
import { Refusal } from '../../shared/refusal';
import type { Reader, Tx } from '../../shared/server';
import { walletEntries, type EntryRow } from './tables';

/** A confirmed entry to write. Its amount is positive: `credit` and `debit` give it its sign. */
type Movement = Pick<EntryRow, 'userId' | 'kind' | 'amountVnd'> &
  Partial<Pick<EntryRow, 'id' | 'reference' | 'orderId' | 'bankAccount'>>;

const RAISE_BALANCE = sql`
  insert into wallets values (${arg('userId')}, ${arg('amountVnd')})
  on conflict (user_id) do update set balance_vnd = wallets.balance_vnd + excluded.balance_vnd`;

const LOWER_BALANCE = sql`
  update wallets set balance_vnd = balance_vnd + ${arg('amountVnd')}
  where user_id = ${arg('userId')} and balance_vnd + ${arg('amountVnd')} >= 0`;

// The balance and its entry change in one statement, so neither can exist without the other.
const entering = (balanceChange: SQL): Prepared<unknown[]> =>
  statement(sql`
    with changed as (${balanceChange} returning user_id)
    insert into wallet_entries (id, user_id, kind, amount_vnd, status, reference, order_id, bank_account, created_at)
    select ${arg('id')}, user_id, ${arg('kind')}, ${arg('amountVnd')}, 'confirmed',
      ${arg('reference')}, ${arg('orderId')}, ${arg('bankAccount')}, ${arg('now')}
    from changed returning id`);

const enterCredit = entering(RAISE_BALANCE);
const enterDebit = entering(LOWER_BALANCE);
const raiseBalance = statement(RAISE_BALANCE);

const withDefaults = (tx: Tx, movement: Movement): Record<string, unknown> => ({
  id: randomUUID(),
  reference: '',
  orderId: null,
  bankAccount: null,
  now: tx.now,
  ...movement,
});

export async function credit(tx: Tx, movement: Movement): Promise<void> {
  if (movement.amountVnd) await enterCredit(tx.db, withDefaults(tx, movement));
}

export async function debit(
  tx: Tx,
  movement: Movement,
  ifShort: RefusalCode = 'balance_too_low',
): Promise<void> {
  if (!movement.amountVnd) return;
  const entered = await enterDebit(
    tx.db,
    withDefaults(tx, { ...movement, amountVnd: -movement.amountVnd }),
  );
  if (!entered.length) throw new Refusal(ifShort);
}

/** Settles a pending entry. Only a confirmed one reaches the balance. */
export async function settleEntry(
  tx: Tx,
  id: string,
  status: 'confirmed' | 'rejected',
): Promise<EntryRow> {
  const [entry] = await tx.db
    .update(walletEntries)
    .set({ status })
    .where(and(eq(walletEntries.id, id), eq(walletEntries.status, 'pending')))
    .returning();
  if (!entry) throw new Refusal('already_decided');
  if (status === 'confirmed') await raiseBalance(tx.db, entry);
  return entry;
}

/** Leaves an order's entries in the ledger, but no longer leading to it. */
export async function unlinkOrder(tx: Tx, orderId: string): Promise<void> {
  await tx.db
    .update(walletEntries)
    .set({ orderId: null })
    .where(eq(walletEntries.orderId, orderId));
}

export interface WalletSummary {
  balanceVnd: number;
  pendingVnd: number;
  pendingCount: number;
}

const summary = statement<WalletSummary>(sql`
  select coalesce((select balance_vnd from wallets where user_id = ${arg('userId')}), 0) as "balanceVnd",
    coalesce(sum(amount_vnd), 0)::bigint as "pendingVnd", count(*)::int as "pendingCount"
  from wallet_entries where user_id = ${arg('userId')} and status = 'pending'`);

export const walletOf = async ({ db }: Reader, userId: string): Promise<WalletSummary> =>
  (await summary(db, { userId }))[0]!;

const entryById = prepared((db) =>
  db
    .select()
    .from(walletEntries)
    .where(eq(walletEntries.id, arg('id'))),
);

export const findEntry = async ({ db }: Reader, id: string): Promise<EntryRow | undefined> =>
  (await entryById(db, { id }))[0];

export const toEntry = ({ seq, bankAccount, createdAt, ...entry }: EntryRow): WalletEntry => ({
  ...entry,
  createdAt: createdAt.toISOString(),
});

const entriesOf = prepared((db) =>
  db
    .select()
    .from(walletEntries)
    .where(and(eq(walletEntries.userId, arg('userId')), lt(walletEntries.seq, arg('from'))))
    .orderBy(desc(walletEntries.seq))
    .limit(sql.placeholder('take')),
);

export const listEntries = async (
  { db }: Reader,
  userId: string,
  query: PageQuery,
): Promise<Page<WalletEntry>> =>
  toPage(await entriesOf(db, { userId, ...pageBounds(query) }), query, toEntry);

/** The entries that Review queue items are named after, each turned into its details. */
export async function describeEntries<Details>(
  { db }: Reader,
  items: { id: string }[],
  describe: (entry: EntryRow) => Details,
): Promise<Map<string, Details>> {
  const ids = items.map((item) => item.id);
  const entries = await db.select().from(walletEntries).where(inArray(walletEntries.id, ids));
  return new Map(entries.map((entry) => [entry.id, describe(entry)]));
}
