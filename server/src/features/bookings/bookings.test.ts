import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, routes } from '@multiservice/domain';
import { expect, test } from 'vitest';
import {
  addOffering,
  outcomeOf,
  outcomesOf,
  requestFor,
  startWorld,
  testOnPostgres,
  times,
} from '../../testing';

const ROOM = { type: 'hotel', title: 'Phòng đôi', unit: 'night', priceVnd: 500_000 } as const;

async function scene(changes = {}) {
  const world = await startWorld();
  const [customer, business] = await Promise.all([
    world.customer(),
    world.onlineProvider('business'),
  ]);
  const offering = await addOffering(business, changes);
  const book = (request = {}) =>
    customer.call(routes.createBooking, { ...requestFor(offering), ...request });
  const booked = async () =>
    (await customer.call(routes.offering, { offeringId: offering.id })).slots.map(
      (slot) => slot.booked,
    );
  return { world, customer, business, offering, book, booked };
}

test('a request holds its place once, and a cancel gives it back once', async () => {
  const { customer, book, booked } = await scene();
  const bookingId = randomUUID();
  expect(await book({ id: bookingId })).toMatchObject({
    state: 'requested',
    totalVnd: 240_000,
    units: 3,
  });
  await book({ id: bookingId });
  expect(await outcomeOf(book({ id: bookingId, note: 'Other' }))).toBe('id_reused');
  expect(await outcomeOf(book())).toBe('slot_full');
  expect(await booked()).toEqual([1, 0, 0]);
  await Promise.all(times(2, () => customer.call(routes.cancelBooking, { bookingId })));
  expect(await booked()).toEqual([0, 0, 0]);
});

test('a refusal names its cause and holds nothing', async () => {
  const { business, book, booked } = await scene(ROOM);
  expect(await outcomeOf(book({ startDate: '2027-02-28' }))).toBe('date_in_past');
  expect(await outcomeOf(book({ endDate: '2027-03-02' }))).toBe('end_before_start');
  expect(await outcomeOf(book({ endDate: '2027-03-06' }))).toBe('dates_not_open');
  await expect(book({ endDate: '2027-03-04' })).rejects.toMatchObject({
    code: 'price_changed',
    details: { totalVnd: 1_000_000 },
  });
  await business.call(routes.setOnline, { online: false });
  expect(await outcomeOf(book())).toBe('business_closed');
  expect(await booked()).toEqual([0, 0, 0]);
});

testOnPostgres('two guests for the last room on overlapping nights give one winner', async () => {
  const { world, customer, offering, booked } = await scene(ROOM);
  const guests = [customer, await world.customer()];
  const calls = guests.map((guest, from) =>
    guest.call(routes.createBooking, requestFor(offering, from, 2)),
  );
  expect(await outcomesOf(calls)).toEqual({ ok: 1, slot_full: 1 });
  expect([
    [1, 1, 0],
    [0, 1, 1],
  ]).toContainEqual(await booked());
});

test('an unanswered request is declined after a day, and a confirmed booking completes a day after its end', async () => {
  const { world, customer, business, offering, book, booked } = await scene();
  const [{ id: bookingId }, ignored] = [await book(), await book(requestFor(offering, 2))];
  const stateOf = async (id) => (await customer.call(routes.booking, { bookingId: id })).state;
  await business.call(routes.stepBooking, { bookingId, state: 'confirmed' });
  expect(await outcomeOf(customer.call(routes.cancelBooking, { bookingId }))).toBe(
    'reason_required',
  );

  await world.advanceClock(DAY_MS);
  expect([await stateOf(bookingId), await stateOf(ignored.id)]).toEqual(['confirmed', 'declined']);
  expect(await booked()).toEqual([0, 0]);
  expect(await outcomeOf(customer.call(routes.cancelBooking, { bookingId, reason: 'Late' }))).toBe(
    'booking_started',
  );

  await world.advanceClock(DAY_MS + HOUR_MS);
  expect(await stateOf(bookingId)).toBe('completed');
  const { days, weeks } = await business.call(routes.earnings);
  expect(days[0]).toMatchObject({ date: '2027-03-03', jobs: 1, cashVnd: 240_000, passFeesVnd: 0 });
  expect(weeks[0]).toMatchObject({ date: '2027-03-01', totalVnd: 240_000, passFeesVnd: 20_000 });
});

test('what is booked cannot be deleted, and a receipt outlives its offering', async () => {
  const { customer, business, offering, book } = await scene();
  const [offeringId, slotId] = [offering.id, offering.slots[0].id];
  await business.call(routes.resizeSlot, { slotId, capacity: 2 });
  const { id: bookingId } = await book({ qty: 2, totalVnd: 480_000 });
  expect(await outcomeOf(business.call(routes.resizeSlot, { slotId, capacity: 1 }))).toBe(
    'below_booked',
  );
  expect(await outcomeOf(business.call(routes.deleteSlot, { slotId }))).toBe('has_bookings');
  expect(await outcomeOf(business.call(routes.deleteOffering, { offeringId }))).toBe(
    'has_bookings',
  );
  expect(await outcomeOf(customer.call(routes.requestDeletion))).toBe('deletion_blocked');
  await business.call(routes.stepBooking, { bookingId, state: 'declined' });
  await business.call(routes.deleteOffering, { offeringId });
  expect(await customer.call(routes.booking, { bookingId })).toMatchObject({
    title: 'Dọn nhà',
    priceVnd: 80_000,
  });
});

test('search finds an offering without accents, while its business is online', async () => {
  const { customer, business } = await scene();
  const found = async (q) =>
    (await customer.call(routes.offerings, { q, lat: 10.8, lng: 106.7 })).items.length;
  expect([await found('don nha'), await found('phong')]).toEqual([1, 0]);
  await business.call(routes.setOnline, { online: false });
  expect(await found('don nha')).toBe(0);
});
