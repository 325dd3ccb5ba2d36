import { findBest } from '@/engines/builder/ranking';
import type { Exercise } from '@/types/catalog';

import { distributeSets, getTargetSeconds } from './distributeSets';
import { createScorer } from './exerciseScore';
import type { PlanContext } from './planContext';
import { createSlot, getSetSeconds, getTotalSeconds } from './slots';
import {
  getMaxSeconds,
  getMinSeconds,
  isExtension,
  isLoadedFlexion,
  isMain,
  listUncoveredAreas,
  MAX_EXERCISE_COUNT,
  MAX_FLEXION_RUN_LENGTH,
} from './workoutRules';

/** The core exercises' share of a workout's main exercises, and of its duration. */
const CORE_SHARE = 0.6;
const MIN_CORE_COUNT = 2;
/** A limit per workout, not per run, so that no later removal can put too many in a row. */
const MAX_FLEXION_COUNT = MAX_FLEXION_RUN_LENGTH;
const MAX_CORE_FLEXION_COUNT = 1;
/** Exceeds every other score term, so that the fewest exercises cover the chosen areas. */
const COVERAGE_BONUS = 10;
/** The share of a small pool that each workout leaves out, so that the next one can differ. */
const RESERVE_SHARE = 0.25;

/** Returns 7, 9 and 10 for sessions of 10, 15 and 20 minutes, or fewer for a small pool. */
function getPreferredMainCount(pool: readonly Exercise[], { answers }: PlanContext): number {
  return Math.min(
    Math.floor(answers.sessionMinutes / 2) + 2,
    MAX_EXERCISE_COUNT - 2,
    pool.length - Math.floor(pool.length * RESERVE_SHARE),
  );
}

function getSingleSetSeconds(exercises: readonly Exercise[], context: PlanContext): number {
  return getTotalSeconds(exercises.map(createSlot), context);
}

function listCandidates(
  pool: readonly Exercise[],
  selected: readonly Exercise[],
  maxFlexionCount: number,
): Exercise[] {
  const allowsFlexion = selected.filter(isLoadedFlexion).length < maxFlexionCount;
  return pool.filter(
    (exercise) => !selected.includes(exercise) && (allowsFlexion || !isLoadedFlexion(exercise)),
  );
}

/** Returns true when extra sets cannot bring `exercises` to the minimum duration. */
export function needsMoreExercises(exercises: readonly Exercise[], context: PlanContext): boolean {
  return (
    exercises.length < MAX_EXERCISE_COUNT &&
    getTotalSeconds(distributeSets(exercises, context), context) < getMinSeconds(context.answers)
  );
}

/**
 * Returns the main exercises that every workout repeats, most valuable first. They cover the chosen
 * areas by themselves. `frames` holds the warm-up and cool-down of each workout.
 */
export function selectCoreExercises(
  pool: readonly Exercise[],
  frames: readonly Exercise[][],
  context: PlanContext,
): Exercise[] {
  const maxCount = Math.ceil(getPreferredMainCount(pool, context) * CORE_SHARE);
  const frameSeconds = Math.max(...frames.map((frame) => getSingleSetSeconds(frame, context)));
  const framesHaveExtension = frames.every((frame) => frame.some(isExtension));
  let remainingSeconds = (getMaxSeconds(context.answers) - frameSeconds) * CORE_SHARE;
  const core: Exercise[] = [];

  for (;;) {
    const uncoveredAreas = listUncoveredAreas(core, context.answers.areas);
    const countNewAreas = (exercise: Exercise): number =>
      uncoveredAreas.filter((area) => exercise.areas.includes(area)).length;
    const getScore = createScorer(core, context);
    const hasExtension = framesHaveExtension || core.some(isExtension);
    const next = findBest(
      listCandidates(pool, core, hasExtension ? MAX_CORE_FLEXION_COUNT : 0),
      (exercise) => getScore(exercise) + countNewAreas(exercise) * COVERAGE_BONUS,
    );
    if (next === undefined) {
      return core;
    }
    const setSeconds = getSetSeconds(next, context);
    const isFull = core.length >= maxCount || setSeconds / 2 > remainingSeconds;
    if (isFull && core.length >= MIN_CORE_COUNT && countNewAreas(next) === 0) {
      return core;
    }
    core.push(next);
    remainingSeconds -= setSeconds;
  }
}

/** Returns `fixedExercises` followed by the main exercises that complete one workout. */
export function addRotatingExercises(
  fixedExercises: readonly Exercise[],
  pool: readonly Exercise[],
  getRepetitionPenalty: (exercise: Exercise) => number,
  context: PlanContext,
): Exercise[] {
  const coreCount = fixedExercises.filter(isMain).length;
  // The core is at least half, so that consecutive workouts share half of their exercises.
  const preferredCount = Math.min(getPreferredMainCount(pool, context), coreCount * 2);
  const selected = [...fixedExercises];

  for (;;) {
    const mains = selected.filter(isMain);
    const totalSeconds = getSingleSetSeconds(selected, context);
    const isFull = mains.length >= preferredCount || totalSeconds >= getTargetSeconds(context);
    if (isFull && mains.length > coreCount && !needsMoreExercises(selected, context)) {
      return selected;
    }
    const freeSeconds = getMaxSeconds(context.answers) - totalSeconds;
    const getScore = createScorer(mains, context);
    const next = findBest(
      listCandidates(pool, selected, selected.some(isExtension) ? MAX_FLEXION_COUNT : 0).filter(
        (exercise) => getSetSeconds(exercise, context) <= freeSeconds,
      ),
      (exercise) => getScore(exercise) - getRepetitionPenalty(exercise),
    );
    if (next === undefined) {
      return selected;
    }
    selected.push(next);
  }
}
