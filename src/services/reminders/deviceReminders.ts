import type { Reminders } from './reminders';

export function createDeviceReminders(): Reminders {
  return {} as Reminders; // TO BE WRITTEN
}
