import { eq, sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { eraseRows, orderIdsAbout } from '../../shared/database/classification';
import { moment, sequence } from '../../shared/database/columns';
import { ownerId } from '../accounts';
import { orderRef } from '../orders';

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    orderId: orderRef(),
    senderId: ownerId(),
    text: text().notNull(),
    sentAt: moment().notNull(),
  },
  (table) => [index().on(table.orderId, table.seq), index().on(table.senderId)],
);

eraseRows(chatMessages, {
  holds: 'Chat messages',
  lasts: '30 days after the order ends, or until its report is decided',
  ties: {
    author: ({ id }) => eq(chatMessages.senderId, id),
    party: (person) => sql`${chatMessages.orderId} in (${orderIdsAbout(person)})`,
    // A courier who gave an order back is no longer its party, but was in its chat.
    participant: ({ id }) =>
      sql`${chatMessages.orderId} in (select order_id from chat_messages where sender_id = ${id})`,
  },
  download: { skipTies: ['party', 'participant'] },
});
