import { randomUUID } from 'node:crypto';
import {
  after,
  HOUR_MS,
  isUnderWay,
  REPORT_WINDOW_MS,
  type BodyOf,
  type routes,
} from '@multiservice/domain';
import { and, eq, isNull, lte } from 'drizzle-orm';
import { asRepeat, Refusal } from '../../shared/refusal';
import type { Reader, Tx } from '../../shared/server';
import { SWEEP_BATCH } from '../../shared/sweeps';
import { changeOrder, lockOrder, lockOwnOrder, orders, sidesOf, type FullOrder } from '../orders';
import { openReview } from '../review-queue';
import { reports } from './tables';

const STUCK_MS = 12 * HOUR_MS;

const canReport = ({ state, endedAt }: FullOrder, now: Date): boolean =>
  isUnderWay(state) || (state === 'completed' && after(endedAt!, REPORT_WINDOW_MS) >= now);

export async function reportOrder(
  tx: Tx,
  userId: string,
  orderId: string,
  request: BodyOf<typeof routes.reportOrder>,
): Promise<FullOrder> {
  const order = await lockOwnOrder(tx, orderId, userId);
  const side = sidesOf(order, userId)[0]!;
  const report = { ...request, orderId, side };
  const [first] = await tx.db
    .select()
    .from(reports)
    .where(and(eq(reports.orderId, orderId), eq(reports.side, side)));
  if (first && first.id !== request.id) throw new Refusal('already_reported');
  if (first) return asRepeat(first, report) && order;
  if (!canReport(order, tx.now)) throw new Refusal('cannot_report');
  await tx.db.insert(reports).values(report);
  await openReview(tx, 'report', userId, report.id);
  // Nobody can cancel an order that is under way, so whoever reports it is free meanwhile.
  return changeOrder(tx, order, {
    report: 'open',
    customerReleased: order.customerReleased || side === 'customer',
    providerReleased: order.providerReleased || side === 'provider',
  });
}

export const stuckOrders = ({ db, now }: Reader): Promise<{ id: string }[]> =>
  db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        isNull(orders.endedAt),
        isNull(orders.report),
        isNull(orders.acceptBy),
        lte(orders.createdAt, after(now, -STUCK_MS)),
      ),
    )
    .limit(SWEEP_BATCH);

/** An order that is still active after 12 hours reports itself, in its customer's name. */
export async function reportStuckOrder(tx: Tx, orderId: string): Promise<void> {
  const order = await lockOrder(tx, orderId);
  if (!order || order.endedAt || order.report) return;
  const id = randomUUID();
  await tx.db.insert(reports).values({ id, orderId, side: 'system' });
  await openReview(tx, 'report', order.customerId!, id);
  await changeOrder(tx, order, { report: 'open' });
}
