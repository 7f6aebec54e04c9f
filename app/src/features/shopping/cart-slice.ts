import type { CatalogItem, PayMethod, Point, ShopType } from '@multiservice/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { orderPlaced } from '../../shared/ordering';

export interface CartShop {
  merchantId: string;
  name: string;
  type: ShopType;
}

/** The item is as it was when chosen, so that the cart can still name one that is withdrawn. */
export interface ChosenLine {
  item: CatalogItem;
  qty: number;
}

/** Checkout's form. It lives here so that going back to change the cart loses none of it. */
interface Delivery {
  dropoff: Point | null;
  note: string;
  payMethod: PayMethod;
}

interface CartState {
  /** Null exactly while there are no lines. */
  shop: CartShop | null;
  lines: ChosenLine[];
  delivery: Delivery;
}

const EMPTY: CartState = {
  shop: null,
  lines: [],
  delivery: { dropoff: null, note: '', payMethod: 'cash' },
};

export const cartSlice = createSlice({
  name: 'cart',
  initialState: EMPTY,
  reducers: {
    /** Zero removes the line. An item of another merchant starts a new cart. */
    quantityChosen(cart, { payload }: PayloadAction<ChosenLine & { shop: CartShop }>) {
      const { shop, ...chosen } = payload;
      if (cart.shop?.merchantId !== shop.merchantId) cart.lines = [];
      const index = cart.lines.findIndex(({ item }) => item.id === chosen.item.id);
      cart.lines[index < 0 ? cart.lines.length : index] = chosen;
      cart.lines = cart.lines.filter(({ qty }) => qty > 0);
      cart.shop = cart.lines.length ? shop : null;
    },
    deliveryChanged(cart, { payload }: PayloadAction<Partial<Delivery>>) {
      Object.assign(cart.delivery, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(orderPlaced, (cart, { payload: order }) =>
      order.merchantId === cart.shop?.merchantId ? EMPTY : cart,
    ),
});

export const { quantityChosen, deliveryChanged } = cartSlice.actions;
