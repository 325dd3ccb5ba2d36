import { hasAnyArea, isLoadedFlexion, isMain, isMobility } from '@/engines/exercises/traits';
import { isKnown, type User } from '@/engines/training/user';
import type { Area, Exercise } from '@/types/catalog';

import { countItems, getTotalSeconds, sumSeconds, type Item } from './items';
import { countPositionChanges, orderItems } from './order';
import { EFFORT_RULES, SHORT_WORKOUT_MINUTES, type WorkoutRequest } from './request';
import { isSpineBalanced } from './spineBalance';

/** A request has the limits of the first row that admits its minutes. Only a class exceeds 20. */
// prettier-ignore
const LIMITS_BY_LENGTH = [
  { minutes: SHORT_WORKOUT_MINUTES, positionChangeCount: 3, flexionCount: 3, wristCount: 2, stepCount: 2, positionExerciseCount: 3, mobilitySetCount: 1 },
  { minutes: 20,                    positionChangeCount: 4, flexionCount: 4, wristCount: 3, stepCount: 2, positionExerciseCount: 3, mobilitySetCount: 1 },
  { minutes: 30,                    positionChangeCount: 5, flexionCount: 5, wristCount: 3, stepCount: 5, positionExerciseCount: 5, mobilitySetCount: 2 },
];
const BASE_EXERCISE_COUNT = 4;
const EXERCISE_COUNT_PER_MINUTE = 0.6;
const MIN_MOBILITY_LIMIT_SECONDS = 120;
export const MAX_SET_COUNT = 3;
/** For an exercise that is unknown, or of `DEMANDING_DIFFICULTY` or more. */
const MAX_DEMANDING_SET_COUNT = 2;
const DEMANDING_DIFFICULTY = 4;

const RELAXED_EXTRA_EXERCISE_COUNT = 2;
const RELAXED_EXTRA_POSITION_CHANGE_COUNT = 1;
const RELAXED_EXTRA_POSITION_EXERCISE_COUNT = 1;

/** Each number is a maximum for the whole workout. */
export interface Limits {
  areas: readonly Area[];
  totalSeconds: number;
  mobilitySeconds: number;
  /** For the exercises that have none of `areas`. */
  supportingSeconds: number;
  exerciseCount: number;
  positionChangeCount: number;
  /** For the main exercises of each position except supine. */
  positionExerciseCount: number;
  /** For the steps of each progression. */
  stepCount: number;
  /** For each warm-up and cool-down. */
  mobilitySetCount: number;
  flexionCount: number;
  wristCount: number;
  /** For the candidates that she does not know. */
  unknownDifficulty: number;
}

export function getStrictLimits(request: WorkoutRequest): Limits {
  const { areas, minutes, effort, maxUnknownDifficulty = Infinity } = request;
  const countLimits = LIMITS_BY_LENGTH.find((row) => minutes <= row.minutes);
  if (!countLimits) throw new Error(`request.minutes must be at most 30, received ${minutes}`);
  const totalSeconds = minutes * 60;
  const mobilitySeconds = EFFORT_RULES[effort].mobilityShare * totalSeconds;
  return {
    ...countLimits,
    areas,
    totalSeconds,
    mobilitySeconds: Math.max(MIN_MOBILITY_LIMIT_SECONDS, mobilitySeconds),
    mobilitySetCount: Math.max(countLimits.mobilitySetCount, EFFORT_RULES[effort].mobilitySetCount),
    flexionCount: request.maxFlexionCount ?? countLimits.flexionCount,
    supportingSeconds: 0,
    unknownDifficulty: maxUnknownDifficulty,
    exerciseCount: BASE_EXERCISE_COUNT + EXERCISE_COUNT_PER_MINUTE * minutes,
  };
}

/** `supportingShare` is the share of the time that exercises outside the areas may take. */
export function getRelaxedLimits(request: WorkoutRequest, supportingShare: number): Limits {
  const limits = getStrictLimits(request);
  return {
    ...limits,
    unknownDifficulty: Infinity,
    supportingSeconds: supportingShare * limits.totalSeconds,
    exerciseCount: limits.exerciseCount + RELAXED_EXTRA_EXERCISE_COUNT,
    positionChangeCount: limits.positionChangeCount + RELAXED_EXTRA_POSITION_CHANGE_COUNT,
    positionExerciseCount: limits.positionExerciseCount + RELAXED_EXTRA_POSITION_EXERCISE_COUNT,
  };
}

/** Raises the time limits where the shortest warm-up and cool-down need more. */
export function raiseTimeLimits(limits: Limits, shortestMobility: readonly Item[]): Limits {
  return {
    ...limits,
    mobilitySeconds: Math.max(limits.mobilitySeconds, sumSeconds(shortestMobility, isMobility)),
    supportingSeconds: limits.supportingSeconds + sumSupportingSeconds(shortestMobility, limits),
  };
}

function sumSupportingSeconds(items: readonly Item[], { areas }: Limits): number {
  return sumSeconds(items, (exercise) => !hasAnyArea(exercise, areas));
}

export function getMaxMainSetCount(exercise: Exercise, user: User): number {
  const isDemanding = !isKnown(exercise, user) || exercise.difficulty >= DEMANDING_DIFFICULTY;
  return isDemanding ? MAX_DEMANDING_SET_COUNT : MAX_SET_COUNT;
}

function isWristLoaded(exercise: Exercise): boolean {
  return isMain(exercise) && exercise.cautions.includes('wrists');
}

export function keepsTimeLimits(items: readonly Item[], limits: Limits): boolean {
  return (
    getTotalSeconds(items) <= limits.totalSeconds &&
    sumSeconds(items, isMobility) <= limits.mobilitySeconds &&
    sumSupportingSeconds(items, limits) <= limits.supportingSeconds
  );
}

/** Returns true when `items` has too many main exercises that resemble `added`. */
function isOverused(added: Exercise, items: readonly Item[], limits: Limits): boolean {
  const isSameProgression = (other: Exercise): boolean =>
    other.progressionId === added.progressionId;
  const isSamePosition = (other: Exercise): boolean =>
    isMain(other) && other.position === added.position;
  return (
    isMain(added) &&
    (countItems(items, isSameProgression) > limits.stepCount ||
      (added.position !== 'supine' &&
        countItems(items, isSamePosition) > limits.positionExerciseCount))
  );
}

/** Returns whether `items`, which were within the limits without `added`, are so with it. */
export function keepsLimits(items: readonly Item[], added: Exercise, limits: Limits): boolean {
  const keepsTotals =
    items.length <= limits.exerciseCount &&
    keepsTimeLimits(items, limits) &&
    countItems(items, isLoadedFlexion) <= limits.flexionCount &&
    countItems(items, isWristLoaded) <= limits.wristCount &&
    !isOverused(added, items, limits);
  if (!keepsTotals) return false;

  const orderedItems = orderItems(items);
  return (
    countPositionChanges(orderedItems) <= limits.positionChangeCount &&
    isSpineBalanced(orderedItems)
  );
}
