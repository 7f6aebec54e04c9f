import { routes, type Order } from '@multiservice/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { anOrder, MARKET, pageOf, renderScreen, server, socket, WITH_DRIVER } from '../../testing';
import { Tracking } from './Tracking';

async function track(changes: Partial<Order> = { ...WITH_DRIVER, state: 'arriving' }) {
  const order = anOrder(changes);
  server.reply(routes.order, order);
  const opened = await renderScreen(Tracking, { params: { orderId: order.id } });
  await screen.findByText(order.dropoff!.label!);
  return { order, ...opened };
}

const positionOf = ({ id }: Pick<Order, 'id'>, changes = {}) => ({
  orderId: id,
  lat: MARKET.lat - 0.01,
  lng: MARKET.lng,
  eta: 240,
  ageMs: 0,
  heardAt: 1000,
  ...changes,
});

const stopwatch = performance.now;
const clock = Date.now;

beforeEach(() => {
  server.reply(routes.orderPosition, { position: null });
  server.reply(routes.chatMessages, pageOf([]));
});
afterEach(() => {
  performance.now = stopwatch;
  Date.now = clock;
});

test('it opens with the driver, their plate, rating and position, and the time to the pickup', async () => {
  server.reply(routes.orderPosition, ({ orderId }) => ({ position: positionOf({ id: orderId }) }));
  await track();
  for (const text of [
    'Driver on the way',
    'Test Driver',
    '51A-123.45',
    '4.8 (12)',
    '4 min',
    'Connected',
  ])
    expect(await screen.findByText(text)).toBeVisible();
  expect(screen.getByTestId('map-driver')).toBeOnTheScreen();
});

test('a position re-renders only the marker, the line and the ETA', async () => {
  const { order } = await track();
  await socket.push('provider:position', positionOf(order));
  await screen.findAllByTestId('polyline');
  const drawn = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  const partOf = (node) => node && (node.props.testID ?? partOf(node.parent));
  const before = new Set(drawn().map(({ props }) => props));

  await socket.push(
    'provider:position',
    positionOf(order, { lat: 10.764, eta: 170, heardAt: 2000 }),
  );
  expect(screen.getByText('3 min')).toBeVisible();
  const redrawn = drawn().filter(({ props }) => !before.has(props));
  // The line shortens as the marker glides, so it may not have moved yet.
  const parts = redrawn.map(partOf).filter((part) => part !== 'polyline');
  expect(new Set(parts)).toEqual(new Set(['map-driver', 'eta']));
});

test('an old position is not shown as live, whatever the phone’s clock says', async () => {
  const { order } = await track();
  await socket.push('provider:position', positionOf(order));
  Date.now = () => clock() + 600_000;
  expect(screen.queryByText(/last seen/)).toBeNull();

  performance.now = () => stopwatch.call(performance) + 30_000;
  expect(await screen.findByText(/^Driver last seen \d\d s ago/)).toBeVisible();
  await socket.push('provider:position', positionOf(order));
  expect(screen.getByText(/last seen/)).toBeVisible();
  await waitFor(() => expect(screen.queryByText('4 min')).toBeNull());

  await socket.push('provider:position', positionOf(order, { heardAt: 2000 }));
  expect(screen.queryByText(/last seen/)).toBeNull();
  expect(screen.getByText('4 min')).toBeVisible();
});

test('another order’s position is ignored', async () => {
  await track();
  await socket.push('provider:position', positionOf(anOrder()));
  expect(screen.queryByTestId('map-driver')).toBeNull();
});

test('rooms are not lost on reconnect: it rejoins, and state, position and chat are current', async () => {
  const { order } = await track();
  await socket.drop();
  expect(screen.getByText('Reconnecting')).toBeVisible();

  const message = { id: order.id, orderId: order.id, text: 'Hi', sentAt: order.createdAt };
  server.reply(routes.order, { ...order, state: 'in_progress', version: 2 });
  server.reply(routes.orderPosition, { position: positionOf(order, { eta: 900 }) });
  server.reply(routes.chatMessages, pageOf([{ ...message, senderId: WITH_DRIVER.providerId }]));
  socket.sent = [];
  await socket.restore();
  expect(await screen.findByText('In progress')).toBeVisible();
  expect(await screen.findByText('15 min')).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Chat, 1 unread' })).toBeVisible();
  expect(socket.sent).toContainEqual(['order:join', { orderId: order.id }]);
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('food shows its shop and states, and a courier who leaves is taken off the map', async () => {
  const shop = { merchantId: anOrder().id, merchant: { name: 'Quán Thử' } };
  const { order } = await track({ ...shop, ...WITH_DRIVER, type: 'food', vehicleClass: null });
  await socket.push('provider:position', positionOf(order));
  for (const text of ['Quán Thử', 'The shop is preparing your order', 'to the shop'])
    expect(screen.getByText(text)).toBeVisible();

  const unassigned = { providerId: null, provider: null };
  await socket.push('order:state', { ...order, ...unassigned, state: 'ready', version: 2 });
  expect(await screen.findByText('Waiting for someone to deliver it')).toBeVisible();
  expect(screen.queryByTestId('map-driver')).toBeNull();
  expect(screen.queryByTestId('eta')).toBeNull();
});

test('after a driver cancels, one tap books the same parcel again at today’s fare', async () => {
  const price = { fareVnd: 60_000, itemsTotalVnd: 0, deliveryFeeVnd: 0, totalVnd: 60_000 };
  server.reply(routes.quote, { distanceKm: 5.2, options: [{ vehicleClass: 'car4', ...price }] });
  server.reply(routes.createOrder, ({ id }) => anOrder({ id }));
  const parcel = {
    type: 'goods',
    payMethod: 'wallet',
    packageSize: 'large',
    weightKg: 12.5,
    recipientName: 'Người Nhận',
    recipientPhone: '+84987654321',
    note: 'Fragile',
  } as const;
  const { order, went } = await track({
    ...parcel,
    state: 'cancelled',
    cancelledBy: 'provider',
    cancelReason: 'Vehicle trouble',
  });
  expect(screen.getByText('The driver cancelled: Vehicle trouble')).toBeVisible();
  expect(screen.getByText('54,000 VND is back in your wallet')).toBeVisible();

  fireEvent.press(await screen.findByRole('button', { name: 'Book again · 60,000 VND' }));
  await waitFor(() => expect(went).toHaveLength(1));
  const [sent] = server.calls(routes.createOrder);
  expect(sent).toMatchObject({ ...parcel, pickup: order.pickup, totalVnd: 60_000 });
  expect(sent.id).not.toBe(order.id);
});

test('a completed order asks for stars and leads to its receipt', async () => {
  const { order, went } = await track({ ...WITH_DRIVER, state: 'completed' });
  expect(screen.getByRole('radio', { name: '5 stars' })).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Receipt' }));
  expect(went).toEqual([{ name: 'Receipt', params: { orderId: order.id } }]);
});
