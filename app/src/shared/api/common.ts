import { routes, type User } from '@multiservice/domain';
import type { Dispatch } from '@reduxjs/toolkit';
import { userReceived } from '../session';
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
