import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Middleware } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform, type PersistConfig, type PersistedState } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { api } from '../shared/api';
import type { Session } from '../shared/session';
import { PERSISTED_QUERIES, PERSISTED_SLICES, PERSISTED_VERSION } from './persisted';

type Cache = ReturnType<typeof api.reducer>;
type Entry = NonNullable<Cache['queries'][string]>;

function firstPageOnly(data: unknown): unknown {
  const { pages, pageParams } = Object(data) as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams ? { pages: pages.slice(0, 1), pageParams: [pageParams[0]] } : data;
}

/** An answer stays readable even if the latest attempt to refresh it failed or never ended. */
const asAnswered = ({ error, data, ...entry }: Entry): object => ({
  ...entry,
  data: firstPageOnly(data),
  status: QueryStatus.fulfilled,
});

function latestAnswers({ queries }: Cache): object {
  const answered = Object.entries(queries as Record<string, Entry>)
    .filter(([, entry]) => entry.data !== undefined)
    .sort(([, a], [, b]) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0));
  const kept = Object.entries(PERSISTED_QUERIES).flatMap(([name, count]) =>
    answered.filter(([, entry]) => entry.endpointName === name).slice(0, count),
  );
  return { queries: Object.fromEntries(kept.map(([key, entry]) => [key, asAnswered(entry)])) };
}

async function dropOtherVersions(stored: PersistedState): Promise<PersistedState> {
  if (!stored || stored._persist.version === PERSISTED_VERSION) return stored;
  const { session, language, _persist } = stored as typeof stored & Record<string, unknown>;
  return { session, language, _persist } as PersistedState;
}

export const offlineCache = <State>(): PersistConfig<State> => ({
  key: 'multiservice',
  version: PERSISTED_VERSION,
  storage: AsyncStorage,
  whitelist: [...PERSISTED_SLICES, api.reducerPath],
  transforms: [
    createTransform(latestAnswers, null, { whitelist: [api.reducerPath] }),
    createTransform(({ signedIn, user }: Session) => ({ signedIn, user }), null, {
      whitelist: ['session'],
    }),
  ],
  stateReconciler: autoMergeLevel2,
  migrate: dropOtherVersions,
  // Giving up on slow storage would look like a fresh install, and sign the user out.
  timeout: 0,
});

/** RTK Query forgets an answer once no screen shows it. Those for offline reading must stay. */
export const keepPersistedQueries: Middleware<object, { api: Cache }> =
  (store) => (next) => (action) => {
    if (!api.internalActions.removeQueryResult.match(action)) return next(action);
    const name = store.getState().api.queries[action.payload.queryCacheKey]?.endpointName;
    return name && name in PERSISTED_QUERIES ? action : next(action);
  };
