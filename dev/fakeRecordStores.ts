import type { RecordStore } from '@/services/recordStore/recordStore';
import type { SecureStore } from '@/services/secureStore/secureStore';

import type { SwitchesStore } from './switches';

export function createMemoryRecordStore(): RecordStore {
  const values = new Map<string, string>();
  return {
    get: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    listKeys: () => [...values.keys()],
    clear: () => values.clear(),
  };
}

/** Returns `store` with writes that throw while `storageFault` is `diskFull`. */
export function addStorageFault(store: RecordStore, switches: SwitchesStore): RecordStore {
  return {
    ...store,
    set(key, value) {
      if (switches.getState().storageFault === 'diskFull') {
        throw new Error(`no space left to write key "${key}"`);
      }
      store.set(key, value);
    },
  };
}

/** A `SecureStore` without encryption, for the browser and for tests. */
export function createFakeSecureStore(store: RecordStore): SecureStore {
  return { get: store.get, set: store.set, remove: async (key) => store.remove(key) };
}
