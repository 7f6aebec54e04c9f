import { routes } from '@multiservice/domain';
import { useCallback } from 'react';
import { api, read } from '../../api';
import { useAppDispatch } from '../../store';
import type { FetchTile } from './tiles';

// The map keeps its tiles decoded, so the store lets go of them at once.
const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({ mapTile: read(build, routes.mapTile, { keepUnusedDataFor: 0 }) }),
});

export function useFetchTile(): FetchTile {
  const dispatch = useAppDispatch();
  return useCallback(
    (address) => {
      const call = dispatch(endpoints.mapTile.initiate(address));
      return call.unwrap().finally(call.unsubscribe);
    },
    [dispatch],
  );
}
