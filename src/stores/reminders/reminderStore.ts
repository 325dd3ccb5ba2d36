import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ReminderPermission } from '@/services/reminders/reminders';

export interface ReminderState {
  /** Undefined until it has been read. */
  permission?: ReminderPermission;
}

export function createReminderStore(): StoreApi<ReminderState> {
  return createStore<ReminderState>(() => ({}));
}
