import { routes } from '@multiservice/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { AIRPORT, anOrder, pageOf, renderScreen, server, socket } from '../../testing';
import { Home } from '.';
import { findServices } from './catalogue';

const searchBox = () => screen.getByLabelText('Search services and places');

test('each kind of tile opens its flow', async () => {
  const { went } = await renderScreen(Home);
  for (const name of ['Goods delivery', 'Grocery', 'Hotels'])
    fireEvent.press(screen.getByRole('button', { name }));
  expect(went).toEqual([
    { name: 'TripBooking', params: { type: 'goods' } },
    { name: 'MerchantList', params: { type: 'grocery' } },
    { name: 'BusinessList', params: { type: 'hotel' } },
  ]);
});

test('a new order replaces "No orders yet" and opens Tracking', async () => {
  const order = anOrder();
  const { went } = await renderScreen(Home);
  await screen.findByText('No orders yet');
  await socket.push('order:state', order);
  fireEvent.press(await screen.findByText('Finding a driver'));
  expect(went).toEqual([{ name: 'Tracking', params: { orderId: order.id } }]);
});

test('a failed list does not look empty', async () => {
  server.refuse(routes.orders, 'server_error');
  await renderScreen(Home);
  await screen.findByText(/Something went wrong on our side/);
  expect(screen.queryByText('No orders yet')).toBeNull();
});

test('a recent destination is one tap from the search', async () => {
  server.reply(routes.recentDestinations, pageOf([AIRPORT]));
  const { went } = await renderScreen(Home);
  fireEvent(searchBox(), 'focus');
  fireEvent.press(await screen.findByText(AIRPORT.label));
  expect(went).toEqual([{ name: 'TripBooking', params: { type: 'ride', dropoff: AIRPORT } }]);
});

test.each([
  ['khach san', ['hotel']],
  ['Đồ ăn'.normalize('NFD'), ['food']],
  ['doct', ['medical']],
  ['sân bay', []],
  ['?', []],
])('searching "%s" finds the services %j', (typed, found) => {
  expect(findServices(typed)).toEqual(found);
});
