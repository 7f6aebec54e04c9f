import type { LatLng, ListedShop, ShopType } from '@multiservice/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useEffect, type ComponentProps } from 'react';
import { useSelector } from 'react-redux';
import { useMerchantSearchInfiniteQuery, useMerchantsInfiniteQuery } from '../../shared/api';
import { useIsOffline, type Whereabouts } from '../../shared/device';
import { useAppDispatch } from '../../shared/store';
import type { List } from '../../shared/ui';

/** Where each list was last fetched from. Offline, only that position's answer is in the cache. */
export const shopsSeenSlice = createSlice({
  name: 'shopsSeen',
  initialState: {} as Partial<Record<ShopType, LatLng | null>>,
  reducers: {
    listed(seen, { payload }: PayloadAction<{ type: ShopType; from: LatLng | null }>) {
      seen[payload.type] = payload.from;
    },
  },
});

/** The open shops near the phone or, until it is located and while offline, where it last was. */
export function useShops(
  type: ShopType,
  q: string,
  { status, position }: Whereabouts,
): ComponentProps<typeof List<ListedShop>>['query'] {
  const dispatch = useAppDispatch();
  const lastFrom = useSelector(shopsSeenSlice.selectSlice)[type] ?? null;
  const here = status === 'found' ? position : null;
  const from = useIsOffline() || status === 'unknown' ? lastFrom : here;
  const list = useMerchantsInfiniteQuery({ type, ...from });
  const search = useMerchantSearchInfiniteQuery({ type, ...from, q }, { skip: !q });
  const answered = list.currentData !== undefined;
  useEffect(() => {
    if (answered) dispatch(shopsSeenSlice.actions.listed({ type, from }));
  }, [answered, type, from, dispatch]);
  return q ? search : list;
}
