import { eq, sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { eraseColumns, eraseRows } from './database/classification';
import { moment } from './database/columns';

export const installation = pgTable(
  'installation',
  {
    single: boolean().primaryKey().default(true),
    /** Keys the hashes that outlast the values they were made from. */
    hashKey: text().notNull(),
    /** Set once anyone could sign in with the fixed code. */
    holdsDemoData: boolean().notNull().default(false),
  },
  (table) => [check('installation_is_one_row', sql`${table.single}`)],
);

eraseColumns(installation, {
  holds: 'Facts about the database itself',
  lasts: 'For good',
  ties: {},
  columns: { single: 'keep', hashKey: 'keep', holdsDemoData: 'keep' },
});

export const rateCounts = pgTable(
  'rate_counts',
  {
    rule: text().notNull(),
    /** A user's id, or a keyed hash of a network address. */
    subject: text().notNull(),
    endsAt: moment().notNull(),
    max: integer().notNull(),
    remaining: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.subject, table.rule, table.endsAt] }),
    index('rate_counts_spent')
      .on(table.endsAt)
      .where(sql`${table.remaining} <= 0`),
  ],
);

eraseRows(rateCounts, {
  holds: 'Request counts for the rate limits',
  lasts: 'At most an hour',
  ties: { owner: ({ id }) => eq(rateCounts.subject, id) },
});
