export { Cart } from './Cart';
export { cartSlice } from './cart-slice';
export { Checkout } from './Checkout';
export { Menu } from './Menu';
export { MerchantList } from './MerchantList';
export { shopsSeenSlice } from './use-shops';
