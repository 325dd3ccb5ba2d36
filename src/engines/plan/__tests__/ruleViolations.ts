// The rules are restated here without the engine's predicates, so that the two check each other.
import { getWorkoutSeconds } from '@/engines/workout/durations';
import type { Exercise } from '@/types/catalog';
import type { WorkoutExercise } from '@/types/workout';

import type { PlanContext } from '../planContext';
import { getExercises, listIds } from './planFixtures';

function listFailedRules(rules: Record<string, boolean>) {
  return Object.keys(rules).filter((name) => !rules[name]);
}

function isLoadedFlexion(exercise?: Exercise) {
  return exercise?.role === 'main' && exercise.spine === 'flexion';
}

function isExcluded(exercise: Exercise, { preferences }: PlanContext) {
  return (
    preferences.hiddenExerciseIds.includes(exercise.id) ||
    exercise.cautions.some((caution) => preferences.cautions.includes(caution))
  );
}

function listEligibleExercises(context: PlanContext) {
  const maxDifficulty = context.answers.level === 'new' ? 2 : 3;
  return context.catalog.exercises.filter(
    (exercise) => exercise.difficulty <= maxDifficulty && !isExcluded(exercise, context),
  );
}

/** Checks the rules that hold for plan and challenge workouts under any preferences. */
export function listSafetyViolations(workout: WorkoutExercise[], context: PlanContext) {
  const exercises = getExercises(workout);
  return listFailedRules({
    'is not empty': workout.length > 0,
    'has no duplicate': new Set(exercises).size === exercises.length,
    'has no excluded exercise': !exercises.some((exercise) => isExcluded(exercise, context)),
    'has amounts within the limits': exercises.every(
      ({ minAmount, maxAmount }, index) =>
        workout[index].amount >= minAmount && workout[index].amount <= maxAmount,
    ),
  });
}

/** Checks the rules that hold for a plan workout under any preferences and amounts. */
export function listStructureViolations(workout: WorkoutExercise[], context: PlanContext) {
  const exercises = getExercises(workout);
  const mains = exercises.filter((exercise) => exercise.role === 'main');
  const positionRuns = mains.filter((main, index) => main.position !== mains[index - 1]?.position);
  return [
    ...listSafetyViolations(workout, context),
    ...listFailedRules({
      'is within the time':
        getWorkoutSeconds(workout, context.catalog) <= context.answers.sessionMinutes * 60,
      'has a main exercise': mains.length > 0,
      'has at most 12 exercises': workout.length <= 12,
      'has 1-3 sets': workout.every(({ sets }) => sets >= 1 && sets <= 3),
      'visits each position once':
        positionRuns.length === new Set(mains.map((main) => main.position)).size,
      'has at most two loaded flexions in a row': !exercises.some((_, index) =>
        [0, 1, 2].every((offset) => isLoadedFlexion(exercises[index + offset])),
      ),
      'pairs loaded flexion with extension':
        !exercises.some(isLoadedFlexion) || exercises.some(({ spine }) => spine === 'extension'),
    }),
  ];
}

/** Checks a plan workout of a user who has no hidden or replaced exercise. */
export function listWorkoutViolations(workout: WorkoutExercise[], context: PlanContext) {
  const { areas } = context.answers;
  const exercises = getExercises(workout);
  const eligible = listEligibleExercises(context);
  const pool = eligible.filter((exercise) => exercise.areas.some((area) => areas.includes(area)));
  const coversArea = (list: Exercise[], area) => list.some((item) => item.areas.includes(area));
  return [
    ...listStructureViolations(workout, context),
    ...listFailedRules({
      'opens with a warm-up': exercises[0].role === 'warmUp',
      'ends with a cool-down': exercises.at(-1)?.role === 'coolDown',
      'covers every area': areas.every(
        (area) => coversArea(exercises, area) || !coversArea(pool, area),
      ),
      'takes from the pool': exercises.every(
        (exercise) =>
          pool.includes(exercise) ||
          (eligible.includes(exercise) && !pool.some(({ role }) => role === exercise.role)),
      ),
    }),
  ];
}

/** Checks the rules that hold only while nothing is excluded and no rating has been applied. */
export function listNewPlanViolations(workout: WorkoutExercise[], context: PlanContext) {
  const mainSets = workout
    .filter(({ exerciseId }) => context.catalog.getExercise(exerciseId).role === 'main')
    .map(({ sets }) => sets);
  return listFailedRules({
    'fills 85% of the time':
      getWorkoutSeconds(workout, context.catalog) >= context.answers.sessionMinutes * 60 * 0.85,
    'has at least four main exercises': mainSets.length >= 4,
    'has balanced sets': Math.max(...mainSets) - Math.min(...mainSets) <= 1,
  });
}

export function listSharingViolations(first: WorkoutExercise[], second: WorkoutExercise[]) {
  const sharedCount = listIds(first).filter((id) => listIds(second).includes(id)).length;
  return listFailedRules({
    'shares half with the next workout': sharedCount * 2 >= Math.max(first.length, second.length),
  });
}

export function listVariationViolations(first: WorkoutExercise[], second: WorkoutExercise[]) {
  return listFailedRules({
    'differs from the next workout': listIds(first).sort().join() !== listIds(second).sort().join(),
  });
}

/** Applies `check` to each workout and its successor, across the wrap-around, and labels the result. */
export function listRotationViolations(
  workouts: WorkoutExercise[][],
  context: PlanContext,
  check: (workout: WorkoutExercise[], nextWorkout: WorkoutExercise[]) => string[],
) {
  const { goal, areas, level, sessionMinutes } = context.answers;
  const label = [
    goal,
    areas.join('+'),
    level,
    sessionMinutes,
    context.preferences.cautions.join('+'),
  ];
  return workouts.flatMap((workout, index) =>
    check(workout, workouts[(index + 1) % workouts.length]).map(
      (rule) => `${rule}: ${label.join(':')} workout ${index}`,
    ),
  );
}
