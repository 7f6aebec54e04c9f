import { MAX_QUANTITY, type CatalogItem, type ShopMenu } from '@multiservice/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { useMenuQuery } from '../../shared/api';
import { cartSlice, type CartShop, type ChosenLine } from './cart-slice';

export interface CartLine extends ChosenLine {
  problem?: 'notSold' | 'soldOut' | 'onlyLeft';
}

interface CurrentCart {
  shop: CartShop | null;
  lines: CartLine[];
  itemsTotalVnd: number;
  closed: boolean;
}

export const mostOf = ({ stock }: CatalogItem): number =>
  Math.min(stock ?? MAX_QUANTITY, MAX_QUANTITY);

function onMenu(line: ChosenLine, menu: ShopMenu): CartLine {
  const item = menu.items.find(({ id }) => id === line.item.id);
  if (!item) return { ...line, problem: 'notSold' };
  if (line.qty <= mostOf(item)) return { ...line, item };
  return { ...line, item, problem: item.stock ? 'onlyLeft' : 'soldOut' };
}

/** The cart at the prices and stock of the shop's latest menu. */
export function useCurrentCart(): CurrentCart {
  const { shop, lines: chosen } = useSelector(cartSlice.selectSlice);
  const menu = useMenuQuery(shop ? { merchantId: shop.merchantId } : skipToken).currentData;
  const lines = menu ? chosen.map((line) => onMenu(line, menu)) : chosen;
  return {
    shop,
    lines,
    itemsTotalVnd: lines.reduce((sum, { item, qty }) => sum + item.priceVnd * qty, 0),
    closed: menu?.merchant.open === false,
  };
}
