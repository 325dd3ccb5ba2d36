import { isSteppedBack } from '@/engines/training/steps';
import { isAllowed, isKnown, isWithinLevel, type User } from '@/engines/training/user';
import type { Exercise } from '@/types/catalog';
import type { CheckIn } from '@/types/checkIns';
import type { Goal } from '@/types/profile';

/** Static holds, by preference. No caution excludes the bridge hold. */
const HOLD_IDS: Record<Goal, readonly string[]> = {
  belly: ['forearm-plank', 'forearm-plank-on-knees', 'bridge-hold'],
  glutes: ['bridge-hold', 'bird-dog-hold', 'side-plank-on-knees'],
  back: ['bird-dog-hold', 'side-plank-on-knees', 'bridge-hold'],
  posture: ['bird-dog-hold', 'forearm-plank-on-knees', 'bridge-hold'],
};

function isSuitable(hold: Exercise, user: User): boolean {
  return (
    isAllowed(hold, user.preferences) &&
    !isSteppedBack(hold, user) &&
    (isKnown(hold, user) || isWithinLevel(hold, user))
  );
}

/**
 * Returns the hold of `latest`, the programme's latest result, for as long as it is allowed, and
 * otherwise the goal's best one. Returns undefined when she has hidden all that suit her.
 */
export function selectHold(latest: CheckIn | undefined, user: User): Exercise | undefined {
  const { catalog, preferences, answers } = user;
  const currentHold = latest && catalog.getExercise(latest.exerciseId);
  if (currentHold && isAllowed(currentHold, preferences)) return currentHold;
  return HOLD_IDS[answers.goal].map(catalog.getExercise).find((hold) => isSuitable(hold, user));
}
