// The phone under the app: its keychain, network, position, permissions and what is in front.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

type Permission = 'granted' | 'denied' | 'undetermined';

const networkListeners = new Set<(state: object) => void>();
const appStateListeners = new Set<(state: AppStateStatus) => void>();
const positionListeners = new Set<(fix: object) => void>();
let locationTask: (body: object) => Promise<void>;
const fresh = () => ({
  keychain: new Map<string, string>(),
  connected: true,
  position: { lat: 10.7725, lng: 106.698 },
  locationPermission: 'granted' as Permission,
  notificationPermission: 'granted' as Permission,
  tracksInBackground: false,
});

function listen<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

const currentFix = () => ({
  coords: { latitude: phone.position.lat, longitude: phone.position.lng },
  timestamp: Date.now(),
});

export const phone = {
  ...fresh(),
  async reset() {
    Object.assign(phone, fresh());
    AppState.currentState = 'active';
    AppState.addEventListener = (_, listener) => ({ remove: listen(appStateListeners, listener) });
    await AsyncStorage.clear();
  },
  setConnected: (connected: boolean) =>
    act(async () => {
      phone.connected = connected;
      networkListeners.forEach((listener) => listener({ isConnected: connected }));
    }),
  setAppState: (state: AppStateStatus) =>
    act(async () => {
      AppState.currentState = state;
      appStateListeners.forEach((listener) => listener(state));
    }),
  /** A fix from the receiver: for a watch while the app is in front, and for the background task. */
  moveTo: (position: { lat: number; lng: number }) =>
    act(async () => {
      phone.position = position;
      if (AppState.currentState === 'active')
        positionListeners.forEach((listener) => listener(currentFix()));
      if (phone.tracksInBackground) await locationTask({ data: { locations: [currentFix()] } });
    }),
};

export const netInfo = {
  configure: jest.fn(),
  addEventListener(listener: (state: object) => void) {
    listener({ isConnected: phone.connected });
    return listen(networkListeners, listener);
  },
};

export const secureStore = {
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  getItemAsync: jest.fn(async (key: string) => phone.keychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => void phone.keychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key: string) => void phone.keychain.delete(key)),
};

const permission = (name: 'locationPermission' | 'notificationPermission') =>
  jest.fn(async () => ({ status: phone[name], granted: phone[name] === 'granted' }));
const subscription = () => ({ remove: jest.fn() });

export const location = {
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: permission('locationPermission'),
  requestForegroundPermissionsAsync: permission('locationPermission'),
  getCurrentPositionAsync: jest.fn(async () => currentFix()),
  watchPositionAsync: jest.fn(async (_: object, listener: (fix: object) => void) => ({
    remove: listen(positionListeners, listener),
  })),
  ActivityType: { AutomotiveNavigation: 2 },
  startLocationUpdatesAsync: jest.fn(async () => void (phone.tracksInBackground = true)),
  stopLocationUpdatesAsync: jest.fn(async () => void (phone.tracksInBackground = false)),
  hasStartedLocationUpdatesAsync: jest.fn(async () => phone.tracksInBackground),
};

export const taskManager = {
  defineTask: (_: string, task: typeof locationTask) => void (locationTask = task),
};

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: permission('notificationPermission'),
  requestPermissionsAsync: permission('notificationPermission'),
  setNotificationChannelAsync: jest.fn(async () => null),
  scheduleNotificationAsync: jest.fn(async () => 'id'),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  addNotificationResponseReceivedListener: jest.fn(subscription),
};
