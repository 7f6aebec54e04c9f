import { routes, type Order } from '@multiservice/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { Receipt } from '.';
import {
  aCustomer,
  AIRPORT,
  anOrder,
  aProvider,
  MARKET,
  press,
  renderScreen,
  server,
  WITH_DRIVER,
} from '../../testing';

const completed = (changes: Partial<Order> = {}) =>
  anOrder({ ...WITH_DRIVER, state: 'completed', endedAt: new Date().toISOString(), ...changes });

const merchant = aProvider({ id: '00000000-0000-4000-8000-000000000003', role: 'merchant' });
const MEAL = {
  type: 'food',
  merchantId: merchant.id,
  merchant: { name: 'Test Shop' },
  items: [{ catalogItemId: null, name: 'Phở bò', unitPriceVnd: 45_000, qty: 2 }],
  fareVnd: 0,
  itemsTotalVnd: 90_000,
  deliveryFeeVnd: 15_000,
  totalVnd: 105_000,
} satisfies Partial<Order>;

async function openReceipt(order: Order, user = aCustomer()) {
  server.reply(routes.order, order);
  const opened = await renderScreen(Receipt, { user, params: { orderId: order.id } });
  await screen.findByText('Total');
  return opened;
}

test('a customer rates a ride from its receipt and books it again', async () => {
  const order = completed();
  server.reply(routes.rateOrder, ({ rating }) => ({ ...order, version: 2, rating }));
  const { went } = await openReceipt(order);
  expect(screen.getByText(/The driver received all of it/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));
  await press('Send rating');
  await screen.findByRole('img', { name: '4 stars' });

  await press('Book the same trip again');
  const trip = { type: 'ride', pickup: MARKET, dropoff: AIRPORT, vehicleClass: 'car4' };
  expect(went).toEqual([{ name: 'TripBooking', params: trip }]);
});

test.each([
  ['the merchant', merchant, {}, '90,000'],
  ['the courier', aProvider(), {}, '15,000'],
  ['a merchant who delivered', merchant, { providerId: merchant.id }, '105,000'],
])('%s sees their whole share of a meal', async (_, user, changes, share) => {
  await openReceipt(completed({ ...MEAL, ...changes }), user);
  expect(screen.getByText('2 × Phở bò')).toBeOnTheScreen();
  expect(screen.getByText(`You received ${share} VND, with nothing deducted.`)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test.each([
  ['a cancelled wallet order', { state: 'cancelled', payMethod: 'wallet' }, /^54,000 VND was refu/],
  ['a cash order that nobody took', { state: 'no_provider' }, /^Nothing was charged/],
  ['an upheld report', { payMethod: 'wallet', refundedVnd: 30_000 }, /^30,000 VND was refunded/],
] as const)('%s says what came back, and not that anyone was paid', async (_, changes, text) => {
  await openReceipt(completed(changes));
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByText(/received all/)).toBeNull();
});

test("an erased customer leaves the driver's receipt its amounts", async () => {
  const erased = { customerId: null, customer: null, pickup: null, dropoff: null };
  await openReceipt(completed(erased), aProvider());
  expect(screen.getByText('Deleted account')).toBeOnTheScreen();
  expect(screen.getAllByText('Address erased')).toHaveLength(2);
  expect(screen.getByText(/You received 54,000 VND/)).toBeOnTheScreen();
});
