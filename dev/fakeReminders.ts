import type { Reminders } from '@/services/reminders/reminders';
import type { CalendarDate, TimeOfDay } from '@/types/calendar';

import type { SwitchesStore } from './switches';

type ReminderCall =
  | { method: 'requestPermission' | 'cancel' }
  | {
      method: 'schedule';
      time: TimeOfDay;
      dates: readonly CalendarDate[];
      firstWorkoutName?: string;
    };

interface FakeReminders extends Reminders {
  /** Every call that would prompt the user or change the pending reminders, oldest first. */
  calls: ReminderCall[];
  simulateTap(): void;
}

/** Answers with the `reminderPermission` switch, and shows no notification. */
export function createFakeReminders(switches: SwitchesStore): FakeReminders {
  const calls: ReminderCall[] = [];
  const tapListeners = new Set<() => void>();
  return {
    calls,
    simulateTap: () => tapListeners.forEach((listener) => listener()),
    getPermission: async () => switches.getState().reminderPermission,
    async requestPermission() {
      calls.push({ method: 'requestPermission' });
      return switches.getState().reminderPermission;
    },
    async schedule(time, dates, firstWorkoutName) {
      calls.push({ method: 'schedule', time, dates, firstWorkoutName });
    },
    async cancel() {
      calls.push({ method: 'cancel' });
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
