import { createMMKV } from 'react-native-mmkv';

import { createDeviceRecordStore } from '../deviceRecordStore';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

it('recovers the records of a damaged file instead of discarding them', () => {
  const damagedFiles = { records: { profile: '{}' } };
  jest.mocked(createMMKV).mockImplementation(({ id, recoveryStrategy }) => {
    const values = recoveryStrategy === 'recover-on-error' ? damagedFiles[id] : {};
    return { getString: (key) => values[key] };
  });

  expect(createDeviceRecordStore().get('profile')).toBe('{}');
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
