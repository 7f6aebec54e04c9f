import { routes } from '@multiservice/domain';
import type { Server } from '../../shared/server';
import { requireActive } from '../accounts';
import { reviewWith } from '../review-queue';
import { applicationReviewer, saveProfile } from './profile';
import { decideOnAccount, findUsers } from './suspension';

export { reapplying } from './profile';

export function installProfiles(server: Server): void {
  const { http } = server;
  reviewWith('provider', applicationReviewer);
  http.handle(routes.saveProfile, ({ user, body }) =>
    server.transact((tx) => saveProfile(tx, user.id, body)),
  );
  http.handle(routes.findUsers, ({ user, query }) => {
    requireActive(user);
    return findUsers(server, query);
  });
  http.handle(routes.suspendUser, ({ user, params, body }) =>
    server.transact((tx) =>
      decideOnAccount(tx, 'suspension', { adminId: user.id, ...params, ...body }),
    ),
  );
  http.handle(routes.restoreUser, ({ user, params, body }) =>
    server.transact((tx) =>
      decideOnAccount(tx, 'restoration', { adminId: user.id, ...params, ...body }),
    ),
  );
}
