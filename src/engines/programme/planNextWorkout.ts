import { buildWorkout } from '@/engines/builder/buildWorkout';
import { isExcluded } from '@/engines/training/steps';
import type { User } from '@/engines/training/user';
import type { PlannedWorkout, Programme, SwappedInExercise } from '@/types/programme';

import { describeWorkout } from './describeWorkout';
import { getPlanRequest } from './workoutRequest';

/** Returns `user` without the day swaps of a date whose plan workout is done. */
export function getPlanUser({ previousWorkout }: Programme, user: User): User {
  return previousWorkout?.date === user.date ? { ...user, date: undefined } : user;
}

/** Returns the programme's next workout, with those of `earlierSwaps` that still hold. */
export function planNextWorkout(
  programme: Programme,
  requester: User,
  earlierSwaps: readonly SwappedInExercise[] = [],
): PlannedWorkout {
  const user = getPlanUser(programme, requester);
  const isOut = (exerciseId: string): boolean => {
    const exercise = user.catalog.findExercise(exerciseId);
    return exercise === undefined || isExcluded(exercise, user);
  };
  const swappedIn = earlierSwaps.filter(
    (swap) => isOut(swap.replacedId) && !isOut(swap.exerciseId),
  );
  const required = swappedIn.map(({ exerciseId }) => user.catalog.getExercise(exerciseId));
  const request = getPlanRequest(programme, required, user);
  const { exercises } = buildWorkout(request, user);
  return { exercises, swappedIn, ...describeWorkout(exercises, request.effort, programme, user) };
}
