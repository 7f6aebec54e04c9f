// Orders arrive by socket, as replies and in lists, in any order. All pass through `applyOrder`.
import {
  isActive,
  MAX_PAGE_SIZE,
  routes,
  toHttpCall,
  type Order,
  type OrderType,
  type Page,
} from '@multiservice/domain';
import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { WithSession } from '../session';
import type { Thunk } from '../store';
import { api, BY_CURSOR } from './api';

type State = WithSession & { api: ReturnType<typeof api.reducer> };

export type { State as WithOrders };

type Dispatcher = { dispatch: ThunkDispatch<State, unknown, UnknownAction> };

const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    order: build.query<Order, { orderId: string }>({
      async queryFn(args, { dispatch }: Dispatcher, _, send) {
        const { data, error } = await send(toHttpCall(routes.order, args));
        return error ? { error } : { data: dispatch(applyOrder(data as Order)) };
      },
      providesTags: (_, __, { orderId }) => [{ type: 'Order', id: orderId }],
    }),
    activeOrders: build.query<Order[], void>({
      async queryFn(_, { dispatch }: Dispatcher, __, send) {
        const before = dispatch(readActive());
        const call = toHttpCall(routes.orders, { only: 'active', limit: MAX_PAGE_SIZE });
        const { data, error } = await send(call);
        if (error) return { error };
        return { data: dispatch(settleActive(before, (data as Page<Order>).items)) };
      },
      providesTags: [{ type: 'Order', id: 'active' }],
    }),
    orderHistory: build.infiniteQuery<Page<Order>, { type?: OrderType }, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      async queryFn({ queryArg, pageParam }, { dispatch }: Dispatcher, _, send) {
        const call = toHttpCall(routes.orders, { ...queryArg, cursor: pageParam ?? undefined });
        const { data, error } = await send(call);
        if (error) return { error };
        const { items, nextCursor } = data as Page<Order>;
        return { data: { items: items.map((order) => dispatch(applyOrder(order))), nextCursor } };
      },
      providesTags: ['OrderHistory'],
    }),
  }),
});

export const { useOrderQuery, useActiveOrdersQuery, useOrderHistoryInfiniteQuery } = ordersApi;

const has = (orders: Order[], { id }: Order): boolean => orders.some((order) => order.id === id);
const newestFirst = (a: Order, b: Order): number => b.createdAt.localeCompare(a.createdAt);

/** A courier who cancels is unassigned, and the order goes on without them. */
const isMyActive = (order: Order, { session }: State): boolean =>
  isActive(order.state) &&
  [order.customerId, order.providerId, order.merchantId].includes(session.user?.id ?? '');

function readActive(): Thunk<Order[], State> {
  return (_, state) => ordersApi.endpoints.activeOrders.select()(state()).data ?? [];
}

/** Joins a fetched list with what the socket brought while it was on its way. */
function settleActive(before: Order[], fetched: Order[]): Thunk<Order[], State> {
  return (dispatch, state) => {
    const missing = dispatch(readActive()).filter((order) => !has(fetched, order));
    const arrived = missing.filter((order) => !has(before, order));
    for (const { id } of missing.filter((order) => has(before, order)))
      dispatch(api.util.invalidateTags([{ type: 'Order', id }, 'Wallet', 'Earnings']));
    return [...arrived, ...fetched.map((order) => dispatch(applyOrder(order)))]
      .filter((order) => isMyActive(order, state()))
      .sort(newestFirst);
  };
}

function putInLists(order: Order): Thunk<void, State> {
  return (dispatch, state) => {
    const mine = isMyActive(order, state()) ? [order] : [];
    dispatch(
      ordersApi.util.updateQueryData('activeOrders', undefined, (active) =>
        [...mine, ...active.filter(({ id }) => id !== order.id)].sort(newestFirst),
      ),
    );
    for (const filter of ordersApi.util.selectCachedArgsForQuery(state(), 'orderHistory'))
      dispatch(
        ordersApi.util.updateQueryData('orderHistory', filter, ({ pages }) => {
          for (const { items } of pages) {
            const index = items.findIndex(({ id }) => id === order.id);
            if (index >= 0) items[index] = order;
          }
        }),
      );
  };
}

/** Puts an order in every cache where it belongs, and returns its newest known version. */
export function applyOrder(order: Order): Thunk<Order, State> {
  return (dispatch, state) => {
    // Another request's 401 can sign the user out between a reply and this.
    if (!state().session.signedIn) return order;
    const arg = { orderId: order.id };
    const known = ordersApi.endpoints.order.select(arg)(state()).data;
    if (known && known.version >= order.version) return known;

    if (known) dispatch(ordersApi.util.updateQueryData('order', arg, () => order));
    else
      dispatch(ordersApi.util.upsertQueryEntries([{ endpointName: 'order', arg, value: order }]));
    dispatch(putInLists(order));

    // Money moves when an order is made, ends or is refunded.
    if (known ? !isActive(order.state) : isActive(order.state))
      dispatch(api.util.invalidateTags(['Wallet', 'Earnings', 'OrderHistory', 'Destinations']));
    return order;
  };
}

/** Takes an abandoned order, which the server has deleted, out of every cache. */
export function forgetOrder(orderId: string): Thunk<void, State> {
  return (dispatch) => {
    const { patchQueryData, updateQueryData, invalidateTags } = ordersApi.util;
    dispatch(patchQueryData('order', { orderId }, [{ op: 'replace', path: [], value: undefined }]));
    dispatch(
      updateQueryData('activeOrders', undefined, (active) =>
        active.filter(({ id }) => id !== orderId),
      ),
    );
    dispatch(invalidateTags(['Wallet', 'OrderHistory', 'Destinations']));
  };
}

/** The `onQueryStarted` of a mutation that replies with an order. */
export async function applyOrderReply(
  _: unknown,
  { dispatch, queryFulfilled }: Dispatcher & { queryFulfilled: Promise<{ data: Order }> },
): Promise<void> {
  const reply = await queryFulfilled.catch(() => null);
  if (reply) dispatch(applyOrder(reply.data));
}
