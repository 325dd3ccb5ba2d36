import { findBest } from '@/engines/builder/ranking';
import { hasAnyArea, isMain } from '@/engines/exercises/traits';
import { isAllowed, isKnown, isWithinLevel, type User } from '@/engines/training/user';
import { AREAS, type Area, type Exercise } from '@/types/catalog';

/** With fewer main exercises than this, every workout is much the same. */
const MIN_MAIN_EXERCISE_COUNT = 8;

/**
 * Returns the area to add when her only area has few exercises, or no new one left at her level:
 * the goal's, or else the one that its exercises most often work too.
 */
export function suggestSecondArea(user: User): Area | undefined {
  const { answers, catalog, preferences } = user;
  if (answers.areas.length > 1) return undefined;

  const areaExercises = catalog.exercises.filter(
    (exercise) => isMain(exercise) && hasAnyArea(exercise, answers.areas),
  );
  const allowed = areaExercises.filter((exercise) => isAllowed(exercise, preferences));
  const isLeftToLearn = (exercise: Exercise): boolean =>
    !isKnown(exercise, user) && isWithinLevel(exercise, user);
  if (allowed.length >= MIN_MAIN_EXERCISE_COUNT && allowed.some(isLeftToLearn)) return undefined;

  if (!answers.areas.includes(answers.goal)) return answers.goal;
  return findBest(
    AREAS.filter((area) => !answers.areas.includes(area)),
    (area) => areaExercises.filter((exercise) => exercise.areas.includes(area)).length,
  );
}
