import { routes } from '@multiservice/domain';
import type { Server, Tx } from '../../shared/server';
import { lockCaller, statusChanged } from '../accounts';
import type { AddressBook } from '../addresses';
import type { RoadMap } from '../directions';
import {
  orderChanged,
  ownOrder,
  rejectOrder,
  stepOrder,
  toOrder,
  type FullOrder,
  type OrderChange,
} from '../orders';
import { sweepDispatch } from './deadlines';
import { Offers } from './offers';
import { freeFromJob, goOffline, goOnline } from './presence';
import { Tracking } from './tracking';

export { positions } from './tables';

/** Whether an order is looking for a driver, or is a driver's job. */
const isDispatched = (order: FullOrder): boolean =>
  !order.endedAt &&
  order.state !== 'placed' &&
  !order.providerReleased &&
  (order.providerId === null || order.providerId !== order.merchantId);

async function followOrder(tx: Tx, offers: Offers, { before, order }: OrderChange): Promise<void> {
  const was = before !== undefined && isDispatched(before);
  let freed: string | null = null;
  if (!isDispatched(order)) freed = was ? await offers.stop(tx, order.id) : null;
  else if (!was || (before.providerId && !order.providerId)) {
    await offers.search(tx, order, was);
    freed = before?.providerId ?? null;
  }
  if (freed) await freeFromJob(tx, offers, freed);
}

export function installDispatch(server: Server, addresses: AddressBook, roads: RoadMap): void {
  const { http, realtime } = server;
  const offers = new Offers(server, addresses);
  const tracking = new Tracking(server, roads);
  server.onClose(() => tracking.drain());
  orderChanged.on(server, (tx, change) => followOrder(tx, offers, change));
  statusChanged.on(server, async (tx, { id, status }) => {
    if (status !== 'active') await goOffline(tx, offers, id);
  });

  http.handle(routes.setOnline, ({ user, body }) =>
    server.transact(async (tx) => {
      if (body.online) await goOnline(tx, offers, user, body);
      else await goOffline(tx, offers, (await lockCaller(tx, user.id)).id);
      return { online: body.online };
    }),
  );
  http.handle(routes.currentOffer, async ({ user }) => ({ offer: await offers.current(user.id) }));
  http.handle(routes.acceptOrder, async ({ user, params: { orderId } }) => {
    const order = await server.transact((tx) =>
      user.role === 'merchant'
        ? stepOrder(tx, user.id, orderId, 'accepted')
        : offers.accept(tx, user.id, orderId),
    );
    return toOrder(order, user.id);
  });
  http.handle(routes.declineOrder, ({ user, params: { orderId } }) =>
    server.transact((tx) =>
      user.role === 'merchant'
        ? rejectOrder(tx, user.id, orderId)
        : offers.decline(tx, user.id, orderId),
    ),
  );

  http.handle(routes.sendPosition, async ({ user: { id, sessionId }, body }) => ({
    onDuty: await tracking.hear({ ...body, driverId: id, sessionId }),
  }));
  realtime.on('position:send', ({ id, sessionId }, report) =>
    tracking.hear({ ...report, driverId: id, sessionId }),
  );
  http.handle(routes.orderPosition, async ({ user, params: { orderId } }) => {
    await ownOrder(server, orderId, user.id);
    return { position: await tracking.latest(orderId) };
  });

  sweepDispatch(server, offers);
}
