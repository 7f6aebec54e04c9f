import { MINUTE_MS, routes, type User } from '@multiservice/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Switch } from 'react-native';
import { aProvider, renderScreen, server } from '../../testing';
import { DutyCard } from './DutyCard';

const PASS = { date: '2030-03-04', feeVnd: 20_000, active: false, endsInMs: 600 * MINUTE_MS };
const BUY = { name: "Buy today's pass · 20,000 VND" };
const locate = jest.fn(async () => ({ lat: 10.77, lng: 106.7 }));
const flip = (on: boolean) => fireEvent(screen.getByLabelText('Online'), 'valueChange', on);

async function show({ balanceVnd = 0, pass = {}, user = aProvider() as User } = {}) {
  server.reply(routes.wallet, { balanceVnd, pendingVnd: 0 });
  server.reply(routes.dayPass, { ...PASS, ...pass });
  const shown = await renderScreen(() => <DutyCard locate={locate} />, { user });
  await waitFor(() => expect(screen.queryByText('–')).toBeNull());
  return shown;
}

afterEach(() => jest.useRealTimers());

test.each([
  [19_999, 'Top up to go online'],
  [20_000, "Buy today's pass to go online"],
])('with %i and no pass the toggle says "%s", before asking where', async (balanceVnd, text) => {
  await show({ balanceVnd });
  flip(true);
  expect(await screen.findByText(text)).toBeTruthy();
  expect(locate).not.toHaveBeenCalled();
  expect(server.calls(routes.setOnline)).toEqual([]);
});

test('a balance below the fee leads to the top-up', async () => {
  const { went } = await show();
  fireEvent.press(screen.getByRole('button', { name: 'Top up' }));
  expect(went).toEqual([{ name: 'TopUp' }]);
});

test('a purchase sends the date and fee shown, and its retry the same id', async () => {
  await show({ balanceVnd: 50_000 });
  server.fail(routes.buyDayPass, 'timeout');
  fireEvent.press(screen.getByRole('button', BUY));
  await screen.findByText(/took too long/);
  fireEvent.press(await screen.findByRole('button', { ...BUY, disabled: false }));

  await waitFor(() => expect(server.calls(routes.buyDayPass)).toHaveLength(2));
  const [first, retry] = server.calls(routes.buyDayPass);
  expect(first).toMatchObject({ date: PASS.date, feeVnd: 20_000 });
  expect(retry).toEqual(first);
});

test("the warning comes at the server's 23:30, and the next day's pass is one tap", async () => {
  jest.useFakeTimers();
  const user = aProvider({}, { online: true });
  await show({ balanceVnd: 50_000, user, pass: { active: true, endsInMs: 40 * MINUTE_MS } });
  expect(screen.queryByText(/ends at midnight/)).toBeNull();

  server.reply(routes.dayPass, { ...PASS, active: true, endsInMs: 30 * MINUTE_MS });
  await act(() => jest.advanceTimersByTimeAsync(10 * MINUTE_MS));
  await screen.findByText(/ends at midnight/);

  server.reply(routes.dayPass, { ...PASS, date: '2030-03-05' });
  server.reply(routes.me, aProvider());
  await act(() => jest.advanceTimersByTimeAsync(30 * MINUTE_MS));
  await screen.findByText('You are offline');
  fireEvent.press(await screen.findByRole('button', BUY));
  await waitFor(() =>
    expect(server.calls(routes.buyDayPass)).toMatchObject([{ date: '2030-03-05' }]),
  );
});

test('a suspended provider reads why, and can neither buy nor go online', async () => {
  const user = aProvider({ status: 'suspended', statusReason: 'Expired licence' });
  await show({ balanceVnd: 50_000, user });
  expect(screen.getByText('Your account is suspended: Expired licence')).toBeTruthy();
  expect(screen.UNSAFE_getByType(Switch).props.disabled).toBe(true);
  expect(screen.queryByRole('button', BUY)).toBeNull();
});
