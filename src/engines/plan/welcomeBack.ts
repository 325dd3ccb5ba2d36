import { countDaysBetween } from '@/engines/calendar/dates';
import type { CalendarDate } from '@/types/calendar';
import type { Catalog } from '@/types/catalog';
import type { Progression } from '@/types/plan';

import { getCurrentAmount, scaleAmount } from './rating';

const BREAK_DAY_COUNT = 14;
const RESTART_PERCENT = 80;

interface WelcomeBackDates {
  today: CalendarDate;
  /** Absent before the first completed workout. */
  lastWorkoutDate?: CalendarDate;
  /** The date on which the user last accepted or declined the easier restart. */
  answeredDate?: CalendarDate;
}

/** Returns true from 14 days after the last workout until the user answers, once per break. */
export function shouldWelcomeBack({
  today,
  lastWorkoutDate,
  answeredDate,
}: WelcomeBackDates): boolean {
  if (lastWorkoutDate === undefined) {
    return false;
  }
  const isAnswered = answeredDate !== undefined && answeredDate > lastWorkoutDate;
  return !isAnswered && countDaysBetween(lastWorkoutDate, today) >= BREAK_DAY_COUNT;
}

/** Lowers every amount by 20% and resets the streaks, which describe the time before the break. */
export function applyEasierRestart(progression: Progression, catalog: Catalog): Progression {
  const amounts = catalog.exercises.map((exercise): [string, number] => [
    exercise.id,
    scaleAmount(exercise, getCurrentAmount(progression, exercise), RESTART_PERCENT),
  ]);
  return { amounts: Object.fromEntries(amounts), justRightStreak: 0, limitStreaks: {} };
}
