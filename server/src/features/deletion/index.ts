import { HOUR_MS, routes } from '@multiservice/domain';
import type { Server } from '../../shared/server';
import { viewUser } from '../accounts';
import { orderChanged } from '../orders';
import { reviewWith } from '../review-queue';
import { downloadClassified } from './classified';
import { eraseAwaitedRecipient } from './erasure';
import { syncJournal } from './journal';
import { purgeOldContact } from './purge';
import { readReceipt } from './receipts';
import { keepAccount, requestDeletion, standingOf } from './requests';
import { deletionReviewer } from './reviewing';

export { payOutLeftover, readReceipt } from './receipts';
export { replayErasures } from './replay';

export function installDeletion(server: Server): void {
  const { http, sweeps } = server;
  reviewWith('deletion', deletionReviewer);
  orderChanged.on(server, eraseAwaitedRecipient);

  http.handle(routes.deletionStanding, ({ user }) => standingOf(server, user));
  http.handle(routes.requestDeletion, ({ user }) =>
    server.transact((tx) => requestDeletion(tx, user)),
  );
  http.handle(routes.keepAccount, ({ user }) => server.transact((tx) => keepAccount(tx, user.id)));
  http.handle(routes.personalData, async ({ user }) => {
    server.limiter.take('downloadsPerUser', user.id);
    const { id, phone } = await viewUser(server, user.id);
    return downloadClassified(server, { id, phone, parcelIds: [] });
  });
  http.handle(routes.deletionReceipt, ({ body }) => readReceipt(server, body.receiptCode));

  sweeps.every(HOUR_MS, 'purge chats and recipients', () => purgeOldContact(server));
  sweeps.every(HOUR_MS, 'sync the journal of erasures', () => syncJournal(server));
}
