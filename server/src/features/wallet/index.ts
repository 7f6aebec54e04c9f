import { routes } from '@multiservice/domain';
import type { Server } from '../../shared/server';
import { reviewWith } from '../review-queue';
import { listEntries, walletOf } from './ledger';
import { requestTopUp, topUpReviewer, transferDetails } from './top-ups';
import { withdraw, withdrawalReviewer } from './withdrawals';

export { credit, debit, settleEntry, unlinkOrder, walletOf } from './ledger';

export function installWallet(server: Server): void {
  const { http } = server;
  reviewWith('topup', topUpReviewer);
  reviewWith('payout', withdrawalReviewer);
  http.handle(routes.wallet, async ({ user }) => {
    const { balanceVnd, pendingVnd } = await walletOf(server, user.id);
    return { balanceVnd, pendingVnd };
  });
  http.handle(routes.walletEntries, ({ user, query }) => listEntries(server, user.id, query));
  http.handle(routes.transferDetails, async ({ query }) =>
    transferDetails(server.options.bank, query),
  );
  http.handle(routes.requestTopUp, ({ user, body }) =>
    server.transact((tx) => requestTopUp(tx, user.id, body)),
  );
  http.handle(routes.withdraw, ({ user, body }) =>
    server.transact((tx) => withdraw(tx, user.id, body)),
  );
}
