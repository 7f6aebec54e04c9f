import { randomUUID } from 'node:crypto';
import {
  routes,
  type Page,
  type QueryOf,
  type ReviewDetails,
  type ReviewItem,
  type ReviewKind,
} from '@multiservice/domain';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { Caller } from '../../shared/caller';
import { pageBounds, toPage } from '../../shared/database/paging';
import { orNotFound, Refusal } from '../../shared/refusal';
import type { Reader, Server, Tx } from '../../shared/server';
import {
  callerAmong,
  lockUsers,
  providers,
  requireActive,
  toUser,
  users,
  type UserRow,
} from '../accounts';
import { reviews, type Review } from './tables';

export { reviews, type Review };

/** What one kind of item shows and does. The feature that opens such items supplies it. */
export interface Reviewer {
  /** The details of a page of items, by item id. */
  describe?(reader: Reader, items: Review[]): Promise<Map<string, ReviewDetails>>;
  /** The users, beyond the one who asked, whom the decision locks. */
  alsoLocks?(reader: Reader, item: Review): Promise<(string | null)[]>;
  approve(tx: Tx, item: Review, asker: UserRow): Promise<void>;
  reject(tx: Tx, item: Review, asker: UserRow, reason: string): Promise<void>;
}

const reviewers = new Map<Review['kind'], Reviewer>();

export const reviewWith = (kind: ReviewKind, reviewer: Reviewer): void =>
  void reviewers.set(kind, reviewer);

export async function openReview(
  tx: Tx,
  kind: ReviewKind,
  userId: string,
  id: string = randomUUID(),
): Promise<void> {
  await tx.db.insert(reviews).values({ id, kind, userId, createdAt: tx.now });
}

/** Takes a user's waiting items of a kind out of the queue. */
export async function withdrawReviews(tx: Tx, kind: ReviewKind, userId: string): Promise<void> {
  await tx.db
    .update(reviews)
    .set({ outcome: 'withdrawn', decidedAt: tx.now })
    .where(and(eq(reviews.userId, userId), eq(reviews.kind, kind), isNull(reviews.outcome)));
}

/** Records a decision that an admin made outside the queue. */
export async function recordDecision(
  tx: Tx,
  decision: Pick<Review, 'kind' | 'userId' | 'decidedBy' | 'reason'>,
): Promise<void> {
  await tx.db.insert(reviews).values({
    ...decision,
    id: randomUUID(),
    outcome: 'approved',
    createdAt: tx.now,
    decidedAt: tx.now,
  });
}

/** Locks the admin with the users whom they decide on, and gives the first of those. */
export async function lockForDecision(
  tx: Tx,
  adminId: string,
  userId: string,
  others: (string | null)[] = [],
): Promise<UserRow> {
  if (adminId === userId) throw new Refusal('own_request');
  const locked = await lockUsers(tx, [adminId, userId, ...others]);
  requireActive(callerAmong(locked, adminId));
  return orNotFound(locked.find((user) => user.id === userId));
}

async function decide(tx: Tx, adminId: string, itemId: string, reason?: string): Promise<void> {
  const isItem = eq(reviews.id, itemId);
  const item = orNotFound((await tx.db.select().from(reviews).where(isItem))[0]);
  if (item.outcome) throw new Refusal('already_decided');
  const reviewer = reviewers.get(item.kind)!;
  const asker = await lockForDecision(
    tx,
    adminId,
    item.userId,
    await reviewer.alsoLocks?.(tx, item),
  );
  const decided = await tx.db
    .update(reviews)
    .set({
      outcome: reason ? 'rejected' : 'approved',
      reason,
      decidedBy: adminId,
      decidedAt: tx.now,
    })
    .where(and(isItem, isNull(reviews.outcome)))
    .returning();
  if (!decided.length) throw new Refusal('already_decided');
  await (reason ? reviewer.reject(tx, item, asker, reason) : reviewer.approve(tx, item, asker));
}

async function listQueue(
  reader: Reader,
  admin: Caller,
  query: QueryOf<typeof routes.reviewQueue>,
): Promise<Page<ReviewItem>> {
  requireActive(admin);
  const { db, now } = reader;
  const { from, take } = pageBounds(query, 0);
  const rows = await db
    .select({ seq: reviews.seq, item: reviews, user: users, provider: providers })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.userId))
    .leftJoin(providers, eq(providers.userId, reviews.userId))
    .where(
      and(
        isNull(reviews.outcome),
        gt(reviews.seq, from),
        query.kind && eq(reviews.kind, query.kind),
      ),
    )
    .orderBy(reviews.seq)
    .limit(take);
  const details = new Map<Review['kind'], Map<string, ReviewDetails> | undefined>();
  for (const [kind, reviewer] of reviewers) {
    const items = rows.map(({ item }) => item).filter((item) => item.kind === kind);
    if (items.length) details.set(kind, await reviewer.describe?.(reader, items));
  }
  return toPage(rows, query, ({ item, user, provider }) => ({
    id: item.id,
    kind: item.kind as ReviewKind,
    userId: item.userId,
    user: toUser(user, provider, now),
    createdAt: item.createdAt.toISOString(),
    ageMs: now.getTime() - item.createdAt.getTime(),
    ...details.get(item.kind)?.get(item.id),
  }));
}

export function installReviewQueue(server: Server): void {
  const { http } = server;
  http.handle(routes.reviewQueue, ({ user, query }) => listQueue(server, user, query));
  http.handle(routes.approve, ({ user, params }) =>
    server.transact((tx) => decide(tx, user.id, params.itemId)),
  );
  http.handle(routes.reject, ({ user, params, body }) =>
    server.transact((tx) => decide(tx, user.id, params.itemId, body.reason)),
  );
}
