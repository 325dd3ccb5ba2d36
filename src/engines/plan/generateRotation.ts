import { sortByScore } from '@/engines/builder/ranking';
import type { Exercise, ExerciseRole } from '@/types/catalog';
import type { PlanExercise } from '@/types/plan';

import { distributeSets } from './distributeSets';
import { listPool } from './exercisePool';
import { createScorer } from './exerciseScore';
import type { PlanContext } from './planContext';
import { addRotatingExercises, needsMoreExercises, selectCoreExercises } from './selectExercises';
import { toPlanExercise } from './slots';
import { orderSlots } from './workoutOrder';

const ROTATION_LENGTH = 6;
/** The number of warm-ups, and of cool-downs, in a rotation. Each lasts two workouts. */
const FRAME_OPTION_COUNT = ROTATION_LENGTH / 2;
const ADJACENT_USE_PENALTY = 5;
const EARLIER_USE_PENALTY = 0.2;

function rankPool(role: ExerciseRole, context: PlanContext): Exercise[] {
  return sortByScore(listPool(role, context), createScorer([], context));
}

/** Returns zero or one exercise: the user can have excluded every option. */
function selectOption(options: readonly Exercise[], optionIndex: number): Exercise[] {
  const option = options[(optionIndex % FRAME_OPTION_COUNT) % options.length];
  return option === undefined ? [] : [option];
}

/** Returns each workout's warm-up and cool-down. Consecutive workouts differ in one of the two. */
function listFrames(warmUps: readonly Exercise[], coolDowns: readonly Exercise[]): Exercise[][] {
  return Array.from({ length: ROTATION_LENGTH }, (_, workoutIndex) => [
    ...selectOption(warmUps, Math.ceil(workoutIndex / 2)),
    ...selectOption(coolDowns, Math.floor(workoutIndex / 2)),
  ]);
}

function getRepetitionPenalty(exercise: Exercise, earlierWorkouts: readonly Exercise[][]): number {
  const precedesFirstWorkout = earlierWorkouts.length === ROTATION_LENGTH - 1;
  return earlierWorkouts.reduce((sum, workout, workoutIndex) => {
    const isAdjacent =
      workoutIndex === earlierWorkouts.length - 1 || (precedesFirstWorkout && workoutIndex === 0);
    const penalty = isAdjacent ? ADJACENT_USE_PENALTY : EARLIER_USE_PENALTY;
    return workout.includes(exercise) ? sum + penalty : sum;
  }, 0);
}

/** A second warm-up adds variety to a workout that has run out of main exercises. */
function addSecondWarmUp(
  exercises: Exercise[],
  warmUps: readonly Exercise[],
  context: PlanContext,
): Exercise[] {
  const warmUp = warmUps.find((exercise) => !exercises.includes(exercise));
  return warmUp !== undefined && needsMoreExercises(exercises, context)
    ? [...exercises, warmUp]
    : exercises;
}

function toPlanExercises(exercises: readonly Exercise[], context: PlanContext): PlanExercise[] {
  return orderSlots(distributeSets(exercises, context), context.catalog).map(toPlanExercise);
}

/**
 * Returns the workouts that a plan cycles through. Each has the same core exercises, on which the
 * ratings accumulate, and a few rotating ones that differ from those of the adjacent workouts.
 */
export function generateRotation(context: PlanContext): PlanExercise[][] {
  const warmUps = rankPool('warmUp', context);
  const frames = listFrames(warmUps, rankPool('coolDown', context));
  const pool = listPool('main', context);
  const core = selectCoreExercises(pool, frames, context);

  const workouts: Exercise[][] = [];
  for (const frame of frames) {
    const exercises = addRotatingExercises(
      [...frame, ...core],
      pool,
      (exercise) => getRepetitionPenalty(exercise, workouts),
      context,
    );
    workouts.push(addSecondWarmUp(exercises, warmUps, context));
  }
  return workouts.map((exercises) => toPlanExercises(exercises, context));
}
