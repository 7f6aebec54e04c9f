import { z } from 'zod';
import { id, instant } from './fields';
import { route } from './route';
import { ROLES, SERVICE_TYPES } from './vocabulary';

/** How long the operator has to decide a deletion request. */
export const DELETION_DUE_DAYS = 20;
/** How long an order's chat and a parcel's recipient outlast the order. */
export const CONTACT_KEPT_DAYS = 30;
export const RECEIPT_CODE_LENGTH = 16;
/** The path of the public page, where anyone can ask without the app. */
export const DELETION_PAGE = '/delete-account';

/** In groups of four, which are easier to copy by hand. */
export const formatReceiptCode = (code: string): string => code.replace(/.{4}(?=.)/g, '$&-');

export const receiptLookup = z.object({
  receiptCode: z
    .string()
    .overwrite((typed) => typed.replace(/[\s\p{Pd}\p{Cf}.]/gu, '').toUpperCase())
    .min(1, 'required')
    .regex(new RegExp(`^[A-Z0-9]{${RECEIPT_CODE_LENGTH}}$`), 'receipt_format'),
});

const blocker = z.object({
  kind: z.enum(['order', 'booking']),
  id,
  type: z.enum(SERVICE_TYPES),
  createdAt: instant,
});
export type DeletionBlocker = z.output<typeof blocker>;

const obstacles = z.object({
  /** Unfinished orders and bookings, on either side. They block the request. */
  blockers: z.array(blocker),
  /** What an admin has yet to decide. The approval waits for these, the request does not. */
  openMatters: z.object({ topups: z.int(), payouts: z.int(), reports: z.int() }),
  balanceVnd: z.int(),
});
export type DeletionObstacles = z.output<typeof obstacles>;

export const openMattersIn = ({ openMatters }: DeletionObstacles): number =>
  openMatters.topups + openMatters.payouts + openMatters.reports;

const standing = obstacles.extend({
  /** Null unless a request is pending. */
  requestedAt: instant.nullable(),
  /** Of the pending request, or of one that is made now. */
  dueAt: instant,
  /** Why the latest request was rejected, until another is made. */
  rejection: z.object({ reason: z.string(), decidedAt: instant }).nullable(),
  lastAdmin: z.boolean(),
});
export type DeletionStanding = z.output<typeof standing>;

export const deletionReview = obstacles.extend({
  dueAt: instant,
  overdue: z.boolean(),
  /** How many rows of each table the erasure will remove or strip. */
  erases: z.record(z.string(), z.int()),
});
export type DeletionReview = z.output<typeof deletionReview>;

const receipt = z.object({
  status: z.enum(['pending', 'erased', 'rejected', 'withdrawn']),
  requestedAt: instant,
  dueAt: instant,
  decidedAt: instant.nullable(),
  /** What an erased account left in its wallet, and the operator has not paid out. */
  leftoverVnd: z.int(),
  paidOutAt: instant.nullable(),
});
export type DeletionReceipt = z.output<typeof receipt>;

const personalData = z.object({
  madeAt: instant,
  tables: z.record(
    z.string(),
    z.object({ holds: z.string(), rows: z.array(z.record(z.string(), z.unknown())) }),
  ),
});
export type PersonalData = z.output<typeof personalData>;

export const deletionRoutes = {
  deletionStanding: route({
    method: 'GET',
    path: '/me/deletion',
    summary: 'The pending deletion request, or what stands in the way of one',
    access: ROLES,
    reply: standing,
  }),
  requestDeletion: route({
    method: 'POST',
    path: '/me/deletion',
    summary: 'Ask to be deleted; asking again while pending replaces the receipt code',
    access: ROLES,
    reply: z.object({ receiptCode: z.string(), dueAt: instant }),
  }),
  keepAccount: route({
    method: 'DELETE',
    path: '/me/deletion',
    summary: 'Take the deletion request back',
    access: ROLES,
  }),
  personalData: route({
    method: 'GET',
    path: '/me/data',
    summary: 'A copy of what is stored about the user, with photos in base64',
    access: ROLES,
    reply: personalData,
  }),
  deletionReceipt: route({
    // A POST keeps the code out of URLs and the logs of proxies.
    method: 'POST',
    path: '/deletion/status',
    summary: 'What became of the deletion request with a receipt code',
    access: 'anyone',
    body: receiptLookup,
    reply: receipt,
  }),
};
