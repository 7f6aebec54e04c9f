import { routes, type Order } from '@multiservice/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import {
  anOrder,
  aProvider,
  pageOf,
  phone,
  renderApp,
  renderScreen,
  server,
  socket,
  WITH_DRIVER,
} from '../../../testing';
import { pass, press } from '../testing';
import { ProviderJob } from './ProviderJob';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function showJob(changes: Partial<Order> = {}, user = aProvider()) {
  let order = anOrder({ ...WITH_DRIVER, ...changes });
  const change = (next: Partial<Order>) =>
    (order = { ...order, ...next, version: order.version + 1 });
  server.reply(routes.order, () => order);
  server.reply(routes.stepOrder, ({ state }) => change({ state }));
  await renderScreen(ProviderJob, { user, params: { orderId: order.id } });
  await screen.findByText('Test Customer');
  return (next: Partial<Order>) => socket.push('order:state', change(next));
}

const steps = () => server.calls(routes.stepOrder).map(({ state }) => state);

test('the step button takes a ride to its end, which shows the whole fare', async () => {
  await showJob({ payMethod: 'wallet' });
  await press('Head to the pickup');
  await press('Start the trip');
  await screen.findByText('On the trip');
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  await press('Complete the trip');
  expect(await screen.findByText('+54,000 VND')).toBeTruthy();
  expect(screen.getByText('Added to your wallet')).toBeTruthy();
  expect(steps()).toEqual(['arriving', 'in_progress', 'completed']);
});

test('a double tap takes one step', async () => {
  await showJob();
  await press('Head to the pickup');
  await pass(200);
  fireEvent.press(screen.getByRole('button', { name: 'Start the trip' }));
  await pass(2000);
  expect(steps()).toEqual(['arriving']);
});

test('a courier waits for the shop, pays it, collects the total and earns the fee', async () => {
  const shopDoes = await showJob({
    type: 'food',
    merchantId: '00000000-0000-4000-8000-000000000003',
    merchant: { name: 'Test Shop' },
    items: [{ catalogItemId: null, name: 'Phở bò', unitPriceVnd: 45_000, qty: 2 }],
    fareVnd: 0,
    itemsTotalVnd: 90_000,
    deliveryFeeVnd: 15_000,
    totalVnd: 105_000,
  });
  expect(screen.getByRole('button', { name: 'The shop is preparing it' })).toBeDisabled();
  expect(screen.getByText('2 × Phở bò')).toBeTruthy();
  expect(screen.getByText('Pay the shop 90,000 VND')).toBeTruthy();

  await shopDoes({ state: 'ready' });
  await press('I have the order');
  await screen.findByText('Delivering');
  expect(screen.queryByText(/Pay the shop/)).toBeNull();
  expect(screen.getByText('Collect 105,000 VND')).toBeTruthy();
  await press('Complete the delivery');
  expect(await screen.findByText('+15,000 VND')).toBeTruthy();
});

test('a parcel shows its size, weight, recipient and note', async () => {
  const parcel = { packageSize: 'small', weightKg: 1.5, recipientName: 'Test Recipient' } as const;
  await showJob({ type: 'goods', note: 'Fragile', ...parcel });
  for (const text of ['Small parcel · 1.5 kg', 'For Test Recipient', 'Fragile'])
    expect(screen.getByText(text)).toBeTruthy();
});

test.each([
  ['car4', 'arriving', '10.7725,106.698', 'driving'],
  ['bike', 'in_progress', '10.8136,106.6636', 'two-wheeler'],
] as const)(
  'a %s that is %s navigates to its next point',
  async (vehicleClass, state, to, mode) => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await showJob({ state }, aProvider({}, { vehicleClass }));
    await press('Navigate');
    expect(openURL).toHaveBeenCalledWith(
      Platform.OS === 'ios' && mode === 'driving'
        ? `https://maps.apple.com/?daddr=${to}&dirflg=d`
        : `https://www.google.com/maps/dir/?api=1&destination=${to}&travelmode=${mode}&dir_action=navigate`,
    );
  },
);

test('when the customer cancels, the driver reads why', async () => {
  const customerDoes = await showJob();
  await customerDoes({ state: 'cancelled', cancelledBy: 'customer', cancelReason: 'Too late' });
  expect(await screen.findByText('The customer cancelled')).toBeTruthy();
  expect(screen.getByText('Too late')).toBeTruthy();
});

test('a driver who signs in on another phone is on the job, also after an offline restart', async () => {
  const order = anOrder({ ...WITH_DRIVER, state: 'in_progress' });
  server.reply(routes.orders, pageOf([order]));
  server.reply(routes.order, order);
  await renderApp({ user: aProvider() });
  await screen.findByRole('button', { name: 'Complete the trip' });

  phone.connected = false;
  await renderApp();
  await screen.findByRole('button', { name: 'Navigate' });
  expect(screen.getByRole('button', { name: 'No connection' })).toBeDisabled();
});
