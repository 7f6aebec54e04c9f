import { routes } from '@multiservice/domain';
import { api, paged, read, write } from '../../shared/api';

export const {
  useWalletEntriesInfiniteQuery,
  useTransferDetailsQuery,
  useRequestTopUpMutation,
  useWithdrawMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    walletEntries: paged(build, routes.walletEntries, { providesTags: ['Wallet'] }),
    // A reference counts once, so the next top-up must not start from this one's.
    transferDetails: read(build, routes.transferDetails, { keepUnusedDataFor: 0 }),
    requestTopUp: write(build, routes.requestTopUp, { invalidatesTags: ['Wallet'] }),
    withdraw: write(build, routes.withdraw, { invalidatesTags: ['Wallet', 'Deletion'] }),
  }),
});
