// What the user does: ask, look, and take the request back.
import { randomUUID } from 'node:crypto';
import {
  after,
  DAY_MS,
  DELETION_DUE_DAYS,
  formatReceiptCode,
  RECEIPT_CODE_LENGTH,
  type DeletionStanding,
  type ReplyOf,
  type routes,
} from '@multiservice/domain';
import { and, desc, eq } from 'drizzle-orm';
import type { Caller } from '../../shared/caller';
import { Refusal } from '../../shared/refusal';
import { readableCode, sha256 } from '../../shared/secrets';
import type { Reader, Tx } from '../../shared/server';
import { callerAmong, changeStatus, lockCaller, lockUsers, users, type UserRow } from '../accounts';
import { lockBooking } from '../bookings';
import { expireOrder } from '../orders';
import { openReview, reviews, withdrawReviews, type Review } from '../review-queue';
import { blockersOf, isActiveAdmin, isLastAdmin, obstaclesOf, refuseIfBlocked } from './obstacles';
import { deletionRequests } from './tables';

export const dueAtOf = (requestedAt: Date): Date => after(requestedAt, DELETION_DUE_DAYS * DAY_MS);

async function latestRequest({ db }: Reader, userId: string): Promise<Review | undefined> {
  const [latest] = await db
    .select()
    .from(reviews)
    .where(and(eq(reviews.userId, userId), eq(reviews.kind, 'deletion')))
    .orderBy(desc(reviews.seq))
    .limit(1);
  return latest;
}

export async function standingOf(reader: Reader, user: Caller): Promise<DeletionStanding> {
  const latest = await latestRequest(reader, user.id);
  const requestedAt = latest && !latest.outcome ? latest.createdAt : undefined;
  return {
    ...(await obstaclesOf(reader, user.id)),
    requestedAt: requestedAt?.toISOString() ?? null,
    dueAt: dueAtOf(requestedAt ?? reader.now).toISOString(),
    rejection:
      latest?.outcome === 'rejected'
        ? { reason: latest.reason ?? '', decidedAt: latest.decidedAt!.toISOString() }
        : null,
    lastAdmin: await isLastAdmin(reader, user),
  };
}

/** An admin locks the others too, so that the last two cannot both ask at once. */
async function lockAsker(tx: Tx, { id, role }: Caller): Promise<UserRow> {
  const admins = role === 'admin' ? await tx.db.select().from(users).where(isActiveAdmin) : [];
  return callerAmong(await lockUsers(tx, [id, ...admins.map((admin) => admin.id)]), id);
}

/** Ends what has run out but no sweep has reached yet, which must not block the request. */
async function endOverdue(tx: Tx, userId: string): Promise<void> {
  for (const { kind, id } of await blockersOf(tx, userId))
    await (kind === 'order' ? expireOrder : lockBooking)(tx, id);
}

async function openRequest(tx: Tx, user: UserRow, receiptHash: string): Promise<Date> {
  await endOverdue(tx, user.id);
  refuseIfBlocked(await blockersOf(tx, user.id));
  if (await isLastAdmin(tx, user)) throw new Refusal('last_admin');
  const id = randomUUID();
  await openReview(tx, 'deletion', user.id, id);
  await tx.db.insert(deletionRequests).values({
    id,
    userId: user.id,
    receiptHash,
    previousStatus: user.status,
    previousReason: user.statusReason,
  });
  await changeStatus(tx, user.id, 'deletion_pending');
  return tx.now;
}

/** The request keeps its place in the queue and its due date. */
async function replaceReceipt(tx: Tx, user: UserRow, receiptHash: string): Promise<Date> {
  const { id, createdAt } = (await latestRequest(tx, user.id))!;
  await tx.db.update(deletionRequests).set({ receiptHash }).where(eq(deletionRequests.id, id));
  return createdAt;
}

export async function requestDeletion(
  tx: Tx,
  caller: Caller,
): Promise<ReplyOf<typeof routes.requestDeletion>> {
  const user = await lockAsker(tx, caller);
  const code = readableCode(RECEIPT_CODE_LENGTH);
  const record = user.status === 'deletion_pending' ? replaceReceipt : openRequest;
  const requestedAt = await record(tx, user, sha256(code));
  return { receiptCode: formatReceiptCode(code), dueAt: dueAtOf(requestedAt).toISOString() };
}

/** Gives a locked user the status that they had before a request. */
export async function restoreStatus(tx: Tx, requestId: string): Promise<void> {
  const [request] = await tx.db
    .select()
    .from(deletionRequests)
    .where(eq(deletionRequests.id, requestId));
  const { userId, previousStatus, previousReason } = request!;
  await changeStatus(tx, userId, previousStatus!, previousReason);
}

export async function keepAccount(tx: Tx, userId: string): Promise<void> {
  const { status } = await lockCaller(tx, userId);
  if (status !== 'deletion_pending') return;
  await withdrawReviews(tx, 'deletion', userId);
  await restoreStatus(tx, (await latestRequest(tx, userId))!.id);
}
