import { explainIssue, orderNote, type Point, type Quote } from '@multiservice/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useAddressAt } from '../../shared/address-picker';
import { api, errorText, refusalOf } from '../../shared/api';
import { useWhereabouts } from '../../shared/device';
import { useUiLanguage } from '../../shared/i18n';
import { usePlaceOrder, useQuoteQuery } from '../../shared/ordering';
import { useAppDispatch } from '../../shared/store';
import { cartSlice, type CartShop } from './cart-slice';

/** Refusals that another address mends, and those that another cart does. */
const ABOUT_ADDRESS = ['shop_too_far', 'outside_vietnam'];
const ABOUT_CART = ['item_unavailable', 'sold_out', 'stock_too_low', 'shop_closed'];

export interface CheckoutState {
  /** The chosen address, or else where the phone is. */
  dropoff: Point | undefined;
  price: (Quote['options'][number] & Pick<Quote, 'distanceKm'>) | undefined;
  addressError: string | undefined;
  noteError: string | undefined;
  failure: string | undefined;
  remedy: 'editCart' | 'retry' | undefined;
  placing: boolean;
  requote: () => unknown;
  /** Undefined until the order can be placed. */
  place: (() => Promise<void>) | undefined;
}

export function useCheckout({ merchantId, type }: CartShop): CheckoutState {
  const language = useUiLanguage();
  const dispatch = useAppDispatch();
  const placeOrder = usePlaceOrder();
  const { lines, delivery } = useSelector(cartSlice.selectSlice);
  const { status, position } = useWhereabouts();
  const here = useAddressAt(status === 'found' ? position : null);
  const [placing, setPlacing] = useState(false);
  const [placingError, setPlacingError] = useState<unknown>();

  const dropoff = delivery.dropoff ?? here;
  const items = lines.map(({ item, qty }) => ({ catalogItemId: item.id, qty }));
  const basket = dropoff && { type, merchantId, items, dropoff };
  const { currentData: quote, error: quoteError, refetch } = useQuoteQuery(basket ?? skipToken);
  const option = quoteError ? undefined : quote?.options[0];
  const note = orderNote.safeParse(delivery.note);

  const send = async (draft: Parameters<typeof placeOrder>[0]): Promise<void> => {
    setPlacing(true);
    setPlacingError(undefined);
    await placeOrder(draft).catch((error: unknown) => {
      setPlacingError(error);
      // The lines then show the new prices and stock that the refusal is about.
      if (refusalOf(error)) dispatch(api.util.invalidateTags(['Merchants']));
    });
    setPlacing(false);
  };

  const error = quoteError ?? placingError;
  const code = refusalOf(error)?.code ?? '';
  const cause = error ? errorText(error, language) : undefined;
  const aboutAddress = ABOUT_ADDRESS.includes(code);
  const { payMethod } = delivery;
  return {
    dropoff,
    price: quote && option && { ...option, distanceKm: quote.distanceKm },
    addressError: aboutAddress ? cause : undefined,
    noteError: note.error && explainIssue(note.error.issues[0]!.message, language),
    failure: aboutAddress ? undefined : cause,
    remedy: ABOUT_CART.includes(code) ? 'editCart' : quoteError && 'retry',
    placing,
    requote: refetch,
    place:
      basket && option && note.success
        ? () => send({ ...basket, payMethod, note: note.data, totalVnd: option.totalVnd })
        : undefined,
  };
}
