import type { z } from 'zod/v3';

import type { SecureStore } from './secureStore';

/**
 * Returns undefined for a value that is absent, cannot be decrypted or fails `schema`. Unlike a
 * record, every secure value can be obtained again, from the server or from the store.
 */
export function readSecureValue<Value>(
  secureStore: SecureStore,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(secureStore.get(key) ?? 'null')).data;
  } catch {
    return undefined;
  }
}
