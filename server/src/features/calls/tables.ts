import type { Callee } from '@multiservice/domain';
import { eq } from 'drizzle-orm';
import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { eraseRows } from '../../shared/database/classification';
import { moment } from '../../shared/database/columns';
import { ownerId } from '../accounts';
import { orderRef } from '../orders';

/** Whom a caller reaches by dialling a pool number. It names a side of an order, never a phone. */
export const callMappings = pgTable(
  'call_mappings',
  {
    callerId: ownerId(),
    poolNumber: text().notNull(),
    orderId: orderRef(),
    callee: text().$type<Callee>().notNull(),
    askedAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.callerId, table.poolNumber] }),
    index().on(table.orderId),
  ],
);

eraseRows(callMappings, {
  holds: 'Which pool number reaches which side of an order',
  lasts: 'Until the order ends',
  ties: { caller: ({ id }) => eq(callMappings.callerId, id) },
});
