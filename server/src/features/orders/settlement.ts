// How an order ends, and where its money then goes. No commission is taken anywhere.
import type { Tx } from '../../shared/server';
import { notify } from '../notices';
import { credit } from '../wallet';
import { changeOrder, isOverdue, lockOrder, type OrderPatch } from './change';
import type { OrderRow } from './tables';
import type { FullOrder } from './view';

/** The merchant gets the whole items total, and whoever carries it the whole fare or delivery fee. */
export function sharesOf(order: OrderRow): { userId: string; amountVnd: number }[] {
  const { providerId, merchantId, itemsTotalVnd, totalVnd } = order;
  const shares =
    providerId === merchantId
      ? [{ userId: merchantId, amountVnd: totalVnd }]
      : [
          { userId: merchantId, amountVnd: itemsTotalVnd },
          { userId: providerId, amountVnd: totalVnd - itemsTotalVnd },
        ];
  return shares.flatMap(({ userId, amountVnd }) => (userId ? [{ userId, amountVnd }] : []));
}

export async function completeOrder(
  tx: Tx,
  before: FullOrder,
  patch?: OrderPatch,
): Promise<FullOrder> {
  // A shop order that an admin completes with no courier counts as delivered by its merchant.
  const providerId = before.providerId ?? before.merchantId;
  const order = await changeOrder(tx, before, { ...patch, providerId, state: 'completed' });
  if (order.payMethod === 'wallet')
    for (const share of sharesOf(order))
      await credit(tx, { ...share, kind: 'order_payment', orderId: order.id });
  await notify(tx, order.customerId, 'order_completed', { orderId: order.id });
  return order;
}

/** Ends an order as `cancelled` or `no_provider`, with a full refund. */
export async function endUnfulfilled(
  tx: Tx,
  before: FullOrder,
  patch: OrderPatch & { state: 'cancelled' | 'no_provider' },
  except?: string,
): Promise<FullOrder> {
  const order = await changeOrder(tx, before, patch, except);
  if (order.payMethod === 'wallet')
    await credit(tx, {
      userId: order.customerId!,
      kind: 'refund',
      amountVnd: order.totalVnd,
      orderId: order.id,
    });
  return order;
}

export async function expireOrder(tx: Tx, orderId: string): Promise<void> {
  const order = await lockOrder(tx, orderId);
  if (!order || !isOverdue(order, tx.now)) return;
  await endUnfulfilled(tx, order, { state: 'no_provider' });
  await notify(tx, order.customerId, 'no_provider', { orderId });
}
