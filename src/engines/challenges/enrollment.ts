import { addCalendarDays, countDaysBetween } from '@/engines/calendar/dates';
import type { CalendarDate } from '@/types/calendar';
import { CHALLENGE_DAY_COUNT } from '@/types/catalog';
import type { ChallengeEnrollment, ChallengeTick, StoredEnrollment } from '@/types/challenge';

export const MAX_ACTIVE_CHALLENGE_COUNT = 5;

/** `open` is an earlier day that was missed and can still be ticked. */
export type ChallengeDayStatus = 'ticked' | 'today' | 'open' | 'locked';

/** Why a challenge cannot become active, by joining it or by undoing its last tick. */
export type ActivationRefusal = 'alreadyActive' | 'limitReached';

export const DAY_NUMBERS: readonly number[] = Array.from(
  { length: CHALLENGE_DAY_COUNT },
  (_, dayIndex) => dayIndex + 1,
);

export function getUnlockDate(
  enrollment: Pick<StoredEnrollment, 'startDate'>,
  dayNumber: number,
): CalendarDate {
  return addCalendarDays(enrollment.startDate, dayNumber - 1);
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
  const unlockDate = getUnlockDate(enrollment, dayNumber);
  // A challenge starts on the day that it is joined, so day 1 is never locked, whatever the clock.
  if (unlockDate === today || (dayNumber === 1 && unlockDate > today)) return 'today';
  return unlockDate < today ? 'open' : 'locked';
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
