import { eq } from 'drizzle-orm';
import { doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { eraseRows } from '../../shared/database/classification';
import { sequence } from '../../shared/database/columns';
import { ownerId } from '../accounts';

export const places = pgTable(
  'places',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    userId: ownerId(),
    label: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [index().on(table.userId)],
);

eraseRows(places, {
  holds: 'Saved places',
  lasts: 'Until the user removes them',
  ties: { owner: ({ id }) => eq(places.userId, id) },
});
