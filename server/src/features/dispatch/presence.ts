// Going online and offline, for every kind of provider.
import { after, PASS_WARNING_MS, type BodyOf, type routes } from '@multiservice/domain';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Caller } from '../../shared/caller';
import { arg, prepared, statement } from '../../shared/database/prepared';
import { Refusal } from '../../shared/refusal';
import type { Tx } from '../../shared/server';
import { findProvider, lockCaller, lockUsers, providers, requireActive } from '../accounts';
import { requirePass } from '../day-passes';
import { notify } from '../notices';
import { cellOf } from './nearby';
import type { Offers } from './offers';
import { positions } from './tables';

const isProvider = eq(providers.userId, arg('userId'));

// Saying "online" again changes nothing: neither the place in the queue nor the warning.
const markOnline = prepared((db) =>
  db
    .update(providers)
    .set({ onlineUntil: arg('onlineUntil'), warnAt: arg('warnAt'), idleSince: arg('now') })
    .where(and(isProvider, sql`${providers.onlineUntil} is distinct from ${arg('onlineUntil')}`)),
);
const markOffline = prepared((db) =>
  db.update(providers).set({ onlineUntil: null, warnAt: null }).where(isProvider),
);
const markIdle = prepared((db) =>
  db
    .update(providers)
    .set({ idleSince: arg('now') })
    .where(isProvider),
);

const forgetPositionIfOffDuty = statement(sql`
  delete from positions where driver_id = ${arg('userId')}
    and not exists (select from providers where user_id = ${arg('userId')} and online_until > ${arg('now')})
    and not exists (select from dispatches where driver_id = ${arg('userId')})`);

export async function goOnline(
  tx: Tx,
  offers: Offers,
  { id: userId, role, sessionId }: Caller,
  { lat, lng }: BodyOf<typeof routes.setOnline>,
): Promise<void> {
  requireActive(await lockCaller(tx, userId));
  const onlineUntil = await requirePass(tx, userId);
  await markOnline(tx.db, {
    userId,
    onlineUntil,
    warnAt: after(onlineUntil, -PASS_WARNING_MS),
    now: tx.now,
  });
  // A merchant or business works at its premises.
  if (role !== 'driver') return;
  if (lat === undefined || lng === undefined) throw new Refusal('location_needed');
  const position = {
    lat,
    lng,
    cell: cellOf({ lat, lng }),
    heardAt: tx.now,
    takenAt: null,
    sessionId,
  };
  await tx.db
    .insert(positions)
    .values({ driverId: userId, ...position })
    .onConflictDoUpdate({ target: positions.driverId, set: position });
  offers.wake(tx, userId);
}

/** For a locked user. A job goes on, and with it the position. */
export async function goOffline(tx: Tx, offers: Offers, userId: string): Promise<void> {
  await markOffline(tx.db, { userId });
  await offers.withdrawFrom(tx, userId);
  await forgetPositionIfOffDuty(tx.db, { userId, now: tx.now });
}

export async function freeFromJob(tx: Tx, offers: Offers, userId: string): Promise<void> {
  await markIdle(tx.db, { userId, now: tx.now });
  await forgetPositionIfOffDuty(tx.db, { userId, now: tx.now });
  offers.wake(tx, userId);
}

export async function endAtMidnight(tx: Tx, offers: Offers, userId: string): Promise<void> {
  await lockUsers(tx, [userId]);
  const onlineUntil = (await findProvider(tx, userId))?.onlineUntil;
  if (!onlineUntil || onlineUntil > tx.now) return;
  await goOffline(tx, offers, userId);
  await notify(tx, userId, 'pass_ended');
}

export async function warnOfMidnight(tx: Tx, userId: string): Promise<void> {
  await lockUsers(tx, [userId]);
  const [warned] = await tx.db
    .update(providers)
    .set({ warnAt: null })
    .where(and(eq(providers.userId, userId), lte(providers.warnAt, tx.now)))
    .returning();
  if (warned && warned.onlineUntil! > tx.now) await notify(tx, userId, 'pass_ending');
}
