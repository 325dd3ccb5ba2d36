import { subscribeToForeground } from '@/services/appState/subscribeToForeground';
import type { Runtime } from '@/stores/runtime';

/** Retries a failed write when the user returns, perhaps from freeing space. */
export function startRecordsSync({ records }: Runtime): () => void {
  return subscribeToForeground(() => {
    if (records.getState().writeStatus !== 'written') records.retryWrite();
  });
}
