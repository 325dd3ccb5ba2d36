import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import type { components } from '@/services/api/schema';
import { readSecureValue } from '@/services/secureStore/readSecureValue';
import type { SecureStore } from '@/services/secureStore/secureStore';

export type TokenPair = components['schemas']['TokenPair'];

export const tokenPairSchema: z.ZodType<TokenPair> = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});

/** Both tokens share one key, so that a rotation is one write. */
const TOKENS_KEY = 'tokens';

export interface TokenStore {
  get(): TokenPair | undefined;
  set(tokens: TokenPair): void;
  /** `get` returns undefined at once; the promise resolves when the stored value is removed. */
  clear(): Promise<void>;
  /** Calls `listener` after each change. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export function createTokenStore(secureStore: SecureStore): TokenStore {
  const store = createStore(() => ({
    tokens: readSecureValue(secureStore, TOKENS_KEY, tokenPairSchema),
  }));
  return {
    get: () => store.getState().tokens,
    set(tokens) {
      // Memory first: the server has already rotated the pair, even if the write throws.
      store.setState({ tokens });
      secureStore.set(TOKENS_KEY, JSON.stringify(tokens));
    },
    clear() {
      store.setState({ tokens: undefined });
      return secureStore.remove(TOKENS_KEY);
    },
    subscribe: store.subscribe,
  };
}
