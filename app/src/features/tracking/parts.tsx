import { stepsOf, type Order } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { nameOf } from '../../shared/address-picker';
import { useCommon, useFormat } from '../../shared/i18n';
import { useSocketConnected } from '../../shared/realtime';
import { tw } from '../../shared/theme';
import { Avatar, Rating, Text } from '../../shared/ui';
import { useStrings } from './strings';

export interface OrderProps {
  order: Order;
}

export function ConnectionDot(): ReactElement {
  const t = useStrings();
  const connected = useSocketConnected();
  return (
    <View style={tw`flex-row items-center gap-1.5`}>
      <View style={[tw`h-2 w-2 rounded-full`, connected ? tw`bg-live` : tw`bg-disabled`]} />
      <Text variant="caption" color="muted">
        {t(connected ? 'connected' : 'reconnecting')}
      </Text>
    </View>
  );
}

export function Progress({ order }: OrderProps): ReactElement {
  const t = useStrings();
  const steps = stepsOf(order.type);
  const reached = steps.findIndex(({ from }) => from === order.state);
  return (
    <View
      accessible
      role="img"
      aria-label={t('step', { step: reached + 1, steps: steps.length })}
      style={tw`flex-row gap-1`}
    >
      {steps.map(({ from }, index) => (
        <View
          key={from}
          style={[
            tw`h-1 flex-1 rounded-full`,
            tw`bg-line`,
            index === reached && tw`bg-blue-300`,
            index < reached && tw`bg-primary`,
          ]}
        />
      ))}
    </View>
  );
}

/** Who to look for, and the plate to check before getting in. */
export function Driver({ order: { provider } }: OrderProps): ReactElement | null {
  const t = useStrings();
  const common = useCommon();
  if (!provider) return null;
  const { name, plate, vehicleClass } = provider;
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <Avatar name={name} size={44} />
      <View style={tw`flex-1`}>
        <Text variant="cardTitle" numberOfLines={2}>
          {name}
        </Text>
        <Rating average={provider.ratingAvg} count={provider.ratingCount} />
      </View>
      {plate && (
        <View style={tw`items-center gap-0.5`}>
          <View style={tw`rounded-lg border-2 border-ink px-2`}>
            <Text variant="cardTitle" aria-label={t('plate', { plate })}>
              {plate}
            </Text>
          </View>
          <Text variant="caption" color="muted">
            {vehicleClass && common(vehicleClass)}
          </Text>
        </View>
      )}
    </View>
  );
}

/** From where to where, and what it costs. */
export function Summary({ order, hidePrice }: OrderProps & { hidePrice?: boolean }): ReactElement {
  const t = useStrings();
  const format = useFormat();
  const names = {
    pickup: order.merchant?.name ?? (order.pickup && nameOf(order.pickup)),
    dropoff: order.dropoff && nameOf(order.dropoff),
  };
  return (
    <View style={tw`flex-row items-center gap-3 rounded-2xl bg-page px-3 py-2.5`}>
      <View style={tw`flex-1 gap-1`}>
        {(['pickup', 'dropoff'] as const).map((stop) => (
          <View key={stop} style={tw`flex-row items-center gap-2`}>
            <View style={tw`h-2 w-2 rounded-full bg-${stop}`} />
            <Text numberOfLines={1} aria-label={`${t(stop)}: ${names[stop]}`} style={tw`flex-1`}>
              {names[stop]}
            </Text>
          </View>
        ))}
      </View>
      {!hidePrice && (
        <View style={tw`items-end`}>
          <Text variant="cardTitle" color="price">
            {format.money(order.totalVnd)}
          </Text>
          <Text variant="caption" color="muted">
            {t(order.payMethod === 'cash' ? 'payCash' : 'paidByWallet')}
          </Text>
        </View>
      )}
    </View>
  );
}
