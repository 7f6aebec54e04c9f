import type { DeletionBlocker, DeletionObstacles } from '@multiservice/domain';
import { and, eq, isNull, ne, or, type SQL } from 'drizzle-orm';
import { Refusal } from '../../shared/refusal';
import type { Reader } from '../../shared/server';
import { users, type UserRow } from '../accounts';
import { unfinishedBookings } from '../bookings';
import { orders } from '../orders';
import { reviews } from '../review-queue';
import { walletOf } from '../wallet';

export const isOrderOf = (userId: string): SQL =>
  or(eq(orders.customerId, userId), eq(orders.providerId, userId), eq(orders.merchantId, userId))!;

export async function blockersOf(reader: Reader, userId: string): Promise<DeletionBlocker[]> {
  const active = await reader.db
    .select({ id: orders.id, type: orders.type, createdAt: orders.createdAt })
    .from(orders)
    .where(and(isOrderOf(userId), isNull(orders.endedAt)))
    .orderBy(orders.seq);
  const blockers = (
    kind: DeletionBlocker['kind'],
    rows: (Pick<DeletionBlocker, 'id' | 'type'> & { createdAt: Date })[],
  ): DeletionBlocker[] =>
    rows.map(({ id, type, createdAt }) => ({ kind, id, type, createdAt: createdAt.toISOString() }));
  return [
    ...blockers('order', active),
    ...blockers('booking', await unfinishedBookings(reader, userId)),
  ];
}

export function refuseIfBlocked(blockers: DeletionBlocker[]): void {
  if (blockers.length) throw new Refusal('deletion_blocked', { count: blockers.length, blockers });
}

export async function obstaclesOf(reader: Reader, userId: string): Promise<DeletionObstacles> {
  const { db } = reader;
  const { balanceVnd, pendingCount } = await walletOf(reader, userId);
  const payouts = await db.$count(
    reviews,
    and(eq(reviews.userId, userId), eq(reviews.kind, 'payout'), isNull(reviews.outcome)),
  );
  // Whoever made it, a report may still move this user's money.
  const reports = await db.$count(orders, and(isOrderOf(userId), eq(orders.report, 'open')));
  return {
    blockers: await blockersOf(reader, userId),
    openMatters: { topups: pendingCount, payouts, reports },
    balanceVnd,
  };
}

export const isActiveAdmin = and(eq(users.role, 'admin'), eq(users.status, 'active'));

export const isLastAdmin = async (
  { db }: Reader,
  { id, role }: Pick<UserRow, 'id' | 'role'>,
): Promise<boolean> =>
  role === 'admin' && !(await db.$count(users, and(isActiveAdmin, ne(users.id, id))));
