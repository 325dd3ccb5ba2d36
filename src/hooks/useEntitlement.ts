import { useStore } from 'zustand';

import type { Entitlement } from '@/types/subscription';

import { useRuntime } from './useRuntime';

/** Returns the entitlement in force: the store's answer, or the cached one while that holds. */
export function useEntitlement(): Entitlement {
  return useStore(useRuntime().subscription, (state) => state.entitlement);
}
