import type { BankAccount, WalletEntry } from '@multiservice/domain';
import { eq, sql } from 'drizzle-orm';
import { check, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { eraseColumns } from '../../shared/database/classification';
import { dong, moment, sequence } from '../../shared/database/columns';
import { ownerId } from '../accounts';

/** The sum of a user's confirmed entries, kept beside them so that the database refuses an overdraft. */
export const wallets = pgTable(
  'wallets',
  { userId: ownerId().primaryKey(), balanceVnd: dong().notNull() },
  (table) => [check('wallets_never_negative', sql`${table.balanceVnd} >= 0`)],
);

eraseColumns(wallets, {
  holds: 'Balances',
  lasts: 'For good',
  ties: { owner: ({ id }) => eq(wallets.userId, id) },
  columns: { userId: 'keep', balanceVnd: 'keep' },
});

export const walletEntries = pgTable(
  'wallet_entries',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    userId: ownerId(),
    kind: text().$type<WalletEntry['kind']>().notNull(),
    amountVnd: dong().notNull(),
    status: text().$type<WalletEntry['status']>().notNull(),
    reference: text().notNull().default(''),
    orderId: uuid(),
    /** Where a payout goes. */
    bankAccount: jsonb().$type<BankAccount>(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId, table.seq),
    index('wallet_entries_pending')
      .on(table.userId)
      .where(sql`${table.status} = 'pending'`),
    uniqueIndex('wallet_entries_order_settles_once')
      .on(table.orderId, table.userId, table.kind)
      .where(sql`${table.orderId} is not null`),
  ],
);
export type EntryRow = typeof walletEntries.$inferSelect;

eraseColumns(walletEntries, {
  holds: 'The ledger',
  lasts: 'For good',
  ties: { owner: ({ id }) => eq(walletEntries.userId, id) },
  columns: {
    id: 'keep',
    seq: 'keep',
    userId: 'keep',
    kind: 'keep',
    amountVnd: 'keep',
    status: 'keep',
    reference: ['owner'],
    orderId: ['owner'],
    bankAccount: ['owner'],
    createdAt: 'keep',
  },
});

export const usedReferences = pgTable('used_references', { hash: text().primaryKey() });

eraseColumns(usedReferences, {
  holds: 'A keyed hash of each top-up reference, tied to nobody, so that a transfer counts once',
  lasts: 'For good, unless the top-up is rejected',
  ties: {},
  columns: { hash: 'keep' },
});
