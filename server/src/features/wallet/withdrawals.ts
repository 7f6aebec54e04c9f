import type { BodyOf, routes, WalletEntry } from '@multiservice/domain';
import { asRepeat } from '../../shared/refusal';
import type { Tx } from '../../shared/server';
import { lockCaller } from '../accounts';
import { notify } from '../notices';
import { openReview, type Reviewer } from '../review-queue';
import { credit, debit, describeEntries, findEntry, toEntry } from './ledger';

/** Open to every status: nobody is kept from their own money. */
export async function withdraw(
  tx: Tx,
  userId: string,
  { id, amountVnd, ...bankAccount }: BodyOf<typeof routes.withdraw>,
): Promise<WalletEntry> {
  await lockCaller(tx, userId);
  const payout = { id, userId, kind: 'payout' as const, bankAccount };
  const first = await findEntry(tx, id);
  if (first) return toEntry(asRepeat(first, { ...payout, amountVnd: -amountVnd }));
  await debit(tx, { ...payout, amountVnd });
  await openReview(tx, 'payout', userId, id);
  return toEntry((await findEntry(tx, id))!);
}

const withdrawnBy = async (tx: Tx, entryId: string): Promise<number> =>
  -(await findEntry(tx, entryId))!.amountVnd;

export const withdrawalReviewer: Reviewer = {
  describe: (reader, items) =>
    describeEntries(reader, items, ({ amountVnd, bankAccount }) => ({
      payout: { ...bankAccount!, amountVnd: -amountVnd },
    })),
  async approve(tx, { id, userId }) {
    await notify(tx, userId, 'payout_sent', { amountVnd: await withdrawnBy(tx, id) });
  },
  async reject(tx, { id, userId }, _asker, reason) {
    const amountVnd = await withdrawnBy(tx, id);
    await credit(tx, { userId, kind: 'refund', amountVnd });
    await notify(tx, userId, 'payout_rejected', { amountVnd, reason });
  },
};
