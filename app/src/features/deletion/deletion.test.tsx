import { routes, type DeletionReceipt, type DeletionStanding } from '@multiservice/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { aCustomer, closeApp, phone, renderApp, renderScreen, server, socket } from '../../testing';
import { Deletion } from '.';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const CODE = 'ABCD-EFGH-JKMN-PQRS';
const DATES = { requestedAt: '2030-03-04T03:00:00.000Z', dueAt: '2030-03-24T03:00:00.000Z' };
const FREE: DeletionStanding = {
  blockers: [],
  openMatters: { topups: 0, payouts: 0, reports: 0 },
  balanceVnd: 0,
  requestedAt: null,
  dueAt: DATES.dueAt,
  rejection: null,
  lastAdmin: false,
};
const RECEIPT: DeletionReceipt = {
  ...DATES,
  status: 'pending',
  decidedAt: null,
  leftoverVnd: 0,
  paidOutAt: null,
};
const LEAVING = aCustomer({ status: 'deletion_pending' });

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const stored = () => AsyncStorage.getItem('persist:multiservice');

async function startPendingWithCode() {
  server.reply(routes.deletionStanding, { ...FREE, ...DATES });
  server.reply(routes.requestDeletion, { receiptCode: CODE, dueAt: DATES.dueAt });
  server.reply(routes.deletionReceipt, RECEIPT);
  await renderApp({ user: LEAVING });
  await press('Get a new code');
  await screen.findByText(CODE);
}

test('an unfinished booking disables the request and opens from the list', async () => {
  const blocker = { kind: 'booking', id: 'b1', type: 'hotel', createdAt: DATES.dueAt } as const;
  server.reply(routes.deletionStanding, { ...FREE, blockers: [blocker] });
  const { went } = await renderScreen(Deletion);
  await press(/Hotels/);
  expect(went).toEqual([{ name: 'BookingDetail', params: { bookingId: 'b1' } }]);
  expect(screen.getByRole('button', { name: 'Request deletion' })).toBeDisabled();
});

test('nothing is sent until the box is ticked, and a lost reply still shows the request', async () => {
  server.reply(routes.deletionStanding, FREE);
  server.fail(routes.requestDeletion, 'timeout');
  await renderScreen(Deletion);
  await press('Request deletion');
  await press('Yes, delete my account');
  await screen.findByText('Tick the box to go on');
  expect(server.calls(routes.requestDeletion)).toEqual([]);

  server.reply(routes.deletionStanding, { ...FREE, ...DATES });
  fireEvent.press(screen.getByRole('checkbox'));
  await press('Yes, delete my account');
  expect(await screen.findByRole('button', { name: 'Get a new code' })).toBeOnTheScreen();
});

test('the app opens on a pending request with its code, also offline', async () => {
  await startPendingWithCode();
  await phone.setConnected(false);
  await renderApp();
  await screen.findByText('Your account is waiting to be deleted');
  await press('Copy');
  expect(setStringAsync).toHaveBeenCalledWith(CODE);
});

test('a code that another device has replaced is not shown again', async () => {
  await startPendingWithCode();
  server.refuse(routes.deletionReceipt, 'receipt_unknown');
  await renderApp();
  await screen.findByRole('button', { name: 'Get a new code' });
  expect(screen.queryByText(CODE)).toBeNull();
});

test('the download goes to the share sheet, and erasure removes its file', async () => {
  await startPendingWithCode();
  const data = { madeAt: DATES.dueAt, tables: { users: { holds: '', rows: [{ name: 'Lan' }] } } };
  server.reply(routes.personalData, data);
  await press('Download my data');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const file = new File(jest.mocked(shareAsync).mock.calls[0][0]);
  expect(JSON.parse(await file.text())).toEqual(data);

  await socket.push('session:ended', { erased: true });
  await waitFor(() => expect(file.exists).toBe(false));
});

test('a phone that was off during the erasure says goodbye, then holds nothing', async () => {
  await startPendingWithCode();
  await closeApp();
  server.refuse(routes.me, 'signed_out');
  server.reply(routes.deletionReceipt, { ...RECEIPT, status: 'erased', leftoverVnd: 30_000 });
  await renderApp();
  await screen.findByText('Goodbye');
  await screen.findByText(/30,000 VND was left/);
  await press('Done');
  await screen.findByRole('button', { name: 'Send code' });

  await closeApp();
  expect(phone.keychain.size).toBe(0);
  for (const trace of [CODE, LEAVING.name, LEAVING.phone])
    expect(await stored()).not.toContain(trace);
});

test('being signed out while pending is no goodbye, and leaves no code to the next user', async () => {
  await startPendingWithCode();
  await socket.push('session:ended', { erased: false });
  await screen.findByRole('button', { name: 'Send code' });
  await waitFor(async () => expect(await stored()).not.toContain(CODE));
  expect(screen.queryByText('Goodbye')).toBeNull();
});
