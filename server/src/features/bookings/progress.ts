// What becomes of a booking once it is requested.
import { after, DAY_MS, type BodyOf, type routes } from '@multiservice/domain';
import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { orNotFound, Refusal } from '../../shared/refusal';
import type { Tx } from '../../shared/server';
import { lockUsers, requireActive, type UserRow } from '../accounts';
import { notify } from '../notices';
import { cancellationAt, isBookingOf } from './queries';
import { bookings, slots, type BookingRow } from './tables';

const COMPLETES_AFTER_MS = DAY_MS;

type Answer = BodyOf<typeof routes.stepBooking>['state'];
type Change = Partial<BookingRow> & { state: Answer | 'cancelled' };

/** Takes places in slots or, with a negative `qty`, gives them back. */
export async function holdPlaces(tx: Tx, slotIds: string[], qty: number): Promise<void> {
  await tx.db
    .update(slots)
    .set({ booked: sql`${slots.booked} + ${qty}` })
    .where(inArray(slots.id, slotIds));
}

/** Tells both sides, except the one who did it. */
async function changeBooking(
  tx: Tx,
  booking: BookingRow,
  change: Change,
  byUserId?: string,
): Promise<void> {
  const { state } = change;
  const timing =
    state === 'confirmed'
      ? { dueAt: after(booking.endsAt, COMPLETES_AFTER_MS) }
      : { dueAt: null, endedAt: tx.now };
  await tx.db
    .update(bookings)
    .set({ ...timing, ...change })
    .where(eq(bookings.id, booking.id));
  if (state === 'declined' || state === 'cancelled')
    await holdPlaces(tx, booking.slotIds ?? [], -booking.qty);
  for (const userId of [booking.customerId, booking.businessId])
    if (userId !== byUserId)
      await notify(tx, userId, `booking_${state}`, { bookingId: booking.id });
}

/** Applies the deadline of the matching bookings whose time has come. Their business is locked. */
export async function endOverdue(tx: Tx, matching: SQL): Promise<void> {
  const overdue = await tx.db
    .select()
    .from(bookings)
    .where(and(matching, lte(bookings.dueAt, tx.now)));
  for (const booking of overdue)
    await changeBooking(tx, booking, {
      state: booking.state === 'requested' ? 'declined' : 'completed',
      endedAt: booking.dueAt,
    });
}

/** Locks both sides, and gives the booking as it stands once its deadline has been applied. */
export async function lockBooking(
  tx: Tx,
  bookingId: string,
  userId?: string,
): Promise<{ booking: BookingRow; sides: UserRow[] }> {
  const byId = eq(bookings.id, bookingId);
  const find = async (): Promise<BookingRow> =>
    orNotFound(
      (
        await tx.db
          .select()
          .from(bookings)
          .where(and(byId, userId ? isBookingOf(userId) : undefined))
      )[0],
    );
  const { customerId, businessId } = await find();
  const sides = await lockUsers(tx, [customerId, businessId]);
  await endOverdue(tx, byId);
  return { booking: await find(), sides };
}

export async function stepBooking(
  tx: Tx,
  businessId: string,
  bookingId: string,
  state: Answer,
): Promise<void> {
  const { booking, sides } = await lockBooking(tx, bookingId, businessId);
  if (booking.state === state) return;
  if (booking.endedAt) throw new Refusal('booking_ended');
  if (booking.state !== (state === 'completed' ? 'confirmed' : 'requested'))
    throw new Refusal('step_not_next');
  if (state === 'confirmed') requireActive(sides.find(({ id }) => id === businessId)!);
  await changeBooking(tx, booking, { state }, businessId);
}

export async function cancelBooking(
  tx: Tx,
  userId: string,
  bookingId: string,
  reason?: string | null,
): Promise<void> {
  const { booking } = await lockBooking(tx, bookingId, userId);
  if (booking.state === 'cancelled') return;
  if (booking.endedAt) throw new Refusal('booking_ended');
  const cancellation = cancellationAt(tx.now, booking);
  if (cancellation === 'not_allowed') throw new Refusal('booking_started');
  if (cancellation === 'with_reason' && !reason) throw Refusal.of('reason', 'reason_required');
  const cancelledBy = userId === booking.customerId ? 'customer' : 'provider';
  await changeBooking(
    tx,
    booking,
    { state: 'cancelled', cancelledBy, cancelReason: reason || null },
    userId,
  );
}

/** Cancels a booking that neither side can cancel, because one of them is gone. */
export async function dropBooking(tx: Tx, bookingId: string): Promise<void> {
  const { booking } = await lockBooking(tx, bookingId);
  if (!booking.endedAt) await changeBooking(tx, booking, { state: 'cancelled' });
}
