import { nanoid } from 'nanoid/non-secure';

import { createPlan } from '@/engines/plan/createPlan';
import { DEFAULT_REMINDER_TIME } from '@/engines/profile/timeOfDay';
import { adjustWeeklyTarget } from '@/engines/progress/weekStreak';
import { getPlanContext, requirePlan, type PlanRecords } from '@/stores/plan/planSelectors';
import { requestReminderPermission } from '@/stores/reminders/reminderActions';
import type { Runtime } from '@/stores/runtime';
import { getWeekWithoutUnplayedWorkouts } from '@/stores/workout/workoutActions';
import type { TimeOfDay } from '@/types/calendar';
import type { CoachSettings } from '@/types/coach';
import type { Plan } from '@/types/plan';
import type { PlanAnswers, Profile } from '@/types/profile';

/** An absent property keeps its value. `sessionsPerWeek` follows from `weekDays`. */
export type PlanChanges = Partial<Omit<PlanAnswers, 'sessionsPerWeek'> & Pick<Plan, 'weekDays'>>;

export function getChangedProfile(
  { profile, plan }: PlanRecords,
  { weekDays = plan.weekDays, ...answers }: PlanChanges,
): Profile {
  return { ...profile, ...answers, sessionsPerWeek: weekDays.length };
}

/** Starts a new plan today. History, challenges, amounts and exercise preferences stay. */
export function changePlan(runtime: Runtime, changes: PlanChanges): void {
  const records = requirePlan(runtime.records.getState());
  const profile = getChangedProfile(records, changes);
  const plan = createPlan(
    {
      id: nanoid(),
      profileId: profile.id,
      startDate: runtime.services.clock.getToday(),
      weekDays: changes.weekDays ?? records.plan.weekDays,
    },
    getPlanContext({ ...records, profile }),
  );
  const week = adjustWeeklyTarget(getWeekWithoutUnplayedWorkouts(runtime), records.plan, plan);
  runtime.records.save({ profile, plan, weeks: [week] });
}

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
