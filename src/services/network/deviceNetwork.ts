import { NetworkStateType, addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { Network, NetworkType } from './network';

async function getType(): Promise<NetworkType> {
  const { type, isConnected } = await getNetworkStateAsync();
  if (!isConnected) return 'none';
  // Any other connection, a VPN for example, may be metered.
  const isUnmetered = type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
  return isUnmetered ? 'wifi' : 'cellular';
}

export function createDeviceNetwork(): Network {
  return {
    getType,
    subscribe(listener) {
      const subscription = addNetworkStateListener(listener);
      return () => subscription.remove();
    },
  };
}
