import { eq } from 'drizzle-orm';
import { date, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { eraseColumns } from '../../shared/database/classification';
import { dong, moment } from '../../shared/database/columns';
import { ownerId } from '../accounts';

export const dayPasses = pgTable(
  'day_passes',
  {
    id: uuid().primaryKey(),
    providerId: ownerId(),
    /** In Vietnam time. */
    date: date().notNull(),
    feeVnd: dong().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [unique('day_passes_one_a_day').on(table.providerId, table.date)],
);

eraseColumns(dayPasses, {
  holds: 'Day passes, which belong to the ledger',
  lasts: 'For good',
  ties: { owner: ({ id }) => eq(dayPasses.providerId, id) },
  columns: { id: 'keep', providerId: 'keep', date: 'keep', feeVnd: 'keep', createdAt: 'keep' },
});
