import { routes } from '@multiservice/domain';
import { api, write } from '../api';
import { userReceived, type WithSession } from '../session';
import type { Thunk } from '../store';

const keepOnline =
  (online: boolean): Thunk<void, WithSession> =>
  (dispatch, state) => {
    const { user } = state().session;
    if (user?.provider) dispatch(userReceived({ ...user, provider: { ...user.provider, online } }));
  };

// A refusal invalidates too: it often means that the card was showing old figures.
export const { useSetOnlineMutation, useBuyDayPassMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    setOnline: write(build, routes.setOnline, {
      invalidatesTags: ['Me', 'Offer', 'DayPass', 'Wallet'],
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        const reply = await queryFulfilled.catch(() => null);
        if (reply) (dispatch as (thunk: unknown) => void)(keepOnline(reply.data.online));
      },
    }),
    buyDayPass: write(build, routes.buyDayPass, { invalidatesTags: ['DayPass', 'Wallet'] }),
  }),
});
