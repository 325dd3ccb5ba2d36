import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';

export interface SubscriptionState {} // TO BE WRITTEN

export function createSubscriptionStore(services: Services): StoreApi<SubscriptionState> {
  return createStore<SubscriptionState>(() => ({}));
}
