import {
  DAY_NUMBERS,
  findNextDayNumber,
  getDayStatus,
  getUnlockDate,
} from '@/engines/challenges/enrollment';
import { getFinishDate } from '@/engines/challenges/finishedChallenges';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import { formatMinutes } from '@/text/format';
import { formatPastDate, formatUpcomingDate } from '@/text/formatDate';
import type { CalendarDate } from '@/types/calendar';
import type { Challenge } from '@/types/catalog';
import type { Catalog } from '@/types/catalogInterface';
import type { ChallengeEnrollment, StoredEnrollment } from '@/types/challenge';
import type { WorkoutExercise } from '@/types/workout';

export const INTENSITY_LABELS: Record<Challenge['intensity'], string> = {
  gentle: 'Gentle',
  stronger: 'Stronger',
};

/** Returns "Day 12 opens tomorrow". */
export function formatUnlockDate(
  dayNumber: number,
  unlockDate: CalendarDate,
  today: CalendarDate,
): string {
  return `Day ${dayNumber} opens ${formatUpcomingDate(unlockDate, today)}`;
}

/** Returns "Finished 15 February". */
export function formatFinishDate(enrollment: StoredEnrollment, today: CalendarDate): string {
  return `Finished ${formatPastDate(getFinishDate(enrollment), today, 'dayMonth')}`;
}

/** Returns "Day 11 is ready", "Day 5 is still open", "Day 12 opens tomorrow" or the finish date. */
export function formatNextStep(enrollment: ChallengeEnrollment, today: CalendarDate): string {
  const dayNumber = findNextDayNumber(enrollment, today);
  if (dayNumber === undefined) return formatFinishDate(enrollment, today);
  const status = getDayStatus(enrollment, dayNumber, today);
  if (status === 'locked') {
    return formatUnlockDate(dayNumber, getUnlockDate(enrollment, dayNumber, today), today);
  }
  return `Day ${dayNumber} is ${status === 'today' ? 'ready' : 'still open'}`;
}

/** Returns "Started 3 January. Day 5 is still open." */
export function formatEnrollmentSummary(
  enrollment: ChallengeEnrollment,
  today: CalendarDate,
): string {
  const start = `Started ${formatPastDate(enrollment.startDate, today, 'dayMonth')}.`;
  const openDays = DAY_NUMBERS.filter((day) => getDayStatus(enrollment, day, today) === 'open');
  if (openDays.length === 0) return start;
  if (openDays.length === 1) return `${start} Day ${openDays[0]} is still open.`;
  return `${start} ${openDays.length} earlier days are still open.`;
}

/** Returns "4 min to 8 min": the shortest and the longest of `days`. */
export function formatDayLength(days: readonly WorkoutExercise[][], catalog: Catalog): string {
  // A challenge day has one set of each exercise, so the pace makes no difference.
  const durations = days.map((exercises) => getWorkoutSeconds(exercises, catalog, 'normal'));
  const limits = [Math.min(...durations), Math.max(...durations)].map(formatMinutes);
  return [...new Set(limits)].join(' to ');
}
