import type { Runtime } from '@/stores/runtime';

export function startSubscriptionSync(runtime: Runtime): () => void {
  return () => {}; // TO BE WRITTEN
}
