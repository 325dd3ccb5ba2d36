import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItem,
  setItem,
  type SecureStoreOptions,
} from 'expo-secure-store';

import type { SecureStore } from './secureStore';

// The default accessibility makes reads throw while the phone is locked during a workout.
const OPTIONS: SecureStoreOptions = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createDeviceSecureStore(): SecureStore {
  return {
    get: (key) => getItem(key, OPTIONS) ?? undefined,
    set: (key, value) => setItem(key, value, OPTIONS),
    remove: (key) => deleteItemAsync(key, OPTIONS),
  };
}
