import type { OrderItem } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../i18n';
import { tw } from '../theme';
import { Text } from '../ui';

/** One line of a basket. A long name wraps, and the amount stays whole. */
export function ItemLine({
  name,
  qty,
  unitPriceVnd,
}: Omit<OrderItem, 'catalogItemId'>): ReactElement {
  const { money } = useFormat();
  return (
    <View style={tw`flex-row gap-4`}>
      <Text style={tw`flex-1`}>{`${qty} × ${name}`}</Text>
      <Text variant="label">{money(unitPriceVnd * qty)}</Text>
    </View>
  );
}
