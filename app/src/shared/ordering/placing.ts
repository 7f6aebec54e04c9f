// "A timeout creates nothing": an order's id is on disk before it is sent, and stays there until
// the server has either answered or acknowledged that the order is abandoned.
import type { Order, OrderRequest } from '@multiservice/domain';
import { FLUSH } from 'redux-persist';
import { api, applyOrder, forgetOrder, isUnanswered, refusalOf, type WithOrders } from '../api';
import { newId } from '../device';
import type { Thunk } from '../store';
import { orderingApi } from './api';
import { orderAttemptSlice, orderPlaced, type WithAttempt } from './slice';

type WithoutId<Request> = Request extends unknown ? Omit<Request, 'id'> : never;
export type OrderDraft = WithoutId<OrderRequest>;

type Placing<Result> = Thunk<Promise<Result>, WithAttempt & WithOrders>;

const { began, wentUnanswered, settled } = orderAttemptSlice.actions;
const { createOrder, abandonOrder } = orderingApi.endpoints;
const UNTRACKED = { track: false };

const writeToDisk = (): Placing<unknown> => (dispatch) =>
  new Promise((result) => dispatch({ type: FLUSH, result }));

/** A server can fail after it has committed. */
const mayHaveBeenCreated = (error: unknown): boolean =>
  isUnanswered(error) || refusalOf(error)?.code === 'server_error';

const keep =
  (order: Order): Placing<Order> =>
  async (dispatch) => {
    dispatch(settled());
    dispatch(applyOrder(order));
    dispatch(orderPlaced(order));
    // An id left on disk would have the next start abandon an order that the user is waiting for.
    await dispatch(writeToDisk());
    return order;
  };

/** Abandons the unanswered order, if any. Gives it back if somebody has accepted it. */
export const abandonUnanswered = (): Placing<Order | null> => async (dispatch, state) => {
  const orderId = orderAttemptSlice.selectors.idToAbandon(state());
  if (!orderId) return null;
  const { order } = await dispatch(abandonOrder.initiate({ orderId }, UNTRACKED)).unwrap();
  if (state().orderAttempt.id !== orderId) return order;
  if (order) return dispatch(keep(order));
  dispatch(settled());
  dispatch(forgetOrder(orderId));
  return null;
};

/** Null for a second tap while the first is on its way. */
export const sendOrder =
  (draft: OrderDraft): Placing<Order | null> =>
  async (dispatch, state) => {
    if (state().orderAttempt.id) return null;
    const id = newId();
    dispatch(began(id));
    try {
      await dispatch(writeToDisk());
      const order = await dispatch(createOrder.initiate({ ...draft, id }, UNTRACKED)).unwrap();
      return await dispatch(keep(order));
    } catch (error) {
      if (state().orderAttempt.id === id)
        dispatch(mayHaveBeenCreated(error) ? wentUnanswered() : settled());
      if (refusalOf(error)) dispatch(api.util.invalidateTags(['Quote', 'Wallet']));
      throw error;
    }
  };
