import { createMMKV } from 'react-native-mmkv';

import { createDeviceRecordStore } from '../deviceRecordStore';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

it('opens MMKV so that a damaged file is recovered instead of discarded', () => {
  createDeviceRecordStore();

  expect(createMMKV).toHaveBeenCalledWith({ id: 'records', recoveryStrategy: 'recover-on-error' });
});

describe('remove, when MMKV returns false', () => {
  function createStore(isKeyStored: boolean) {
    jest.mocked(createMMKV).mockReturnValue({ remove: () => false, contains: () => isKeyStored });
    return createDeviceRecordStore();
  }

  it('throws when the key still exists, as on a full disk', () => {
    expect(() => createStore(true).remove('journal')).toThrow('journal');
  });

  it('accepts a key that was absent', () => {
    expect(() => createStore(false).remove('journal')).not.toThrow();
  });
});
