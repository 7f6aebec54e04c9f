// What a receipt code is good for once its account is gone.
import { receiptLookup, type DeletionReceipt } from '@multiservice/domain';
import { eq } from 'drizzle-orm';
import { parseInput, Refusal } from '../../shared/refusal';
import { sha256 } from '../../shared/secrets';
import type { Reader, Tx } from '../../shared/server';
import { lockUsers } from '../accounts';
import { reviews, type Review } from '../review-queue';
import { debit, walletOf } from '../wallet';
import { dueAtOf } from './requests';
import { deletionRequests } from './tables';

async function findRequest(
  { db }: Reader,
  typed: string,
): Promise<{ review: Review; paidOutAt: Date | null }> {
  const { receiptCode } = parseInput(receiptLookup, { receiptCode: typed });
  const [found] = await db
    .select({ review: reviews, paidOutAt: deletionRequests.paidOutAt })
    .from(deletionRequests)
    .innerJoin(reviews, eq(reviews.id, deletionRequests.id))
    .where(eq(deletionRequests.receiptHash, sha256(receiptCode)));
  if (!found) throw Refusal.of('receiptCode', 'receipt_unknown');
  return found;
}

export async function readReceipt(reader: Reader, receiptCode: string): Promise<DeletionReceipt> {
  const { review, paidOutAt } = await findRequest(reader, receiptCode);
  const status = review.outcome === 'approved' ? 'erased' : (review.outcome ?? 'pending');
  return {
    status,
    requestedAt: review.createdAt.toISOString(),
    dueAt: dueAtOf(review.createdAt).toISOString(),
    decidedAt: review.decidedAt?.toISOString() ?? null,
    leftoverVnd: status === 'erased' ? (await walletOf(reader, review.userId)).balanceVnd : 0,
    paidOutAt: paidOutAt?.toISOString() ?? null,
  };
}

/** Books what an erased account left as a payout, and gives the amount that is to be transferred. */
export async function payOutLeftover(tx: Tx, receiptCode: string): Promise<number> {
  const { id, userId } = (await findRequest(tx, receiptCode)).review;
  await lockUsers(tx, [userId]);
  const { status, paidOutAt, leftoverVnd } = await readReceipt(tx, receiptCode);
  if (status !== 'erased') throw new Refusal('receipt_not_erased');
  if (paidOutAt) throw new Refusal('receipt_paid_out');
  if (!leftoverVnd) throw new Refusal('receipt_left_nothing');
  await debit(tx, { userId, kind: 'payout', amountVnd: leftoverVnd });
  await tx.db
    .update(deletionRequests)
    .set({ paidOutAt: tx.now })
    .where(eq(deletionRequests.id, id));
  return leftoverVnd;
}
