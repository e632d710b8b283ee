import { jest } from '@jest/globals';

process.env.EXPO_PUBLIC_SERVER_URL = process.env.TEST_SERVER_URLS.split(' ')[process.env.JEST_WORKER_ID - 1];

// Of these only the native halves are replaced, so that their JavaScript runs as it does on a phone.
jest.mock('expo-notifications/build/NotificationScheduler', () => require('./notificationCentre').scheduler);
jest.mock('expo-notifications/build/NotificationPresenterModule', () => require('./notificationCentre').presenter);
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => require('./notificationCentre').permissions);
jest.mock('expo-notifications/build/NotificationChannelManager', () => require('./notificationCentre').channels);
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => require('./notificationCentre').emitter);
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/TopicSubscriptionModule', () => ({}));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => require('./phone').secureStoreModule);
jest.mock('expo-camera/build/ExpoCameraManager', () => require('./phone').cameraModule);
jest.mock('expo-camera/build/ExpoCamera', () => ({ __esModule: true, default: 'NativeCamera' }));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => require('./phone').dayDialog,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => require('./phone').timeDialog,
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('expo-crypto/build/ExpoCrypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: { scheme: 'lotkeeper', extra: { serverUrl: process.env.EXPO_PUBLIC_SERVER_URL } },
  },
}));

// These draw, animate or measure, which nothing in Jest can.
jest.mock('@expo/vector-icons/Ionicons', () => Object.assign(() => null, { loadFont: async () => {} }));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(150),
  };
});
