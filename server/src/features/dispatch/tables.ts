import type { OrderType, VehicleClass } from '@multiservice/domain';
import { eq, sql } from 'drizzle-orm';
import { doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { eraseColumns, eraseRows } from '../../shared/database/classification';
import { moment, sequence } from '../../shared/database/columns';
import { ownerId } from '../accounts';
import { orderRef } from '../orders';

/**
 * One row for each order that needs or has a driver. With no `driverId` it is waiting, with
 * `offerExpiresAt` it is an open offer, and otherwise it is that driver's job. The unique
 * `driverId` is what limits a driver to one offer or job.
 */
export const dispatches = pgTable(
  'dispatches',
  {
    orderId: orderRef().primaryKey(),
    seq: sequence(),
    type: text().$type<OrderType>().notNull(),
    /** Null when any class will do. */
    vehicleClass: text().$type<VehicleClass>(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    driverId: uuid().unique(),
    offerExpiresAt: moment(),
    /** Nobody is asked twice. */
    asked: uuid().array().notNull().default([]),
    /** When to prompt the merchant of an order that has no courier. */
    promptAt: moment(),
  },
  (table) => [
    index('dispatches_waiting')
      .on(table.seq)
      .where(sql`${table.driverId} is null`),
    index('dispatches_offers')
      .on(table.offerExpiresAt)
      .where(sql`${table.offerExpiresAt} is not null`),
    index('dispatches_to_prompt')
      .on(table.promptAt)
      .where(sql`${table.promptAt} is not null`),
  ],
);
export type Dispatch = typeof dispatches.$inferSelect;

// An active order blocks deletion for all its parties, so only a driver who was asked can be here.
eraseColumns(dispatches, {
  holds: 'The search for a driver, the open offer and the job of each active order',
  lasts: 'Until the order ends',
  ties: { asked: ({ id }) => sql`${id} = any(${dispatches.asked})` },
  columns: {
    orderId: 'keep',
    seq: 'keep',
    type: 'keep',
    vehicleClass: 'keep',
    lat: 'keep',
    lng: 'keep',
    driverId: 'keep',
    offerExpiresAt: 'keep',
    asked: ['asked'],
    promptAt: 'keep',
  },
  rewrites: ({ id }) => ({ asked: sql`array_remove(${dispatches.asked}, ${id})` }),
  download: { skipTies: ['asked'] },
});

/** Unlogged, so positions reach neither the write-ahead log nor a replica. */
export const positions = pgTable(
  'positions',
  {
    driverId: ownerId().primaryKey(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** The square of 0.01° that holds it. */
    cell: integer().notNull(),
    heardAt: moment().notNull(),
    /** The phone's own time, compared only with others from the same token. */
    takenAt: doublePrecision(),
    sessionId: text().notNull(),
  },
  (table) => [index().on(table.cell)],
);

eraseRows(positions, {
  holds: "Each working driver's latest position",
  lasts: 'Until the driver is offline with no job',
  ties: { driver: ({ id }) => eq(positions.driverId, id) },
  download: { skipColumns: ['sessionId'] },
});
