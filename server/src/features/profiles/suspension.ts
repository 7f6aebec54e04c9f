import type { Page, QueryOf, routes, User } from '@multiservice/domain';
import { and, desc, eq, isNotNull, lt } from 'drizzle-orm';
import { pageBounds, toPage } from '../../shared/database/paging';
import { Refusal } from '../../shared/refusal';
import type { Reader, Tx } from '../../shared/server';
import { changeStatus, providers, toUser, users, viewUser } from '../accounts';
import { notify } from '../notices';
import { lockForDecision, recordDecision } from '../review-queue';

const DECISIONS = {
  suspension: {
    from: 'active',
    to: 'suspended',
    refusal: 'cannot_suspend',
    notice: 'account_suspended',
  },
  restoration: {
    from: 'suspended',
    to: 'active',
    refusal: 'cannot_restore',
    notice: 'account_restored',
  },
} as const;

export async function decideOnAccount(
  tx: Tx,
  kind: keyof typeof DECISIONS,
  { adminId, userId, reason }: { adminId: string; userId: string; reason: string },
): Promise<User> {
  const { from, to, refusal, notice } = DECISIONS[kind];
  const user = await lockForDecision(tx, adminId, userId);
  if (user.status !== from || !user.role || user.erasedAt) throw new Refusal(refusal);
  await changeStatus(tx, userId, to, to === 'suspended' ? reason : null);
  await recordDecision(tx, { kind, userId, decidedBy: adminId, reason });
  await notify(tx, userId, notice, { reason });
  return viewUser(tx, userId);
}

export async function findUsers(
  { db, now }: Reader,
  query: QueryOf<typeof routes.findUsers>,
): Promise<Page<User>> {
  const { from, take } = pageBounds(query);
  const wanted = query.phone ? eq(users.phone, query.phone) : eq(users.status, 'suspended');
  const rows = await db
    .select({ seq: users.seq, user: users, provider: providers })
    .from(users)
    .leftJoin(providers, eq(providers.userId, users.id))
    .where(and(wanted, isNotNull(users.role), lt(users.seq, from)))
    .orderBy(desc(users.seq))
    .limit(take);
  return toPage(rows, query, ({ user, provider }) => toUser(user, provider, now));
}
