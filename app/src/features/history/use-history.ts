import {
  BOOKED_TYPES,
  isOneOf,
  ORDER_TYPES,
  type Booking,
  type Order,
  type Page,
  type ServiceType,
} from '@multiservice/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useOrderHistoryInfiniteQuery } from '../../shared/api';
import { useBookingsInfiniteQuery } from '../../shared/bookings';
import { useUser } from '../../shared/session';
import { itemsOf, type ListQuery } from '../../shared/ui';

export type Entry = Order | Booking;

/** Newest first, and only as far back as every list is loaded, so that no later page lands in the middle. */
function interleave(lists: { pages: Page<Entry>[] }[]): Entry[] {
  const horizons = lists.map(
    ({ pages }) => (pages.at(-1)?.nextCursor && pages.at(-1)?.items.at(-1)?.createdAt) || '',
  );
  return lists
    .flatMap((list) => itemsOf(list))
    .filter(({ createdAt }) => horizons.every((horizon) => createdAt >= horizon))
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}

/** Orders and bookings as one paged list. */
export function useHistory(type: ServiceType | null): ListQuery<Entry> {
  const books = useUser().role === 'customer';
  const orderFilter = type ? isOneOf(ORDER_TYPES, type) && { type } : {};
  const bookingFilter = type ? isOneOf(BOOKED_TYPES, type) && { type } : books && {};
  const orders = useOrderHistoryInfiniteQuery(orderFilter || skipToken);
  const bookings = useBookingsInfiniteQuery(bookingFilter || skipToken);
  const queries = [...(orderFilter ? [orders] : []), ...(bookingFilter ? [bookings] : [])];
  const loaded = queries.flatMap<{ pages: Page<Entry>[] }>(({ currentData }) => currentData ?? []);
  const entries = interleave(loaded);
  return {
    currentData: entries.length > 0 || loaded.length === queries.length ? entries : undefined,
    error: queries.find(({ error }) => error)?.error,
    isFetching: queries.some(({ isFetching }) => isFetching),
    hasNextPage: queries.some(({ hasNextPage }) => hasNextPage),
    fetchNextPage: () =>
      queries.forEach((query) => void (query.hasNextPage && query.fetchNextPage())),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
