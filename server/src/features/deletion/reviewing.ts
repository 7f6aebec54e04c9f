import { openMattersIn, type ReviewDetails } from '@multiservice/domain';
import { eq } from 'drizzle-orm';
import { Refusal } from '../../shared/refusal';
import type { Reader } from '../../shared/server';
import { users } from '../accounts';
import { notify } from '../notices';
import type { Review, Reviewer } from '../review-queue';
import { countErasable } from './classified';
import { eraseUser, personOf } from './erasure';
import { journalErasure } from './journal';
import { obstaclesOf, refuseIfBlocked } from './obstacles';
import { dueAtOf, restoreStatus } from './requests';

async function describeRequest(reader: Reader, item: Review): Promise<ReviewDetails> {
  const [user] = await reader.db.select().from(users).where(eq(users.id, item.userId));
  const dueAt = dueAtOf(item.createdAt);
  return {
    deletion: {
      ...(await obstaclesOf(reader, item.userId)),
      dueAt: dueAt.toISOString(),
      overdue: dueAt < reader.now,
      erases: await countErasable(reader, await personOf(reader, user!)),
    },
  };
}

export const deletionReviewer: Reviewer = {
  async describe(reader, items) {
    const details = new Map<string, ReviewDetails>();
    for (const item of items) details.set(item.id, await describeRequest(reader, item));
    return details;
  },
  // The admin who approves is active, locked and somebody else, so this is never the last one.
  async approve(tx, item, user) {
    const obstacles = await obstaclesOf(tx, user.id);
    refuseIfBlocked(obstacles.blockers);
    const count = openMattersIn(obstacles);
    if (count) throw new Refusal('deletion_waits', { count, ...obstacles.openMatters });
    await eraseUser(tx, user);
    tx.afterCommit(() => journalErasure(tx.server, item.id));
  },
  async reject(tx, item, user, reason) {
    await restoreStatus(tx, item.id);
    await notify(tx, user.id, 'deletion_rejected', { reason });
  },
};
