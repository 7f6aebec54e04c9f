import { routes, VEHICLE_CLASSES } from '@multiservice/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  AIRPORT,
  anOrder,
  MARKET,
  pageOf,
  phone,
  renderApp,
  renderScreen,
  server,
  WITH_DRIVER,
} from '../../testing';
import { TripBooking } from './TripBooking';

const quoteOf = (...fares: number[]) => ({
  distanceKm: 5.2,
  options: VEHICLE_CLASSES.map((vehicleClass, index) => ({
    vehicleClass,
    fareVnd: fares[index],
    itemsTotalVnd: 0,
    deliveryFeeVnd: 0,
    totalVnd: fares[index],
  })),
});

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const openTrip = (params: object = {}) =>
  renderScreen(TripBooking, { params: { type: 'ride', dropoff: AIRPORT, ...params } });
const acceptBookings = () => server.reply(routes.createOrder, ({ id }) => anOrder({ id }));
const BOOK = 'Book · 54,000 VND';

beforeEach(() => {
  server.reply(routes.reverseAddress, MARKET);
  server.reply(routes.quote, quoteOf(26_000, 54_000, 67_000));
  acceptBookings();
});

test('a recent destination is booked from the phone’s location at the fare of the chosen class', async () => {
  server.reply(routes.recentDestinations, pageOf([AIRPORT]));
  const { went } = await openTrip({ dropoff: undefined });
  await press(/Sân bay/);
  await press('Motorbike, 26,000 VND', 'radio');
  await press('Book · 26,000 VND');

  await waitFor(() => expect(went).toHaveLength(1));
  const [sent] = server.calls(routes.createOrder);
  expect(sent).toMatchObject({
    pickup: MARKET,
    dropoff: AIRPORT,
    vehicleClass: 'bike',
    payMethod: 'cash',
    totalVnd: 26_000,
  });
  expect(went).toEqual([{ name: 'Tracking', params: { orderId: sent.id } }]);
  expect(server.calls(routes.quote)).toHaveLength(1);
});

test('the fare’s distance and the road’s each say which they are', async () => {
  server.reply(routes.directions, {
    polyline: 'cgw`AojfjS{_GnuE',
    distanceM: 7300,
    durationS: 1230,
    byRoad: true,
  });
  await openTrip();
  expect(await screen.findByText('Fixed fare for 5.2 km in a straight line')).toBeVisible();
  expect(await screen.findByText('7.3 km by road, about 21 min')).toBeVisible();
});

test('with location denied it asks for a pickup and offers the settings', async () => {
  phone.locationPermission = 'denied';
  await openTrip();
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeVisible();
  await press('Pickup: Choose a pickup');
  expect(await screen.findByText('Place a pin')).toBeVisible();
});

test('a trip that the server will not price says why and cannot be booked', async () => {
  server.refuse(routes.quote, 'trip_too_long', { details: { maxKm: 200 } });
  await openTrip();
  expect(await screen.findByText('A trip can be at most 200 km')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
});

test('a changed price is shown, and booked only by another tap, with the note kept', async () => {
  await openTrip();
  await press('Note for the driver');
  type('Note', 'North gate');
  await press('Done');
  await screen.findByRole('button', { name: BOOK });
  server.refuse(routes.createOrder, 'price_changed', { details: { totalVnd: 60_000 } });
  server.reply(routes.quote, quoteOf(30_000, 60_000, 70_000));
  await press(BOOK);
  expect(await screen.findByText(/The price is now 60,000 VND/)).toBeVisible();

  acceptBookings();
  await press('Book · 60,000 VND');
  await waitFor(() => expect(server.calls(routes.createOrder)).toHaveLength(2));
  expect(server.calls(routes.createOrder)[1]).toMatchObject({
    totalVnd: 60_000,
    note: 'North gate',
  });
  expect(server.calls(routes.abandonOrder)).toEqual([]);
});

test('a wallet that is short says by how much and leads to the top-up', async () => {
  server.reply(routes.wallet, { balanceVnd: 20_000, pendingVnd: 0 });
  const { went } = await openTrip();
  await press('Wallet, 20,000 VND', 'radio');
  expect(await screen.findByText('Your wallet is 34,000 VND short')).toBeVisible();
  await press('Top up');
  expect(went).toEqual([{ name: 'TopUp' }]);
});

test('a parcel’s mistakes stand beside their fields, and a large one takes a car', async () => {
  const { went } = await openTrip({ type: 'goods' });
  await press('Add parcel and recipient');
  await press('Large', 'radio');
  type('Weight', '31');
  type('Recipient’s name', 'Người Nhận');
  type('Recipient’s phone', '0123');
  await press('Done');
  await waitFor(() => expect(screen.getAllByRole('alert')).toHaveLength(2));

  type('Weight', '1,5');
  type('Recipient’s phone', '0987654321');
  await press('Done');
  expect(await screen.findByText('Large · 1.5 kg · Người Nhận')).toBeVisible();
  await press(BOOK);
  await waitFor(() => expect(went).toHaveLength(1));
  expect(server.calls(routes.createOrder)).toMatchObject([
    { vehicleClass: 'car4', packageSize: 'large', weightKg: 1.5, recipientPhone: '+84987654321' },
  ]);
});

describe('a booking that gets no answer', () => {
  test('holds back the next one until it has been abandoned', async () => {
    server.fail(routes.createOrder, 'timeout');
    server.refuse(routes.abandonOrder, 'unavailable');
    const { went } = await openTrip();
    await press(BOOK);
    await screen.findByText(/took too long/);
    acceptBookings();
    await press(BOOK);
    await screen.findByText(/service is unavailable/);
    expect(server.calls(routes.createOrder)).toHaveLength(1);

    server.reply(routes.abandonOrder, { order: null });
    await press(BOOK);
    await waitFor(() => expect(went).toHaveLength(1));
    const [lost, second] = server.calls(routes.createOrder);
    expect(server.calls(routes.abandonOrder)).toEqual([{ orderId: lost.id }, { orderId: lost.id }]);
    expect(second.id).not.toBe(lost.id);
  });

  test('is on disk before it is sent, and after a restart opens Tracking if it was accepted', async () => {
    let stored: string | null = null;
    server.reply(routes.createOrder, async () => {
      stored = await AsyncStorage.getItem('persist:multiservice');
      return new Promise(() => {});
    });
    await openTrip();
    await press(BOOK);
    await waitFor(() => expect(stored).not.toBeNull());
    const [{ id }] = server.calls(routes.createOrder);
    expect(stored).toContain(id);

    const order = anOrder({ id, ...WITH_DRIVER });
    server.reply(routes.order, order);
    server.reply(routes.abandonOrder, { order });
    await renderApp();
    expect(await screen.findByText(/has already been accepted/)).toBeOnTheScreen();
    expect(await screen.findByText('51A-123.45')).toBeOnTheScreen();
    expect(server.calls(routes.abandonOrder)).toEqual([{ orderId: id }]);
  });
});
