import type { Runtime } from '@/stores/runtime';

export function isEntitled(runtime: Runtime): boolean {
  return runtime.subscription.getState().entitlement.active;
}
