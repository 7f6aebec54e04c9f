import {
  after,
  bookingTotal,
  DAY_MS,
  daysBetween,
  isBookedByDates,
  unitsIn,
  vietnamDate,
  type BookingRequest,
} from '@multiservice/domain';
import { and, eq, gt, gte, lt } from 'drizzle-orm';
import { orNotFound, Refusal } from '../../shared/refusal';
import { sha256 } from '../../shared/secrets';
import type { Tx } from '../../shared/server';
import { callerAmong, findProvider, isOnline, lockUsers, requireActive } from '../accounts';
import { notify } from '../notices';
import { endOverdue, holdPlaces } from './progress';
import { bookings, offerings, slots, type OfferingRow, type SlotRow } from './tables';

const ANSWER_WITHIN_MS = DAY_MS;

const missing = (field: string): Refusal =>
  new Refusal('invalid_input', undefined, { [field]: 'required' });

async function slotsOfDates(
  tx: Tx,
  { offeringId, startDate, endDate }: BookingRequest,
): Promise<SlotRow[]> {
  if (!endDate) throw missing('endDate');
  if (endDate <= startDate) throw Refusal.of('endDate', 'end_before_start');
  const found = await tx.db
    .select()
    .from(slots)
    .where(
      and(
        eq(slots.offeringId, offeringId),
        gte(slots.date, startDate),
        lt(slots.date, endDate),
        gt(slots.end, tx.now),
      ),
    )
    .orderBy(slots.date);
  if (found.length !== daysBetween(startDate, endDate)) throw new Refusal('dates_not_open');
  return found;
}

async function chosenSlot(
  tx: Tx,
  { offeringId, slotId, startDate }: BookingRequest,
): Promise<SlotRow> {
  if (!slotId) throw missing('slotId');
  const [slot] = await tx.db
    .select()
    .from(slots)
    .where(and(eq(slots.id, slotId), eq(slots.offeringId, offeringId)));
  if (!slot || vietnamDate(slot.start) !== startDate) throw new Refusal('slot_unknown');
  if (slot.start <= tx.now) throw Refusal.of('slotId', 'date_in_past');
  return slot;
}

async function slotsWithRoom(
  tx: Tx,
  { type, businessId }: OfferingRow,
  request: BookingRequest,
): Promise<SlotRow[]> {
  if (request.startDate < vietnamDate(tx.now)) throw Refusal.of('startDate', 'date_in_past');
  // A request that ran out of time gives its places back now, however late the sweep is.
  await endOverdue(tx, eq(bookings.businessId, businessId));
  const wanted = isBookedByDates(type)
    ? await slotsOfDates(tx, request)
    : [await chosenSlot(tx, request)];
  const left = Math.min(...wanted.map(({ capacity, booked }) => capacity - booked));
  if (left < request.qty) throw new Refusal('slot_full', { left });
  return wanted;
}

async function requireOpen(tx: Tx, { businessId, type }: OfferingRow): Promise<void> {
  const business = await findProvider(tx, businessId);
  if (!business || !isOnline(business, tx.now) || !business.serviceTypes.includes(type))
    throw new Refusal('business_closed');
}

export async function requestBooking(
  tx: Tx,
  customerId: string,
  request: BookingRequest,
): Promise<void> {
  const findOffering = async (): Promise<OfferingRow | undefined> =>
    (await tx.db.select().from(offerings).where(eq(offerings.id, request.offeringId)))[0];
  const locked = await lockUsers(tx, [customerId, (await findOffering())?.businessId ?? null]);
  const customer = callerAmong(locked, customerId);
  const requestHash = sha256(JSON.stringify(request));
  const [first] = await tx.db.select().from(bookings).where(eq(bookings.id, request.id));
  if (first?.customerId === customerId && first.requestHash === requestHash) return;
  if (first) throw new Refusal('id_reused');
  requireActive(customer);

  const offering = orNotFound(await findOffering());
  const { type, businessId, title, priceVnd, unit } = offering;
  await requireOpen(tx, offering);
  if (type === 'housekeeping' && !request.address) throw missing('address');
  const held = await slotsWithRoom(tx, offering, request);
  const units = unitsIn(offering, held);
  const totalVnd = bookingTotal(priceVnd, request.qty, units);
  if (totalVnd !== request.totalVnd) throw new Refusal('price_changed', { totalVnd });

  const slotIds = held.map(({ id }) => id);
  const answerBy = after(tx.now, ANSWER_WITHIN_MS);
  const { start: startsAt, end: firstEnd } = held[0]!;
  await holdPlaces(tx, slotIds, request.qty);
  await tx.db.insert(bookings).values({
    ...request,
    endDate: isBookedByDates(type) ? request.endDate : null,
    state: 'requested',
    type,
    customerId,
    businessId,
    slotIds,
    title,
    priceVnd,
    unit,
    units,
    requestHash,
    startsAt,
    endsAt: held.at(-1)!.end,
    dueAt: firstEnd < answerBy ? firstEnd : answerBy,
    createdAt: tx.now,
  });
  await notify(tx, businessId, 'booking_requested', { bookingId: request.id });
}
