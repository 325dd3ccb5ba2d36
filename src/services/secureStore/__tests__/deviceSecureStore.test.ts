import { createDeviceSecureStore } from '../deviceSecureStore';

/** Stands in for the keychain of a locked iPhone. */
jest.mock('expo-secure-store', () => {
  const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlockThisDeviceOnly';
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    setItem: (key, value, options) => items.set(key, { value, ...options }),
    getItem(key) {
      const item = items.get(key);
      if (!item) return null;
      if (item.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
        throw new Error(`key "${key}" is not accessible while locked`);
      }
      return item.value;
    },
  };
});

it('reads a stored value while the phone is locked', () => {
  createDeviceSecureStore().set('tokens', 'value');

  expect(createDeviceSecureStore().get('tokens')).toBe('value');
});

it('returns undefined for an absent key', () => {
  expect(createDeviceSecureStore().get('absent')).toBeUndefined();
});
