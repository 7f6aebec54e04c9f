import { isOneOf, SHOP_TYPES, type Order, type Point } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommon, useFormat } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { Card, Divider, Fact, Text } from '../../shared/ui';
import { useStrings } from './strings';

function Stop({ kind, point }: { kind: 'pickup' | 'dropoff'; point: Point | null }): ReactElement {
  const t = useStrings();
  return (
    <View style={tw`flex-row gap-3`}>
      <View style={tw`mt-1 h-2.5 w-2.5 rounded-full bg-${kind}`} />
      <View style={tw`flex-1`}>
        <Text variant="caption" color="muted">
          {t(kind)}
        </Text>
        <Text variant="label" color={point ? 'ink' : 'muted'}>
          {point?.address ?? t('erasedPlace')}
        </Text>
      </View>
    </View>
  );
}

/** Where it went and who took part. Those who have been erased are shown as such. */
export function Journey({ order }: { order: Order }): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const { provider, packageSize, weightKg } = order;
  const erased = t('erasedPerson');
  const vehicleClass = provider?.vehicleClass ?? order.vehicleClass;
  const vehicle = [vehicleClass && common(vehicleClass), provider?.plate];
  const parcel = [packageSize && common(packageSize), weightKg && `${format.number(weightKg)} kg`];
  const facts = [
    [t('distance'), format.distance(order.distanceKm)],
    [common('customer'), order.customer?.name || erased],
    [common('merchant'), isOneOf(SHOP_TYPES, order.type) && (order.merchant?.name || erased)],
    [common('driver'), provider?.name || (order.state === 'completed' && erased)],
    [t('vehicle'), vehicle.filter(Boolean).join(' · ')],
    [t('parcel'), parcel.filter(Boolean).join(' · ')],
    [t('recipient'), order.recipientName],
    [common('note'), order.note],
  ] as const;
  return (
    <Card>
      <Stop kind="pickup" point={order.pickup} />
      <Stop kind="dropoff" point={order.dropoff} />
      <Divider />
      {facts.map(([label, value]) =>
        value ? <Fact key={label} label={label} value={value} /> : null,
      )}
    </Card>
  );
}
