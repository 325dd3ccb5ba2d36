import { setItem } from 'expo-secure-store';

import { createDeviceSecureStore } from '../deviceSecureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItem: jest.fn(),
}));

it('stores a value so that it is readable while locked and stays on this device', () => {
  createDeviceSecureStore().set('tokens', 'value');

  expect(setItem).toHaveBeenCalledWith('tokens', 'value', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
