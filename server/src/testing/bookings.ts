// Shortcuts for offerings and bookings, through the public API.
import {
  bookingTotal,
  isBookedByDates,
  routes,
  shiftDate,
  unitsIn,
  vietnamDate,
  vietnamMoment,
  type ArgsOf,
} from '@multiservice/domain';
import { randomUUID } from 'node:crypto';
import { FIVE_KM_NORTH } from './places';
import type { Person } from './world';

/** Housekeeping at 80,000 VND an hour, with one place from 08:00 to 11:00 on each of the next three days. */
export async function addOffering(
  business: Person,
  changes: Partial<ArgsOf<typeof routes.createOffering>> = {},
  capacity = 1,
) {
  const { id: offeringId, type } = await business.call(routes.createOffering, {
    id: randomUUID(),
    type: 'housekeeping',
    title: 'Dọn nhà',
    priceVnd: 80_000,
    unit: 'hour',
    ...changes,
  });
  const { today } = await business.call(routes.offering, { offeringId });
  const at = (days: number, time: string) =>
    vietnamMoment(shiftDate(today, days), time).toISOString();
  const slots = [1, 2, 3].map((day) => ({
    id: randomUUID(),
    start: at(day, '08:00'),
    end: isBookedByDates(type) ? at(day + 1, '08:00') : at(day, '11:00'),
    capacity,
  }));
  await business.call(routes.addSlots, { offeringId, slots });
  return business.call(routes.offering, { offeringId });
}

/** The request for `count` of an offering's slots, starting with the one at `from`. */
export function requestFor(offering: Awaited<ReturnType<typeof addOffering>>, from = 0, count = 1) {
  const slots = offering.slots.slice(from, from + count);
  const startDate = vietnamDate(slots[0]!.start);
  return {
    id: randomUUID(),
    offeringId: offering.id,
    startDate,
    ...(isBookedByDates(offering.type)
      ? { endDate: shiftDate(startDate, count) }
      : { slotId: slots[0]!.id }),
    qty: 1,
    totalVnd: bookingTotal(offering.priceVnd, 1, unitsIn(offering, slots)),
    address: FIVE_KM_NORTH,
  };
}
