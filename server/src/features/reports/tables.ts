import type { Party } from '@multiservice/domain';
import { sql } from 'drizzle-orm';
import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { eraseColumns, orderIdsAbout } from '../../shared/database/classification';
import { orderRef } from '../orders';

/** Each shares its id with its item in the Review queue, which holds who reported and the outcome. */
export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    orderId: orderRef(),
    side: text().$type<Party | 'system'>().notNull(),
    reason: text().notNull().default(''),
  },
  (table) => [unique('reports_one_per_side').on(table.orderId, table.side)],
);

eraseColumns(reports, {
  holds: 'Reports of problems with orders',
  lasts: 'For good',
  ties: {
    author: ({ id }) => sql`${reports.id} in (select id from reviews where user_id = ${id})`,
    party: (person) => sql`${reports.orderId} in (${orderIdsAbout(person)})`,
  },
  columns: { id: 'keep', orderId: 'keep', side: 'keep', reason: ['author', 'party'] },
  // Through its item in the queue, the row would lead from the order back to its author.
  deletes: ['author'],
  download: { skipTies: ['party'] },
});
