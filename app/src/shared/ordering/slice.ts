import type { Order } from '@multiservice/domain';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionSlice } from '../session';

/** The one order whose fate is unknown. There is never a second: it waits for this one. */
interface Attempt {
  id: string | null;
  /** The reply may still come. Once it cannot, the order has to be abandoned. */
  waiting: boolean;
}

export interface WithAttempt {
  orderAttempt: Attempt;
}

const NONE: Attempt = { id: null, waiting: false };

export const orderAttemptSlice = createSlice({
  name: 'orderAttempt',
  initialState: NONE,
  reducers: {
    began: (_, { payload: id }: PayloadAction<string>) => ({ id, waiting: true }),
    wentUnanswered: (attempt) => ({ ...attempt, waiting: false }),
    settled: () => NONE,
  },
  // No reply outlives a restart.
  extraReducers: (builder) =>
    builder.addCase(sessionSlice.actions.tokenRestored, ({ id }) => ({ id, waiting: false })),
  selectors: { idToAbandon: ({ id, waiting }) => (waiting ? null : id) },
});

/** The order stands, whether its reply said so or only `abandon` did. A cart empties on this. */
export const orderPlaced = createAction<Order>('orderAttempt/placed');
