import {
  ACTIVE_STATES,
  type Order,
  type OrderState,
  type OrderType,
  type PackageSize,
  type PayMethod,
  type Point,
  type VehicleClass,
} from '@multiservice/domain';
import { eq, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { eraseColumns, eraseRows, isParcelFor } from '../../shared/database/classification';
import { dong, listOf, moment, sequence } from '../../shared/database/columns';
import { ownerId, users } from '../accounts';

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    version: integer().notNull().default(1),
    type: text().$type<OrderType>().notNull(),
    state: text().$type<OrderState>().notNull(),
    customerId: uuid().references(() => users.id),
    providerId: uuid().references(() => users.id),
    merchantId: uuid().references(() => users.id),
    pickup: jsonb().$type<Point>(),
    dropoff: jsonb().$type<Point>(),
    vehicleClass: text().$type<VehicleClass>(),
    distanceKm: doublePrecision().notNull(),
    fareVnd: dong().notNull(),
    itemsTotalVnd: dong().notNull(),
    deliveryFeeVnd: dong().notNull(),
    totalVnd: dong().notNull(),
    refundedVnd: dong().notNull().default(0),
    payMethod: text().$type<PayMethod>().notNull(),
    note: text().notNull().default(''),
    packageSize: text().$type<PackageSize>(),
    weightKg: doublePrecision(),
    recipientName: text(),
    recipientPhone: text(),
    cancelledBy: text().$type<NonNullable<Order['cancelledBy']>>(),
    cancelReason: text(),
    rating: integer(),
    review: text(),
    report: text().$type<NonNullable<Order['report']>>(),
    customerReleased: boolean().notNull().default(false),
    providerReleased: boolean().notNull().default(false),
    courierOverdue: boolean().notNull().default(false),
    /** Tells a repeat of the request from another one under the same id. */
    requestHash: text(),
    /** When it becomes `no_provider`. Null once accepted or ended. */
    acceptBy: moment(),
    acceptedAt: moment(),
    createdAt: moment().notNull(),
    updatedAt: moment().notNull(),
    /** Null exactly while the order is active. */
    endedAt: moment(),
  },
  (table) => {
    const active = sql`${table.endedAt} is null`;
    const carried = sql`${table.providerId} is not null`;
    const completed = sql`${table.state} = 'completed'`;
    const sold = sql`${table.merchantId} is not null`;
    return [
      index().on(table.customerId, table.seq),
      index().on(table.providerId, table.seq).where(carried),
      index().on(table.merchantId, table.seq).where(sold),
      index('orders_active_by_customer').on(table.customerId).where(active),
      index('orders_active_by_provider')
        .on(table.providerId)
        .where(sql`${active} and ${carried}`),
      index('orders_active_by_merchant')
        .on(table.merchantId)
        .where(sql`${active} and ${sold}`),
      index('orders_by_recipient')
        .on(table.recipientPhone)
        .where(sql`${table.recipientPhone} is not null`),
      index('orders_earned_by_provider').on(table.providerId, table.endedAt).where(completed),
      index('orders_earned_by_merchant')
        .on(table.merchantId, table.endedAt)
        .where(sql`${completed} and ${sold}`),
      index('orders_unaccepted')
        .on(table.acceptBy)
        .where(sql`${table.acceptBy} is not null`),
      uniqueIndex('orders_one_ride_per_customer')
        .on(table.customerId)
        .where(
          sql`${active} and ${table.type} in ('ride', 'private_driver') and not ${table.customerReleased}`,
        ),
      check(
        'orders_end_with_their_state',
        sql`(${active}) = (${table.state} in ${listOf(ACTIVE_STATES)})`,
      ),
      check(
        'orders_total_adds_up',
        sql`${table.totalVnd} = ${table.fareVnd} + ${table.itemsTotalVnd} + ${table.deliveryFeeVnd}`,
      ),
    ];
  },
);
export type OrderRow = typeof orders.$inferSelect;

const ANY_SIDE = ['customer', 'provider', 'merchant', 'recipient'] as const;

eraseColumns(orders, {
  holds: 'Rides, deliveries and shop orders',
  lasts: "For good; a parcel's recipient for 30 days after the order ends",
  ties: {
    customer: ({ id }) => eq(orders.customerId, id),
    provider: ({ id }) => eq(orders.providerId, id),
    merchant: ({ id }) => eq(orders.merchantId, id),
    recipient: (person) => isParcelFor(orders.id, person),
  },
  columns: {
    id: 'keep',
    seq: 'keep',
    version: 'keep',
    type: 'keep',
    state: 'keep',
    customerId: ['customer'],
    providerId: ['provider'],
    merchantId: ['merchant'],
    pickup: ['customer', 'merchant'],
    dropoff: ['customer', 'recipient'],
    vehicleClass: 'keep',
    distanceKm: 'keep',
    fareVnd: 'keep',
    itemsTotalVnd: 'keep',
    deliveryFeeVnd: 'keep',
    totalVnd: 'keep',
    refundedVnd: 'keep',
    payMethod: 'keep',
    note: ['customer', 'recipient'],
    packageSize: 'keep',
    weightKg: 'keep',
    recipientName: ['customer', 'recipient'],
    recipientPhone: ['customer', 'recipient'],
    cancelledBy: 'keep',
    cancelReason: ANY_SIDE,
    rating: 'keep',
    review: ANY_SIDE,
    report: 'keep',
    customerReleased: 'keep',
    providerReleased: 'keep',
    courierOverdue: 'keep',
    requestHash: ['customer', 'recipient'],
    acceptBy: 'keep',
    acceptedAt: 'keep',
    createdAt: 'keep',
    updatedAt: 'keep',
    endedAt: 'keep',
  },
  // The other sides' apps replace their copy only with a higher version.
  rewrites: () => ({ version: sql`${orders.version} + 1` }),
  download: { skipTies: ['recipient'], skipColumns: ['requestHash'] },
});

/** A column for the order that a row belongs to. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers it.
export const orderRef = () =>
  uuid()
    .notNull()
    .references(() => orders.id, { onDelete: 'cascade' });

/** A copy of what was bought, so that a later change to the catalogue changes no receipt. */
export const orderItems = pgTable(
  'order_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    orderId: orderRef(),
    catalogItemId: uuid(),
    name: text().notNull().default(''),
    unitPriceVnd: dong().notNull(),
    qty: integer().notNull(),
  },
  (table) => [index().on(table.orderId)],
);

eraseColumns(orderItems, {
  holds: 'The lines of shop orders',
  lasts: 'For good',
  ties: {
    customer: ({ id }) =>
      sql`${orderItems.orderId} in (select id from orders where customer_id = ${id})`,
    merchant: ({ id }) =>
      sql`${orderItems.orderId} in (select id from orders where merchant_id = ${id})`,
  },
  columns: {
    id: 'keep',
    seq: 'keep',
    orderId: 'keep',
    catalogItemId: ['merchant'],
    name: ['merchant'],
    unitPriceVnd: 'keep',
    qty: 'keep',
  },
  download: { alsoColumns: ['name'] },
});

export const abandonedOrders = pgTable(
  'abandoned_orders',
  { customerId: ownerId(), orderId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.customerId, table.orderId] })],
);

eraseRows(abandonedOrders, {
  holds: 'Ids of bookings that timed out, which can never be created',
  lasts: 'As long as the account',
  ties: { customer: ({ id }) => eq(abandonedOrders.customerId, id) },
});
