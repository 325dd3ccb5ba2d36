import { countDaysBetween } from '@/engines/calendar/dates';
import type { CalendarDate } from '@/types/calendar';
import type { Catalog } from '@/types/catalogInterface';
import type { TrainingState } from '@/types/training';

import { getCurrentAmount, scaleAmount } from './amounts';

const BREAK_DAY_COUNT = 14;
const RESTART_PERCENT = 80;
const RESTART_WORKOUT_COUNT = 3;

interface WelcomeBackDates {
  today: CalendarDate;
  planStartDate: CalendarDate;
  /** Absent before the first active day; the break then counts from `planStartDate`. */
  lastActiveDate?: CalendarDate;
  answeredDate?: CalendarDate;
}

/** Returns true from the 14th day of a break until the user answers, once per break. */
export function shouldWelcomeBack({
  today,
  planStartDate,
  lastActiveDate,
  answeredDate,
}: WelcomeBackDates): boolean {
  const breakStartDate = lastActiveDate ?? planStartDate;
  const isAnswered =
    answeredDate !== undefined && answeredDate > breakStartDate && answeredDate <= today;
  return !isAnswered && countDaysBetween(breakStartDate, today) >= BREAK_DAY_COUNT;
}

/** Lowers each amount that has grown, to no less than its base, and makes the next workouts light. */
export function applyEasierRestart(training: TrainingState, catalog: Catalog): TrainingState {
  const amounts = { ...training.amounts };
  for (const exercise of catalog.exercises) {
    const amount = getCurrentAmount(training, exercise);
    if (amount <= exercise.baseAmount) continue;
    const loweredAmount = scaleAmount(exercise, amount, RESTART_PERCENT);
    amounts[exercise.id] = Math.max(exercise.baseAmount, loweredAmount);
  }
  return { ...training, amounts, justRightStreak: 0, lightWorkoutCount: RESTART_WORKOUT_COUNT };
}
