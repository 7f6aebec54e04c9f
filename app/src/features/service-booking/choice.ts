// Which days can be tapped, and what a tap chooses.
import {
  isBookedByDates,
  shiftDate,
  vietnamDate,
  type BookingRequest,
  type Offering,
  type Slot,
} from '@multiservice/domain';
import type { DayMark } from '../../shared/bookings';

export type Choice = Partial<Pick<BookingRequest, 'startDate' | 'endDate' | 'slotId'>>;
export type Bookable = Pick<Offering, 'type'> & { slots: Slot[] };

export const placesLeft = ({ capacity, booked }: Slot): number => capacity - booked;

export function chosenSlots({ slots }: Bookable, { startDate, endDate, slotId }: Choice): Slot[] {
  if (!startDate || !endDate) return slots.filter(({ id }) => id === slotId);
  return slots.filter(
    ({ start }) => vietnamDate(start) >= startDate && vietnamDate(start) < endDate,
  );
}

/** A stay can end on any day up to the first one that is full or not open. */
function endDatesFrom({ slots }: Bookable, { startDate, endDate }: Choice): string[] {
  if (!startDate || endDate) return [];
  const free = new Set(slots.filter(placesLeft).map(({ start }) => vietnamDate(start)));
  const ends: string[] = [];
  for (let date = startDate; free.has(date); ends.push(date)) date = shiftDate(date, 1);
  return ends;
}

export function marksOf(offering: Bookable, choice: Choice): Record<string, DayMark> {
  const byDates = isBookedByDates(offering.type);
  const marks: Record<string, DayMark> = {};
  for (const slot of offering.slots)
    marks[vietnamDate(slot.start)] = { disabled: byDates && !placesLeft(slot) };
  if (byDates) for (const date of endDatesFrom(offering, choice)) marks[date] = {};
  const { startDate, endDate } = choice;
  for (let date = startDate; date && date <= (endDate ?? startDate!); date = shiftDate(date, 1))
    marks[date] = { disabled: marks[date]?.disabled ?? !marks[date], selected: true };
  return marks;
}

export const afterTapOn = (date: string, offering: Bookable, choice: Choice): Choice =>
  isBookedByDates(offering.type) && endDatesFrom(offering, choice).includes(date)
    ? { ...choice, endDate: date }
    : { startDate: date };
