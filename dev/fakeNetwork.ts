import type { Network } from '@/services/network/network';

import type { SwitchesStore } from './switches';

/** Reports the network type that `switches` selects. It does not block requests. */
export function createFakeNetwork(switches: SwitchesStore): Network {
  return {
    getType: async () => switches.getState().networkType,
    subscribe: (listener) =>
      switches.subscribe((state, previousState) => {
        if (state.networkType !== previousState.networkType) listener();
      }),
  };
}
