import { routes, type WalletEntry } from '@multiservice/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'node:crypto';
import { TopUp, Wallet, Withdraw } from '.';
import { aProvider, pageOf, phone, press, renderScreen, server } from '../../testing';
import { QrCode } from './QrCode';

const anEntry = (changes: Partial<WalletEntry> = {}): WalletEntry => ({
  id: randomUUID(),
  userId: aProvider().id,
  kind: 'topup',
  amountVnd: 50_000,
  status: 'confirmed',
  reference: '',
  orderId: null,
  createdAt: aProvider().createdAt,
  ...changes,
});
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

beforeEach(() => {
  let suggestions = 0;
  server.reply(routes.transferDetails, ({ amountVnd, reference = `NAP${++suggestions}` }) => ({
    bankName: 'Test Bank',
    accountNumber: '0123456789',
    accountName: 'TEST OPERATOR',
    reference,
    vietQr: `${amountVnd} ${reference}`,
  }));
});

test("a driver's wallet shows the balance, the pass and signed entries", async () => {
  const orderId = randomUUID();
  server.reply(routes.wallet, { balanceVnd: 84_000, pendingVnd: 100_000 });
  server.reply(routes.dayPass, { date: '2030-03-04', feeVnd: 20_000, active: true, endsInMs: 1e7 });
  server.reply(
    routes.walletEntries,
    pageOf([
      anEntry({ amountVnd: 100_000, status: 'pending' }),
      anEntry({ kind: 'order_payment', amountVnd: 54_000, orderId }),
      anEntry({ kind: 'day_pass', amountVnd: -20_000 }),
    ]),
  );
  const { went } = await renderScreen(Wallet, { user: aProvider() });
  for (const text of ['84,000 VND', /^100,000 VND waiting/, 'Pending', '-20,000 VND', /^Active/])
    expect(await screen.findByText(text)).toBeOnTheScreen();

  await press(/\+54,000 VND/);
  expect(went).toEqual([{ name: 'Receipt', params: { orderId } }]);
});

test('a pending provider can only withdraw', async () => {
  server.reply(routes.walletEntries, pageOf([]));
  await renderScreen(Wallet, { user: aProvider({ status: 'pending' }) });
  await screen.findByText('No transactions yet');
  expect(screen.getByRole('button', { name: 'Withdraw' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /Top up|pass/ })).toBeNull();
});

test('the suggested reference is still the same after a visit to the bank app', async () => {
  await renderScreen(TopUp);
  await press('Copy: Account number');
  expect(setStringAsync).toHaveBeenCalledWith('0123456789');
  await phone.setAppState('background');
  await phone.setAppState('active');
  await waitFor(() => expect(server.calls(routes.transferDetails).length).toBeGreaterThan(1));

  fireEvent.press(screen.getByRole('radio', { name: '100K' }));
  await screen.findByRole('img', { name: 'VietQR code' });
  expect(screen.UNSAFE_getByType(QrCode).props.value).toBe('100000 NAP1');
  expect(server.calls(routes.transferDetails).at(-1)).toEqual({
    amountVnd: 100_000,
    reference: 'NAP1',
  });
});

test('the code of an earlier amount goes as soon as the amount changes', async () => {
  await renderScreen(TopUp);
  await type('Amount', '50.000');
  await screen.findByRole('img', { name: 'VietQR code' });
  await type('Amount', '500.000');
  expect(screen.queryByRole('img', { name: 'VietQR code' })).toBeNull();
});

test('a top-up that timed out keeps its form and is retried under the same id', async () => {
  server.fail(routes.requestTopUp, 'timeout');
  const { wentBack } = await renderScreen(TopUp);
  await type('Amount', '50 000');
  await press('I have made the transfer');
  await screen.findByText(/took too long/);
  server.reply(routes.requestTopUp, anEntry());
  await press('I have made the transfer');

  await waitFor(() => expect(wentBack()).toBe(true));
  const [first, second] = server.calls(routes.requestTopUp);
  expect(first).toMatchObject({ amountVnd: 50_000, reference: 'NAP1' });
  expect(second).toEqual(first);
});

test('with three top-ups pending, the user is told before making a transfer', async () => {
  server.reply(routes.walletEntries, pageOf([1, 2, 3].map(() => anEntry({ status: 'pending' }))));
  await renderScreen(TopUp);
  expect(await screen.findByText(/3 top-ups are already waiting/)).toBeOnTheScreen();
});

async function requestWithdrawal(amount: string) {
  await type('Amount', amount);
  await type('Bank', 'Test Bank');
  await type('Account number', '0123 456 789');
  await type('Account holder', 'TEST DRIVER');
  await press('Request the withdrawal');
}

test('a withdrawal beyond the balance is explained beside the amount', async () => {
  server.refuse(routes.withdraw, 'balance_too_low');
  await renderScreen(Withdraw);
  await requestWithdrawal('90,000');
  await screen.findByText('Your wallet balance is too low');
  expect(screen.getByLabelText('Amount')).toHaveProp('aria-invalid', true);
  expect(screen.getByLabelText('Account number')).toHaveDisplayValue('0123 456 789');
});

test('editing a withdrawal whose reply was lost does not make a second one', async () => {
  server.fail(routes.withdraw, 'timeout');
  const { wentBack } = await renderScreen(Withdraw);
  await requestWithdrawal('30000');
  await screen.findByText(/took too long/);
  server.refuse(routes.withdraw, 'id_reused');
  await requestWithdrawal('20000');

  await screen.findByText(/earlier try had already gone through/);
  await waitFor(() => expect(wentBack()).toBe(true));
  const [first, second] = server.calls(routes.withdraw);
  expect(second.id).toBe(first.id);
});
