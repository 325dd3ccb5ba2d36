import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';

export interface ReminderState {} // TO BE WRITTEN

export function createReminderStore(services: Services): StoreApi<ReminderState> {
  return createStore<ReminderState>(() => ({}));
}
