import { routes } from '@multiservice/domain';
import { sql } from 'drizzle-orm';
import { onDeadline } from '../../shared/deadline';
import { Refusal } from '../../shared/refusal';
import type { Server, Tx } from '../../shared/server';
import { reapplying } from '../profiles';
import { abandonOrder, createOrder } from './booking';
import { priceOf, type Shopfront } from './pricing';
import { cancelOrder, rateOrder, stepOrder } from './progress';
import { listOrders, ownOrder, recentDestinations } from './queries';
import { expireOrder } from './settlement';
import { orders } from './tables';
import { toOrder } from './view';

export {
  changeOrder,
  hasEnded,
  lockOrder,
  lockOrderAlone,
  lockOwnOrder,
  orderChanged,
  type OrderChange,
} from './change';
export type { Shopfront } from './pricing';
export { assignDriver, rejectOrder, stepOrder } from './progress';
export { asParty, findOrder, findOrders, ownOrder } from './queries';
export { completeOrder, endUnfulfilled, expireOrder, sharesOf } from './settlement';
export { orderRef, orders } from './tables';
export { partyIds, sidesOf, toOrder, type FullOrder } from './view';

async function refuseWhileWorking(tx: Tx, userId: string): Promise<void> {
  const isTheirs = sql`(${orders.providerId} = ${userId} and not ${orders.providerReleased}) or ${orders.merchantId} = ${userId}`;
  if (await tx.db.$count(orders, sql`${orders.endedAt} is null and (${isTheirs})`))
    throw new Refusal('application_in_use');
}

export function installOrders(server: Server, shopfront: Shopfront): void {
  const { http, realtime } = server;
  reapplying.on(server, refuseWhileWorking);

  http.handle(routes.quote, async ({ body }) => {
    const { distanceKm, options } = await priceOf(server, shopfront, body);
    return { distanceKm, options };
  });
  http.handle(routes.createOrder, async ({ user, body }) =>
    toOrder(await server.transact((tx) => createOrder(tx, shopfront, user.id, body)), user.id),
  );
  http.handle(routes.abandonOrder, async ({ user, params }) => {
    const accepted = await server.transact((tx) => abandonOrder(tx, user.id, params.orderId));
    return { order: accepted ? toOrder(accepted, user.id) : null };
  });
  http.handle(routes.stepOrder, async ({ user, params, body }) =>
    toOrder(
      await server.transact((tx) => stepOrder(tx, user.id, params.orderId, body.state)),
      user.id,
    ),
  );
  http.handle(routes.cancelOrder, async ({ user, params, body }) =>
    toOrder(
      await server.transact((tx) => cancelOrder(tx, user.id, params.orderId, body.reason)),
      user.id,
    ),
  );
  http.handle(routes.rateOrder, async ({ user, params, body }) =>
    toOrder(await server.transact((tx) => rateOrder(tx, user.id, params.orderId, body)), user.id),
  );
  http.handle(routes.orders, ({ user, query }) => listOrders(server, user, query));
  http.handle(routes.order, async ({ user, params }) =>
    toOrder(await ownOrder(server, params.orderId, user.id), user.id),
  );
  http.handle(routes.recentDestinations, ({ user }) => recentDestinations(server, user.id));

  // Events reach an order's parties whether or not they join, so none is lost on a reconnect.
  realtime.on('order:join', (user, { orderId }) => ownOrder(server, orderId, user.id));

  onDeadline(server, 'no provider', 250, orders.id, orders.acceptBy, expireOrder);
}
