import { routes, type Notice } from '@multiservice/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { aCustomer, anOrder, closeApp, pageOf, phone, renderApp, server, socket } from '../testing';

const user = aCustomer();
const STORAGE_KEY = 'persist:multiservice';
const findSignIn = () => screen.findByLabelText('Phone number');

async function startWithRide() {
  server.reply(routes.orders, pageOf([anOrder()]));
  await renderApp({ user });
  await screen.findByText('Finding a driver');
}

describe('the token', () => {
  test('is in the keychain, readable on a locked phone, and nowhere in app storage', async () => {
    await startWithRide();
    await closeApp();

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
      expect.any(String),
      `token-of-${user.id}`,
      {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
      },
    );
    expect(await AsyncStorage.getItem(STORAGE_KEY)).not.toContain('token-of');
  });

  test('is read again when the keychain refuses, and nobody is signed out', async () => {
    await startWithRide();
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('device locked'));

    await renderApp();
    expect(await screen.findByText('Finding a driver')).toBeOnTheScreen();
    expect(socket.auth).toEqual({ token: `token-of-${user.id}` });
  });

  test('that outlived a reinstall is thrown away', async () => {
    await startWithRide();
    await closeApp();
    await AsyncStorage.clear();

    await renderApp();
    await findSignIn();
    expect(phone.keychain.size).toBe(0);
  });
});

describe('offline', () => {
  test('cached orders survive repeated starts with no network', async () => {
    await startWithRide();
    await phone.setConnected(false);

    for (let start = 0; start < 2; start++) {
      await renderApp();
      expect(await screen.findByText('Finding a driver')).toBeOnTheScreen();
      expect(screen.getByText('No connection')).toBeOnTheScreen();
    }
  });

  test('a server out of reach counts as no connection until it answers again', async () => {
    await startWithRide();
    for (const route of [routes.orders, routes.me, routes.health]) server.fail(route, 'offline');
    await renderApp();
    await screen.findByText('No connection');

    server.reply(routes.health, { ok: true });
    server.reply(routes.me, user);
    server.reply(routes.orders, pageOf([]));
    await screen.findByText('No orders yet');
    expect(screen.queryByText('No connection')).toBeNull();
  });

  test('a cache of another version is dropped, and the user stays signed in', async () => {
    await startWithRide();
    await closeApp();
    const stored = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY))!);
    await AsyncStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({ ...stored, _persist: '{"version":0}' }),
    );
    phone.connected = false;

    await renderApp();
    await screen.findByText('Where to today?');
    expect(screen.queryByText('Finding a driver')).toBeNull();
  });

  test('only the latest orders are stored', async () => {
    server.reply(
      routes.orders,
      pageOf(Array.from({ length: 60 }, () => anOrder({ state: 'completed' }))),
    );
    await renderApp({ user });
    await screen.findByText('Recent orders');
    await closeApp();

    const { queries } = JSON.parse(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY))!).api);
    expect(Object.keys(queries).filter((key) => key.startsWith('order('))).toHaveLength(40);
  });
});

describe('the end of a session', () => {
  test("the previous user's slow reply never reaches the next user", async () => {
    const release = server.hold(routes.orders);
    server.reply(routes.signOut);
    await renderApp({ user });
    fireEvent.press(await screen.findByLabelText('Account'));
    fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
    fireEvent.press(within(screen.getByLabelText('Sign out of this phone?')).getByText('Sign out'));
    await findSignIn();
    await act(async () => release(pageOf([anOrder()])));
    await closeApp();
    expect(await AsyncStorage.getItem(STORAGE_KEY)).not.toContain(user.name);

    const next = aCustomer({ id: 'next', name: 'Next Customer' });
    server.reply(routes.me, next);
    server.reply(routes.orders, pageOf([]));
    await renderApp({ user: next });
    await screen.findByText('No orders yet');
    await phone.setConnected(false);
    await renderApp();
    expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  });

  test('a 401 signs out and wipes the token, orders and pictures', async () => {
    await startWithRide();
    jest.mocked(Image.clearDiskCache).mockClear();
    server.refuse(routes.me, 'signed_out');
    await phone.setAppState('active');

    await findSignIn();
    await closeApp();
    expect(phone.keychain.size).toBe(0);
    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(await AsyncStorage.getItem(STORAGE_KEY)).not.toContain('Bến Thành');
  });

  test('an erased account is told goodbye', async () => {
    await startWithRide();
    await socket.push('session:ended', { erased: true });
    expect(await screen.findByText(/personal data have been deleted/)).toBeOnTheScreen();
    expect(socket.connected).toBe(false);
  });

  test('a refused socket is tried again, unless the token is dead', async () => {
    await startWithRide();
    await socket.refuse({ code: 'unavailable' });
    await waitFor(() => expect(socket.connected).toBe(true));

    await socket.refuse({ code: 'signed_out' });
    await findSignIn();
  });
});

describe('a notice', () => {
  const TEXT = '50,000 VND was added to your wallet';
  const notice: Notice = {
    id: 'notice',
    kind: 'topup_confirmed',
    orderId: null,
    bookingId: null,
    amountVnd: 50_000,
    reason: null,
    createdAt: user.createdAt,
  };

  test('shows once however often it is replayed, also with notifications denied', async () => {
    phone.notificationPermission = 'denied';
    await startWithRide();
    await phone.setAppState('background');
    await socket.push('notice', notice);
    expect(screen.getByText(TEXT)).toBeOnTheScreen();

    fireEvent.press(screen.getByLabelText('Close'));
    await socket.push('notice', notice);
    expect(screen.queryByText(TEXT)).toBeNull();
    expect(socket.sent).toContainEqual(['notice:ack', { id: notice.id }]);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('becomes a local notification only while the app is in the background', async () => {
    await startWithRide();
    await socket.push('notice', { ...notice, id: 'in front' });
    await phone.setAppState('background');
    await socket.push('notice', notice);

    const calls = jest.mocked(Notifications.scheduleNotificationAsync).mock.calls;
    expect(calls.map(([{ content }]) => content.body)).toEqual([TEXT]);
  });
});
