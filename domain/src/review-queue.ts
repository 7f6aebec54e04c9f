import { z } from 'zod';
import { user } from './accounts';
import { deletionReview } from './deletion';
import { id, instant, reason } from './fields';
import { PARTIES } from './order-states';
import { order } from './orders';
import { pageOf, pageQuery, route } from './route';
import { bankAccount } from './wallet';

export const REVIEW_KINDS = ['provider', 'topup', 'deletion', 'payout', 'report'] as const;
export type ReviewKind = (typeof REVIEW_KINDS)[number];

/** What an admin needs to decide. Each item has the one field that is named for its kind. */
const reviewDetails = z.object({
  topup: z.object({ amountVnd: z.int(), reference: z.string() }).optional(),
  deletion: deletionReview.optional(),
  payout: bankAccount.extend({ amountVnd: z.int() }).optional(),
  report: z.object({ by: z.enum([...PARTIES, 'system']), reason: z.string(), order }).optional(),
});
export type ReviewDetails = z.output<typeof reviewDetails>;

export const reviewItem = reviewDetails.extend({
  id,
  kind: z.enum(REVIEW_KINDS),
  userId: id,
  /** Who asks. For a pending provider, `user.provider` is the application. */
  user,
  createdAt: instant,
  /** How long it has waited, by the server's clock. */
  ageMs: z.int(),
});
export type ReviewItem = z.output<typeof reviewItem>;

export const reviewRoutes = {
  reviewQueue: route({
    method: 'GET',
    path: '/admin/queue',
    summary: 'What waits for a decision, oldest first',
    access: ['admin'],
    query: pageQuery.extend({ kind: z.enum(REVIEW_KINDS).optional() }),
    reply: pageOf(reviewItem),
  }),
  approve: route({
    method: 'POST',
    path: '/admin/queue/:itemId/approve',
    summary: 'Approve an item',
    access: ['admin'],
  }),
  reject: route({
    method: 'POST',
    path: '/admin/queue/:itemId/reject',
    summary: 'Reject an item',
    access: ['admin'],
    body: z.object({ reason }),
  }),
};
