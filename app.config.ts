import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.snaptill.app';
const BRAND_COLOR = '#2563EB';

const cameraPermission =
  'Snaptill uses the camera to photograph your products and to scan their barcodes.';
const photosPermission = 'Snaptill uses the photo that you choose as a product’s picture.';

/**
 * 50,000 products take about 25 MB, and about 100 MB with every text field at its limit. An import
 * can hold as much again in the outbox. The limit reserves no space.
 */
const ASYNC_STORAGE_SIZE_MB = 512;

const config: ExpoConfig = {
  name: 'Snaptill',
  slug: 'snaptill',
  version: '1.0.0',
  scheme: APPLICATION_ID,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // A restored backup would replay an old outbox and copy the sign-in session to another phone.
    allowBackup: false,
    // Expo's template and libraries declare these. The system's pickers need no storage access.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['./plugins/withAsyncStorageSize', { sizeMb: ASYNC_STORAGE_SIZE_MB }],
  ],
};

export default config;
