import type { Runtime } from '@/stores/runtime';

export function startMediaSync(runtime: Runtime): () => void {
  return () => {}; // TO BE WRITTEN
}
