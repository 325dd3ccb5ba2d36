import { listExercises, sumSeconds, toItems, type Item } from '@/engines/builder/items';
import { findBest } from '@/engines/builder/ranking';
import { hasFirstArea, isMain } from '@/engines/exercises/traits';
import { isAvailable } from '@/engines/training/steps';
import { isKnown, type User } from '@/engines/training/user';
import type { Area, Exercise } from '@/types/catalog';
import type { PlannedWorkout, Programme } from '@/types/programme';
import type { WorkoutExercise } from '@/types/workout';
import { NAME_VARIANT_COUNT, type PlanEffort, type WorkoutFocus } from '@/types/workoutName';

/** A workout for this many areas or more is named after one only if that has `MIN_FOCUS_SHARE`. */
const WHOLE_BODY_AREA_COUNT = 3;
const MIN_FOCUS_SHARE = 0.45;

type WorkoutDescription = Omit<PlannedWorkout, 'exercises' | 'swappedIn'>;

/** A main exercise counts only for the area that it works most. */
function getFocus(items: readonly Item[], areas: readonly Area[]): WorkoutFocus {
  const getAreaSeconds = (area: Area): number =>
    sumSeconds(items, (exercise) => isMain(exercise) && hasFirstArea(exercise, [area]));
  const leadingArea = findBest(areas, getAreaSeconds);
  if (leadingArea === undefined) return 'wholeBody';
  const isLeading = getAreaSeconds(leadingArea) >= MIN_FOCUS_SHARE * sumSeconds(items, isMain);
  return isLeading || areas.length < WHOLE_BODY_AREA_COUNT ? leadingArea : 'wholeBody';
}

/** Returns the unknown exercise that most needs an introduction. At first, all are unknown. */
function findNewExercise(exercises: readonly Exercise[], user: User): Exercise | undefined {
  if (user.training.recentWorkouts.length === 0) return undefined;
  const unknown = exercises.filter((exercise) => !isKnown(exercise, user));
  return (
    unknown.find((exercise) => !isAvailable(exercise, user)) ??
    findBest(unknown, (exercise) => (isMain(exercise) ? exercise.difficulty : 0))
  );
}

/** Returns the hardest main exercise whose picture differs from the previous cover. */
function findCover(exercises: readonly Exercise[], previousId?: string): Exercise | undefined {
  return findBest(exercises, (exercise) =>
    isMain(exercise) && exercise.id !== previousId ? exercise.difficulty : 0,
  );
}

/** Returns the name, the cover and the announced exercise of the programme's next workout. */
export function describeWorkout(
  workout: readonly WorkoutExercise[],
  effort: PlanEffort,
  { previousWorkout }: Programme,
  user: User,
): WorkoutDescription {
  const items = toItems(workout, user);
  const exercises = listExercises(items);
  const newExercise = findNewExercise(exercises, user);
  const cover = newExercise ?? findCover(exercises, previousWorkout?.coverExerciseId);
  if (cover === undefined) throw new Error('workout must have an exercise, received none');

  // No two keys share a name, so another variant is another name.
  const variantIndex = previousWorkout
    ? (previousWorkout.name.variantIndex + 1) % NAME_VARIANT_COUNT
    : 0;
  return {
    name: { focus: getFocus(items, user.answers.areas), effort, variantIndex },
    coverExerciseId: cover.id,
    newExerciseId: newExercise?.id,
  };
}
