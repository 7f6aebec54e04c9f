import { routes, type User } from '@multiservice/domain';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { Providers } from '../redux/Providers';
import { openStore, type OpenedStore } from '../redux/store';
import { api } from '../shared/api';
import { useServerSync } from '../shared/realtime';
import { signIn } from '../shared/session';
import { Toasts } from '../shared/ui';
import { aCustomer } from './factories';
import { server } from './server';

let running: OpenedStore | undefined;

/** Ends the app as the system would. The phone's storage and keychain stay. */
export async function closeApp() {
  if (!running) return;
  const { store, persistor } = running;
  running = undefined;
  if (screen.toJSON.name !== 'notImplemented') screen.unmount();
  await persistor.flush();
  persistor.pause();
  store.dispatch(api.util.resetApiState());
}
afterEach(closeApp);

async function start(content: ReactElement, user: User | undefined) {
  await closeApp();
  const opened = (running = openStore());
  const { store } = opened;
  await waitFor(() => expect(store.getState().session.ready).toBe(true), { interval: 5 });
  if (user) {
    if (!server.answers(routes.me)) server.reply(routes.me, user);
    await store.dispatch(signIn(`token-of-${user.id}`, user) as any);
  }
  render(<Providers {...opened}>{content}</Providers>);
  await act(async () => {});
  return { store };
}

/** Starts, or restarts, the whole app: as `user`, or else as whoever the phone remembers. */
export function renderApp({ user }: { user?: User } = {}) {
  const { Shell } = require('../navigation/Shell');
  return start(<Shell />, user);
}

const Stack = createNativeStackNavigator();

function ServerSync() {
  useServerSync();
  return null;
}

/** One screen over the real store. `went` collects the names and params of what it opens. */
export async function renderScreen(
  Screen: ComponentType,
  { user = aCustomer(), params }: { user?: User; params?: object } = {},
) {
  const went: { name?: string; params?: object }[] = [];
  const navigation = createNavigationContainerRef();
  const { store } = await start(
    <NavigationContainer
      ref={navigation}
      initialState={{ routes: [{ name: 'Before' }, { name: 'Screen', params }] }}
      onUnhandledAction={({ payload }: any) =>
        went.push({ name: payload?.name, params: payload?.params })
      }
    >
      <ServerSync />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Before">{() => null}</Stack.Screen>
        <Stack.Screen name="Screen" component={Screen} />
      </Stack.Navigator>
      <Toasts />
    </NavigationContainer>,
    user,
  );
  return { store, went, wentBack: () => navigation.getCurrentRoute()?.name === 'Before' };
}

/** Presses a button once it is there. */
export const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
