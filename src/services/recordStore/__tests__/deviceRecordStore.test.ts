import { createMMKV } from 'react-native-mmkv';

import { createDeviceRecordStore } from '../deviceRecordStore';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

it('opens MMKV so that a damaged file is recovered instead of discarded', () => {
  createDeviceRecordStore();

  expect(createMMKV).toHaveBeenCalledWith({ id: 'records', recoveryStrategy: 'recover-on-error' });
});
