import Constants from 'expo-constants';

const DEMO_PORT = 3000;

function findServer(): string {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '');
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  if (__DEV__) return configured || `http://${metroHost}:${DEMO_PORT}`;
  if (!configured?.startsWith('https://'))
    throw new Error('A release build needs EXPO_PUBLIC_SERVER_URL, starting with https://');
  return configured;
}

export const SERVER_URL = findServer();
