import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.roadstead.app';
const BRAND_COLOR = '#044134';

const apiBaseUrl = process.env.API_BASE_URL ?? '';

// The app refuses to start without it, so fail the build instead.
if (process.env.EAS_BUILD && !apiBaseUrl.startsWith('https://')) {
  throw new Error(`API_BASE_URL must be an https:// URL, got "${apiBaseUrl}"`);
}

const config: ExpoConfig = {
  name: 'Roadstead',
  slug: 'roadstead',
  version: '1.0.0',
  // The first is for deep links, the second for the single sign-on redirect.
  scheme: ['roadstead', 'com.roadstead.app'],
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#10B981' },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.CAMERA',
      'android.permission.READ_CONTACTS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  plugins: [
    // MapKit needs Android 8.
    ['expo-build-properties', { android: { usesCleartextTraffic: false, minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 96, backgroundColor: BRAND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Roadstead uploads only the photo that you choose for a vehicle.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-background-task',
    './plugins/with-yandex-maps-lite',
  ],
  extra: {
    apiBaseUrl,
    yandexMapsApiKey: process.env.YANDEX_MAPS_API_KEY ?? '',
    bugsnagApiKey: process.env.BUGSNAG_API_KEY ?? '',
  },
};

export default config;
