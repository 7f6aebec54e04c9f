import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const NAVY = '#0F172A';
const BLUE = '#1D4ED8';
const MARK = './assets/mark.png';
const APP_ID = process.env.APP_ID || 'app.multiservice';
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER || 1);

const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your location sets your pickup and finds shops near you. While a driver is online, it brings nearby jobs and shows the customer where the driver is, also with another app in front.',
    NSCameraUsageDescription: 'The camera takes the photo of your document or of an item you sell.',
    NSPhotoLibraryUsageDescription: 'You choose the photo of your document or of an item you sell.',
  },
  vi: {
    NSLocationWhenInUseUsageDescription:
      'Vị trí của bạn dùng để đặt điểm đón và tìm cửa hàng gần bạn. Khi tài xế trực tuyến, vị trí dùng để nhận chuyến gần đó và cho khách biết tài xế đang ở đâu, kể cả khi đang mở ứng dụng khác.',
    NSCameraUsageDescription: 'Máy ảnh dùng để chụp giấy tờ hoặc mặt hàng bạn bán.',
    NSPhotoLibraryUsageDescription: 'Bạn chọn ảnh giấy tờ hoặc ảnh mặt hàng bạn bán.',
  },
};

const config: ExpoConfig = {
  name: 'Multi Service',
  slug: 'multiservice',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, vi: { ios: PERMISSION_TEXTS.vi } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLUE,
    },
    // The cache holds addresses and chats, which must not outlive an erasure in a cloud backup.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', themeColor: NAVY, favicon: './assets/icon.png' },
  plugins: [
    ['expo-localization', { supportedLocales: ['vi', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: MARK, imageWidth: 120, backgroundColor: NAVY }],
    ['expo-notifications', { icon: MARK, color: BLUE }],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    [
      'expo-location',
      {
        // Tracking starts while the app is in front, so neither system needs "always".
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
};

// expo-notifications asks for remote push, which the app never uses.
export default withEntitlementsPlist(config, (project) => {
  delete project.modResults['aps-environment'];
  return project;
});
