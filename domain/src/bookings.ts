import { z } from 'zod';
import {
  amount,
  calendarDate,
  freeText,
  id,
  instant,
  latLngQuery,
  point,
  quantity,
  requiredText,
  shownTotal,
  TEXT_LIMITS,
  wholeNumber,
} from './fields';
import { pageOf, pageQuery, route } from './route';
import { DAY_MS, HOUR_MS, vietnamMoment } from './vietnam-time';
import { BOOKED_TYPES, ROLES, type BookedType } from './vocabulary';

export const UNITS = ['hour', 'visit', 'day', 'night', 'trip'] as const;
export type Unit = (typeof UNITS)[number];
export const BOOKING_STATES = [
  'requested',
  'confirmed',
  'declined',
  'completed',
  'cancelled',
] as const;
export type BookingState = (typeof BOOKING_STATES)[number];

export const MAX_OFFERINGS = 100;
export const MAX_UPCOMING_SLOTS = 1000;
export const MAX_SLOT_CAPACITY = 9999;

/** Hotels and rentals are booked for a range of dates, and the others for one slot. */
export const isBookedByDates = (type: BookedType): boolean =>
  type === 'hotel' || type === 'car_rental';

export const unitsOf = (type: BookedType): readonly Unit[] =>
  isBookedByDates(type) ? ['day', 'night'] : UNITS;

export const daysBetween = (startDate: string, endDate: string): number =>
  (vietnamMoment(endDate).getTime() - vietnamMoment(startDate).getTime()) / DAY_MS;

type Span = Record<'start' | 'end', Date | string>;

/** How many hours, days, nights, visits or trips these slots are charged as. */
export function unitsIn(offered: { type: BookedType; unit: Unit }, slots: Span[]): number {
  const [first] = slots;
  if (!first || isBookedByDates(offered.type)) return slots.length;
  const ms = new Date(first.end).getTime() - new Date(first.start).getTime();
  if (offered.unit === 'hour') return ms / HOUR_MS;
  return offered.unit === 'day' || offered.unit === 'night' ? Math.ceil(ms / DAY_MS) : 1;
}

export const bookingTotal = (priceVnd: number, qty: number, units: number): number =>
  Math.round(priceVnd * qty * units);

export const offering = z.object({
  id,
  businessId: id,
  type: z.enum(BOOKED_TYPES),
  title: z.string(),
  priceVnd: z.int(),
  unit: z.enum(UNITS),
  description: z.string(),
});
export type Offering = z.output<typeof offering>;

export const listedOffering = offering.extend({
  business: z.object({ name: z.string(), premises: point, open: z.boolean() }),
});
export type ListedOffering = z.output<typeof listedOffering>;

export const slot = z.object({
  id,
  offeringId: id,
  start: instant,
  end: instant,
  capacity: z.int(),
  booked: z.int(),
});
export type Slot = z.output<typeof slot>;

/** People, places and text are null or empty once the person they belong to has been erased. */
export const booking = z.object({
  id,
  type: z.enum(BOOKED_TYPES),
  state: z.enum(BOOKING_STATES),
  offeringId: id.nullable(),
  slotId: id.nullable(),
  customerId: id.nullable(),
  businessId: id.nullable(),
  customerName: z.string().nullable(),
  businessName: z.string().nullable(),
  premises: point.nullable(),
  title: z.string(),
  priceVnd: z.int(),
  unit: z.enum(UNITS),
  units: z.number(),
  qty: z.int(),
  totalVnd: z.int(),
  startDate: calendarDate,
  endDate: calendarDate.nullable(),
  startsAt: instant,
  endsAt: instant,
  address: point.nullable(),
  note: z.string(),
  cancellation: z.enum(['free', 'with_reason', 'not_allowed']),
  cancelledBy: z.enum(['customer', 'provider']).nullable(),
  cancelReason: z.string().nullable(),
  createdAt: instant,
  endedAt: instant.nullable(),
});
export type Booking = z.output<typeof booking>;

export const offeringFields = z.object({
  type: z.enum(BOOKED_TYPES),
  title: requiredText(TEXT_LIMITS.name),
  priceVnd: amount,
  unit: z.enum(UNITS),
  description: freeText(TEXT_LIMITS.message).default(''),
});

export const slotCapacity = wholeNumber(1, MAX_SLOT_CAPACITY);

const newSlot = z
  .object({ id, start: instant, end: instant, capacity: slotCapacity })
  .refine(({ start, end }) => !(Date.parse(end) <= Date.parse(start)), {
    path: ['end'],
    error: 'end_before_start',
  });

export const bookingRequest = z.object({
  id,
  offeringId: id,
  slotId: id.nullish(),
  startDate: calendarDate,
  endDate: calendarDate.nullish(),
  qty: quantity,
  totalVnd: shownTotal,
  address: point.nullish(),
  note: freeText(TEXT_LIMITS.note).default(''),
});
export type BookingRequest = z.output<typeof bookingRequest>;

export const bookingRoutes = {
  offerings: route({
    method: 'GET',
    path: '/offerings',
    summary: 'What the businesses that are online offer, nearest business first',
    access: ROLES,
    query: pageQuery.extend({
      ...latLngQuery.partial().shape,
      type: z.enum(BOOKED_TYPES).optional(),
      q: freeText(TEXT_LIMITS.address).optional(),
    }),
    reply: pageOf(listedOffering),
  }),
  ownOfferings: route({
    method: 'GET',
    path: '/me/offerings',
    summary: "The business's own offerings",
    access: ['business'],
    reply: pageOf(offering),
  }),
  offering: route({
    method: 'GET',
    path: '/offerings/:offeringId',
    summary: 'One offering, with the slots that can still be booked or are full',
    access: ROLES,
    reply: listedOffering.extend({ today: calendarDate, slots: z.array(slot) }),
  }),
  createOffering: route({
    method: 'POST',
    path: '/offerings',
    summary: 'Add an offering',
    access: ['business'],
    body: offeringFields.extend({ id }),
    reply: offering,
  }),
  editOffering: route({
    method: 'PUT',
    path: '/offerings/:offeringId',
    summary: 'Change an offering, but not its service; bookings keep their price',
    access: ['business'],
    body: offeringFields.omit({ type: true }),
    reply: offering,
  }),
  deleteOffering: route({
    method: 'DELETE',
    path: '/offerings/:offeringId',
    summary: 'Delete an offering that has no unfinished booking',
    access: ['business'],
  }),
  addSlots: route({
    method: 'POST',
    path: '/offerings/:offeringId/slots',
    summary: 'Add slots, all or none; a hotel or rental has one for each date',
    access: ['business'],
    body: z.object({ slots: z.array(newSlot).min(1).max(MAX_UPCOMING_SLOTS) }),
  }),
  resizeSlot: route({
    method: 'PUT',
    path: '/slots/:slotId',
    summary: "Change a slot's capacity, to no less than what is booked",
    access: ['business'],
    body: z.object({ capacity: slotCapacity }),
  }),
  deleteSlot: route({
    method: 'DELETE',
    path: '/slots/:slotId',
    summary: 'Delete a slot that has no unfinished booking',
    access: ['business'],
  }),
  createBooking: route({
    method: 'POST',
    path: '/bookings',
    summary: 'Request a slot or a range of dates at the total that was shown',
    access: ['customer'],
    body: bookingRequest,
    reply: booking,
  }),
  bookings: route({
    method: 'GET',
    path: '/bookings',
    summary: "The user's bookings, on whichever side",
    access: ['customer', 'business'],
    query: pageQuery.extend({
      type: z.enum(BOOKED_TYPES).optional(),
      only: z.enum(['active']).optional(),
    }),
    reply: pageOf(booking),
  }),
  booking: route({
    method: 'GET',
    path: '/bookings/:bookingId',
    summary: 'One booking',
    access: ['customer', 'business'],
    reply: booking,
  }),
  stepBooking: route({
    method: 'POST',
    path: '/bookings/:bookingId/state',
    summary: 'Confirm or decline a request, or complete a confirmed booking',
    access: ['business'],
    body: z.object({ state: z.enum(['confirmed', 'declined', 'completed']) }),
    reply: booking,
  }),
  cancelBooking: route({
    method: 'POST',
    path: '/bookings/:bookingId/cancel',
    summary: 'Cancel a request, or with a reason a confirmed booking that has not started',
    access: ['customer', 'business'],
    body: z.object({ reason: freeText(TEXT_LIMITS.note).nullish() }),
    reply: booking,
  }),
};
