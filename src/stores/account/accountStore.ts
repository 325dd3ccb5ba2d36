import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';

export interface AccountState {
  hasTokens: boolean;
}

export function createAccountStore({ tokenStore }: Services): StoreApi<AccountState> {
  return createStore<AccountState>(() => ({ hasTokens: tokenStore.get() !== undefined }));
}
