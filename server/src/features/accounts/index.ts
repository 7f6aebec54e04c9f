import { MINUTE_MS, routes } from '@multiservice/domain';
import { languageOf } from '../../shared/http/http';
import type { Server } from '../../shared/server';
import { closeRevokedSockets, purgeUnusedSignIns, signOut } from './sessions';
import { purgeOldCodes, sendCode, verifyCode } from './sign-in';
import { viewUser } from './users';

export { addAdmin } from './admins';
export { findVisitor } from './sessions';
export { ownerId, providers, users, type ProviderRow, type UserRow } from './tables';
export * from './users';

export function installAccounts(server: Server): void {
  const { http, sweeps } = server;
  http.handle(routes.requestCode, async ({ body, request }) => {
    const giveBack = http.limitAddress('codesPerAddress', request);
    await sendCode(server, body.phone, languageOf(request)).catch((error: unknown) => {
      giveBack();
      throw error;
    });
  });
  http.handle(routes.verifyCode, ({ body }) => verifyCode(server, body.phone, body.code));
  http.handle(routes.signOut, ({ user }) => server.transact((tx) => signOut(tx, user)));
  http.handle(routes.me, ({ user }) => viewUser(server, user.id));

  sweeps.every(MINUTE_MS, 'purge codes', () => purgeOldCodes(server));
  sweeps.every(MINUTE_MS, 'purge sign-ins', () => purgeUnusedSignIns(server));
  sweeps.every(MINUTE_MS / 2, 'close revoked sockets', () => closeRevokedSockets(server));
}
