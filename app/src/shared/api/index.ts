export { api, paged, read, write } from './api';
export {
  commonApi,
  useDayPassQuery,
  useHealthQuery,
  useMeQuery,
  useSavedPlacesQuery,
  useSaveProfileMutation,
  useSignOut,
  useWalletQuery,
} from './common';
export { errorText, isUnanswered, refusalOf, type ApiError } from './errors';
export {
  applyOrder,
  applyOrderReply,
  forgetOrder,
  useActiveOrdersQuery,
  useOrderHistoryInfiniteQuery,
  useOrderQuery,
  type WithOrders,
} from './orders';
export {
  useMenuQuery,
  useMerchantSearchInfiniteQuery,
  useMerchantsInfiniteQuery,
} from './merchants';
export { SERVER_URL } from './server-url';
