import { countItems, toItems, toWorkoutExercise } from '@/engines/builder/items';
import { orderItems } from '@/engines/builder/order';
import { dropUnbalancedFlexion, isSpineBalanced } from '@/engines/builder/spineBalance';
import { getClassAreas } from '@/engines/classes/classWorkout';
import { isExcluded } from '@/engines/training/steps';
import type { User } from '@/engines/training/user';
import type { WorkoutEvent } from '@/engines/workout/lifeCycle';
import { countFinishedSets } from '@/engines/workout/workout';
import type { Area, Exercise } from '@/types/catalog';
import type { Workout, WorkoutExercise } from '@/types/workout';

import { substituteItems } from './substitution';

function listWorkoutAreas({ source }: Workout, { catalog }: User): readonly Area[] {
  if (source.kind === 'class') return getClassAreas(source.selection);
  return source.kind === 'challenge'
    ? [catalog.getChallenge(source.challengeId).area]
    : source.areas;
}

/** Returns undefined when no unplayed exercise is excluded. The others keep their amounts. */
function replaceUnplayed(workout: Workout, user: User): WorkoutExercise[] | undefined {
  const unplayedIds = workout.exercises
    .filter((item) => countFinishedSets(workout, item) === 0)
    .map((item) => item.exerciseId);
  const isReplaced = (exercise: Exercise): boolean =>
    unplayedIds.includes(exercise.id) && isExcluded(exercise, user);
  const items = toItems(workout.exercises, user);
  if (countItems(items, isReplaced) === 0) return undefined;

  const rules = { areas: listWorkoutAreas(workout, user), isReplaced, keepsDifficulty: false };
  const substituted = substituteItems(items, rules, user);
  const { source } = workout;
  const hasFixedOrder = source.kind === 'class' && source.selection.kind === 'readyMade';
  const ordered = hasFixedOrder ? substituted : orderItems(substituted);
  return (isSpineBalanced(items) ? dropUnbalancedFlexion(ordered) : ordered).map(
    (item) =>
      workout.exercises.find(({ exerciseId }) => exerciseId === item.exercise.id) ??
      toWorkoutExercise(item),
  );
}

/** Returns the events that take her excluded exercises out of the rest of a started workout. */
export function listExclusionEvents(workout: Workout, user: User): WorkoutEvent[] {
  // Not skipped, because a skipped exercise is offered again.
  const events = Object.keys(workout.partialSets)
    .filter((exerciseId) => isExcluded(user.catalog.getExercise(exerciseId), user))
    .map((exerciseId): WorkoutEvent => ({ type: 'exerciseShortened', exerciseId }));
  const exercises = replaceUnplayed(workout, user);
  return exercises ? [...events, { type: 'exercisesReplaced', exercises }] : events;
}
