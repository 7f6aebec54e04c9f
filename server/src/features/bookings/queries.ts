import type { Booking, Page, Point, QueryOf, routes } from '@multiservice/domain';
import { and, desc, eq, getTableColumns, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../../shared/caller';
import { pageBounds, toPage } from '../../shared/database/paging';
import { orNotFound } from '../../shared/refusal';
import type { Reader } from '../../shared/server';
import { bookings, type BookingRow } from './tables';

type FullBooking = BookingRow & Pick<Booking, 'customerName' | 'businessName' | 'premises'>;

// Names are read each time, so erasure has no copy to miss.
const fullBooking = {
  ...getTableColumns(bookings),
  customerName: sql<string | null>`(select name from users where id = bookings.customer_id)`,
  businessName: sql<
    string | null
  >`(select business_name from providers where user_id = bookings.business_id)`,
  premises: sql<Point | null>`(select premises from providers where user_id = bookings.business_id)`,
};

export function cancellationAt(
  now: Date,
  { state, startsAt }: BookingRow,
): Booking['cancellation'] {
  if (state === 'requested') return 'free';
  return state === 'confirmed' && now < startsAt ? 'with_reason' : 'not_allowed';
}

function toBooking(full: FullBooking, now: Date): Booking {
  const { seq, slotIds, requestHash, dueAt, ...booking } = full;
  return {
    ...booking,
    slotId: booking.endDate ? null : (slotIds?.[0] ?? null),
    cancellation: cancellationAt(now, full),
    startsAt: booking.startsAt.toISOString(),
    endsAt: booking.endsAt.toISOString(),
    createdAt: booking.createdAt.toISOString(),
    endedAt: booking.endedAt?.toISOString() ?? null,
  };
}

export const isBookingOf = (userId: string): SQL =>
  or(eq(bookings.customerId, userId), eq(bookings.businessId, userId))!;

/** To a stranger, a booking does not exist. */
export async function ownBooking(
  { db, now }: Reader,
  userId: string,
  bookingId: string,
): Promise<Booking> {
  const [found] = await db
    .select(fullBooking)
    .from(bookings)
    .where(and(eq(bookings.id, bookingId), isBookingOf(userId)));
  return toBooking(orNotFound(found), now);
}

export async function listBookings(
  { db, now }: Reader,
  user: Caller,
  query: QueryOf<typeof routes.bookings>,
): Promise<Page<Booking>> {
  const { from, take } = pageBounds(query);
  const rows = await db
    .select(fullBooking)
    .from(bookings)
    .where(
      and(
        eq(user.role === 'business' ? bookings.businessId : bookings.customerId, user.id),
        lt(bookings.seq, from),
        query.type && eq(bookings.type, query.type),
        query.only && isNull(bookings.endedAt),
      ),
    )
    .orderBy(desc(bookings.seq))
    .limit(take);
  return toPage(rows, query, (row) => toBooking(row, now));
}

/** The user's requested and confirmed bookings, on either side. */
export const unfinishedBookings = ({ db }: Reader, userId: string): Promise<BookingRow[]> =>
  db
    .select()
    .from(bookings)
    .where(and(isBookingOf(userId), isNull(bookings.endedAt)))
    .orderBy(bookings.seq);
