import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { colors } from './src/theme.ts';

const APP_ID = 'app.lotkeeper';

const config: ExpoConfig = {
  name: 'Lotkeeper',
  slug: 'lotkeeper',
  scheme: 'lotkeeper',
  version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, userInterfaceStyle: 'light' },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: colors.brandDeep },
    // The offline cache holds dealers' money, so it stays out of cloud backups.
    allowBackup: false,
    // Expo's template asks for these; the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: colors.brandDeep },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: 'Lotkeeper uses the camera to read the VIN barcode on a vehicle.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: colors.brandDeep }],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
  // The server serves the web build under /app/. Phone bundles must not get that prefix.
  experiments: process.env.LOTKEEPER_WEB ? { baseUrl: '/app' } : {},
};

export default config;
