import { getTimeOfDay } from '@/engines/profile/timeOfDay';
import { findCompletedPlanWorkout } from '@/engines/progress/historyWeek';
import { listReminderDates } from '@/engines/reminders/reminderDates';
import { listOpenWorkouts } from '@/engines/workout/openWorkouts';
import { hasProgress } from '@/engines/workout/workout';
import { subscribeToForeground } from '@/services/appState/subscribeToForeground';
import type { Runtime } from '@/stores/runtime';
import { isEntitled } from '@/stores/subscription/subscriptionSelectors';
import { formatWorkoutName } from '@/text/workoutNames';
import type { CalendarDate, TimeOfDay } from '@/types/calendar';

import { refreshReminderPermission } from './reminderActions';

interface ReminderSchedule {
  time: TimeOfDay;
  dates: CalendarDate[];
  /** Later workouts are built when their turn comes, so only the first has a name. */
  firstWorkoutName?: string;
}

/** Returns the reminders that should be pending, or null for none. */
function getReminderSchedule(runtime: Runtime): ReminderSchedule | null {
  const records = runtime.records.getState();
  const { profile, plan, history } = records;
  const isPermitted = runtime.reminder.getState().permission === 'granted';
  if (!plan || !profile?.reminderTime || !isPermitted || !isEntitled(runtime)) return null;

  const { clock } = runtime.services;
  const today = clock.getToday();
  // A reminder would sound over the coach while the phone is locked.
  const isPlaying = runtime.workoutSession.getState().playingWorkoutId !== undefined;
  const dates = listReminderDates({
    plan,
    reminderTime: profile.reminderTime,
    today,
    currentTime: getTimeOfDay(clock.getNow()),
    hasTrainedToday:
      isPlaying || findCompletedPlanWorkout(history.getWeek(today), today) !== undefined,
  });
  // Ending or rating an open workout builds the next one again, possibly under another name.
  const isNameFinal = !listOpenWorkouts(records).some(hasProgress);
  return {
    time: profile.reminderTime,
    dates,
    firstWorkoutName: isNameFinal ? formatWorkoutName(plan.nextWorkout.name) : undefined,
  };
}

/** Keeps the phone's pending reminders equal to `getReminderSchedule`. */
export function startReminderSync(runtime: Runtime): () => void {
  const { reminders, errorReporter } = runtime.services;
  let appliedScheduleKey: string | undefined;

  function applySchedule(): void {
    const isPermissionKnown = runtime.reminder.getState().permission !== undefined;
    if (!isPermissionKnown || runtime.subscription.getState().source === 'pending') return;

    const schedule = getReminderSchedule(runtime);
    const scheduleKey = JSON.stringify(schedule);
    if (scheduleKey === appliedScheduleKey) return;
    appliedScheduleKey = scheduleKey;
    const update = schedule
      ? reminders.schedule(schedule.time, schedule.dates, schedule.firstWorkoutName)
      : reminders.cancel();
    update.catch(errorReporter.reportError);
  }

  /** Applies even an unchanged schedule: the time zone may differ, or the last call have failed. */
  function renewSchedule(): void {
    appliedScheduleKey = undefined;
    // Storing the permission calls applySchedule, also when its value is the same.
    void refreshReminderPermission(runtime);
  }

  const { records, subscription, reminder, workoutSession } = runtime;
  const stopFunctions = [
    subscribeToForeground(renewSchedule),
    ...[records, subscription, reminder, workoutSession].map((store) =>
      store.subscribe(applySchedule),
    ),
  ];
  renewSchedule();
  return () => stopFunctions.forEach((stop) => stop());
}
