import { toHttpCall, type ArgsOf, type Page, type ReplyOf, type Route } from '@multiservice/domain';
import {
  createApi,
  type EndpointBuilder,
  type InfiniteQueryDefinition,
  type MutationDefinition,
  type QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import { serverQuery, type ServerQuery } from './http';

const TAGS = [
  'Me',
  'Wallet',
  'DayPass',
  'Earnings',
  'Places',
  'Destinations',
  'Quote',
  'Order',
  'OrderHistory',
  'Offer',
  'Chat',
  'Merchants',
  'Catalogue',
  'Offerings',
  'Slots',
  'Bookings',
  'ReviewQueue',
  'Users',
  'Deletion',
] as const;
type Tag = (typeof TAGS)[number];

/** A cached answer shows at once and is refreshed behind it. */
export const api = createApi({
  baseQuery: serverQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

type Build = EndpointBuilder<ServerQuery, Tag, 'api'>;
type Optional<Args> = object extends Args ? Args | void : Args;
type Args<R extends Route> = Optional<ArgsOf<R>>;
type Options<Definition, Key extends keyof Definition> = Partial<Pick<Definition, Key>>;
type QueryOption = 'providesTags' | 'keepUnusedDataFor' | 'onQueryStarted' | 'onCacheEntryAdded';

type Read<R extends Route> = QueryDefinition<Args<R>, ServerQuery, Tag, ReplyOf<R>, 'api'>;
type Write<R extends Route> = MutationDefinition<Args<R>, ServerQuery, Tag, ReplyOf<R>, 'api'>;
type Paged<R extends Route> = InfiniteQueryDefinition<
  Args<R>,
  string | null,
  ServerQuery,
  Tag,
  ReplyOf<R>,
  'api'
>;

/** A route as a query. */
export const read = <R extends Route>(
  build: Build,
  route: R,
  options?: Options<Read<R>, QueryOption | 'merge'>,
): Read<R> =>
  build.query<ReplyOf<R>, Args<R>>({
    query: (args: Args<R>) => toHttpCall(route, args as ArgsOf<R>),
    ...options,
  } as never);

/** A route as a mutation. */
export const write = <R extends Route>(
  build: Build,
  route: R,
  options?: Options<Write<R>, 'invalidatesTags' | 'onQueryStarted'>,
): Write<R> =>
  build.mutation<ReplyOf<R>, Args<R>>({
    query: (args: Args<R>) => toHttpCall(route, args as ArgsOf<R>),
    ...options,
  } as never);

export const BY_CURSOR = {
  initialPageParam: null,
  getNextPageParam: (last: Page<unknown>): string | null => last.nextCursor,
};

/** A route that lists by cursor, as an infinite query. */
export const paged = <R extends Route>(
  build: Build,
  route: R,
  options?: Options<Paged<R>, QueryOption>,
): Paged<R> =>
  build.infiniteQuery<ReplyOf<R>, Args<R>, string | null>({
    infiniteQueryOptions: BY_CURSOR,
    query: ({ queryArg, pageParam }: { queryArg: object; pageParam: string | null }) =>
      toHttpCall(route, { ...queryArg, cursor: pageParam ?? undefined } as unknown as ArgsOf<R>),
    ...options,
  } as never);
