// The phone around the app: its clock, keychain, camera permission, dialogs, app switcher and links.
import { jest } from '@jest/globals';
import { AppState, Linking } from 'react-native';

const fresh = () => ({ clockAheadMs: 0, keychain: new Map(), cameraAllowed: true, launchUrl: null });

export const phone = fresh();
export const resetPhone = () => Object.assign(phone, fresh());

/** The time by the server's clock, whatever the phone's says. */
export const trueNow = Date.now;
Date.now = () => trueNow() + phone.clockAheadMs;

export const secureStoreModule = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, on this device only',
  getValueWithKeyAsync: async (key) => phone.keychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => void phone.keychain.set(key, { value, ...options }),
  deleteValueWithKeyAsync: async (key) => void phone.keychain.delete(key),
};

const cameraPermission = async () => ({ granted: phone.cameraAllowed });
export const cameraModule = {
  getCameraPermissionsAsync: cameraPermission,
  requestCameraPermissionsAsync: cameraPermission,
};

export const dayDialog = { open: jest.fn() };
export const timeDialog = { open: jest.fn() };

function eventsOf(module, eventName) {
  const listeners = new Set();
  module.addEventListener = (name, listener) => {
    if (name === eventName) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return (event) => [...listeners].forEach((listener) => listener(event));
}

const announceState = eventsOf(AppState, 'change');
const announceUrl = eventsOf(Linking, 'url');
AppState.currentState = 'active';
Linking.getInitialURL = async () => phone.launchUrl;

export const openLink = (url) => announceUrl({ url });

export function leaveAndReturn() {
  for (const state of ['background', 'active']) {
    AppState.currentState = state;
    announceState(state);
  }
}
