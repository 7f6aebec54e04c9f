import type { NoticeKind } from '@multiservice/domain';
import { eq, sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { eraseRows, orderIdsAbout } from '../../shared/database/classification';
import { dong, moment } from '../../shared/database/columns';
import { ownerId } from '../accounts';

export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey(),
    userId: ownerId(),
    kind: text().$type<NoticeKind>().notNull(),
    orderId: uuid(),
    bookingId: uuid(),
    amountVnd: dong(),
    reason: text(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt), index().on(table.createdAt)],
);

eraseRows(notices, {
  holds: 'Notices that the app has not yet acknowledged',
  lasts: 'Until acknowledged, or 30 days',
  ties: {
    owner: ({ id }) => eq(notices.userId, id),
    // An admin's words on an order may be about any side of it.
    mentioned: (person) =>
      sql`${notices.reason} is not null and ${notices.orderId} in (${orderIdsAbout(person)})`,
  },
  download: { skipTies: ['mentioned'] },
});
