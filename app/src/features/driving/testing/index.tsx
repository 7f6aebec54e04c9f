import { routes, type Offer, type Order } from '@multiservice/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { DriverWatch, ProviderHome } from '..';
import { aProvider, MARKET, pageOf, renderScreen, server } from '../../../testing';
import { consented } from '../position/slices';

export const anOffer = (changes: Partial<Offer> = {}): Offer => ({
  orderId: randomUUID(),
  expiresInMs: 20_000,
  type: 'ride',
  vehicleClass: 'car4',
  pickup: MARKET,
  dropoffArea: 'Tân Sơn Hòa',
  distanceKm: 5.2,
  pickupKm: 0.8,
  payVnd: 54_000,
  totalVnd: 54_000,
  payMethod: 'cash',
  packageSize: null,
  weightKg: null,
  ...changes,
});

/** Lets time pass on the phone, with its timers running. */
export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name: string) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await pass(0);
}

const HomeAndWatch = () => (
  <>
    <ProviderHome />
    <DriverWatch />
  </>
);

/** Provider Home with all that runs behind it, for a driver who holds today's pass. */
export async function startShift({ online = true, agreed = true, orders = [] as Order[] } = {}) {
  const driver = () => aProvider({}, { online });
  server.reply(routes.me, driver);
  server.reply(routes.setOnline, (asked) => ({ online: (online = asked.online) }));
  server.reply(routes.sendPosition, () => ({ onDuty: online }));
  server.reply(routes.orders, pageOf(orders));
  server.reply(routes.dayPass, { date: '2030-03-04', feeVnd: 20_000, active: true, endsInMs: 9e6 });
  if (!server.answers(routes.currentOffer)) server.reply(routes.currentOffer, { offer: null });
  const shown = await renderScreen(HomeAndWatch, { user: driver() });
  if (agreed) await act(async () => void shown.store.dispatch(consented()));
  await screen.findByText('Active until 23:59');
  await pass(0);
  return { ...shown, endOnServer: () => void (online = false) };
}
