import { z } from 'zod';
import { amount, calendarDate, id, instant, requiredText, shownTotal, TEXT_LIMITS } from './fields';
import { pageOf, pageQuery, route } from './route';
import { fold } from './typed-input';
import { MINUTE_MS } from './vietnam-time';
import { PROVIDER_ROLES, ROLES } from './vocabulary';

export const ENTRY_KINDS = ['topup', 'day_pass', 'order_payment', 'payout', 'refund'] as const;
export const ENTRY_STATUSES = ['pending', 'confirmed', 'rejected'] as const;
export const MAX_PENDING_TOPUPS = 3;
/** Providers who are online are warned this long before midnight. */
export const PASS_WARNING_MS = 30 * MINUTE_MS;

export const walletEntry = z.object({
  id,
  userId: id,
  kind: z.enum(ENTRY_KINDS),
  /** Signed: negative leaves the wallet. */
  amountVnd: z.int(),
  status: z.enum(ENTRY_STATUSES),
  /** A top-up's transfer reference, a pass's date, or empty. */
  reference: z.string(),
  orderId: id.nullable(),
  createdAt: instant,
});
export type WalletEntry = z.output<typeof walletEntry>;

/** A reference as a bank prints it, so that `nap 12-a` and `NAP12A` are one transfer. */
export const bankForm = (reference: string): string =>
  fold(reference)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');

const MAX_TRANSFER_NOTE = 25;
const transferReference = requiredText(60).refine(bankForm, 'reference_invalid');

/** Whether a reference fits the note of a VietQR code. */
export const fitsTransferNote = (reference: string): boolean =>
  bankForm(reference).length <= MAX_TRANSFER_NOTE;

export const topUpRequest = z.object({ id, amountVnd: amount, reference: transferReference });

export const bankAccount = z.object({
  bankName: requiredText(TEXT_LIMITS.name),
  accountNumber: z
    .string()
    .overwrite((typed) => typed.replace(/[\s.-]/g, ''))
    .regex(/^[0-9A-Za-z]{4,25}$/, 'account_number_invalid'),
  accountName: requiredText(TEXT_LIMITS.name),
});
export type BankAccount = z.output<typeof bankAccount>;

export const withdrawalRequest = bankAccount.extend({ id, amountVnd: amount });

export const dayPass = z.object({
  id,
  providerId: id,
  date: calendarDate,
  feeVnd: z.int(),
  createdAt: instant,
});
export type DayPass = z.output<typeof dayPass>;

export const passStatus = z.object({
  date: calendarDate,
  feeVnd: z.int(),
  active: z.boolean(),
  /** Until Vietnam's midnight, by the server's clock. */
  endsInMs: z.int(),
});
export type PassStatus = z.output<typeof passStatus>;

export const walletRoutes = {
  wallet: route({
    method: 'GET',
    path: '/wallet',
    summary: 'The balance, and the sum of pending top-ups',
    access: ROLES,
    reply: z.object({ balanceVnd: z.int(), pendingVnd: z.int() }),
  }),
  walletEntries: route({
    method: 'GET',
    path: '/wallet/entries',
    summary: 'The ledger',
    access: ROLES,
    query: pageQuery,
    reply: pageOf(walletEntry),
  }),
  transferDetails: route({
    method: 'GET',
    path: '/wallet/transfer',
    summary: "The operator's bank account, a suggested reference unless one is given, and VietQR",
    access: ROLES,
    query: z.object({ amountVnd: amount.optional(), reference: transferReference.optional() }),
    reply: bankAccount.extend({ reference: z.string(), vietQr: z.string().nullable() }),
  }),
  requestTopUp: route({
    method: 'POST',
    path: '/wallet/topups',
    summary: 'Report a bank transfer for an admin to confirm',
    access: ROLES,
    body: topUpRequest,
    reply: walletEntry,
  }),
  withdraw: route({
    method: 'POST',
    path: '/wallet/withdrawals',
    summary: 'Take money out to a bank account',
    access: ROLES,
    body: withdrawalRequest,
    reply: walletEntry,
  }),
  dayPass: route({
    method: 'GET',
    path: '/day-pass',
    summary: "Today's pass: its date, its fee and whether it is bought",
    access: PROVIDER_ROLES,
    reply: passStatus,
  }),
  buyDayPass: route({
    method: 'POST',
    path: '/day-pass',
    summary: 'Buy the pass whose date and fee were shown',
    access: PROVIDER_ROLES,
    body: z.object({ id, date: calendarDate, feeVnd: shownTotal }),
    reply: dayPass,
  }),
};
