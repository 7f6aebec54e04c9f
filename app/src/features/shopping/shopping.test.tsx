import { routes } from '@multiservice/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Cart, Checkout, Menu, MerchantList } from '.';
import { MARKET, pageOf, phone, renderScreen, server } from '../../testing';
import { aFoodOrder, anItem, aShop } from '../../testing/shops';
import { quantityChosen } from './cart-slice';

const merchant = aShop();
const params = { merchantId: merchant.id, type: 'food' } as const;
const button = (name: string | RegExp) => screen.findByRole('button', { name });
const press = async (name: string | RegExp) => fireEvent.press(await button(name));

async function withCart(Screen, item, qty, merchantId = merchant.id) {
  const rendered = await renderScreen(Screen, { params });
  const shop = { merchantId, name: 'Chosen shop', type: 'food' } as const;
  await act(async () => rendered.store.dispatch(quantityChosen({ shop, item, qty })));
  return { ...rendered, cart: () => rendered.store.getState().cart };
}

const quoteOf = (itemsTotalVnd: number) => ({
  distanceKm: 1.2,
  options: [
    {
      vehicleClass: 'bike' as const,
      fareVnd: 0,
      itemsTotalVnd,
      deliveryFeeVnd: 15_000,
      totalVnd: itemsTotalVnd + 15_000,
    },
  ],
});

test('shops are asked for around the phone, and a card opens its menu', async () => {
  server.reply(routes.merchants, pageOf([merchant]));
  const { went } = await renderScreen(MerchantList, { params: { type: 'food' } });
  await waitFor(() => expect(server.calls(routes.merchants).at(-1)).toMatchObject(phone.position));
  fireEvent.press(await screen.findByText('1.2 km'));
  expect(went).toEqual([{ name: 'Menu', params }]);
});

test('with location denied, no position is sent and the list says how it is sorted', async () => {
  phone.locationPermission = 'denied';
  server.reply(routes.merchants, pageOf([aShop({ distanceKm: null })]));
  await renderScreen(MerchantList, { params: { type: 'food' } });
  await screen.findByText(/listed by name/);
  await screen.findByText('Quán Phở');
  expect(server.calls(routes.merchants)).toEqual([{ type: 'food' }]);
});

test('the stepper stops at the stock, and another shop empties the cart only after a question', async () => {
  const items = [anItem({ stock: 2 }), anItem({ name: 'Phở gà', stock: 0 })];
  server.reply(routes.menu, { merchant, items });
  const { cart } = await withCart(Menu, anItem({ name: 'Cơm' }), 3, 'another');
  expect(await button('Add Phở gà')).toBeDisabled();
  await press('Add Phở bò');
  expect(cart().lines).toMatchObject([{ qty: 3 }]);
  await press('Start a new cart');
  await press('More: Phở bò');
  expect(await button('More: Phở bò')).toBeDisabled();
  await screen.findByText('90,000 VND');
  expect(cart().lines).toEqual([{ item: items[0], qty: 2 }]);
});

test('the cart marks a withdrawn item and holds checkout back until it is removed', async () => {
  server.reply(routes.menu, { merchant, items: [] });
  await withCart(Cart, anItem(), 1);
  await screen.findByText('No longer sold');
  expect(await button('Go to checkout')).toBeDisabled();
  await press('Remove Phở bò');
  await screen.findByText('Your cart is empty');
});

test('a changed price keeps the cart and note, and the next tap pays the new total', async () => {
  const item = anItem();
  server.reply(routes.menu, { merchant, items: [item] });
  server.reply(routes.reverseAddress, MARKET);
  server.reply(routes.quote, quoteOf(90_000));
  const { cart, went } = await withCart(Checkout, item, 2);
  await screen.findByText('105,000 VND');
  fireEvent.changeText(screen.getByLabelText('Note'), 'No onions');

  server.reply(routes.quote, quoteOf(100_000));
  server.refuse(routes.createOrder, 'price_changed', { details: { totalVnd: 115_000 } });
  await press('Place order');
  await screen.findByText(/The price is now 115,000/);
  await screen.findByText('115,000 VND');

  const order = aFoodOrder();
  server.reply(routes.createOrder, order);
  await press('Place order');
  await waitFor(() => expect(went).toEqual([{ name: 'Tracking', params: { orderId: order.id } }]));
  expect(server.calls(routes.createOrder)[1]).toMatchObject({
    items: [{ catalogItemId: item.id, qty: 2 }],
    note: 'No onions',
    totalVnd: 115_000,
  });
  expect(cart().lines).toEqual([]);
});

test('an address that is too far is named as the cause, and nothing can be placed', async () => {
  server.reply(routes.reverseAddress, MARKET);
  server.refuse(routes.quote, 'shop_too_far', { details: { maxKm: 10 } });
  await withCart(Checkout, anItem(), 1);
  await screen.findByText('This shop delivers within 10 km');
  expect(await button('Place order')).toBeDisabled();
});
