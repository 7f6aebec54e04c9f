import { SECOND_MS } from '@multiservice/domain';
import { and, eq, lte } from 'drizzle-orm';
import { onDeadline } from '../../shared/deadline';
import type { Server, Tx } from '../../shared/server';
import { providers } from '../accounts';
import { notify } from '../notices';
import { changeOrder, lockOrder } from '../orders';
import { matchableOrders } from './nearby';
import type { Offers } from './offers';
import { endAtMidnight, warnOfMidnight } from './presence';
import { dispatches } from './tables';

async function promptMerchant(tx: Tx, orderId: string): Promise<void> {
  const order = await lockOrder(tx, orderId);
  const due = await tx.db
    .update(dispatches)
    .set({ promptAt: null })
    .where(and(eq(dispatches.orderId, orderId), lte(dispatches.promptAt, tx.now)))
    .returning();
  if (!order || !due.length) return;
  await changeOrder(tx, order, { courierOverdue: true });
  await notify(tx, order.merchantId, 'courier_overdue', { orderId });
}

export function sweepDispatch(server: Server, offers: Offers): void {
  const { sweeps } = server;
  onDeadline(server, 'midnight', SECOND_MS, providers.userId, providers.onlineUntil, (tx, id) =>
    endAtMidnight(tx, offers, id),
  );
  onDeadline(
    server,
    'pass warning',
    5 * SECOND_MS,
    providers.userId,
    providers.warnAt,
    warnOfMidnight,
  );
  onDeadline(
    server,
    'offer timeout',
    100,
    dispatches.orderId,
    dispatches.offerExpiresAt,
    (tx, id) => offers.advance(tx, id),
  );
  onDeadline(
    server,
    'no courier',
    SECOND_MS,
    dispatches.orderId,
    dispatches.promptAt,
    promptMerchant,
  );
  // For drivers who come into range or are heard from again. One at a time keeps oldest first.
  sweeps.forEachDue(
    { name: 'waiting orders', everyMs: SECOND_MS / 2, atOnce: 1 },
    () => matchableOrders(server),
    ({ orderId }) => server.transact((tx) => offers.advance(tx, orderId)),
  );
}
