import type { Records } from '@/types/records';

/** A user with this many completed workouts is not new. */
const SETTLED_WORKOUT_COUNT = 3;

export function isLessonOfferDue({ lessons, summary }: Records): boolean {
  return !lessons.isOfferAnswered && summary.completedWorkoutCount < SETTLED_WORKOUT_COUNT;
}
