import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';
import { version } from './package.json';

// Expo reads this file without the app's bundler, so it cannot import the theme.
const BRAND = '#6C2BD9';

const APP_ID = 'app.lotkeeper';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

const config: ExpoConfig = {
  name: 'Lotkeeper',
  slug: 'lotkeeper',
  scheme: 'lotkeeper',
  version,
  extra: { serverUrl },
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, userInterfaceStyle: 'light' },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND },
    // The offline cache holds dealers' money, so it stays out of cloud backups.
    allowBackup: false,
    // Expo's template and libraries ask for these; the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: BRAND },
  plugins: [
    // iOS 27 needs the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: 'Lotkeeper uses the camera to read the VIN barcode on a vehicle.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND }],
  ],
  // The server serves the web build under /app/. Phone bundles must not get that prefix.
  experiments: process.env.LOTKEEPER_WEB ? { baseUrl: '/app' } : {},
};

/** expo-notifications asks for remote push, which the app does not use. */
const withoutRemotePush: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** An Android release refuses plain http, and iOS shows a reason when it asks for the local network. */
const withPlainHttp: ConfigPlugin = (app) => {
  const infoPlist = { NSLocalNetworkUsageDescription: "Lotkeeper connects to the lot's server on this network." };
  return withAndroidManifest({ ...app, ios: { ...app.ios, infoPlist } }, (manifest) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$['android:usesCleartextTraffic'] = 'true';
    return manifest;
  });
};

export default withoutRemotePush(serverUrl?.startsWith('http:') ? withPlainHttp(config) : config);
