import type { Challenge, Exercise } from './catalog';
import type { CoachCatalog } from './coaching';

/** The `find` methods return undefined for an unknown id; the `get` methods throw. */
export interface Catalog {
  exercises: readonly Exercise[];
  challenges: readonly Challenge[];
  coach: CoachCatalog;
  findExercise(exerciseId: string): Exercise | undefined;
  getExercise(exerciseId: string): Exercise;
  /** Returns the progression of `exercise`, easiest first. It is empty unless the role is `main`. */
  listSteps(exercise: Exercise): readonly Exercise[];
  findChallenge(challengeId: string): Challenge | undefined;
  getChallenge(challengeId: string): Challenge;
}
