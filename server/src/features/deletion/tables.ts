import type { UserStatus } from '@multiservice/domain';
import { eq } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { eraseColumns, eraseRows, isParcelFor } from '../../shared/database/classification';
import { moment } from '../../shared/database/columns';
import { ownerId } from '../accounts';
import { orderRef } from '../orders';

/** Each shares its id with its item in the Review queue, which holds its dates and its outcome. */
export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: uuid().primaryKey(),
    userId: ownerId(),
    receiptHash: text().notNull().unique(),
    /** What taking the request back, or a Reject, restores. */
    previousStatus: text().$type<UserStatus>(),
    previousReason: text(),
    paidOutAt: moment(),
  },
  (table) => [index().on(table.userId)],
);

eraseColumns(deletionRequests, {
  holds: 'Deletion requests, with the hashes of their receipt codes',
  lasts: 'For good',
  ties: { owner: ({ id }) => eq(deletionRequests.userId, id) },
  columns: {
    id: 'keep',
    userId: 'keep',
    receiptHash: 'keep',
    previousStatus: ['owner'],
    previousReason: ['owner'],
    paidOutAt: 'keep',
  },
  download: { skipColumns: ['receiptHash'] },
});

/** The mark is on the order, because nothing made from an erased phone number may stay. */
export const awaitedParcels = pgTable('awaited_parcels', { orderId: orderRef().primaryKey() });

eraseRows(awaitedParcels, {
  holds: 'Parcels that were on their way when their recipient was erased',
  lasts: 'Until the order ends, which erases its recipient',
  ties: { recipient: (person) => isParcelFor(awaitedParcels.orderId, person) },
  download: { skipTies: ['recipient'] },
});
