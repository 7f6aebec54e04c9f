import { isUnaccepted, type Order } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useCommon } from '../../shared/i18n';
import { CallButton, CancelOrder, ChatButton, ReportProblem } from '../../shared/order-actions';
import { colors, tw } from '../../shared/theme';
import { Text } from '../../shared/ui';
import { Eta, LiveDriver, PositionAge } from './live';
import { MapCard } from './MapCard';
import { ConnectionDot, Driver, Progress, Summary, type OrderProps } from './parts';
import { useStrings } from './strings';
import { usePositionFeed } from './use-position-feed';

type Hint = Exclude<Order['state'], 'completed' | 'cancelled'> | 'preparing' | 'awaitingCourier';

function hintOf({ state, merchant, provider }: Order): Hint {
  if (state === 'accepted' && merchant) return 'preparing';
  if (state === 'ready' && !provider) return 'awaitingCourier';
  return state as Hint;
}

export function ActiveOrder({ order }: OrderProps): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const feed = usePositionFeed(order);
  return (
    <MapCard order={order} driver={feed.driverId && <LiveDriver order={order} feed={feed} />}>
      <View style={tw`-mb-2 flex-row items-center justify-between`}>
        <Text variant="overline" color="primary">
          {common(order.type)}
        </Text>
        <ConnectionDot />
      </View>
      <View style={tw`min-h-14 flex-row items-center gap-3`}>
        <View aria-live="polite" style={tw`flex-1`}>
          <Text variant="barTitle">{common(order.state)}</Text>
          <Text color="soft">{t(hintOf(order))}</Text>
        </View>
        {isUnaccepted(order.state) && <ActivityIndicator aria-hidden color={colors.primary} />}
        <Eta order={order} feed={feed} />
      </View>
      <Progress order={order} />
      <PositionAge feed={feed} />
      <Driver order={order} />
      <Summary order={order} />
      <View style={tw`flex-row flex-wrap gap-2`}>
        <ChatButton order={order} style={tw`grow`} />
        <CallButton order={order} style={tw`grow`} />
        <CancelOrder order={order} style={tw`grow`} />
      </View>
      <ReportProblem order={order} style={tw`-mt-1 -mb-2`} />
    </MapCard>
  );
}
