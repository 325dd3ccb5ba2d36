import { z } from 'zod/v3';

import { readSecureValue } from '@/services/secureStore/readSecureValue';
import type { Services } from '@/services/services';
import type { Entitlement } from '@/types/subscription';

// The secure store is in no backup, so a copy of the records cannot unlock another phone.
const ENTITLEMENT_KEY = 'entitlement';

const entitlementSchema: z.ZodType<Entitlement> = z.object({
  active: z.boolean(),
  productId: z.string(),
  inTrial: z.boolean(),
  expiresAt: z.string().optional(),
});

export function readCachedEntitlement({ secureStore }: Services): Entitlement | undefined {
  return readSecureValue(secureStore, ENTITLEMENT_KEY, entitlementSchema);
}

/** Never throws: a purchase holds even when it cannot be cached. */
export function writeCachedEntitlement(services: Services, entitlement: Entitlement): void {
  try {
    services.secureStore.set(ENTITLEMENT_KEY, JSON.stringify(entitlement));
  } catch (error) {
    services.errorReporter.reportError(error);
  }
}
