import type { Runtime } from '@/stores/runtime';

import { refreshEntitlement } from './subscriptionActions';

/** Reads the entitlement at launch, each minute and on foreground, so that a lapse shows at once. */
export function startSubscriptionSync(runtime: Runtime): () => void {
  void refreshEntitlement(runtime);
  return runtime.services.clock.subscribe(() => void refreshEntitlement(runtime));
}
