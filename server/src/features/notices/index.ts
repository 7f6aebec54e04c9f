import { randomUUID } from 'node:crypto';
import { after, DAY_MS, HOUR_MS, type Notice, type NoticeKind } from '@multiservice/domain';
import { and, desc, eq, lte } from 'drizzle-orm';
import { arg, args, prepared } from '../../shared/database/prepared';
import type { Server, Tx } from '../../shared/server';
import { notices } from './tables';

const KEPT_MS = 30 * DAY_MS;
const MAX_REPLAYED = 50;

type Subject = Partial<Pick<Notice, 'orderId' | 'bookingId' | 'amountVnd' | 'reason'>>;

const insert = prepared((db) =>
  db
    .insert(notices)
    .values(
      args('id', 'userId', 'kind', 'orderId', 'bookingId', 'amountVnd', 'reason', 'createdAt'),
    ),
);
const waiting = prepared((db) =>
  db
    .select()
    .from(notices)
    .where(eq(notices.userId, arg('userId')))
    .orderBy(desc(notices.createdAt))
    .limit(MAX_REPLAYED),
);
const remove = prepared((db) =>
  db.delete(notices).where(and(eq(notices.id, arg('id')), eq(notices.userId, arg('userId')))),
);

/** Tells a user now, and again on each connection until their app acknowledges it. */
export async function notify(
  tx: Tx,
  userId: string | null,
  kind: NoticeKind,
  subject?: Subject,
): Promise<void> {
  if (!userId) return;
  const notice: Notice = {
    id: randomUUID(),
    kind,
    orderId: subject?.orderId ?? null,
    bookingId: subject?.bookingId ?? null,
    amountVnd: subject?.amountVnd ?? null,
    reason: subject?.reason ?? null,
    createdAt: tx.now.toISOString(),
  };
  await insert(tx.db, { ...notice, userId });
  tx.emit([userId], 'notice', notice);
}

/** Drops the notices about an order that is to leave no trace. */
export async function withdrawNotices(
  tx: Tx,
  userId: string | null,
  orderId: string,
): Promise<void> {
  if (userId)
    await tx.db
      .delete(notices)
      .where(and(eq(notices.userId, userId), eq(notices.orderId, orderId)));
}

export function installNotices(server: Server): void {
  const { db, realtime, sweeps } = server;
  realtime.onConnect(async (user, reply) => {
    for (const { userId, createdAt, ...notice } of (
      await waiting(db, { userId: user.id })
    ).reverse())
      reply('notice', { ...notice, createdAt: createdAt.toISOString() });
  });
  realtime.on('notice:ack', (user, { id }) => remove(db, { id, userId: user.id }));
  sweeps.every(HOUR_MS, 'purge notices', async () =>
    db.delete(notices).where(lte(notices.createdAt, after(server.now, -KEPT_MS))),
  );
}
