// The only components that a new position re-renders.
import { isUnderWay, POSITION_STALE_MS, SECOND_MS, type Order } from '@multiservice/domain';
import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { DriverMarker } from '../../shared/map';
import { tw } from '../../shared/theme';
import { Callout, Text } from '../../shared/ui';
import type { PositionFeed } from './position-feed';
import { useStrings } from './strings';

interface Props {
  order: Order;
  feed: PositionFeed;
}

export function LiveDriver({ order, feed }: Props): ReactElement | null {
  const position = useSyncExternalStore(feed.subscribe, feed.latest);
  if (!position) return null;
  return (
    <DriverMarker
      position={position}
      vehicleClass={order.provider?.vehicleClass ?? 'bike'}
      target={isUnderWay(order.state) ? order.dropoff : order.pickup}
    />
  );
}

/** The position's age in seconds once it is stale, and until then null. */
function useStaleSeconds(feed: PositionFeed): number | null {
  const watch = useCallback(
    (onChange: () => void) => {
      const ticking = setInterval(onChange, SECOND_MS);
      const unsubscribe = feed.subscribe(onChange);
      return () => {
        clearInterval(ticking);
        unsubscribe();
      };
    },
    [feed],
  );
  return useSyncExternalStore(watch, () => {
    const ageMs = performance.now() - (feed.latest()?.since ?? Infinity);
    return ageMs >= POSITION_STALE_MS ? Math.floor(ageMs / SECOND_MS) : null;
  });
}

/** An old position promises no time of arrival. */
export function Eta({ order, feed }: Props): ReactElement | null {
  const t = useStrings();
  const isStale = useStaleSeconds(feed) !== null;
  const count = useSyncExternalStore(feed.subscribe, () => {
    const position = feed.latest();
    return position && Math.max(1, Math.ceil(position.eta / 60));
  });
  if (!count || isStale) return null;
  const firstStop = order.merchant ? 'toShop' : 'toPickup';
  return (
    <View accessible testID="eta" style={tw`items-center rounded-2xl bg-navy px-3 py-1.5`}>
      <Text color="white" style={tw`text-lg font-bold`}>
        {t('minutes', { count })}
      </Text>
      <Text variant="caption" color="pale" style={tw`-mt-1 pb-0.5`}>
        {t(isUnderWay(order.state) ? 'toDropoff' : firstStop)}
      </Text>
    </View>
  );
}

export function PositionAge({ feed }: Pick<Props, 'feed'>): ReactElement | null {
  const t = useStrings();
  const seconds = useStaleSeconds(feed);
  if (seconds === null) return null;
  const text =
    seconds < 60
      ? t('secondsOld', { count: seconds })
      : t('minutesOld', { count: Math.floor(seconds / 60) });
  return <Callout tone="warning" icon="clock" text={text} />;
}
