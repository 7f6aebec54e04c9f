import { isInVietnam, type LatLng } from '@multiservice/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as Location from 'expo-location';
import { useCallback, useEffect } from 'react';
import { Linking, Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { useAppDispatch, type Thunk } from '../store';
import { useOnForeground } from './foreground';

/** `unknown` until the user has been asked and a fix has come or failed. */
export type Whereabouts =
  | { status: 'unknown' | 'denied' | 'unavailable'; position: null }
  | { status: 'found' | 'abroad'; position: LatLng };

const FIX_TIMEOUT_MS = 12_000;
// `maximumAge` is for browsers, where expo-location otherwise accepts a fix of any age.
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, maximumAge: 0 };

export const whereaboutsSlice = createSlice({
  name: 'location',
  initialState: { status: 'unknown', position: null } as Whereabouts,
  reducers: { located: (_, { payload }: PayloadAction<Whereabouts>) => payload },
});

export function currentFix(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, FIX_TIMEOUT_MS);
    void Location.getCurrentPositionAsync(FIX_OPTIONS)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function findWhereabouts(ask: boolean): Promise<Whereabouts> {
  try {
    const { granted, status } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted)
      return { status: ask || status === 'denied' ? 'denied' : 'unknown', position: null };
    const { coords } = await currentFix();
    const position = { lat: coords.latitude, lng: coords.longitude };
    return { status: isInVietnam(position) ? 'found' : 'abroad', position };
  } catch {
    return { status: 'unavailable', position: null };
  }
}

const refreshWhereabouts =
  (ask: boolean): Thunk<Promise<Whereabouts>> =>
  async (dispatch) => {
    const found = await findWhereabouts(ask);
    if (found.status !== 'unknown') dispatch(whereaboutsSlice.actions.located(found));
    return found;
  };

/**
 * Where the phone is, read on mounting and on returning from the settings. With `ask` the first
 * read may show the system's permission prompt. `locate` asks and reads again.
 */
export function useWhereabouts({ ask = false } = {}): Whereabouts & {
  locate: () => Promise<Whereabouts>;
} {
  const dispatch = useAppDispatch();
  const whereabouts = useSelector(whereaboutsSlice.selectSlice);
  useEffect(() => void dispatch(refreshWhereabouts(ask)), [ask, dispatch]);
  useOnForeground(() => void dispatch(refreshWhereabouts(false)));
  const locate = useCallback(() => dispatch(refreshWhereabouts(true)), [dispatch]);
  return { ...whereabouts, locate };
}

/** Opens this app's page of the phone's settings. A browser has none to open. */
export const openSettings =
  Platform.OS === 'web' ? undefined : (): void => void Linking.openSettings();
