import { buildWorkout, type BuiltWorkout } from '@/engines/builder/buildWorkout';
import { toItems, toWorkoutExercise } from '@/engines/builder/items';
import { findBest } from '@/engines/builder/ranking';
import type { WorkoutRequest } from '@/engines/builder/request';
import { getShortfall } from '@/engines/builder/shortfall';
import { dropUnbalancedFlexion } from '@/engines/builder/spineBalance';
import { resolveExercise } from '@/engines/swaps/substitution';
import { listReplacements, replaceExercise } from '@/engines/swaps/swapOptions';
import { isAvailable, isExcluded } from '@/engines/training/steps';
import type { User } from '@/engines/training/user';
import type { Exercise } from '@/types/catalog';
import type { WorkoutExercise } from '@/types/workout';

/** Returns how many classes and challenge days ago she played exactly `exercises`, or Infinity. */
function countWorkoutsSince(exercises: readonly WorkoutExercise[], { training }: User): number {
  const index = training.recentWorkouts
    .filter((workout) => !workout.isPlanWorkout)
    .findIndex(
      ({ setCounts }) =>
        Object.keys(setCounts).length === exercises.length &&
        exercises.every((item) => item.exerciseId in setCounts),
    );
  return index === -1 ? Infinity : index;
}

/** Returns `user` without her swaps and steps back, which both name a replacement. */
function undoSwaps(user: User): User {
  const { cautions, hiddenExerciseIds, replacements } = user.preferences;
  const unswappedIds = hiddenExerciseIds.filter((id) => replacements[id] === undefined);
  return {
    ...user,
    preferences: { cautions, hiddenExerciseIds: unswappedIds, replacements: {} },
    training: { ...user.training, steppedBackIds: [] },
  };
}

/** Replaces `original` with her choice, or else the most similar one that is no harder, or drops it. */
function applySwap(
  exercises: readonly WorkoutExercise[],
  original: Exercise,
  request: WorkoutRequest,
  user: User,
): WorkoutExercise[] {
  const workout = { ...request, exercises };
  const replaceWith = (replacement: Exercise | undefined): WorkoutExercise[] | undefined =>
    replacement && replaceExercise(workout, original.id, replacement, user);
  const findSimilar = (): Exercise | undefined =>
    listReplacements(workout, original, user)
      .map((item) => user.catalog.getExercise(item.exerciseId))
      .find((candidate) => candidate.difficulty <= original.difficulty);
  const otherItems = toItems(exercises, user).filter((item) => item.exercise !== original);
  return (
    replaceWith(resolveExercise(original, user)) ??
    replaceWith(findSimilar()) ??
    dropUnbalancedFlexion(otherItems).map(toWorkoutExercise)
  );
}

/** Swaps are applied after the build, so that a swap changes one exercise and not the whole class. */
function buildSwappedWorkout(request: WorkoutRequest, user: User): WorkoutExercise[] {
  const built = buildWorkout(request, undoSwaps(user)).exercises;
  const swapped = built
    .map((item) => user.catalog.getExercise(item.exerciseId))
    .filter((exercise) => isExcluded(exercise, user))
    .reduce((exercises, original) => applySwap(exercises, original, request, user), built);
  return swapped.length > 0 ? swapped : buildWorkout(request, user).exercises;
}

/** The builder's scores vary a class. When they repeat one, one of its exercises is left out. */
function buildDistinctWorkout(request: WorkoutRequest, user: User): WorkoutExercise[] {
  const exercises = buildSwappedWorkout(request, user);
  if (countWorkoutsSince(exercises, user) === Infinity) return exercises;

  const available = user.catalog.exercises.filter((exercise) => isAvailable(exercise, user));
  const variants = [exercises];
  for (const { exerciseId } of exercises) {
    const candidates = available.filter(({ id }) => id !== exerciseId);
    const variant = buildWorkout({ ...request, candidates }, user).exercises;
    if (variant.length === 0) continue;
    if (countWorkoutsSince(variant, user) === Infinity) return variant;
    variants.push(variant);
  }
  return findBest(variants, (variant) => countWorkoutsSince(variant, user)) ?? exercises;
}

export function buildCustomWorkout(request: WorkoutRequest, user: User): BuiltWorkout {
  const exercises = buildDistinctWorkout(request, user);
  const shortfall = getShortfall(exercises, request, user);
  // A short whole-body class is not expected to hold every area.
  const isExpected = shortfall?.reason === 'littleTime' && request.areas.length > 1;
  return { exercises, shortfall: isExpected ? undefined : shortfall };
}
