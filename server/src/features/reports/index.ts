import { MINUTE_MS, routes } from '@multiservice/domain';
import type { Server } from '../../shared/server';
import { toOrder } from '../orders';
import { reviewWith } from '../review-queue';
import { reportReviewer } from './deciding';
import { reportOrder, reportStuckOrder, stuckOrders } from './reporting';

export { reports } from './tables';

export function installReports(server: Server): void {
  reviewWith('report', reportReviewer);
  server.http.handle(routes.reportOrder, async ({ user, params, body }) =>
    toOrder(await server.transact((tx) => reportOrder(tx, user.id, params.orderId, body)), user.id),
  );
  server.sweeps.forEachDue(
    { name: 'stuck orders', everyMs: MINUTE_MS },
    () => stuckOrders(server),
    ({ id }) => server.transact((tx) => reportStuckOrder(tx, id)),
  );
}
