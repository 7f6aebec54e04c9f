import { eq, sql } from 'drizzle-orm';
import { customType, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { eraseRows } from '../../shared/database/classification';
import { moment } from '../../shared/database/columns';
import { ownerId } from '../accounts';

const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value),
});

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerId(),
    /** Null until something shows it. Only a catalogue photo is visible to other users. */
    use: text().$type<'document' | 'catalog'>(),
    jpeg: bytes().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index('photos_unused')
      .on(table.createdAt)
      .where(sql`${table.use} is null`),
  ],
);

eraseRows(photos, {
  holds: 'Document and catalogue photos, without their metadata',
  lasts: 'Until replaced; one day if never used',
  ties: { owner: ({ id }) => eq(photos.userId, id) },
});
