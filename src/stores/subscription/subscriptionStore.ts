import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyOfflineExpiry } from '@/engines/subscription/entitlement';
import { NO_ENTITLEMENT } from '@/services/billing/billing';
import type { Services } from '@/services/services';
import type { Entitlement } from '@/types/subscription';

import { readCachedEntitlement } from './entitlementCache';

export type TransactionKind = 'purchase' | 'restore';

export interface SubscriptionState {
  /** The entitlement in force. The object changes only when one of its values does. */
  entitlement: Entitlement;
  /** Where `entitlement` comes from. `pending`: nothing is cached, and the store has not answered. */
  source: 'pending' | 'cache' | 'store' | 'storeUnreachable';
  /** The purchase or restore in flight. */
  transaction?: TransactionKind;
  /** Increases with each request, so that a late answer cannot overwrite a newer one. */
  requestCount: number;
}

export function createSubscriptionStore(services: Services): StoreApi<SubscriptionState> {
  const cachedEntitlement = readCachedEntitlement(services);
  return createStore<SubscriptionState>(() => ({
    entitlement: applyOfflineExpiry(cachedEntitlement ?? NO_ENTITLEMENT, services.clock.getNow()),
    source: cachedEntitlement ? 'cache' : 'pending',
    requestCount: 0,
  }));
}
