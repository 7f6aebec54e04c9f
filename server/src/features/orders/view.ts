import {
  PARTIES,
  type Order,
  type OrderItem,
  type Party,
  type VehicleClass,
} from '@multiservice/domain';
import { getTableColumns, sql } from 'drizzle-orm';
import { averageRating } from '../accounts';
import { orders, type OrderRow } from './tables';

interface Carrier {
  name: string;
  plate: string | null;
  vehicleClass: VehicleClass | null;
  ratingSum: number;
  ratingCount: number;
}

/** An order with the names that it shows. They are read each time, so erasure has no copy to miss. */
export interface FullOrder extends OrderRow {
  customerName: string | null;
  merchantName: string | null;
  carrier: Carrier | null;
  items: OrderItem[] | null;
}

/** Selects or returns a `FullOrder` in one query. */
export const fullOrder = {
  ...getTableColumns(orders),
  customerName: sql<string | null>`(select name from users where id = orders.customer_id)`,
  merchantName: sql<
    string | null
  >`(select business_name from providers where user_id = orders.merchant_id)`,
  carrier: sql<Carrier | null>`(
    select json_build_object('name', coalesce(p.business_name, u.name), 'plate', p.plate,
      'vehicleClass', p.vehicle_class, 'ratingSum', p.rating_sum, 'ratingCount', p.rating_count)
    from providers p join users u on u.id = p.user_id where p.user_id = orders.provider_id)`,
  items: sql<OrderItem[] | null>`case when orders.items_total_vnd > 0 then (
    select json_agg(json_build_object('catalogItemId', i.catalog_item_id, 'name', i.name,
      'unitPriceVnd', i.unit_price_vnd, 'qty', i.qty) order by i.seq)
    from order_items i where i.order_id = orders.id) end`,
};

type Sides = Pick<OrderRow, `${Party}Id`>;

export const partyIds = (order: Sides): (string | null)[] =>
  PARTIES.map((party) => order[`${party}Id`]);

/** The sides that a user is on: two for a merchant who delivers, none for a stranger. */
export const sidesOf = (order: Sides, userId: string): Party[] =>
  PARTIES.filter((party) => order[`${party}Id`] === userId);

export function toOrder(full: FullOrder, viewerId: string | null): Order {
  const { seq, requestHash, acceptBy, acceptedAt, customerName, merchantName, carrier, ...order } =
    full;
  return {
    ...order,
    customer: customerName === null ? null : { name: customerName },
    merchant: merchantName === null ? null : { name: merchantName },
    provider: carrier && {
      name: carrier.name,
      plate: carrier.plate,
      vehicleClass: carrier.vehicleClass,
      ratingAvg: averageRating(carrier),
      ratingCount: carrier.ratingCount,
    },
    items: order.items ?? [],
    recipientPhone: viewerId === order.customerId ? order.recipientPhone : null,
    createdAt: order.createdAt.toISOString(),
    updatedAt: order.updatedAt.toISOString(),
    endedAt: order.endedAt?.toISOString() ?? null,
  };
}
