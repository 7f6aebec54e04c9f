import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { AddressButton } from '../../shared/address-picker';
import { useCommon, useFormat } from '../../shared/i18n';
import { PayChoice } from '../../shared/ordering';
import { useStack } from '../../shared/routes';
import { useAppDispatch } from '../../shared/store';
import { Button, Callout, Card, Divider, Fact, Input, Page, Text } from '../../shared/ui';
import { ItemLine } from '../../shared/order-actions';
import { cartSlice, deliveryChanged, type CartShop } from './cart-slice';
import { useStrings } from './strings';
import { useCurrentCart } from './use-cart';
import { useCheckout, type CheckoutState } from './use-checkout';

function Bill({ price, dropoff }: CheckoutState): ReactElement {
  const t = useStrings();
  const { money, distance } = useFormat();
  const { shop, lines, itemsTotalVnd } = useCurrentCart();
  return (
    <Card>
      <Text variant="cardTitle">{shop?.name}</Text>
      {lines.map(({ item, qty }) => (
        <ItemLine key={item.id} name={item.name} unitPriceVnd={item.priceVnd} qty={qty} />
      ))}
      <Divider />
      <Fact label={t('itemsTotal')} value={money(price?.itemsTotalVnd ?? itemsTotalVnd)} />
      {price ? (
        <Fact
          label={t('deliveryFeeFor', { distance: distance(price.distanceKm) })}
          value={money(price.deliveryFeeVnd)}
        />
      ) : (
        <Fact label={t('deliveryFee')} value={dropoff ? '…' : t('needsAddress')} />
      )}
    </Card>
  );
}

function Failure({ failure, remedy, requote }: CheckoutState): ReactElement | null {
  const t = useStrings();
  const common = useCommon();
  const stack = useStack();
  if (!failure) return null;
  return (
    <Callout tone="danger" text={failure}>
      {remedy === 'editCart' && (
        <Button compact variant="outline" label={t('editCart')} onPress={stack.goBack} />
      )}
      {remedy === 'retry' && (
        <Button compact variant="outline" label={common('retry')} onPress={requote} />
      )}
    </Callout>
  );
}

function OrderForm({ shop }: { shop: CartShop }): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const { money } = useFormat();
  const dispatch = useAppDispatch();
  const { delivery } = useSelector(cartSlice.selectSlice);
  const checkout = useCheckout(shop);
  const { price, place } = checkout;
  const footer = (
    <>
      <Failure {...checkout} />
      <Fact strong label={common('total')} value={price ? money(price.totalVnd) : '…'} />
      <Button
        needsConnection
        label={t('placeOrder')}
        busy={checkout.placing}
        disabled={!place}
        onPress={() => place?.()}
      />
    </>
  );
  return (
    <Page title={t('checkout')} footer={footer}>
      <AddressButton
        label={t('deliverTo')}
        value={checkout.dropoff}
        error={checkout.addressError}
        onChange={(dropoff) => dispatch(deliveryChanged({ dropoff }))}
      />
      <Bill {...checkout} />
      <PayChoice
        value={delivery.payMethod}
        totalVnd={price?.totalVnd}
        onChange={(payMethod) => dispatch(deliveryChanged({ payMethod }))}
      />
      <Input
        multiline
        label={common('note')}
        placeholder={t('notePlaceholder')}
        value={delivery.note}
        error={checkout.noteError}
        onChangeText={(note) => dispatch(deliveryChanged({ note }))}
      />
    </Page>
  );
}

export function Checkout(): ReactElement {
  const t = useStrings();
  const { shop } = useSelector(cartSlice.selectSlice);
  // The cart empties a moment before Tracking takes this screen's place.
  return shop ? <OrderForm shop={shop} /> : <Page title={t('checkout')} />;
}
