import type { SecureStore } from '@/services/secureStore/secureStore';

export interface TokenStore {} // TO BE WRITTEN

export function createTokenStore(secureStore: SecureStore): TokenStore {
  return {}; // TO BE WRITTEN
}
