import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Reader, Tx } from '../../shared/server';
import { notify } from '../notices';
import {
  changeOrder,
  completeOrder,
  endUnfulfilled,
  findOrder,
  findOrders,
  lockOrder,
  partyIds,
  sharesOf,
  toOrder,
  type FullOrder,
} from '../orders';
import { reviews, type Review, type Reviewer } from '../review-queue';
import { credit, debit, walletOf } from '../wallet';
import { reports } from './tables';

const orderIdOf = async ({ db }: Reader, item: Review): Promise<string> =>
  (await db.select().from(reports).where(eq(reports.id, item.id)))[0]!.orderId;

/** The locked order, and what its `report` becomes: still open while another side's report waits. */
async function lockReported<Outcome>(
  tx: Tx,
  item: Review,
  outcome: Outcome,
): Promise<[FullOrder, Outcome | 'open']> {
  const order = (await lockOrder(tx, await orderIdOf(tx, item)))!;
  const waiting = await tx.db
    .select()
    .from(reports)
    .innerJoin(reviews, eq(reviews.id, reports.id))
    .where(and(eq(reports.orderId, order.id), isNull(reviews.outcome)));
  return [order, waiting.length ? 'open' : outcome];
}

/** Takes back each payee's share, as far as their balance reaches, and gives the sum. */
async function refundFromPayees(tx: Tx, order: FullOrder): Promise<number> {
  const { id: orderId, customerId, state, payMethod, refundedVnd } = order;
  if (state !== 'completed' || payMethod !== 'wallet' || !customerId || refundedVnd)
    return refundedVnd;
  let sum = 0;
  for (const { userId, amountVnd: share } of sharesOf(order)) {
    const amountVnd = Math.min(share, (await walletOf(tx, userId)).balanceVnd);
    await debit(tx, { userId, kind: 'refund', amountVnd, orderId });
    sum += amountVnd;
  }
  await credit(tx, { userId: customerId, kind: 'refund', amountVnd: sum, orderId });
  return sum;
}

export const reportReviewer: Reviewer = {
  async describe(reader, items) {
    const ids = items.map((item) => item.id);
    const found = await reader.db.select().from(reports).where(inArray(reports.id, ids));
    const orders = await findOrders(
      reader,
      found.map((report) => report.orderId),
    );
    return new Map(
      found.map(({ id, side, reason, orderId }) => {
        const order = toOrder(
          orders.find((candidate) => candidate.id === orderId)!,
          null,
        );
        return [id, { report: { by: side, reason, order } }];
      }),
    );
  },
  alsoLocks: async (reader, item) =>
    partyIds((await findOrder(reader, await orderIdOf(reader, item)))!),
  async approve(tx, item) {
    const [order, report] = await lockReported(tx, item, 'upheld' as const);
    if (order.endedAt)
      await changeOrder(tx, order, { report, refundedVnd: await refundFromPayees(tx, order) });
    else await endUnfulfilled(tx, order, { report, state: 'cancelled', cancelledBy: 'system' });
    for (const userId of new Set(partyIds(order)))
      await notify(tx, userId, 'report_upheld', { orderId: order.id });
  },
  async reject(tx, item, _asker, reason) {
    const [order, report] = await lockReported(tx, item, 'rejected' as const);
    await (order.endedAt ? changeOrder : completeOrder)(tx, order, { report });
    await notify(tx, item.userId, 'report_rejected', { orderId: order.id, reason });
  },
};
