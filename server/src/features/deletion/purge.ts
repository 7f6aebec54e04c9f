import { after, CONTACT_KEPT_DAYS, DAY_MS } from '@multiservice/domain';
import { and, eq, exists, isNotNull, lte, sql } from 'drizzle-orm';
import type { Reader } from '../../shared/server';
import { chatMessages } from '../chat';
import { orders } from '../orders';

/** Forgets the chats and recipients of long-ended orders, unless an open report may need them. */
export async function purgeOldContact({ db, now }: Reader): Promise<void> {
  const isOld = and(
    lte(orders.endedAt, after(now, -CONTACT_KEPT_DAYS * DAY_MS)),
    sql`${orders.report} is distinct from 'open'`,
  );
  const oldOrder = db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.id, chatMessages.orderId), isOld));
  await db.delete(chatMessages).where(exists(oldOrder));
  await db
    .update(orders)
    .set({
      recipientName: null,
      recipientPhone: null,
      // It was made from them.
      requestHash: null,
      version: sql`${orders.version} + 1`,
    })
    .where(and(isNotNull(orders.recipientPhone), isOld));
}
