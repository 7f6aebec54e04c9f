import { routes, SECOND_MS, type Booking } from '@multiservice/domain';
import { onePage } from '../../shared/database/paging';
import { onDeadline } from '../../shared/deadline';
import { Refusal } from '../../shared/refusal';
import type { Server, Tx } from '../../shared/server';
import { reapplying } from '../profiles';
import { listOpenOfferings, viewOffering } from './browsing';
import {
  addSlots,
  createOffering,
  deleteOffering,
  deleteSlot,
  editOffering,
  listOwnOfferings,
  resizeSlot,
} from './offerings';
import { cancelBooking, dropBooking, lockBooking, stepBooking } from './progress';
import { listBookings, ownBooking, unfinishedBookings } from './queries';
import { requestBooking } from './requesting';
import { bookings } from './tables';

export { dropBooking, lockBooking, unfinishedBookings };

function handleOfferings(server: Server): void {
  const { http } = server;
  http.handle(routes.offerings, ({ query }) => listOpenOfferings(server, query));
  http.handle(routes.offering, ({ user, params }) =>
    viewOffering(server, user.id, params.offeringId),
  );
  http.handle(routes.ownOfferings, async ({ user }) =>
    onePage(await listOwnOfferings(server, user.id)),
  );
  http.handle(routes.createOffering, ({ user, body }) =>
    server.transact((tx) => createOffering(tx, user.id, body)),
  );
  http.handle(routes.editOffering, ({ user, params, body }) =>
    server.transact((tx) => editOffering(tx, user.id, params.offeringId, body)),
  );
  http.handle(routes.deleteOffering, ({ user, params }) =>
    server.transact((tx) => deleteOffering(tx, user.id, params.offeringId)),
  );
  http.handle(routes.addSlots, ({ user, params, body }) =>
    server.transact((tx) => addSlots(tx, user.id, params.offeringId, body)),
  );
  http.handle(routes.resizeSlot, ({ user, params, body }) =>
    server.transact((tx) => resizeSlot(tx, user.id, params.slotId, body.capacity)),
  );
  http.handle(routes.deleteSlot, ({ user, params }) =>
    server.transact((tx) => deleteSlot(tx, user.id, params.slotId)),
  );
}

export function installBookings(server: Server): void {
  const { http } = server;
  const bookingAfter = (
    userId: string,
    bookingId: string,
    command: (tx: Tx) => Promise<void>,
  ): Promise<Booking> =>
    server.transact(async (tx) => {
      await command(tx);
      return ownBooking(tx, userId, bookingId);
    });
  reapplying.on(server, async (tx, userId) => {
    if ((await unfinishedBookings(tx, userId)).length) throw new Refusal('application_in_use');
  });

  handleOfferings(server);
  http.handle(routes.bookings, ({ user, query }) => listBookings(server, user, query));
  http.handle(routes.booking, ({ user, params }) => ownBooking(server, user.id, params.bookingId));
  http.handle(routes.createBooking, ({ user, body }) =>
    bookingAfter(user.id, body.id, (tx) => requestBooking(tx, user.id, body)),
  );
  http.handle(routes.stepBooking, ({ user, params: { bookingId }, body }) =>
    bookingAfter(user.id, bookingId, (tx) => stepBooking(tx, user.id, bookingId, body.state)),
  );
  http.handle(routes.cancelBooking, ({ user, params: { bookingId }, body }) =>
    bookingAfter(user.id, bookingId, (tx) => cancelBooking(tx, user.id, bookingId, body.reason)),
  );

  onDeadline(server, 'overdue bookings', SECOND_MS, bookings.id, bookings.dueAt, lockBooking);
}
