import { routes, type User } from '@multiservice/domain';
import type { Dispatch } from '@reduxjs/toolkit';
import { signedOut, userReceived } from '../session';
import { useAppDispatch } from '../store';
import { api, read, write } from './api';

async function keepUser(
  _: unknown,
  { dispatch, queryFulfilled }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: User }> },
): Promise<void> {
  const reply = await queryFulfilled.catch(() => null);
  if (reply) dispatch(userReceived(reply.data));
}

export const commonApi = api.injectEndpoints({
  endpoints: (build) => ({
    health: read(build, routes.health),
    me: read(build, routes.me, { providesTags: ['Me'], onQueryStarted: keepUser }),
    saveProfile: write(build, routes.saveProfile, {
      invalidatesTags: ['Me', 'DayPass'],
      onQueryStarted: keepUser,
    }),
    signOut: write(build, routes.signOut),
    wallet: read(build, routes.wallet, { providesTags: ['Wallet'] }),
    dayPass: read(build, routes.dayPass, { providesTags: ['DayPass'] }),
    savedPlaces: read(build, routes.savedPlaces, { providesTags: ['Places'] }),
  }),
});

export const {
  useHealthQuery,
  useMeQuery,
  useSaveProfileMutation,
  useWalletQuery,
  useDayPassQuery,
  useSavedPlacesQuery,
} = commonApi;

/** Revokes the token if the server can be reached, and wipes this phone either way. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const [revoke] = commonApi.useSignOutMutation();
  return async () => {
    await revoke();
    dispatch(signedOut({ erased: false }));
  };
}
