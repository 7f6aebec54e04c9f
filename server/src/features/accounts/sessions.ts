import { randomBytes } from 'node:crypto';
import { after, DAY_MS, MINUTE_MS } from '@multiservice/domain';
import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import type { Visitor } from '../../shared/caller';
import { arg, prepared, statement } from '../../shared/database/prepared';
import { sha256 } from '../../shared/secrets';
import type { Reader, Server, Tx } from '../../shared/server';
import { sessions, users } from './tables';

const SESSION_MS = 90 * DAY_MS;
/** The last use is written this rarely, so that most requests only read. */
const TOUCH_MS = 10 * MINUTE_MS;
const PROFILE_SETUP_MS = DAY_MS;

const visitorByHash = prepared((db) =>
  db
    .select({
      id: users.id,
      sessionId: sessions.tokenHash,
      role: users.role,
      status: users.status,
      language: users.language,
      needsTouch: sql<boolean>`${sessions.lastUsedAt} < ${arg('touchBefore')}`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, arg('tokenHash')), gt(sessions.lastUsedAt, arg('since')))),
);

export async function findVisitor(
  { db, now }: Reader,
  token: string,
): Promise<Visitor | undefined> {
  if (!token) return undefined;
  const tokenHash = sha256(token);
  const [visitor] = await visitorByHash(db, {
    tokenHash,
    since: after(now, -SESSION_MS),
    touchBefore: after(now, -TOUCH_MS),
  });
  if (visitor?.needsTouch)
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.tokenHash, tokenHash));
  return visitor;
}

export async function startSession(tx: Tx, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx.db.insert(sessions).values({ tokenHash: sha256(token), userId, lastUsedAt: tx.now });
  return token;
}

export async function signOut(tx: Tx, { id, sessionId }: Visitor): Promise<void> {
  // Someone who leaves before Profile setup leaves nothing behind.
  const gone = await tx.db
    .delete(users)
    .where(and(eq(users.id, id), isNull(users.role)))
    .returning();
  await tx.db.delete(sessions).where(eq(sessions.tokenHash, sessionId));
  tx.afterCommit(() =>
    tx.server.realtime.endSession(id, {
      sessionId: gone.length ? undefined : sessionId,
      erased: false,
    }),
  );
}

const revokedAmong = statement<{ id: string; sessionId: string; erased: boolean }>(sql`
  select v.id, v.session_id as "sessionId",
    exists (select from users where id = v.id and erased_at is not null) as erased
  from unnest(${arg('ids')}::uuid[], ${arg('sessionIds')}::text[]) as v(id, session_id)
  where not exists (
    select from sessions where token_hash = v.session_id and last_used_at > ${arg('since')})`);

/** Closes the sockets of tokens whose end this process was never told of. */
export async function closeRevokedSockets({ db, now, realtime }: Server): Promise<void> {
  const visitors = realtime.visitors();
  if (!visitors.length) return;
  const revoked = await revokedAmong(db, {
    ids: visitors.map((visitor) => visitor.id),
    sessionIds: visitors.map((visitor) => visitor.sessionId),
    since: after(now, -SESSION_MS),
  });
  for (const { id, ...how } of revoked) realtime.endSession(id, how);
}

export async function purgeUnusedSignIns({ db, now }: Reader): Promise<void> {
  await db.delete(sessions).where(lte(sessions.lastUsedAt, after(now, -SESSION_MS)));
  await db
    .delete(users)
    .where(and(isNull(users.role), lte(users.createdAt, after(now, -PROFILE_SETUP_MS))));
}
