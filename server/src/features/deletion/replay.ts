// A restored backup holds people as they were then: maybe online, mid-order, or yet to ask.
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Server, Tx } from '../../shared/server';
import { changeStatus, lockUsers, users } from '../accounts';
import { dropBooking } from '../bookings';
import { endUnfulfilled, lockOrder, orders } from '../orders';
import { reports } from '../reports';
import { reviews } from '../review-queue';
import { settleEntry } from '../wallet';
import { eraseUser } from './erasure';
import { syncJournal, type JournalEntry } from './journal';
import { blockersOf, isOrderOf } from './obstacles';
import { deletionRequests } from './tables';

async function dropOrder(tx: Tx, orderId: string): Promise<void> {
  const order = await lockOrder(tx, orderId);
  if (order && !order.endedAt)
    await endUnfulfilled(tx, order, { state: 'cancelled', cancelledBy: 'system' });
}

/** These were decided before the erasure, and the backup no longer says how. */
async function dropOpenMatters(tx: Tx, userId: string): Promise<void> {
  const { db } = tx;
  const isOpen = isNull(reviews.outcome);
  const isTopUp = and(eq(reviews.userId, userId), eq(reviews.kind, 'topup'), isOpen);
  const rejection = { outcome: 'rejected' as const, decidedAt: tx.now };
  for (const { id } of await db.update(reviews).set(rejection).where(isTopUp).returning())
    await settleEntry(tx, id, 'rejected');
  const isReported = and(isOrderOf(userId), eq(orders.report, 'open'));
  const reportIds = db
    .select({ id: reports.id })
    .from(reports)
    .innerJoin(orders, eq(orders.id, reports.orderId))
    .where(isReported);
  await db
    .update(reviews)
    .set({ outcome: 'withdrawn', decidedAt: tx.now })
    .where(and(inArray(reviews.id, reportIds), isOpen));
  await db.update(orders).set({ report: null }).where(isReported);
}

/** Puts the approved request back, so that its receipt code still works. */
async function recordRequest({ db }: Tx, entry: JournalEntry): Promise<void> {
  const { requestId: id, userId, receiptHash } = entry;
  const decision = { outcome: 'approved' as const, decidedAt: entry.erasedAt };
  await db
    .insert(reviews)
    .values({ id, kind: 'deletion', userId, createdAt: entry.requestedAt, ...decision })
    .onConflictDoUpdate({ target: reviews.id, set: decision });
  await db
    .insert(deletionRequests)
    .values({ id, userId, receiptHash })
    .onConflictDoUpdate({ target: deletionRequests.id, set: { receiptHash } });
}

async function eraseAgain(tx: Tx, entry: JournalEntry): Promise<boolean> {
  const [user] = await lockUsers(tx, [entry.userId]);
  if (!user || user.erasedAt) return false;
  await changeStatus(tx, user.id, 'deletion_pending');
  for (const { kind, id } of await blockersOf(tx, user.id))
    await (kind === 'order' ? dropOrder : dropBooking)(tx, id);
  await dropOpenMatters(tx, user.id);
  await recordRequest(tx, entry);
  await eraseUser(tx, user);
  return true;
}

/** Erases everyone whom the journal names and the database still holds, and gives their number. */
export async function replayErasures(server: Server): Promise<number> {
  const entries = new Map((await syncJournal(server)).map((entry) => [entry.userId, entry]));
  const restored = await server.db
    .select({ id: users.id })
    .from(users)
    .where(
      sql`${users.id} = any(${sql.param([...entries.keys()])}::uuid[]) and ${users.erasedAt} is null`,
    );
  let count = 0;
  for (const { id } of restored)
    if (await server.transact((tx) => eraseAgain(tx, entries.get(id)!))) count++;
  if (count) server.log.info({ count }, 'erased again after a restore');
  return count;
}
