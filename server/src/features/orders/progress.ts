// What the parties do to an order once it exists.
import {
  cancellationOf,
  isActive,
  nextStep,
  type BodyOf,
  type OrderState,
  type routes,
} from '@multiservice/domain';
import { Refusal } from '../../shared/refusal';
import type { Tx } from '../../shared/server';
import { addRating, lockCaller, requireActive } from '../accounts';
import { notify } from '../notices';
import { changeOrder, hasEnded, lockOwnOrder } from './change';
import { completeOrder, endUnfulfilled } from './settlement';
import { partyIds, sidesOf, type FullOrder } from './view';

/** Gives a locked order to the driver who accepted its offer. A shop order keeps its state. */
export async function assignDriver(
  tx: Tx,
  before: FullOrder,
  providerId: string,
): Promise<FullOrder> {
  const state = before.state === 'searching' ? 'accepted' : before.state;
  const order = await changeOrder(tx, before, { providerId, state, courierOverdue: false });
  await notify(tx, order.customerId, 'driver_found', { orderId: order.id });
  return order;
}

export async function stepOrder(
  tx: Tx,
  userId: string,
  orderId: string,
  state: OrderState,
): Promise<FullOrder> {
  const order = await lockOwnOrder(tx, orderId, userId);
  if (userId === order.customerId) throw new Refusal('step_not_yours');
  if (order.state === state) return order;
  if (hasEnded(order, tx.now)) throw new Refusal('order_ended');
  const step = nextStep(order);
  if (step?.to !== state) throw new Refusal('step_not_next');
  // Until a courier accepts, the merchant may carry the order and earn the delivery fee too.
  const providerId = state === 'picked_up' ? (order.providerId ?? userId) : order.providerId;
  if (!sidesOf({ ...order, providerId }, userId).includes(step.by))
    throw new Refusal('step_not_yours');

  if (state === 'completed') return completeOrder(tx, order);
  if (state === 'accepted') {
    requireActive(await lockCaller(tx, userId));
    await notify(tx, order.customerId, 'merchant_accepted', { orderId });
  }
  if (state === 'ready') await notify(tx, providerId, 'order_ready', { orderId });
  return changeOrder(tx, order, {
    state,
    providerId,
    courierOverdue: order.courierOverdue && !providerId,
  });
}

export async function cancelOrder(
  tx: Tx,
  userId: string,
  orderId: string,
  reason?: string | null,
): Promise<FullOrder> {
  const order = await lockOwnOrder(tx, orderId, userId);
  if (order.state === 'cancelled') return order;
  if (hasEnded(order, tx.now)) throw new Refusal('order_ended');
  const rule = cancellationOf(order.state);
  if (rule === 'not_allowed') throw new Refusal('too_late_to_cancel');
  if (rule === 'with_reason' && !reason) throw Refusal.of('reason', 'reason_required');

  const isCourier = order.merchantId !== null && userId === order.providerId;
  if (isCourier) return changeOrder(tx, order, { providerId: null });
  for (const other of partyIds(order))
    if (other !== userId) await notify(tx, other, 'order_cancelled', { orderId });
  const cancelledBy = userId === order.customerId ? 'customer' : 'provider';
  return endUnfulfilled(tx, order, {
    state: 'cancelled',
    cancelledBy,
    cancelReason: reason || null,
  });
}

/** A merchant's Reject, which is only for an order that they have not accepted. */
export async function rejectOrder(tx: Tx, merchantId: string, orderId: string): Promise<void> {
  const { state } = await lockOwnOrder(tx, orderId, merchantId);
  if (state !== 'placed' && isActive(state)) throw new Refusal('step_not_next');
  await cancelOrder(tx, merchantId, orderId);
}

export async function rateOrder(
  tx: Tx,
  userId: string,
  orderId: string,
  { rating, review }: BodyOf<typeof routes.rateOrder>,
): Promise<FullOrder> {
  const order = await lockOwnOrder(tx, orderId, userId);
  if (userId !== order.customerId) throw new Refusal('not_for_role');
  if (order.state !== 'completed') throw new Refusal('not_completed');
  if (order.rating !== null) throw new Refusal('already_rated');
  const ratedId = order.itemsTotalVnd ? order.merchantId : order.providerId;
  if (ratedId) await addRating(tx, ratedId, rating);
  // Words about someone who has been erased would bring them back.
  return changeOrder(tx, order, { rating, review: (ratedId && review) || null });
}
