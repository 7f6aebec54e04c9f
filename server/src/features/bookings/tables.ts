import type { BookedType, Booking, BookingState, Point, Unit } from '@multiservice/domain';
import { eq, sql } from 'drizzle-orm';
import {
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { eraseColumns, eraseRows } from '../../shared/database/classification';
import { dong, moment, sequence } from '../../shared/database/columns';
import { ownerId, users } from '../accounts';

export const offerings = pgTable(
  'offerings',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    businessId: ownerId(),
    type: text().$type<BookedType>().notNull(),
    title: text().notNull(),
    priceVnd: dong().notNull(),
    unit: text().$type<Unit>().notNull(),
    description: text().notNull(),
  },
  (table) => [index().on(table.businessId, table.seq)],
);
export type OfferingRow = typeof offerings.$inferSelect;

eraseRows(offerings, {
  holds: 'What service businesses offer',
  lasts: 'Until the business deletes an offering',
  ties: { business: ({ id }) => eq(offerings.businessId, id) },
});

export const slots = pgTable(
  'slots',
  {
    id: uuid().primaryKey(),
    offeringId: uuid()
      .notNull()
      .references(() => offerings.id, { onDelete: 'cascade' }),
    businessId: ownerId(),
    start: moment().notNull(),
    end: moment().notNull(),
    /** The night or day that a hotel's or rental's slot stands for. Null for other services. */
    date: date(),
    capacity: integer().notNull(),
    booked: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.offeringId, table.end),
    index().on(table.businessId),
    unique('slots_one_a_date').on(table.offeringId, table.date),
    check('slots_never_overbooked', sql`${table.booked} between 0 and ${table.capacity}`),
  ],
);
export type SlotRow = typeof slots.$inferSelect;

eraseRows(slots, {
  holds: 'The times and dates at which offerings can be booked',
  lasts: 'Until the business deletes a slot or its offering',
  ties: { business: ({ id }) => eq(slots.businessId, id) },
});

/** It copies the title and price, so that a later change to the offering changes no receipt. */
export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    type: text().$type<BookedType>().notNull(),
    state: text().$type<BookingState>().notNull(),
    customerId: uuid().references(() => users.id),
    businessId: uuid().references(() => users.id),
    offeringId: uuid(),
    /** Every slot in which it holds `qty` places. */
    slotIds: uuid().array(),
    title: text().notNull().default(''),
    priceVnd: dong().notNull(),
    unit: text().$type<Unit>().notNull(),
    units: doublePrecision().notNull(),
    qty: integer().notNull(),
    totalVnd: dong().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    startsAt: moment().notNull(),
    endsAt: moment().notNull(),
    address: jsonb().$type<Point>(),
    note: text().notNull().default(''),
    cancelledBy: text().$type<NonNullable<Booking['cancelledBy']>>(),
    cancelReason: text(),
    /** Tells a repeat of the request from another one under the same id. */
    requestHash: text(),
    /** When a request is declined, or a confirmed booking completed, by itself. */
    dueAt: moment(),
    createdAt: moment().notNull(),
    /** Null exactly while the booking is unfinished. */
    endedAt: moment(),
  },
  (table) => {
    const unfinished = sql`${table.endedAt} is null`;
    return [
      index().on(table.customerId, table.seq),
      index().on(table.businessId, table.seq),
      index('bookings_unfinished_by_business').on(table.businessId, table.seq).where(unfinished),
      index('bookings_earned')
        .on(table.businessId, table.endedAt)
        .where(sql`${table.state} = 'completed'`),
      index('bookings_due')
        .on(table.dueAt)
        .where(sql`${table.dueAt} is not null`),
      check(
        'bookings_end_with_their_state',
        sql`(${unfinished}) = (${table.state} in ('requested', 'confirmed'))`,
      ),
    ];
  },
);
export type BookingRow = typeof bookings.$inferSelect;

const EITHER_SIDE = ['customer', 'business'] as const;

eraseColumns(bookings, {
  holds: 'Bookings of housekeeping, medical care, rentals, hotels and travel',
  lasts: 'For good',
  ties: {
    customer: ({ id }) => eq(bookings.customerId, id),
    business: ({ id }) => eq(bookings.businessId, id),
  },
  download: { skipColumns: ['requestHash'], alsoColumns: ['title'] },
  columns: {
    id: 'keep',
    seq: 'keep',
    type: 'keep',
    state: 'keep',
    customerId: ['customer'],
    businessId: ['business'],
    offeringId: ['business'],
    slotIds: ['business'],
    title: ['business'],
    priceVnd: 'keep',
    unit: 'keep',
    units: 'keep',
    qty: 'keep',
    totalVnd: 'keep',
    startDate: 'keep',
    endDate: 'keep',
    startsAt: 'keep',
    endsAt: 'keep',
    address: ['customer'],
    note: ['customer'],
    cancelledBy: 'keep',
    cancelReason: EITHER_SIDE,
    requestHash: EITHER_SIDE,
    dueAt: 'keep',
    createdAt: 'keep',
    endedAt: 'keep',
  },
});
