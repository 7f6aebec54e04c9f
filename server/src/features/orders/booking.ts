import {
  after,
  MAX_ACTIVE_ORDERS,
  SEARCH_MS,
  type OrderRequest,
  type OrderType,
} from '@multiservice/domain';
import { eq, sql } from 'drizzle-orm';
import { StartAgain } from '../../shared/database/errors';
import { arg, args, prepared, statement } from '../../shared/database/prepared';
import { Refusal } from '../../shared/refusal';
import { sha256 } from '../../shared/secrets';
import type { Tx } from '../../shared/server';
import { callerAmong, lockCaller, lockUsers, requireActive } from '../accounts';
import { notify, withdrawNotices } from '../notices';
import { debit, unlinkOrder } from '../wallet';
import { announce, lockOrder } from './change';
import { priceOf, type Shopfront } from './pricing';
import { asParty, findOrder } from './queries';
import { endUnfulfilled, expireOrder } from './settlement';
import { abandonedOrders, orderItems, orders } from './tables';
import { fullOrder, type FullOrder } from './view';

const isRide = (type: OrderType): boolean => type === 'ride' || type === 'private_driver';

interface Standing {
  abandoned: boolean;
  seen: boolean;
  active: { id: string; type: OrderType; overdue: boolean }[] | null;
}

const standingOf = statement<Standing>(sql`
  select
    exists (select from abandoned_orders where customer_id = ${arg('customerId')} and order_id = ${arg('id')}) as abandoned,
    exists (select from orders where id = ${arg('id')}) as seen,
    (select json_agg(json_build_object('id', id, 'type', type, 'overdue', coalesce(accept_by <= ${arg('now')}, false)))
      from orders where customer_id = ${arg('customerId')} and ended_at is null and not customer_released) as active`);

const insert = prepared((db) =>
  db
    .insert(orders)
    .values(
      args(
        'id',
        'type',
        'state',
        'customerId',
        'merchantId',
        'pickup',
        'dropoff',
        'vehicleClass',
        'distanceKm',
        'fareVnd',
        'itemsTotalVnd',
        'deliveryFeeVnd',
        'totalVnd',
        'payMethod',
        'note',
        'packageSize',
        'weightKg',
        'recipientName',
        'recipientPhone',
        'requestHash',
        'acceptBy',
        'createdAt',
        'updatedAt',
      ),
    )
    .returning(fullOrder),
);

const UNUSED_FIELDS = {
  merchantId: null,
  vehicleClass: null,
  packageSize: null,
  weightKg: null,
  recipientName: null,
  recipientPhone: null,
};

export async function createOrder(
  tx: Tx,
  shopfront: Shopfront,
  customerId: string,
  request: OrderRequest,
): Promise<FullOrder> {
  const basket = 'items' in request ? request : undefined;
  const customer = callerAmong(
    await lockUsers(tx, [customerId, basket?.merchantId ?? null]),
    customerId,
  );
  const requestHash = sha256(JSON.stringify(request));
  const standing = (await standingOf(tx.db, { id: request.id, customerId, now: tx.now }))[0]!;
  if (standing.abandoned) throw new Refusal('order_abandoned');
  if (standing.seen) {
    const first = await findOrder(tx, request.id);
    if (first?.customerId !== customerId || first.requestHash !== requestHash)
      throw new Refusal('id_reused');
    return first;
  }
  requireActive(customer);
  await makeRoom(tx, request.type, standing.active ?? []);

  const { options, pickup, items, distanceKm } = await priceOf(tx, shopfront, request);
  const { vehicleClass, ...price } = options.find(
    (option) => !('vehicleClass' in request) || option.vehicleClass === request.vehicleClass,
  )!;
  if (price.totalVnd !== request.totalVnd)
    throw new Refusal('price_changed', { totalVnd: price.totalVnd });
  if (request.payMethod === 'wallet')
    await debit(tx, {
      userId: customerId,
      kind: 'order_payment',
      amountVnd: price.totalVnd,
      orderId: request.id,
    });

  const [inserted] = await insert(tx.db, {
    ...UNUSED_FIELDS,
    ...request,
    ...price,
    state: basket ? 'placed' : 'searching',
    customerId,
    pickup,
    distanceKm,
    requestHash,
    acceptBy: after(tx.now, SEARCH_MS),
    createdAt: tx.now,
    updatedAt: tx.now,
  });
  const order = { ...inserted!, items };
  if (basket) {
    await shopfront.takeStock(tx, basket);
    await tx.db.insert(orderItems).values(items.map((item) => ({ ...item, orderId: order.id })));
    await notify(tx, basket.merchantId, 'order_placed', { orderId: order.id });
  }
  await announce(tx, { order });
  return order;
}

async function makeRoom(
  tx: Tx,
  type: OrderType,
  active: NonNullable<Standing['active']>,
): Promise<void> {
  const live = active.filter((order) => !order.overdue);
  const ride = live.find((order) => isRide(order.type));
  if (isRide(type) && ride) throw new Refusal('ride_in_progress', { orderId: ride.id });
  if (live.length >= MAX_ACTIVE_ORDERS)
    throw new Refusal('too_many_orders', { max: MAX_ACTIVE_ORDERS });
  // Their refunds may be what pays for this order, however late the sweep is.
  for (const { id, overdue } of active) if (overdue) await expireOrder(tx, id);
}

/** Undoes a booking whose reply never came. Gives the order back if someone has accepted it. */
export async function abandonOrder(
  tx: Tx,
  customerId: string,
  orderId: string,
): Promise<FullOrder | undefined> {
  const order = await lockOrder(tx, orderId);
  if (!order) {
    // The booking may be committing right now. It holds the customer's lock until it has.
    await lockCaller(tx, customerId);
    if (await findOrder(tx, orderId)) throw new StartAgain();
  } else {
    if (asParty(order, customerId).acceptedAt) return order;
    if (!order.endedAt)
      await endUnfulfilled(tx, order, { state: 'cancelled', cancelledBy: 'customer' }, customerId);
    await unlinkOrder(tx, orderId);
    await withdrawNotices(tx, customerId, orderId);
    await withdrawNotices(tx, order.merchantId, orderId);
    await tx.db.delete(orders).where(eq(orders.id, orderId));
  }
  await tx.db.insert(abandonedOrders).values({ customerId, orderId }).onConflictDoNothing();
  return undefined;
}
