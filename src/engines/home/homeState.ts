import { getNextWorkoutDate, getStartedSchedule, isWorkoutDay } from '@/engines/programme/schedule';
import { findCompletedPlanWorkout } from '@/engines/progress/historyWeek';
import { isResumable } from '@/engines/workout/workout';
import type { CalendarDate } from '@/types/calendar';
import type { HistoryWeek } from '@/types/history';
import type { Plan } from '@/types/plan';
import type { Workout } from '@/types/workout';

export type HomeState =
  | { kind: 'workoutDay' }
  | { kind: 'restDay' }
  | { kind: 'inProgress'; workout: Workout }
  | { kind: 'done'; workout: Workout };

/** `week` is the week that contains `today`. Challenge workouts do not affect the result. */
export function getHomeState(plan: Plan, week: HistoryWeek, today: CalendarDate): HomeState {
  const startedWorkout = week.workouts.find(
    (workout) => workout.date === today && workout.source.kind === 'plan' && isResumable(workout),
  );
  if (startedWorkout) return { kind: 'inProgress', workout: startedWorkout };

  const completedWorkout = findCompletedPlanWorkout(week, today);
  if (completedWorkout) return { kind: 'done', workout: completedWorkout };

  return { kind: isWorkoutDay(getStartedSchedule(plan, today), today) ? 'workoutDay' : 'restDay' };
}

/** Returns today while its plan workout is still due, else the next workout day. */
export function getDueDate(plan: Plan, week: HistoryWeek, today: CalendarDate): CalendarDate {
  const isDueToday =
    isWorkoutDay(getStartedSchedule(plan, today), today) && !findCompletedPlanWorkout(week, today);
  return isDueToday ? today : getNextWorkoutDate(getStartedSchedule(plan, today), today);
}
