import { catalog } from '@/catalog/catalog';
import { AREAS, CAUTIONS } from '@/types/catalog';
import type { ExercisePreferences, Plan, Progression } from '@/types/plan';
import { GOALS, LEVELS, type PlanAnswers, SESSION_MINUTES_OPTIONS } from '@/types/profile';
import type { WorkoutExercise } from '@/types/workout';

import { createPlan } from '../createPlan';
import type { PlanContext } from '../planContext';
import { getPlanWorkout } from '../planWorkout';

/** A Monday. */
export const TODAY = '2027-01-11';
export const TOMORROW = '2027-01-12';

export function createProgression(overrides: Partial<Progression> = {}): Progression {
  return { amounts: {}, justRightStreak: 0, limitStreaks: {}, ...overrides };
}

export function createProgressionAtLimit(limit: 'minAmount' | 'maxAmount') {
  const amounts = catalog.exercises.map((exercise) => [exercise.id, exercise[limit]]);
  return createProgression({ amounts: Object.fromEntries(amounts) });
}

export function createPreferences(overrides: Partial<ExercisePreferences> = {}) {
  return { cautions: [], hiddenExerciseIds: [], replacements: {}, ...overrides };
}

export function createContext(
  answers: Partial<PlanAnswers> = {},
  preferences: Partial<ExercisePreferences> = {},
  progression = createProgression(),
): PlanContext {
  return {
    answers: {
      goal: 'glutes',
      areas: ['glutes', 'thighs'],
      level: 'returning',
      sessionsPerWeek: 3,
      sessionMinutes: 10,
      ...answers,
    },
    preferences: createPreferences(preferences),
    progression,
    catalog,
  };
}

export function createTestPlan(context: PlanContext) {
  return createPlan({ id: 'plan-1', profileId: 'profile-1', startDate: TODAY }, context);
}

export function listWorkouts(plan: Plan, context: PlanContext) {
  return plan.rotation.map((_, completedWorkoutCount) =>
    getPlanWorkout({ ...plan, completedWorkoutCount }, TODAY, context),
  );
}

export function listIds(workout: readonly Pick<WorkoutExercise, 'exerciseId'>[]) {
  return workout.map((item) => item.exerciseId);
}

export function getExercises(workout: readonly Pick<WorkoutExercise, 'exerciseId'>[]) {
  return listIds(workout).map(catalog.getExercise);
}

export function listAreaExerciseIds(area: (typeof AREAS)[number]) {
  return catalog.exercises.filter(({ areas }) => areas.includes(area)).map(({ id }) => id);
}

function listSubsets<Item>(items: readonly Item[]) {
  return Array.from({ length: 2 ** items.length }, (_, mask) =>
    items.filter((_, index) => (mask >> index) & 1),
  );
}

export const CAUTION_SETS = listSubsets(CAUTIONS);

/** All 63 area sets x 2 levels x 3 session lengths x 4 goals. */
export const ALL_ANSWERS: PlanAnswers[] = listSubsets(AREAS)
  .slice(1)
  .flatMap((areas) =>
    LEVELS.flatMap((level) =>
      SESSION_MINUTES_OPTIONS.flatMap((sessionMinutes) =>
        GOALS.map((goal) => ({ goal, areas, level, sessionMinutes, sessionsPerWeek: 3 })),
      ),
    ),
  );
