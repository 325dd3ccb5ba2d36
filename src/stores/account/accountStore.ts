import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';

export interface AccountState {} // TO BE WRITTEN

export function createAccountStore(services: Services): StoreApi<AccountState> {
  return createStore<AccountState>(() => ({}));
}
