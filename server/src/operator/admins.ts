import { eq } from 'drizzle-orm';
import { lockUsers, users } from '../features/accounts';
import { Refusal } from '../shared/refusal';
import type { Tx } from '../shared/server';

/** The account stays, as a customer's, because the decisions that it made name it. */
export async function removeAdmin(tx: Tx, phone: string): Promise<void> {
  const found = await tx.db.select({ id: users.id }).from(users).where(eq(users.role, 'admin'));
  const locked = await lockUsers(
    tx,
    found.map(({ id }) => id),
  );
  const admins = locked.filter((user) => user.role === 'admin');
  const leaving = admins.find((user) => user.phone === phone);
  if (!leaving) throw new Error('That phone is not an admin.');
  if (!admins.some((user) => user !== leaving && user.status === 'active'))
    throw new Refusal('last_admin');
  await tx.db.update(users).set({ role: 'customer' }).where(eq(users.id, leaving.id));
}
