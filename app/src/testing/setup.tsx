// Every native module's stand-in. A test changes one through `jest.mocked(...)` or `phone`.
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./phone').netInfo);
jest.mock('expo-secure-store', () => require('./phone').secureStore);
jest.mock('expo-location', () => require('./phone').location);
jest.mock('expo-task-manager', () => require('./phone').taskManager);
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-notifications', () => require('./phone').notifications);
jest.mock('socket.io-client', () => ({ io: () => require('./socket').socket }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => {} }));
jest.mock('expo-image', () => ({
  Image: Object.assign((props: object) => require('react').createElement('ExpoImage', props), {
    clearMemoryCache: jest.fn(async () => true),
    clearDiskCache: jest.fn(async () => true),
  }),
}));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///taken.jpg' }] })),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///picked.jpg' }] })),
}));
jest.mock('react-native-maps', () => require('./maps'));

// Replies reach the store between a test's steps, as on a phone, which React would warn of.
const logError = console.error;
console.error = (...parts) => {
  if (!String(parts[0]).includes('not wrapped in act')) logError(...parts);
};

beforeEach(async () => {
  jest.clearAllMocks();
  await require('./phone').phone.reset();
  require('./socket').socket.reset();
});
