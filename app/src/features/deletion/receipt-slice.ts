import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn } from '../../shared/session';

const NO_CODE: { code: string | null } = { code: null };

/**
 * The receipt code of the request that this phone made. It names nobody, and outlives the sign-out
 * only so that the goodbye can show it one last time.
 */
export const receiptSlice = createSlice({
  name: 'deletionReceipt',
  initialState: NO_CODE,
  reducers: {
    receiptReceived: (_, { payload }: PayloadAction<string>) => ({ code: payload }),
    receiptForgotten: () => NO_CODE,
  },
  extraReducers: (builder) => builder.addCase(signedIn, () => NO_CODE),
  selectors: { receiptCode: ({ code }) => code },
});
