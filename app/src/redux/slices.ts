import { chatOutboxSlice } from '../features/chat';
import { offerSlice, sharingSlice, signalSlice } from '../features/driving';
import { receiptSlice } from '../features/deletion';
import { cartSlice, shopsSeenSlice } from '../features/shopping';
import { api } from '../shared/api';
import { connectionSlice, whereaboutsSlice } from '../shared/device';
import { languageSlice } from '../shared/i18n';
import { orderAttemptSlice } from '../shared/ordering';
import { chatReadSlice } from '../shared/order-actions';
import { sessionSlice } from '../shared/session';

/** What belongs to the phone, and so outlives a sign-out. */
export const DEVICE_SLICES = [
  api,
  connectionSlice,
  languageSlice,
  receiptSlice,
  whereaboutsSlice,
] as const;

/** What belongs to the user, and is wiped when the user changes. */
export const USER_SLICES = [
  sessionSlice,
  offerSlice,
  sharingSlice,
  signalSlice,
  orderAttemptSlice,
  cartSlice,
  shopsSeenSlice,
  chatReadSlice,
  chatOutboxSlice,
  //
] as const;
