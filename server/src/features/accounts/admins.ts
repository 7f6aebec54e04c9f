import { isNull, or, eq } from 'drizzle-orm';
import type { Reader } from '../../shared/server';
import { users } from './tables';

/** Makes a phone an admin. False if it already has another role, which never changes. */
export async function addAdmin({ db, now }: Reader, phone: string, name: string): Promise<boolean> {
  const added = await db
    .insert(users)
    .values({ phone, name, role: 'admin', createdAt: now })
    .onConflictDoUpdate({
      target: users.phone,
      set: { name, role: 'admin' },
      setWhere: or(isNull(users.role), eq(users.role, 'admin')),
    })
    .returning({ id: users.id });
  return added.length > 0;
}
