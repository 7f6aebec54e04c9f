import type { Offer } from '@multiservice/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { drivingApi } from '../api';

export interface OpenOffer {
  offer: Offer;
  /** On this phone's clock, whatever that reads: only the time until it is ever used. */
  endsAt: number;
}

interface Offers {
  open: OpenOffer | null;
  /** When the latest request began, unless an event has since made its answer old news. */
  askedAt: number | null;
  /** Nobody is asked twice for one order, so a late or doubled event for these is dropped. */
  closed: string[];
}

const CLOSED_KEPT = 20;
const { matchPending, matchFulfilled } = drivingApi.endpoints.currentOffer;

const timed = (offer: Offer, from: number): OpenOffer => ({
  offer,
  endsAt: from + offer.expiresInMs,
});

export const offerSlice = createSlice({
  name: 'offer',
  initialState: { open: null, askedAt: null, closed: [] } as Offers,
  reducers: {
    offerMade(offers, { payload: { offer, at } }: PayloadAction<{ offer: Offer; at: number }>) {
      if (offers.closed.includes(offer.orderId) || offers.open?.offer.orderId === offer.orderId)
        return;
      offers.open = timed(offer, at);
      offers.askedAt = null;
    },
    offerClosed(offers, { payload: orderId }: PayloadAction<string>) {
      offers.closed = [orderId, ...offers.closed].slice(0, CLOSED_KEPT);
      if (offers.open?.offer.orderId === orderId) offers.open = null;
    },
    /** Not closed: if the phone's clock has jumped, the server's next answer brings it back. */
    offerRanOut(offers) {
      offers.open = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(matchPending, (offers, { meta }) => {
        offers.askedAt = meta.startedTimeStamp;
      })
      .addMatcher(matchFulfilled, (offers, { payload: { offer } }) => {
        if (offers.askedAt === null || (offer && offers.closed.includes(offer.orderId))) return;
        offers.open = offer && timed(offer, offers.askedAt);
      }),
  selectors: { openOffer: (offers) => offers.open },
});

export const { offerMade, offerClosed, offerRanOut } = offerSlice.actions;
