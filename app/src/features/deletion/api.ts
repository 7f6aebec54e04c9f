import { routes, toHttpCall, type PersonalData } from '@multiservice/domain';
import { api, read, write } from '../../shared/api';

/** It holds every photo. */
const DOWNLOAD_TIMEOUT_MS = 120_000;
const AFTER_A_CHANGE = { invalidatesTags: ['Me', 'Deletion', 'Offer', 'ReviewQueue'] } as const;

export const {
  useDeletionStandingQuery,
  useRequestDeletionMutation,
  useKeepAccountMutation,
  usePersonalDataMutation,
  useDeletionReceiptQuery,
  useLazyDeletionReceiptQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    deletionStanding: read(build, routes.deletionStanding, {
      providesTags: ['Deletion', 'Wallet'],
    }),
    requestDeletion: write(build, routes.requestDeletion, AFTER_A_CHANGE),
    keepAccount: write(build, routes.keepAccount, AFTER_A_CHANGE),
    personalData: build.mutation<PersonalData, void>({
      query: () => ({ ...toHttpCall(routes.personalData), timeout: DOWNLOAD_TIMEOUT_MS }),
    }),
    deletionReceipt: read(build, routes.deletionReceipt),
  }),
});
