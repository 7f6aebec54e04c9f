import { MINUTE_MS, routes } from '@multiservice/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { anOrder, phone, server, socket, WITH_DRIVER } from '../../../testing';
import { anOffer, pass, press, startShift } from '../testing';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The server makes an offer, and says what is left of it to whoever asks. */
async function offered(offer = anOffer()) {
  const endsAt = Date.now() + offer.expiresInMs;
  server.reply(routes.currentOffer, () => ({
    offer: endsAt > Date.now() ? { ...offer, expiresInMs: endsAt - Date.now() } : null,
  }));
  await socket.push('offer:new', offer);
  return offer;
}

test('an offer vibrates once and shows its pickup, area, distance, pay and what to collect', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  await startShift();
  await socket.push('offer:new', await offered());
  for (const text of [/Chợ Bến Thành/, /0.8 km away/, 'Tân Sơn Hòa', /5.2 km trip/, '54,000 VND'])
    expect(screen.getByText(text)).toBeTruthy();
  expect(screen.getByText('Collect 54,000 VND')).toBeTruthy();
  await pass(11_000);
  expect(vibrate).toHaveBeenCalledTimes(1);
});

test('a courier sees before accepting what a cash order makes them pay the shop', async () => {
  await startShift();
  await offered(anOffer({ type: 'food', payVnd: 15_000, totalVnd: 105_000 }));
  expect(screen.getByText('Pay the shop 90,000 VND')).toBeTruthy();
  expect(screen.getByText('Collect 105,000 VND')).toBeTruthy();
});

test.each([10, -10])('with the phone %i minutes off, the card counts down from 20', async (off) => {
  jest.setSystemTime(Date.now() + off * MINUTE_MS);
  await startShift();
  await offered();
  expect(screen.getByLabelText('20 seconds left')).toBeTruthy();
  await pass(5000);
  expect(screen.getByLabelText('15 seconds left')).toBeTruthy();
  await pass(15_000);
  expect(screen.queryByRole('timer')).toBeNull();
});

test('locked at 18 s for 15 s, with timers stopped and no server, it shows 3', async () => {
  await startShift();
  await offered();
  await pass(2000);
  expect(screen.getByLabelText('18 seconds left')).toBeTruthy();
  server.hold(routes.currentOffer);
  await phone.setAppState('background');
  jest.setSystemTime(Date.now() + 15_000);
  await phone.setAppState('active');
  expect(screen.getByLabelText('3 seconds left')).toBeTruthy();
});

test.each([
  ['reconnecting', () => socket.drop(), () => socket.restore()],
  ['returning', () => phone.setAppState('background'), () => phone.setAppState('active')],
])('an offer that was missed is fetched on %s', async (_, leave, comeBack) => {
  await startShift();
  await leave();
  server.reply(routes.currentOffer, { offer: anOffer({ expiresInMs: 12_000 }) });
  await comeBack();
  await pass(100);
  expect(screen.getByLabelText('12 seconds left')).toBeTruthy();
});

test('neither a slow "no offer" hides a new one, nor a late event brings back a closed one', async () => {
  await startShift();
  const answer = server.hold(routes.currentOffer);
  await phone.setAppState('active');
  await pass(0);
  const offer = anOffer();
  await socket.push('offer:new', offer);
  answer({ offer: null });
  await pass(100);
  expect(screen.getByRole('timer')).toBeTruthy();

  await socket.push('offer:closed', { orderId: offer.orderId, expiresInMs: 0 });
  await socket.push('offer:new', offer);
  expect(screen.queryByRole('timer')).toBeNull();
});

test('offline, Accept is disabled and reads "No connection"', async () => {
  await startShift();
  await offered();
  await phone.setConnected(false);
  expect(screen.getByRole('button', { name: 'No connection' })).toBeDisabled();
});

test('an accept that times out keeps the card, and the retry opens the job', async () => {
  const { went } = await startShift();
  const { orderId } = await offered();
  server.fail(routes.acceptOrder, 'timeout');
  await press('Accept');
  await screen.findByText(/took too long/);

  server.reply(routes.acceptOrder, anOrder({ id: orderId, ...WITH_DRIVER }));
  await press('Accept');
  await waitFor(() => expect(went).toEqual([{ name: 'ProviderJob', params: { orderId } }]));
  expect(screen.queryByRole('timer')).toBeNull();
});

test('an accept that comes too late says so and closes the card', async () => {
  await startShift();
  await offered();
  server.refuse(routes.acceptOrder, 'offer_closed');
  await press('Accept');
  await screen.findByText('This offer is no longer open');
  expect(screen.queryByRole('timer')).toBeNull();
});

test('Decline closes the card at once and tells the server', async () => {
  await startShift();
  const { orderId } = await offered();
  server.hold(routes.declineOrder);
  await press('Decline');
  expect(screen.queryByRole('timer')).toBeNull();
  expect(server.calls(routes.declineOrder)).toEqual([{ orderId }]);
});
