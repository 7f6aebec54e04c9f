import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';

// No module here knows the whole state: each reads its own part through its slice's selectors.
export type AppDispatch = ThunkDispatch<never, unknown, UnknownAction>;

/** `State` is the part of the store that the thunk reads. */
export type Thunk<Result = void, State = object> = ThunkAction<
  Result,
  State,
  unknown,
  UnknownAction
>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
