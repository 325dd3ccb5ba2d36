import { addCalendarDays, countDaysBetween } from '@/engines/calendar/dates';
import type { CalendarDate } from '@/types/calendar';
import { CHALLENGE_DAY_COUNT } from '@/types/catalog';
import type { ChallengeEnrollment, ChallengeTick } from '@/types/challenge';

export const MAX_ACTIVE_CHALLENGE_COUNT = 5;

/** `open` is an earlier day that was missed and can still be ticked. */
export type ChallengeDayStatus = 'ticked' | 'today' | 'open' | 'locked';

/** Why a challenge cannot become active, by joining it or by undoing its last tick. */
export type ActivationRefusal = 'alreadyActive' | 'limitReached';

export const DAY_NUMBERS: readonly number[] = Array.from(
  { length: CHALLENGE_DAY_COUNT },
  (_, dayIndex) => dayIndex + 1,
);

/**
 * Returns the number of the day that belongs to `today`. Only a wrong clock, now or at the start,
 * makes the ticks of other dates outnumber the days since `startDate`; the day then follows them.
 */
function getTodayNumber({ startDate, ticks }: ChallengeEnrollment, today: CalendarDate): number {
  const otherTickCount = ticks.filter(({ date }) => date !== today).length;
  return Math.max(countDaysBetween(startDate, today), otherTickCount) + 1;
}

export function getUnlockDate(
  enrollment: ChallengeEnrollment,
  dayNumber: number,
  today: CalendarDate,
): CalendarDate {
  return addCalendarDays(today, dayNumber - getTodayNumber(enrollment, today));
}

export function getActivationRefusal(
  activeEnrollments: readonly ChallengeEnrollment[],
  challengeId: string,
): ActivationRefusal | undefined {
  if (activeEnrollments.some((other) => other.challengeId === challengeId)) return 'alreadyActive';
  return activeEnrollments.length >= MAX_ACTIVE_CHALLENGE_COUNT ? 'limitReached' : undefined;
}

export function findTick(
  enrollment: ChallengeEnrollment,
  dayNumber: number,
): ChallengeTick | undefined {
  return enrollment.ticks.find((tick) => tick.dayNumber === dayNumber);
}

export function isDayTicked(enrollment: ChallengeEnrollment, dayNumber: number): boolean {
  return findTick(enrollment, dayNumber) !== undefined;
}

export function getDayStatus(
  enrollment: ChallengeEnrollment,
  dayNumber: number,
  today: CalendarDate,
): ChallengeDayStatus {
  if (isDayTicked(enrollment, dayNumber)) return 'ticked';
  const todayNumber = getTodayNumber(enrollment, today);
  if (dayNumber === todayNumber) return 'today';
  return dayNumber < todayNumber ? 'open' : 'locked';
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
  const todayNumber = getTodayNumber(enrollment, today);
  return untickedDays.includes(todayNumber) ? todayNumber : untickedDays[0];
}
