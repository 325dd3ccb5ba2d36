import type { Reminders } from '@/services/reminders/reminders';

import type { SwitchesStore } from './switches';

export function createFakeReminders(switches: SwitchesStore): Reminders {
  return {} as Reminders; // TO BE WRITTEN
}
