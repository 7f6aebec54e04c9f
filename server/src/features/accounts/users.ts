import type { User, UserStatus } from '@multiservice/domain';
import { eq, sql } from 'drizzle-orm';
import { arg, prepared } from '../../shared/database/prepared';
import { Hook } from '../../shared/hooks';
import { orNotFound, Refusal } from '../../shared/refusal';
import type { Reader, Tx } from '../../shared/server';
import { providers, users, type ProviderRow, type UserRow } from './tables';

/** Raised with the locked user, after their status has changed. */
export const statusChanged = new Hook<UserRow>();

// "No key update" still lets other transactions insert rows that refer to these users.
const lockByIds = prepared((db) =>
  db
    .select()
    .from(users)
    .where(sql`${users.id} = any(${arg('ids')})`)
    .orderBy(users.id)
    .for('no key update'),
);

/** Locks in the order of the ids, so that two commands never wait for each other. */
export const lockUsers = (tx: Tx, ids: readonly (string | null)[]): Promise<UserRow[]> =>
  lockByIds(tx.db, { ids: ids.filter(Boolean) });

/** Picks the caller from locked users. A write that arrives after their erasure ends here. */
export function callerAmong(locked: UserRow[], callerId: string): UserRow {
  const caller = locked.find((user) => user.id === callerId);
  if (!caller || caller.erasedAt) throw new Refusal('signed_out');
  return caller;
}

export const lockCaller = async (tx: Tx, callerId: string): Promise<UserRow> =>
  callerAmong(await lockUsers(tx, [callerId]), callerId);

/** New orders, passes and top-ups need an active account. */
export function requireActive({ status }: Pick<UserRow, 'status'>): void {
  if (status !== 'active') throw new Refusal(`account_${status}`);
}

export async function changeStatus(
  tx: Tx,
  userId: string,
  status: UserStatus,
  statusReason: string | null = null,
): Promise<void> {
  const [user] = await tx.db
    .update(users)
    .set({ status, statusReason })
    .where(eq(users.id, userId))
    .returning();
  await statusChanged.raise(tx, user!);
}

const providerById = prepared((db) =>
  db
    .select()
    .from(providers)
    .where(eq(providers.userId, arg('userId'))),
);

export const findProvider = async (
  { db }: Reader,
  userId: string,
): Promise<ProviderRow | undefined> => (await providerById(db, { userId }))[0];

export const isOnline = (provider: Pick<ProviderRow, 'onlineUntil'>, now: Date): boolean =>
  provider.onlineUntil !== null && provider.onlineUntil > now;

export const averageRating = ({
  ratingSum,
  ratingCount,
}: Pick<ProviderRow, 'ratingSum' | 'ratingCount'>): number =>
  ratingCount && Math.round((ratingSum / ratingCount) * 100) / 100;

export async function addRating(tx: Tx, providerId: string, stars: number): Promise<void> {
  await tx.db
    .update(providers)
    .set({
      ratingSum: sql`${providers.ratingSum} + ${stars}`,
      ratingCount: sql`${providers.ratingCount} + 1`,
    })
    .where(eq(providers.userId, providerId));
}

export function toUser(user: UserRow, provider: ProviderRow | null, now: Date): User {
  return {
    id: user.id,
    phone: user.phone ?? '',
    name: user.name,
    role: user.role!,
    status: user.status,
    statusReason: user.statusReason,
    language: user.language,
    createdAt: user.createdAt.toISOString(),
    ...(provider && {
      provider: {
        serviceTypes: provider.serviceTypes,
        vehicleClass: provider.vehicleClass,
        plate: provider.plate,
        businessName: provider.businessName,
        premises: provider.premises,
        docPhotoUrl: provider.docPhotoUrl,
        ratingAvg: averageRating(provider),
        ratingCount: provider.ratingCount,
        online: isOnline(provider, now),
      },
    }),
  };
}

const profileById = prepared((db) =>
  db
    .select()
    .from(users)
    .leftJoin(providers, eq(providers.userId, users.id))
    .where(eq(users.id, arg('userId'))),
);

export async function viewUser({ db, now }: Reader, userId: string): Promise<User> {
  const row = orNotFound((await profileById(db, { userId }))[0]);
  return toUser(row.users, row.providers, now);
}
