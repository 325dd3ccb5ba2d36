import {
  countItems,
  getTotalSeconds,
  listExercises,
  toItems,
  type Item,
} from '@/engines/builder/items';
import { countPositionChanges } from '@/engines/builder/order';
import { hasAnyArea, isMain, listUncoveredAreas } from '@/engines/exercises/traits';
import { getTargetPath } from '@/engines/programme/path';
import type { PlanState } from '@/engines/programme/refreshPlan';
import { getPlanRequest } from '@/engines/programme/workoutRequest';
import { isKnown, type User } from '@/engines/training/user';
import { getSetSeconds } from '@/engines/workout/durations';
import type { Rating } from '@/types/workout';

import { playProgramme } from '../playProgramme';

export interface SweepCase {
  user: User;
  ratings: readonly (Rating | undefined)[];
}

interface PlayedState extends PlanState {
  items: Item[];
}

function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function getMean(values: readonly number[]): number {
  return sum(values) / values.length;
}

function getMovingSeconds(items: readonly Item[]): number {
  return sum(items.map((item) => item.sets * getSetSeconds(item.exercise, item.amount)));
}

function isComplete({ items, user }: PlayedState): boolean {
  return (
    items[0]?.exercise.role === 'warmUp' &&
    items.at(-1)?.exercise.role === 'coolDown' &&
    listUncoveredAreas(listExercises(items), user.answers.areas).length === 0
  );
}

/** Counts the weeks without a new exercise, although one suited the week's first workout. */
function countWeeksWithoutNew(workouts: readonly PlayedState[], sessionsPerWeek: number): number {
  const hasNew = ({ items, user }: PlayedState): boolean =>
    countItems(items, (exercise) => !isKnown(exercise, user)) > 0;
  const hasSuitable = ({ plan, user }: PlayedState): boolean =>
    (getPlanRequest(plan, [], user).requiredChoices ?? [])
      .flat()
      .some((exercise) => !isKnown(exercise, user));
  return workouts.filter(
    (first, index) =>
      index % sessionsPerWeek === 0 &&
      !workouts.slice(index, index + sessionsPerWeek).some(hasNew) &&
      hasSuitable(first),
  ).length;
}

/** Returns the main exercises' moving time in light workouts over that in the others. */
function getLightRatio(workouts: readonly PlayedState[]): number {
  const listMainSeconds = (isLight: boolean): number[] =>
    workouts
      .filter(({ plan }) => (plan.nextWorkout.name.effort === 'light') === isLight)
      .map(({ items }) => getMovingSeconds(items.filter((item) => isMain(item.exercise))));
  const lightSeconds = listMainSeconds(true);
  return lightSeconds.length > 0 ? getMean(lightSeconds) / getMean(listMainSeconds(false)) : 0;
}

export function measureProgramme({ user, ratings }: SweepCase) {
  const { answers } = user;
  const { states, end } = playProgramme(user, ratings);
  const workouts = states.map((state) => ({
    ...state,
    items: toItems(state.plan.nextWorkout.exercises, state.user),
  }));
  const lists = workouts.map(({ items }) => listExercises(items));
  const played = lists.flat();
  const pairs = lists.slice(1).map((exercises, index) => {
    const previous = lists[index] ?? [];
    const sharedCount = exercises.filter((exercise) => previous.includes(exercise)).length;
    const isIdentical = sharedCount === exercises.length && sharedCount === previous.length;
    return { sharedCount, isIdentical, overlap: sharedCount / exercises.length };
  });
  const useCounts = [...new Set(played.filter(isMain))].map(
    (exercise) => played.filter((other) => other === exercise).length,
  );
  const durations = workouts.map(({ items }) => getTotalSeconds(items));
  return {
    answers,
    cautions: user.preferences.cautions,
    ratings,
    filledShare: Math.min(...durations) / (answers.sessionMinutes * 60),
    longestShare: Math.max(...durations) / (answers.sessionMinutes * 60),
    movingShare: sum(workouts.map(({ items }) => getMovingSeconds(items))) / sum(durations),
    distinctCount: new Set(played).size,
    weeksWithoutNewCount: countWeeksWithoutNew(workouts, answers.sessionsPerWeek),
    mostUsedShare: Math.max(...useCounts) / workouts.length,
    identicalCount: pairs.filter((pair) => pair.isIdentical).length,
    sharedCount: Math.min(...pairs.map((pair) => pair.sharedCount)),
    overlapShare: getMean(pairs.map((pair) => pair.overlap)),
    missedTargetCount: getTargetPath(end.plan, end.user)?.isReached ? 0 : 1,
    positionChangeCount: Math.max(...workouts.map(({ items }) => countPositionChanges(items))),
    incompleteCount: workouts.filter((workout) => !isComplete(workout)).length,
    outsideAreasCount: played.filter((exercise) => !hasAnyArea(exercise, answers.areas)).length,
    lightRatio: getLightRatio(workouts),
  };
}

export type ProgrammeMeasures = ReturnType<typeof measureProgramme>;
