// Prices and stock for orders. The merchant is locked whenever stock moves, so none is sold twice.
import type { BasketLine, CatalogItem, OrderItem } from '@multiservice/domain';
import { sql } from 'drizzle-orm';
import { arg, statement } from '../../shared/database/prepared';
import { Refusal } from '../../shared/refusal';
import type { Tx } from '../../shared/server';
import type { OrderChange, Shopfront } from '../orders';
import { findMenu } from './browsing';

const addToStock = statement(sql`
  update catalog_items set stock = stock + line.qty
  from unnest(${arg('ids')}::uuid[], ${arg('quantities')}::int[]) line(id, qty)
  where catalog_items.id = line.id and merchant_id = ${arg('merchantId')} and stock is not null`);

async function moveStock(
  tx: Tx,
  merchantId: string | null,
  lines: Pick<OrderItem, 'catalogItemId' | 'qty'>[],
  direction: 1 | -1,
): Promise<void> {
  await addToStock(tx.db, {
    merchantId,
    ids: lines.map((line) => line.catalogItemId),
    quantities: lines.map((line) => line.qty * direction),
  });
}

function priceLine({ catalogItemId, qty }: BasketLine, onSale: CatalogItem[]): OrderItem {
  const item = onSale.find(({ id }) => id === catalogItemId);
  if (!item) throw new Refusal('item_unavailable', { catalogItemId });
  const { name, stock, priceVnd } = item;
  if (stock !== null && stock < qty)
    throw new Refusal(stock ? 'stock_too_low' : 'sold_out', { catalogItemId, name, stock });
  return { catalogItemId, name, unitPriceVnd: priceVnd, qty };
}

export const shopfront: Shopfront = {
  async look(reader, { merchantId, type, items }) {
    const menu = await findMenu(reader, merchantId);
    if (!menu?.merchant.open || !menu.merchant.serviceTypes.includes(type))
      throw new Refusal('shop_closed');
    return {
      pickup: menu.merchant.premises,
      items: items.map((line) => priceLine(line, menu.items)),
    };
  },
  takeStock: (tx, { merchantId, items }) => moveStock(tx, merchantId, items, -1),
};

/** What was not yet prepared can be sold again. */
export async function returnStock(tx: Tx, { before, order }: OrderChange): Promise<void> {
  const wasUnprepared = before?.state === 'placed' || before?.state === 'accepted';
  const fellThrough = order.state === 'cancelled' || order.state === 'no_provider';
  if (order.items && wasUnprepared && fellThrough)
    await moveStock(tx, order.merchantId, order.items, 1);
}
