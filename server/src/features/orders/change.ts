// The one way in which a stored order is locked and changed.
import { isActive, isUnaccepted } from '@multiservice/domain';
import { eq, sql } from 'drizzle-orm';
import { StartAgain } from '../../shared/database/errors';
import { arg, args, prepared } from '../../shared/database/prepared';
import { Hook } from '../../shared/hooks';
import type { Tx } from '../../shared/server';
import { users } from '../accounts';
import { asParty } from './queries';
import { orders, type OrderRow } from './tables';
import { fullOrder, partyIds, toOrder, type FullOrder } from './view';

export interface OrderChange {
  /** Absent when the order is new. */
  before?: FullOrder;
  order: FullOrder;
}

/** Raised while the order and its parties are locked. */
export const orderChanged = new Hook<OrderChange>();

const lockParties = prepared((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(
      sql`${users.id} = any((
        select array[customer_id, provider_id, merchant_id, ${arg('alsoUserId')}::uuid]
        from orders where orders.id = ${arg('orderId')})::uuid[])`,
    )
    .orderBy(users.id)
    .for('no key update'),
);

const lockRow = prepared((db) =>
  db
    .select(fullOrder)
    .from(orders)
    .where(eq(orders.id, arg('orderId')))
    .for('no key update', { of: orders }),
);

/** For a command that changes neither the order nor anyone's money, and so needs no user's lock. */
export const lockOrderAlone = async (tx: Tx, orderId: string): Promise<FullOrder | undefined> =>
  (await lockRow(tx.db, { orderId }))[0];

/** Locks the order's parties and one more user, then the order. */
export async function lockOrder(
  tx: Tx,
  orderId: string,
  alsoUserId: string | null = null,
): Promise<FullOrder | undefined> {
  const locked = await lockParties(tx.db, { orderId, alsoUserId });
  const order = await lockOrderAlone(tx, orderId);
  // A driver accepted while this waited for the locks, and is not among them.
  if (order && partyIds(order).some((id) => id && !locked.some((user) => user.id === id)))
    throw new StartAgain();
  return order;
}

export const lockOwnOrder = async (tx: Tx, orderId: string, userId: string): Promise<FullOrder> =>
  asParty(await lockOrder(tx, orderId), userId);

/** Whether its five minutes are over, though no sweep has ended it yet. */
export const isOverdue = ({ acceptBy }: Pick<OrderRow, 'acceptBy'>, now: Date): boolean =>
  acceptBy !== null && acceptBy <= now;

export const hasEnded = (order: OrderRow, now: Date): boolean =>
  !isActive(order.state) || isOverdue(order, now);

const CHANGEABLE = [
  'state',
  'providerId',
  'cancelledBy',
  'cancelReason',
  'rating',
  'review',
  'report',
  'refundedVnd',
  'customerReleased',
  'providerReleased',
  'courierOverdue',
] as const;
export type OrderPatch = Partial<Pick<OrderRow, (typeof CHANGEABLE)[number]>>;

const update = prepared((db) =>
  db
    .update(orders)
    .set({
      ...args(...CHANGEABLE, 'acceptBy', 'acceptedAt', 'endedAt', 'updatedAt'),
      version: sql`${orders.version} + 1`,
    })
    .where(eq(orders.id, arg('id')))
    .returning(fullOrder),
);

/** Changes a locked order and tells its parties, `except` one who is not to hear of it. */
export async function changeOrder(
  tx: Tx,
  before: FullOrder,
  patch: OrderPatch,
  except?: string,
): Promise<FullOrder> {
  const { state = before.state } = patch;
  const [order] = await update(tx.db, {
    ...before,
    ...patch,
    acceptBy: isUnaccepted(state) ? before.acceptBy : null,
    acceptedAt: before.acceptedAt ?? (state === 'accepted' ? tx.now : null),
    endedAt: before.endedAt ?? (isActive(state) ? null : tx.now),
    updatedAt: tx.now,
  });
  await announce(tx, { before, order: order! }, except);
  return order!;
}

export async function announce(tx: Tx, change: OrderChange, except?: string): Promise<void> {
  const { before, order } = change;
  // A courier who was just unassigned hears of that, and of nothing after it.
  for (const userId of new Set([...partyIds(order), before?.providerId]))
    if (userId && userId !== except) tx.emit([userId], 'order:state', toOrder(order, userId));
  await orderChanged.raise(tx, change);
}
