import { eq, getTableColumns, sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { eraseRows } from '../../shared/database/classification';
import { dong, sequence } from '../../shared/database/columns';
import { folded } from '../../shared/database/folded';
import { ownerId } from '../accounts';

export const catalogItems = pgTable(
  'catalog_items',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    merchantId: ownerId(),
    name: text().notNull(),
    foldedName: text().generatedAlwaysAs(folded(sql`name`)),
    priceVnd: dong().notNull(),
    /** Null when the merchant does not count it. */
    stock: integer(),
    hidden: boolean().notNull().default(false),
    photoUrl: text(),
    /** Tells a repeat of the request from another one, after sales have changed the stock. */
    requestHash: text().notNull(),
  },
  (table) => [
    index().on(table.merchantId, table.seq),
    check('catalog_items_never_oversold', sql`${table.stock} >= 0`),
  ],
);

const { seq, foldedName, requestHash, ...shown } = getTableColumns(catalogItems);
/** Selects or returns a `CatalogItem`. */
export const shownItem = shown;

eraseRows(catalogItems, {
  holds: "Merchants' catalogues",
  lasts: 'Until the merchant deletes an item',
  ties: { merchant: ({ id }) => eq(catalogItems.merchantId, id) },
  download: { skipColumns: ['foldedName', 'requestHash'] },
});
