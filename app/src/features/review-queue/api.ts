import { routes } from '@multiservice/domain';
import { api, paged, write } from '../../shared/api';

export const {
  useReviewQueueInfiniteQuery,
  useApproveItemMutation,
  useRejectItemMutation,
  useFindUsersInfiniteQuery,
  useSuspendUserMutation,
  useRestoreUserMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    reviewQueue: paged(build, routes.reviewQueue, { providesTags: ['ReviewQueue'] }),
    approveItem: write(build, routes.approve, { invalidatesTags: ['ReviewQueue', 'Users'] }),
    rejectItem: write(build, routes.reject, { invalidatesTags: ['ReviewQueue', 'Users'] }),
    findUsers: paged(build, routes.findUsers, { providesTags: ['Users'] }),
    suspendUser: write(build, routes.suspendUser, { invalidatesTags: ['ReviewQueue', 'Users'] }),
    restoreUser: write(build, routes.restoreUser, { invalidatesTags: ['ReviewQueue', 'Users'] }),
  }),
});
