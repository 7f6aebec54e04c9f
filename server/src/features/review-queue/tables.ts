import type { ReviewKind } from '@multiservice/domain';
import { eq, sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { eraseColumns, orderIdsAbout } from '../../shared/database/classification';
import { moment, sequence } from '../../shared/database/columns';
import { ownerId, users } from '../accounts';

export type Outcome = 'approved' | 'rejected' | 'withdrawn';

export const reviews = pgTable(
  'reviews',
  {
    /** The id of the top-up, withdrawal or report that is to be decided. */
    id: uuid().primaryKey(),
    seq: sequence(),
    kind: text().$type<ReviewKind | 'suspension' | 'restoration'>().notNull(),
    userId: ownerId(),
    createdAt: moment().notNull(),
    /** Null while it waits in the queue. */
    outcome: text().$type<Outcome>(),
    decidedBy: uuid().references(() => users.id),
    decidedAt: moment(),
    reason: text(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.decidedBy),
    index('reviews_waiting')
      .on(table.seq)
      .where(sql`${table.outcome} is null`),
    uniqueIndex('reviews_one_open_per_account')
      .on(table.userId, table.kind)
      .where(sql`${table.outcome} is null and ${table.kind} in ('provider', 'deletion')`),
  ],
);
export type Review = typeof reviews.$inferSelect;

eraseColumns(reviews, {
  holds: "The Review queue, and the record of admins' decisions",
  lasts: 'For good',
  ties: {
    subject: ({ id }) => eq(reviews.userId, id),
    admin: ({ id }) => eq(reviews.decidedBy, id),
    mentioned: (person) =>
      sql`${reviews.id} in (select id from reports where order_id in (${orderIdsAbout(person)}))`,
  },
  columns: {
    id: 'keep',
    seq: 'keep',
    kind: 'keep',
    userId: 'keep',
    createdAt: 'keep',
    outcome: 'keep',
    decidedBy: 'keep',
    decidedAt: 'keep',
    reason: ['subject', 'admin', 'mentioned'],
  },
  download: { skipTies: ['admin', 'mentioned'] },
});
