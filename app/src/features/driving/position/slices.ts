import type { LatLng, Point } from '@multiservice/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { useHealthQuery } from '../../../shared/api';
import type { BackgroundFixes } from '../../../shared/device/tracking';

interface Sharing {
  /** The driver has agreed, on this phone, to share their location while on duty. */
  consented: boolean;
  /** Stands in for the phone's location, in the demo only. */
  pin: Point | null;
}

/** The driver's choices, which survive a restart. */
export const sharingSlice = createSlice({
  name: 'sharing',
  initialState: { consented: false, pin: null } as Sharing,
  reducers: {
    consented(sharing) {
      sharing.consented = true;
    },
    pinned(sharing, { payload }: PayloadAction<Point | null>) {
      sharing.pin = payload;
    },
  },
});

export const { consented, pinned } = sharingSlice.actions;

export function useSharing(): Sharing & { isDemo: boolean } {
  const sharing = useSelector(sharingSlice.selectSlice);
  const isDemo = useHealthQuery().data?.demo !== undefined;
  return { ...sharing, isDemo, pin: isDemo ? sharing.pin : null };
}

interface Signal {
  position: LatLng | null;
  /** No fix has come for as long as makes a position stale. */
  lost: boolean;
  background: BackgroundFixes;
}

const NO_SIGNAL: Signal = { position: null, lost: false, background: 'running' };

/** How the sharing is going at this moment. It is never stored. */
export const signalSlice = createSlice({
  name: 'signal',
  initialState: NO_SIGNAL,
  reducers: {
    signalChanged: (signal, { payload }: PayloadAction<Partial<Signal>>) => ({
      ...signal,
      ...payload,
    }),
    signalEnded: () => NO_SIGNAL,
  },
  selectors: {
    position: (signal) => signal.position,
    located: (signal) => signal.position !== null,
    lost: (signal) => signal.lost,
    background: (signal) => signal.background,
  },
});

export const { signalChanged, signalEnded } = signalSlice.actions;
