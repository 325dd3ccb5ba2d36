import { DEFAULT_REMINDER_TIME } from '@/engines/profile/timeOfDay';
import { requirePlan } from '@/stores/plan/planSelectors';
import { requestReminderPermission } from '@/stores/reminders/reminderActions';
import type { Runtime } from '@/stores/runtime';
import type { TimeOfDay } from '@/types/calendar';
import type { CoachSettings } from '@/types/coach';
import type { Profile } from '@/types/profile';
import type { ThemePreference } from '@/types/theme';

/** Saves the parts of the profile that the plan does not depend on. */
export function updateProfile(
  { records }: Runtime,
  changes: Partial<Pick<Profile, 'unitSystem' | 'heightCm' | 'weightKg' | 'reminderTime'>>,
): void {
  records.save({ profile: { ...requirePlan(records.getState()).profile, ...changes } });
}

/** An undefined `reminderTime` turns the reminder off. The reminder sync does the scheduling. */
export function setReminderTime(runtime: Runtime, reminderTime: TimeOfDay | undefined): void {
  updateProfile(runtime, { reminderTime });
  if (reminderTime) void requestReminderPermission(runtime);
}

/** Turning the reminder on restores the time that it had when it was turned off. */
export function switchReminder(runtime: Runtime, isOn: boolean): void {
  const { profile } = requirePlan(runtime.records.getState());
  const time = profile.reminderTime ?? profile.lastReminderTime ?? DEFAULT_REMINDER_TIME;
  if (isOn) return setReminderTime(runtime, time);
  runtime.records.save({
    profile: { ...profile, reminderTime: undefined, lastReminderTime: time },
  });
}

export function updateCoachSettings({ records }: Runtime, changes: Partial<CoachSettings>): void {
  records.save({ coach: { ...records.getState().coach, ...changes } });
}

export function setThemePreference({ records }: Runtime, theme: ThemePreference): void {
  records.save({ appearance: { theme } });
}
