import { routes } from '@multiservice/domain';
import { api, applyOrderReply, write } from '../api';

export const {
  useCallNumberMutation,
  useCancelOrderMutation,
  useRateOrderMutation,
  useReportOrderMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    callNumber: write(build, routes.callNumber),
    cancelOrder: write(build, routes.cancelOrder, { onQueryStarted: applyOrderReply }),
    rateOrder: write(build, routes.rateOrder, { onQueryStarted: applyOrderReply }),
    reportOrder: write(build, routes.reportOrder, { onQueryStarted: applyOrderReply }),
  }),
});
