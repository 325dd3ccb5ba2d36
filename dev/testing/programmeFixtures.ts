import { catalog } from '@/catalog/catalog';
import { createPlan } from '@/engines/programme/lifeCycle';
import type { User } from '@/engines/training/user';
import { AREAS, CAUTIONS } from '@/types/catalog';
import { DEFAULT_PREFERENCES, type ExercisePreferences, type Plan } from '@/types/plan';
import type { PlanAnswers } from '@/types/profile';
import { DEFAULT_TRAINING, type TrainingState } from '@/types/training';
import type { WorkoutExercise } from '@/types/workout';

/** A Monday. */
export const START_DATE = '2027-01-11';

const DEFAULT_ANSWERS: PlanAnswers = {
  goal: 'glutes',
  areas: ['glutes', 'thighs'],
  level: 'returning',
  sessionsPerWeek: 3,
  sessionMinutes: 10,
};

export function createUser(
  answers: Partial<PlanAnswers> = {},
  preferences: Partial<ExercisePreferences> = {},
  training: Partial<TrainingState> = {},
): User {
  return {
    answers: { ...DEFAULT_ANSWERS, ...answers },
    preferences: { ...DEFAULT_PREFERENCES, ...preferences },
    training: { ...DEFAULT_TRAINING, ...training },
    pace: 'normal',
    catalog,
    date: START_DATE,
  };
}

export function createTestPlan(user: User, completedWorkoutCount = 0): Plan {
  return createPlan(
    { id: 'plan', profileId: 'profile', startDate: START_DATE, completedWorkoutCount },
    user,
  );
}

export function listIds(exercises: readonly WorkoutExercise[]): string[] {
  return exercises.map((item) => item.exerciseId);
}

function listSubsets<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: 2 ** items.length }, (_, mask) =>
    items.filter((_item, index) => (mask >> index) & 1),
  );
}

export const AREA_SETS = listSubsets(AREAS).slice(1);
export const CAUTION_SETS = listSubsets(CAUTIONS);
