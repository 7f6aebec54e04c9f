import { OFFER_MS } from '@multiservice/domain';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useUiLanguage } from '../../../shared/i18n';
import { useServerEvent } from '../../../shared/realtime';
import { useUser } from '../../../shared/session';
import { useAppDispatch } from '../../../shared/store';
import { useCurrentOfferQuery } from '../api';
import { announceOffer } from './announce';
import { offerClosed, offerMade, offerSlice, type OpenOffer } from './slice';

/** Finds an offer whose event was lost while half of its time is still left. */
const BACKSTOP_MS = OFFER_MS / 2;

/** The offer to answer. Like any query, it is fetched again on reconnecting and in the foreground. */
export function useOpenOffer(online: boolean): OpenOffer | null {
  const dispatch = useAppDispatch();
  const language = useUiLanguage();
  const open = useSelector(offerSlice.selectors.openOffer);
  useCurrentOfferQuery(undefined, {
    skip: useUser().status !== 'active',
    pollingInterval: online ? BACKSTOP_MS : 0,
    selectFromResult: () => ({}),
  });
  useServerEvent('offer:new', (offer) => dispatch(offerMade({ offer, at: Date.now() })));
  useServerEvent('offer:closed', ({ orderId }) => dispatch(offerClosed(orderId)));
  useEffect(() => {
    if (open) void announceOffer(open.offer, language);
  }, [open, language]);
  return open;
}
