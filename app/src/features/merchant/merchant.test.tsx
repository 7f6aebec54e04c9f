import { routes } from '@multiservice/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Catalogue, CatalogueItem, MerchantOrders } from '.';
import { pageOf, phone, renderScreen, server } from '../../testing';
import { aFoodOrder, aMerchant, anItem } from '../../testing/shops';

const user = aMerchant();
const buttons = (name: string) => screen.findAllByRole('button', { name });
const press = async (name: string) => fireEvent.press((await buttons(name)).at(-1)!);
const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

test('a merchant takes an order from Accept to delivering it themselves', async () => {
  let order = aFoodOrder();
  server.reply(routes.orders, () => pageOf([order]));
  server.reply(routes.stepOrder, ({ state }) => {
    const carried = state === 'picked_up' && { providerId: user.id };
    return (order = { ...order, ...carried, state, version: order.version + 1 });
  });
  await renderScreen(MerchantOrders, { user });
  await screen.findByText('Cash: the courier pays you 90,000 VND at pickup');
  for (const name of ['Accept', 'Ready', 'Deliver it myself', 'Confirm']) await press(name);
  await screen.findByText('Collect 105,000 VND');
  await press('Complete delivery');
  await screen.findByText('No orders waiting');
  expect(order.state).toBe('completed');
});

test('Reject asks first, and neither answer can be given offline', async () => {
  const order = aFoodOrder();
  server.reply(routes.orders, pageOf([order]));
  server.reply(routes.declineOrder, () => server.reply(routes.orders, pageOf([])));
  await renderScreen(MerchantOrders, { user });
  await buttons('Accept');
  await phone.setConnected(false);
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  expect((await buttons('Reject'))[0]).toBeDisabled();
  await phone.setConnected(true);
  await buttons('Accept');
  await press('Reject');
  expect(server.calls(routes.declineOrder)).toEqual([]);
  await press('Reject');
  await screen.findByText('No orders waiting');
  expect(server.calls(routes.declineOrder)).toEqual([{ orderId: order.id }]);
});

test('the switch hides an item', async () => {
  let item = anItem();
  server.reply(routes.catalogItems, () => pageOf([item]));
  server.reply(routes.editCatalogItem, ({ hidden }) => (item = { ...item, hidden }));
  await renderScreen(Catalogue, { user });
  fireEvent(await screen.findByLabelText('On sale: Phở bò'), 'valueChange', false);
  expect(await screen.findByText('Hidden')).toBeVisible();
});

test('a new item needs a valid price, and a blank stock is not counted', async () => {
  server.reply(routes.createCatalogItem, anItem());
  const { wentBack } = await renderScreen(CatalogueItem, { user, params: {} });
  type('Name', 'Phở bò');
  type('Price', '100.000.001');
  await press('Save');
  await screen.findByText(/100,000,000/);
  type('Price', '45k');
  await press('Save');
  await waitFor(() => expect(wentBack()).toBe(true));
  expect(server.calls(routes.createCatalogItem)).toMatchObject([{ priceVnd: 45_000, stock: null }]);
});

test('editing the price does not write back a stock count that may be stale', async () => {
  const item = anItem({ stock: 5 });
  server.reply(routes.editCatalogItem, item);
  const { wentBack } = await renderScreen(CatalogueItem, { user, params: { item } });
  type('Price', '50000');
  await press('Save');
  await waitFor(() => expect(wentBack()).toBe(true));
  expect(server.calls(routes.editCatalogItem)).toEqual([
    { itemId: item.id, name: 'Phở bò', priceVnd: 50_000, photoUrl: null },
  ]);
});

test('deleting an item asks first and then leaves its form', async () => {
  const item = anItem();
  server.reply(routes.deleteCatalogItem);
  const { wentBack } = await renderScreen(CatalogueItem, { user, params: { item } });
  await press('Delete');
  await screen.findByText('Delete Phở bò?');
  await press('Delete');
  await waitFor(() => expect(wentBack()).toBe(true));
  expect(server.calls(routes.deleteCatalogItem)).toEqual([{ itemId: item.id }]);
});
