import type { Runtime } from '@/stores/runtime';

export function startAccountSync(runtime: Runtime): () => void {
  return () => {}; // TO BE WRITTEN
}
