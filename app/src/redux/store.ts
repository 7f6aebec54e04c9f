import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type EnhancedStore,
  type Reducer,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import { api } from '../shared/api';
import { restoreSession, signedIn, signedOut, wipeDevice } from '../shared/session';
import { keepPersistedQueries, offlineCache } from './offline-cache';
import { DEVICE_SLICES, USER_SLICES } from './slices';

const slices = combineSlices(...DEVICE_SLICES, ...USER_SLICES);
type State = ReturnType<typeof slices>;

const changesUser = isAnyOf(signedIn, signedOut);

const reducer: Reducer<State> = (state, action) => {
  if (!state || !changesUser(action)) return slices(state, action);
  const kept = DEVICE_SLICES.map(({ reducerPath }) => [reducerPath, state[reducerPath]]);
  return slices(Object.fromEntries(kept) as State, action);
};

export interface OpenedStore {
  store: EnhancedStore<State>;
  persistor: Persistor;
}

/** Makes the store, fills it from the phone's storage and signs the last user back in. */
export function openStore(): OpenedStore {
  const effects = createListenerMiddleware();
  effects.startListening({
    matcher: changesUser,
    effect: (_, { dispatch }) => void dispatch(api.util.resetApiState()),
  });
  effects.startListening({ actionCreator: signedOut, effect: wipeDevice });

  const store = configureStore({
    reducer: persistReducer(offlineCache<State>(), reducer),
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false })
        .prepend(effects.middleware, keepPersistedQueries)
        .concat(api.middleware),
  });
  const persistor = persistStore(store, null, () => void store.dispatch(restoreSession()));
  return { store, persistor };
}
