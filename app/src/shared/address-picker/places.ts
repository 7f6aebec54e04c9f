import { routes, type LatLng, type Point } from '@multiservice/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { api, read } from '../api';
import { useStrings } from './strings';

export const { useSearchAddressesQuery, useReverseAddressQuery, useRecentDestinationsQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      searchAddresses: read(build, routes.searchAddresses),
      reverseAddress: read(build, routes.reverseAddress),
      recentDestinations: read(build, routes.recentDestinations, {
        providesTags: ['Destinations'],
      }),
    }),
  });

/** A saved place or a search result, without what is not part of a point. */
export const toPoint = ({ label, address, lat, lng }: Point): Point => ({
  label,
  address,
  lat,
  lng,
});

/** The short name of a point. */
export const nameOf = ({ label, address }: Point): string => label || address;

/** A point's address, without repeating the name shown above it. */
export const restOf = (point: Point): string =>
  point.address.startsWith(nameOf(point))
    ? point.address.slice(nameOf(point).length).replace(/^,\s*/, '')
    : point.address;

/** A position with its address: undefined while it is looked up, its coordinates if that fails. */
export function useAddressAt(position: LatLng | null | undefined): Point | undefined {
  const t = useStrings();
  const { lat, lng } = position ?? {};
  const known = lat !== undefined && lng !== undefined;
  const { currentData, isError } = useReverseAddressQuery(known ? { lat, lng } : skipToken);
  return useMemo(() => {
    if (!known) return undefined;
    if (currentData) return toPoint(currentData);
    const address = `${t('pinnedPoint')}, ${lat.toFixed(5)}, ${lng.toFixed(5)}`;
    return isError ? { label: t('pinnedPoint'), address, lat, lng } : undefined;
  }, [known, lat, lng, currentData, isError, t]);
}
