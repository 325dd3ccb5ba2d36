import type { Runtime } from '@/stores/runtime';

export function startReminderSync(runtime: Runtime): () => void {
  return () => {}; // TO BE WRITTEN
}
