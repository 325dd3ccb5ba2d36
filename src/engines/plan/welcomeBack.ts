import { countDaysBetween } from '@/engines/calendar/dates';
import type { CalendarDate } from '@/types/calendar';
import type { Catalog } from '@/types/catalog';
import type { Progression } from '@/types/plan';

import { getCurrentAmount, scaleAmount } from './rating';

const BREAK_DAY_COUNT = 14;
const RESTART_PERCENT = 80;

interface WelcomeBackDates {
  today: CalendarDate;
  planStartDate: CalendarDate;
  /** Absent before the first completed workout; the break then counts from `planStartDate`. */
  lastWorkoutDate?: CalendarDate;
  answeredDate?: CalendarDate;
}

/** Returns true from the 14th day of a break until the user answers, once per break. */
export function shouldWelcomeBack({
  today,
  planStartDate,
  lastWorkoutDate,
  answeredDate,
}: WelcomeBackDates): boolean {
  const breakStartDate = lastWorkoutDate ?? planStartDate;
  const isAnswered = answeredDate !== undefined && answeredDate > breakStartDate;
  return !isAnswered && countDaysBetween(breakStartDate, today) >= BREAK_DAY_COUNT;
}

/** Lowers every amount by 20% and resets the streaks, which describe the time before the break. */
export function applyEasierRestart(progression: Progression, catalog: Catalog): Progression {
  const amounts = catalog.exercises.map((exercise): [string, number] => [
    exercise.id,
    scaleAmount(exercise, getCurrentAmount(progression, exercise), RESTART_PERCENT),
  ]);
  return {
    ...progression,
    amounts: Object.fromEntries(amounts),
    justRightStreak: 0,
    limitStreaks: {},
  };
}
