import { addCalendarDays, countDaysBetween } from '@/engines/calendar/dates';
import type { CalendarDate } from '@/types/calendar';
import { CHALLENGE_DAY_COUNT } from '@/types/catalog';
import type { ChallengeEnrollment, ChallengeTick } from '@/types/challenge';

export const DAY_NUMBERS: readonly number[] = Array.from(
  { length: CHALLENGE_DAY_COUNT },
  (_, dayIndex) => dayIndex + 1,
);

export function createEnrollment(
  id: string,
  challengeId: string,
  startDate: CalendarDate,
): ChallengeEnrollment {
  return { id, challengeId, startDate, ticks: [], status: 'active' };
}

export function getUnlockDate(enrollment: ChallengeEnrollment, dayNumber: number): CalendarDate {
  return addCalendarDays(enrollment.startDate, dayNumber - 1);
}

export function isDayTicked(enrollment: ChallengeEnrollment, dayNumber: number): boolean {
  return enrollment.ticks.some((tick) => tick.dayNumber === dayNumber);
}

/**
 * Returns the day to offer next: today's when it is not ticked, else the earliest unticked one,
 * which may still be locked. Returns undefined when all days are ticked.
 */
export function findNextDayNumber(
  enrollment: ChallengeEnrollment,
  today: CalendarDate,
): number | undefined {
  const untickedDays = DAY_NUMBERS.filter((dayNumber) => !isDayTicked(enrollment, dayNumber));
  const todayNumber = countDaysBetween(enrollment.startDate, today) + 1;
  return untickedDays.includes(todayNumber) ? todayNumber : untickedDays[0];
}

/** Returns `enrollment` with `tick`; the last tick completes it. */
export function addTick(enrollment: ChallengeEnrollment, tick: ChallengeTick): ChallengeEnrollment {
  const ticks = [...enrollment.ticks, tick];
  const status = ticks.length === CHALLENGE_DAY_COUNT ? 'completed' : enrollment.status;
  return { ...enrollment, ticks, status };
}
