import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../shared/i18n';
import { useStack } from '../../shared/routes';
import { SERVICE_ICONS } from '../../shared/services';
import { useAppDispatch } from '../../shared/store';
import { tw } from '../../shared/theme';
import {
  Badge,
  Button,
  Callout,
  Card,
  Empty,
  Fact,
  IconButton,
  Page,
  Photo,
  Row,
  ServiceMark,
  Stepper,
  Text,
} from '../../shared/ui';
import { quantityChosen, type CartShop } from './cart-slice';
import { useStrings } from './strings';
import { mostOf, useCurrentCart, type CartLine } from './use-cart';

function Line({ shop, line }: { shop: CartShop; line: CartLine }): ReactElement {
  const { item, qty, problem } = line;
  const { name } = item;
  const t = useStrings();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const choose = (next: number): void => void dispatch(quantityChosen({ shop, item, qty: next }));
  return (
    <Card style={tw`gap-2 p-3`}>
      <View style={tw`flex-row gap-3`}>
        <Photo
          url={item.photoUrl}
          label={name}
          icon={SERVICE_ICONS[shop.type]}
          style={tw`h-16 w-16`}
        />
        <View style={tw`flex-1 gap-0.5`}>
          <Text variant="cardTitle">{name}</Text>
          <Text color="muted">{format.money(item.priceVnd)}</Text>
          {problem && <Badge tone="danger" label={t(problem, { count: mostOf(item) })} />}
        </View>
        <IconButton
          icon="trash-2"
          color="muted"
          label={t('removeItem', { name })}
          onPress={() => choose(0)}
        />
      </View>
      <View style={tw`flex-row flex-wrap items-center justify-between`}>
        <Stepper
          name={name}
          value={qty}
          min={0}
          max={problem ? 0 : mostOf(item)}
          onChange={choose}
        />
        <Text variant="cardTitle" color="price">
          {format.money(item.priceVnd * qty)}
        </Text>
      </View>
    </Card>
  );
}

export function Cart(): ReactElement {
  const t = useStrings();
  const format = useFormat();
  const stack = useStack();
  const { shop, lines, itemsTotalVnd, closed } = useCurrentCart();
  if (!shop)
    return (
      <Page title={t('cart')}>
        <Empty icon="shopping-cart" title={t('emptyCart')} hint={t('emptyCartHint')} />
      </Page>
    );

  const { merchantId, type } = shop;
  const needsFixing = lines.some((line) => line.problem);
  const footer = (
    <>
      {(closed || needsFixing) && (
        <Callout tone="warning" text={t(closed ? 'closed' : 'fixCart')} />
      )}
      <Fact strong label={t('itemsTotal')} value={format.money(itemsTotalVnd)} />
      <Button
        needsConnection
        label={t('toCheckout')}
        disabled={closed || needsFixing}
        onPress={() => stack.navigate('Checkout')}
      />
    </>
  );
  return (
    <Page title={t('cart')} footer={footer}>
      <Row
        left={<ServiceMark type={type} />}
        title={shop.name}
        detail={t('addMore')}
        onPress={() => stack.navigate('Menu', { merchantId, type }, { pop: true })}
        style={tw`py-0`}
      />
      {lines.map((line) => (
        <Line key={line.item.id} shop={shop} line={line} />
      ))}
    </Page>
  );
}
