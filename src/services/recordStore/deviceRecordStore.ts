import { createMMKV } from 'react-native-mmkv';

import type { RecordStore } from './recordStore';

export function createDeviceRecordStore(id = 'records'): RecordStore {
  // MMKV's default strategy discards the whole file after one checksum error.
  const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove(key) {
      // On a full disk MMKV returns false, as it does for an absent key, and does not throw.
      if (!mmkv.remove(key) && mmkv.contains(key)) throw new Error(`failed to remove key "${key}"`);
    },
    listKeys: () => mmkv.getAllKeys(),
    clear: () => mmkv.clearAll(),
  };
}
