import type { CalendarDate } from '@/types/calendar';
import type { Exercise } from '@/types/catalog';
import type { Catalog } from '@/types/catalogInterface';
import type { ExercisePreferences } from '@/types/plan';
import type { Level, PlanAnswers } from '@/types/profile';
import type { PlanRecords } from '@/types/records';
import type { TrainingState } from '@/types/training';
import type { Pace } from '@/types/workout';

/** The highest difficulty that is open to a user from the start. */
export const LEVEL_DIFFICULTY: Record<Level, number> = { new: 2, returning: 3 };

/** Everything that decides which exercises a user gets, and at which amounts. */
export interface User {
  answers: PlanAnswers;
  training: TrainingState;
  preferences: ExercisePreferences;
  pace: Pace;
  catalog: Catalog;
  /** The date whose day swaps apply. Absent for a workout that cannot be played today. */
  date?: CalendarDate;
}

export function toUser(
  { profile, training, preferences, coach }: Omit<PlanRecords, 'plan'>,
  date: CalendarDate | undefined,
  catalog: Catalog,
): User {
  return { answers: profile, training, preferences, pace: coach.pace, catalog, date };
}

export function isKnown(exercise: Exercise, { training }: Pick<User, 'training'>): boolean {
  return training.points[exercise.id] !== undefined;
}

export function isWithinLevel(exercise: Exercise, { answers }: User): boolean {
  return exercise.difficulty <= LEVEL_DIFFICULTY[answers.level];
}

export function isCautioned(exercise: Exercise, preferences: ExercisePreferences): boolean {
  return exercise.cautions.some((caution) => preferences.cautions.includes(caution));
}

export function isHidden(exercise: Exercise, preferences: ExercisePreferences): boolean {
  return preferences.hiddenExerciseIds.includes(exercise.id);
}

export function isAllowed(exercise: Exercise, preferences: ExercisePreferences): boolean {
  return !isCautioned(exercise, preferences) && !isHidden(exercise, preferences);
}

/** Returns the replacement that she chose for `exercise` for `user.date` only. */
export function findDaySwapId(
  exercise: Exercise,
  { preferences, date }: Pick<User, 'preferences' | 'date'>,
): string | undefined {
  const { daySwaps } = preferences;
  return daySwaps && daySwaps.date === date ? daySwaps.replacements[exercise.id] : undefined;
}

export function isAwaitingIntroduction(exercise: Exercise, user: User): boolean {
  return (
    user.preferences.cautions.includes('lowerBack') &&
    user.training.pendingIntroductionIds.includes(exercise.id) &&
    !isKnown(exercise, user)
  );
}
