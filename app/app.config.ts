import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Multi Service',
  slug: 'multiservice',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single', themeColor: '#0F172A' },
  plugins: [
    'expo-localization',
    'expo-secure-store',
    'expo-location',
    'expo-notifications',
    ['expo-image-picker', { microphonePermission: false }],
  ],
};

export default config;
