import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../shared/i18n';
import { useStack } from '../../shared/routes';
import { tw } from '../../shared/theme';
import { Icon, Tap, Text } from '../../shared/ui';
import { useStrings } from './strings';
import { useCurrentCart } from './use-cart';

/** One cell of a list in two columns, with its share of the gaps around it. */
export const Cell = (props: { index: number; children: ReactNode }): ReactElement => (
  <View style={tw`grow pb-3 ${props.index % 2 ? 'pl-1.5' : 'pr-1.5'}`}>{props.children}</View>
);

export function CartBar(): ReactElement {
  const t = useStrings();
  const format = useFormat();
  const stack = useStack();
  const { shop, lines, itemsTotalVnd } = useCurrentCart();
  const count = lines.reduce((sum, { qty }) => sum + qty, 0);
  return (
    <Tap
      onPress={() => stack.navigate('Cart', undefined, { pop: true })}
      style={tw`flex-row items-center gap-3 rounded-xl bg-primary px-4 py-2`}
    >
      <Icon name="shopping-cart" size={20} color="white" />
      <View style={tw`flex-1`}>
        <Text variant="cardTitle" color="white">
          {t('viewCart')}
        </Text>
        <Text variant="caption" color="white" numberOfLines={1}>
          {t('itemCount', { count })} · {shop?.name}
        </Text>
      </View>
      <Text variant="cardTitle" color="white">
        {format.money(itemsTotalVnd)}
      </Text>
    </Tap>
  );
}
