import { DAYS_PER_WEEK } from '@/engines/calendar/dates';
import { CHALLENGE_DAY_COUNT } from '@/types/catalog';

/** Each week ends with a light day. In the last week it is the day before the finale. */
const LIGHT_DAY_NUMBERS = [7, 14, 21, 27];

export type ChallengeDayKind = 'regular' | 'light' | 'finale';

export function getDayKind(dayNumber: number): ChallengeDayKind {
  if (dayNumber === CHALLENGE_DAY_COUNT) return 'finale';
  return LIGHT_DAY_NUMBERS.includes(dayNumber) ? 'light' : 'regular';
}

/** Returns 1-4. */
export function getWeekNumber(dayNumber: number): number {
  return Math.ceil(dayNumber / DAYS_PER_WEEK);
}
