import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

// By default iOS copies an item to a new phone, and withholds it from an app that starts while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStorage: StateStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
