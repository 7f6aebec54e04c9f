export { Deletion, DeletionOpener } from './Deletion';
export { Goodbye, useIsErased } from './Goodbye';
export { IS_PUBLIC_PAGE } from './public-address';
export { PublicPage } from './PublicPage';
export { receiptSlice } from './receipt-slice';
