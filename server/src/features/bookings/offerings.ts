// A business's own offerings and slots. Its user's lock guards them, also against bookings.
import {
  isBookedByDates,
  MAX_OFFERINGS,
  MAX_UPCOMING_SLOTS,
  unitsOf,
  vietnamDate,
  type BodyOf,
  type Offering,
  type routes,
} from '@multiservice/domain';
import { and, arrayContains, eq, gt, inArray, isNull, type SQL } from 'drizzle-orm';
import { asRepeat, orNotFound, Refusal } from '../../shared/refusal';
import type { Reader, Tx } from '../../shared/server';
import { findProvider, lockCaller, requireActive } from '../accounts';
import { bookings, offerings, slots, type OfferingRow } from './tables';

export const toOffering = ({ seq, ...offering }: OfferingRow): Offering => offering;

async function lockBusiness(tx: Tx, businessId: string): Promise<void> {
  requireActive(await lockCaller(tx, businessId));
}

const isOwnOffering = (businessId: string, offeringId: string): SQL | undefined =>
  and(eq(offerings.id, offeringId), eq(offerings.businessId, businessId));
const isOwnSlot = (businessId: string, slotId: string): SQL | undefined =>
  and(eq(slots.id, slotId), eq(slots.businessId, businessId));

async function lockOffering(tx: Tx, businessId: string, offeringId: string): Promise<OfferingRow> {
  await lockBusiness(tx, businessId);
  return orNotFound(
    (await tx.db.select().from(offerings).where(isOwnOffering(businessId, offeringId)))[0],
  );
}

function requireFittingUnit({ type, unit }: Pick<Offering, 'type' | 'unit'>): void {
  if (!unitsOf(type).includes(unit)) throw Refusal.of('unit', 'unit_not_for_service');
}

async function refuseIfBooked(tx: Tx, businessId: string, holding: SQL): Promise<void> {
  const live = and(eq(bookings.businessId, businessId), isNull(bookings.endedAt), holding);
  if (await tx.db.$count(bookings, live)) throw new Refusal('has_bookings');
}

export async function listOwnOfferings({ db }: Reader, businessId: string): Promise<Offering[]> {
  const rows = await db
    .select()
    .from(offerings)
    .where(eq(offerings.businessId, businessId))
    .orderBy(offerings.seq);
  return rows.map(toOffering);
}

export async function createOffering(
  tx: Tx,
  businessId: string,
  request: BodyOf<typeof routes.createOffering>,
): Promise<Offering> {
  await lockBusiness(tx, businessId);
  const offering = { ...request, businessId };
  const [first] = await tx.db.select().from(offerings).where(eq(offerings.id, request.id));
  if (first) return toOffering(asRepeat(first, offering));
  if (!(await findProvider(tx, businessId))?.serviceTypes.includes(request.type))
    throw Refusal.of('type', 'service_not_approved');
  requireFittingUnit(request);
  if ((await tx.db.$count(offerings, eq(offerings.businessId, businessId))) >= MAX_OFFERINGS)
    throw new Refusal('too_many_offerings', { max: MAX_OFFERINGS });
  await tx.db.insert(offerings).values(offering);
  return offering;
}

export async function editOffering(
  tx: Tx,
  businessId: string,
  offeringId: string,
  changes: BodyOf<typeof routes.editOffering>,
): Promise<Offering> {
  const offering = { ...(await lockOffering(tx, businessId, offeringId)), ...changes };
  requireFittingUnit(offering);
  await tx.db.update(offerings).set(changes).where(eq(offerings.id, offeringId));
  return toOffering(offering);
}

export async function deleteOffering(
  tx: Tx,
  businessId: string,
  offeringId: string,
): Promise<void> {
  await lockBusiness(tx, businessId);
  await refuseIfBooked(tx, businessId, eq(bookings.offeringId, offeringId));
  await tx.db.delete(offerings).where(isOwnOffering(businessId, offeringId));
}

export async function addSlots(
  tx: Tx,
  businessId: string,
  offeringId: string,
  request: BodyOf<typeof routes.addSlots>,
): Promise<void> {
  const { type } = await lockOffering(tx, businessId, offeringId);
  const sent = request.slots.map(({ start, end, ...slot }) => ({
    ...slot,
    offeringId,
    businessId,
    start: new Date(start),
    end: new Date(end),
    date: isBookedByDates(type) ? vietnamDate(start) : null,
  }));
  const ids = sent.map(({ id }) => id);
  if (new Set(ids).size < ids.length) throw new Refusal('id_reused');
  const seen = await tx.db.select().from(slots).where(inArray(slots.id, ids));
  for (const first of seen) asRepeat(first, sent[ids.indexOf(first.id)]!);
  const fresh = sent.filter(({ id }) => !seen.some((first) => first.id === id));
  if (fresh.length === 0) return;

  const today = vietnamDate(tx.now);
  if (
    fresh.some(({ start, end, date }) => (date ? date < today || end <= tx.now : start <= tx.now))
  )
    throw new Refusal('date_in_past');
  const upcoming = await tx.db.$count(
    slots,
    and(eq(slots.offeringId, offeringId), gt(slots.end, tx.now)),
  );
  if (upcoming + fresh.length > MAX_UPCOMING_SLOTS)
    throw new Refusal('too_many_slots', { max: MAX_UPCOMING_SLOTS });
  const added = await tx.db
    .insert(slots)
    .values(fresh)
    .onConflictDoNothing()
    .returning({ id: slots.id });
  if (added.length < fresh.length) throw new Refusal('date_has_slot');
}

export async function resizeSlot(
  tx: Tx,
  businessId: string,
  slotId: string,
  capacity: number,
): Promise<void> {
  await lockBusiness(tx, businessId);
  const [slot] = await tx.db.select().from(slots).where(isOwnSlot(businessId, slotId));
  if (capacity < orNotFound(slot).booked) throw Refusal.of('capacity', 'below_booked');
  await tx.db.update(slots).set({ capacity }).where(eq(slots.id, slotId));
}

export async function deleteSlot(tx: Tx, businessId: string, slotId: string): Promise<void> {
  await lockBusiness(tx, businessId);
  await refuseIfBooked(tx, businessId, arrayContains(bookings.slotIds, [slotId]));
  await tx.db.delete(slots).where(isOwnSlot(businessId, slotId));
}
