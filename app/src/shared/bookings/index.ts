export { useBookingsInfiniteQuery, useOfferingQuery, useOpenOfferingsInfiniteQuery } from './api';
export { BookingActions } from './BookingActions';
export { BookingBadge, BookingRow } from './BookingRow';
export { DayPicker } from './DayPicker';
export { useBookingLabels } from './labels';
export type { DayMark } from './MonthGrid';
export { useBookingWords } from './strings';
