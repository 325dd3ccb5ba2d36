import { getNetworkStateAsync } from 'expo-network';

import { createDeviceNetwork } from '../deviceNetwork';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: jest.fn(),
}));

it.each([
  [{ type: 'WIFI', isConnected: true }, 'wifi'],
  [{ type: 'CELLULAR', isConnected: true }, 'cellular'],
  [{ type: 'VPN', isConnected: true }, 'cellular'],
  [{ type: 'NONE', isConnected: false }, 'none'],
])('reports the state %j as %s', async (state, expectedType) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await createDeviceNetwork().getType()).toBe(expectedType);
});
