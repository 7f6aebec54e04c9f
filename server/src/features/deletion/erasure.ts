import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { Person } from '../../shared/database/classification';
import type { Reader, Tx } from '../../shared/server';
import { users, type UserRow } from '../accounts';
import { orders, type OrderChange } from '../orders';
import { reviews } from '../review-queue';
import { eraseClassified } from './classified';
import { awaitedParcels } from './tables';

const NOBODY = '00000000-0000-0000-0000-000000000000';

export async function personOf({ db }: Reader, user: UserRow): Promise<Person> {
  const phone = user.phone ?? '';
  const arrived = await db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.recipientPhone, phone), isNotNull(orders.endedAt)));
  return { id: user.id, phone, parcelIds: arrived.map((parcel) => parcel.id) };
}

/** Marks the parcels that are on their way to a phone. The lock keeps any from ending meanwhile. */
async function awaitParcels({ db }: Tx, phone: string): Promise<void> {
  const onTheWay = await db
    .select({ orderId: orders.id })
    .from(orders)
    .where(and(eq(orders.recipientPhone, phone), isNull(orders.endedAt)))
    .orderBy(orders.id)
    .for('no key update');
  if (onTheWay.length) await db.insert(awaitedParcels).values(onTheWay).onConflictDoNothing();
}

/** Erases a locked user who has no unfinished order or booking. */
export async function eraseUser(tx: Tx, user: UserRow): Promise<void> {
  const isUser = eq(users.id, user.id);
  // The stronger lock waits for anyone who is adding a row for this user without their lock.
  await tx.db.select({ id: users.id }).from(users).where(isUser).for('update');
  await tx.db
    .update(reviews)
    .set({ outcome: 'withdrawn', decidedAt: tx.now })
    .where(and(eq(reviews.userId, user.id), isNull(reviews.outcome)));
  await awaitParcels(tx, user.phone ?? '');
  await eraseClassified(tx, await personOf(tx, user));
  await tx.db.update(users).set({ status: 'deletion_pending', erasedAt: tx.now }).where(isUser);
  tx.afterCommit(() => tx.server.realtime.endSession(user.id, { erased: true }));
}

/** Finishes an erasure as the parcel that was on its way to the erased user arrives. */
export async function eraseAwaitedRecipient(tx: Tx, { order }: OrderChange): Promise<void> {
  if (!order.endedAt || !order.recipientPhone) return;
  if (await tx.db.$count(awaitedParcels, eq(awaitedParcels.orderId, order.id)))
    await eraseClassified(tx, { id: NOBODY, phone: '', parcelIds: [order.id] });
}
