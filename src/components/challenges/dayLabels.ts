import { getDayKind, getWeekNumber } from '@/engines/challenges/challengeDays';
import type { Challenge } from '@/types/catalog';

/** Returns "Week 2 · Lift and lower". */
export function formatChallengeWeek(challenge: Challenge, dayNumber: number): string {
  const weekNumber = getWeekNumber(dayNumber);
  return `Week ${weekNumber} · ${challenge.weekNames[weekNumber - 1]}`;
}

/** Returns "Light day" or "The finale", and undefined for a regular day. */
export function formatDayKind(dayNumber: number): string | undefined {
  return { regular: undefined, light: 'Light day', finale: 'The finale' }[getDayKind(dayNumber)];
}
