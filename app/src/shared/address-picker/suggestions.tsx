import { MAX_QUERY_LENGTH, type FoundAddress, type LatLng, type Point } from '@multiservice/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSavedPlacesQuery } from '../api';
import { useFormat } from '../i18n';
import { useRole } from '../session';
import { tw } from '../theme';
import { Pending, Row, Text, useDebounced, type IconName, type QueryState } from '../ui';
import {
  nameOf,
  restOf,
  toPoint,
  useRecentDestinationsQuery,
  useSearchAddressesQuery,
} from './places';
import { useStrings } from './strings';

interface AddressSearch extends QueryState {
  /** The earlier results stay while the next are fetched. Undefined before the first. */
  found: FoundAddress[] | undefined;
  /** The search for what is typed now came back empty. */
  foundNothing: boolean;
}

/** Searches once the typing pauses. */
export function useAddressSearch(typed: string, near: LatLng | null | undefined): AddressSearch {
  const wanted = typed.trim().slice(0, MAX_QUERY_LENGTH);
  const q = useDebounced(wanted);
  const { data, currentData, error, refetch } = useSearchAddressesQuery(
    q ? { q, lat: near?.lat, lng: near?.lng } : skipToken,
  );
  const foundNothing = q === wanted && currentData?.items.length === 0;
  const found = q && !error && (data?.items.length || foundNothing) ? data?.items : undefined;
  return { found, foundNothing, error, refetch };
}

interface ResultsProps {
  search: AddressSearch;
  onPick: (point: Point) => void;
  /** A pin is needed: nothing was found, or only the street of this address. */
  onPin: (unplaced?: Point) => void;
}

export function PlaceResults({ search, onPick, onPin }: ResultsProps): ReactElement {
  const t = useStrings();
  const format = useFormat();
  const { found } = search;
  if (!found) return <Pending query={search} />;
  if (search.foundNothing)
    return <Row icon="map" color="price" title={t('notFound')} onPress={() => onPin()} />;
  return (
    <View>
      {found.map((place, index) => (
        <Row
          key={index}
          icon="map-pin"
          title={place.label}
          detail={place.needsPin ? `${place.area}\n${t('streetOnly')}` : place.area}
          right={
            <Text variant="caption" color="muted">
              {place.distanceKm !== undefined && format.distance(place.distanceKm)}
            </Text>
          }
          onPress={() => (place.needsPin ? onPin : onPick)(toPoint(place))}
        />
      ))}
      <Text variant="caption" color="muted" style={tw`pt-3 text-center`}>
        {t('credit')}
      </Text>
    </View>
  );
}

/** The user's saved places and, for a customer, recent destinations. */
export function KnownPlaces({ onPick }: { onPick: (point: Point) => void }): ReactElement {
  const t = useStrings();
  const role = useRole();
  const saved = useSavedPlacesQuery(undefined, { skip: !role }).data?.items ?? [];
  const recent = useRecentDestinationsQuery(undefined, { skip: role !== 'customer' }).data?.items;
  const unsaved = recent?.filter((a) => !saved.some((b) => a.lat === b.lat && a.lng === b.lng));

  const section = (title: string, icon: IconName, points: Point[] = []): ReactElement | false =>
    points.length > 0 && (
      <View>
        <Text variant="overline" color="muted" style={tw`pb-1 pt-4`}>
          {title}
        </Text>
        {points.map((point, index) => (
          <Row
            key={index}
            icon={icon}
            title={nameOf(point)}
            detail={restOf(point)}
            onPress={() => onPick(toPoint(point))}
          />
        ))}
      </View>
    );
  return (
    <>
      {section(t('savedPlaces'), 'bookmark', saved)}
      {section(t('recent'), 'clock', unsaved)}
    </>
  );
}
