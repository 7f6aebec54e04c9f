import {
  bankForm,
  fitsTransferNote,
  MAX_PENDING_TOPUPS,
  type BodyOf,
  type QueryOf,
  type ReplyOf,
  type routes,
  type WalletEntry,
} from '@multiservice/domain';
import { eq } from 'drizzle-orm';
import { QRPay } from 'vietnam-qr-pay';
import type { ServerOptions } from '../../shared/options';
import { asRepeat, Refusal } from '../../shared/refusal';
import { readableCode } from '../../shared/secrets';
import type { Tx } from '../../shared/server';
import { lockCaller, requireActive } from '../accounts';
import { notify } from '../notices';
import { openReview, type Reviewer } from '../review-queue';
import { describeEntries, findEntry, settleEntry, toEntry, walletOf } from './ledger';
import { usedReferences, walletEntries } from './tables';

const hashOf = (tx: Tx, reference: string): string =>
  tx.server.installation.keyedHash(`reference ${bankForm(reference)}`);

export function transferDetails(
  { bin, ...account }: ServerOptions['bank'],
  { amountVnd, reference = `NAP${readableCode(8)}` }: QueryOf<typeof routes.transferDetails>,
): ReplyOf<typeof routes.transferDetails> {
  // The library validates nothing, and a long note would corrupt the code.
  const vietQr = fitsTransferNote(reference)
    ? QRPay.initVietQR({
        bankBin: bin,
        bankNumber: account.accountNumber,
        amount: amountVnd?.toString(),
        purpose: bankForm(reference),
      }).build()
    : null;
  return { ...account, reference, vietQr };
}

export async function requestTopUp(
  tx: Tx,
  userId: string,
  request: BodyOf<typeof routes.requestTopUp>,
): Promise<WalletEntry> {
  const user = await lockCaller(tx, userId);
  const sent = { ...request, userId, kind: 'topup' as const };
  const first = await findEntry(tx, request.id);
  if (first) return toEntry(asRepeat(first, sent));
  requireActive(user);
  if ((await walletOf(tx, userId)).pendingCount >= MAX_PENDING_TOPUPS)
    throw new Refusal('too_many_topups', { max: MAX_PENDING_TOPUPS });
  const claimed = await tx.db
    .insert(usedReferences)
    .values({ hash: hashOf(tx, request.reference) })
    .onConflictDoNothing()
    .returning();
  if (!claimed.length) throw Refusal.of('reference', 'reference_used');
  const [entry] = await tx.db
    .insert(walletEntries)
    .values({ ...sent, status: 'pending', createdAt: tx.now })
    .returning();
  await openReview(tx, 'topup', userId, request.id);
  return toEntry(entry!);
}

export const topUpReviewer: Reviewer = {
  describe: (reader, items) =>
    describeEntries(reader, items, ({ amountVnd, reference }) => ({
      topup: { amountVnd, reference },
    })),
  async approve(tx, item) {
    const { amountVnd } = await settleEntry(tx, item.id, 'confirmed');
    await notify(tx, item.userId, 'topup_confirmed', { amountVnd });
  },
  async reject(tx, item, _asker, reason) {
    const { amountVnd, reference } = await settleEntry(tx, item.id, 'rejected');
    await tx.db.delete(usedReferences).where(eq(usedReferences.hash, hashOf(tx, reference)));
    await notify(tx, item.userId, 'topup_rejected', { amountVnd, reason });
  },
};
