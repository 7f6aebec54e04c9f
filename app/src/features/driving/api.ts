import { routes } from '@multiservice/domain';
import { api, applyOrderReply, read, write } from '../../shared/api';

export const drivingApi = api.injectEndpoints({
  endpoints: (build) => ({
    currentOffer: read(build, routes.currentOffer, { providesTags: ['Offer'] }),
    acceptOffer: write(build, routes.acceptOrder, { onQueryStarted: applyOrderReply }),
    declineOffer: write(build, routes.declineOrder),
    stepJob: write(build, routes.stepOrder, { onQueryStarted: applyOrderReply }),
  }),
});

export const {
  useCurrentOfferQuery,
  useAcceptOfferMutation,
  useDeclineOfferMutation,
  useStepJobMutation,
} = drivingApi;
