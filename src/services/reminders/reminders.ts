import type { CalendarDate, TimeOfDay } from '@/types/calendar';

/** `undetermined` means that the system prompt can still be shown; `denied` that it cannot. */
export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications. */
export interface Reminders {
  getPermission(): Promise<ReminderPermission>;
  /** Shows the system prompt when the permission is `undetermined`. */
  requestPermission(): Promise<ReminderPermission>;
  /**
   * Replaces all pending reminders with one at the local `time` of each of `dates`. A time that has
   * passed gets no new reminder, but keeps one that the phone has not delivered yet.
   */
  schedule(
    time: TimeOfDay,
    dates: readonly CalendarDate[],
    firstWorkoutName?: string,
  ): Promise<void>;
  cancel(): Promise<void>;
  /** Calls `listener` when the user taps a reminder. Returns the unsubscribe function. */
  subscribeToTaps(listener: () => void): () => void;
}
