import {
  hasAnyArea,
  isLoadedFlexion,
  isMain,
  listUncoveredAreas,
} from '@/engines/exercises/traits';
import type { User } from '@/engines/training/user';
import type { Exercise } from '@/types/catalog';
import type { WorkoutExercise } from '@/types/workout';

import { createItem, getTotalSeconds, listExercises, toWorkoutExercise, type Item } from './items';
import { getRelaxedLimits, getStrictLimits, type Limits } from './limits';
import { orderItems } from './order';
import { EFFORT_RULES, MIN_FILLED_SHARE, type WorkoutRequest } from './request';
import {
  addBest,
  addFirstFitting,
  addSets,
  addUpTo,
  addMissingMobility,
  createSelection,
  type Selection,
} from './selection';
import { getShortfall, type Shortfall } from './shortfall';

const TARGET_FILLED_SHARE = 0.95;
const SUPPORTING_SHARE = 0.25;
const MAX_OPENER_DIFFICULTY = 2;
/** The first warm-up and the first cool-down each last at most the larger of these two. */
const MIN_FIRST_MOBILITY_SECONDS = 65;
const FIRST_MOBILITY_SECONDS_PER_MINUTE = 8;
/** Both counts are for a whole workout, and are shared out by the effort's `mobilityShare`. */
const BASE_MAIN_COUNT = 3;
const MAIN_COUNT_PER_MINUTE = 0.5;
const WARM_UP_COUNT_PER_MINUTE = 0.4;
/** This share of a strong workout's main exercises has the first difficulty, or else the second. */
const HARD_SHARE = 0.4;
const HARD_DIFFICULTIES = [3, 2];

export interface BuiltWorkout {
  exercises: WorkoutExercise[];
  shortfall?: Shortfall;
}

/** Returns true for a gentle exercise that can follow the warm-up without a change of position. */
function isOpener(exercise: Exercise): boolean {
  return (
    isMain(exercise) &&
    exercise.position === 'supine' &&
    exercise.difficulty <= MAX_OPENER_DIFFICULTY &&
    !isLoadedFlexion(exercise)
  );
}

/** Repeats let her feel her last rating. Any exercise will do when no main exercise fits. */
function addRepeats(selection: Selection, count: number): void {
  const [previous] = selection.request.recentWorkouts ?? selection.user.training.recentWorkouts;
  if (previous === undefined || count === 0) return;
  const isRepeat = (exercise: Exercise): boolean => exercise.id in previous.setCounts;
  addUpTo(selection, count, (exercise) => isRepeat(exercise) && isMain(exercise));
  addUpTo(selection, 1, isRepeat);
}

function coverAreas(selection: Selection): void {
  for (const area of selection.request.areas) {
    addUpTo(selection, 1, (exercise) => isMain(exercise) && exercise.areas.includes(area));
  }
}

function addWarmUpAndCoolDown(selection: Selection): void {
  const { request, user } = selection;
  const maxSeconds = Math.max(
    MIN_FIRST_MOBILITY_SECONDS,
    FIRST_MOBILITY_SECONDS_PER_MINUTE * request.minutes,
  );
  const isSuitable = (exercise: Exercise): boolean =>
    hasAnyArea(exercise, request.areas) && createItem(exercise, 1, user).seconds <= maxSeconds;
  addUpTo(selection, 1, (exercise) => exercise.role === 'warmUp' && isSuitable(exercise));
  addUpTo(selection, 1, (exercise) => exercise.role === 'coolDown' && isSuitable(exercise));
  selection.items = addMissingMobility(selection.items, selection);
}

function addHardExercises(selection: Selection, count: number): void {
  for (const difficulty of HARD_DIFFICULTIES) {
    addUpTo(selection, count, (exercise) => exercise.difficulty >= difficulty);
  }
}

function addPlannedCounts(selection: Selection): void {
  const { minutes, effort } = selection.request;
  const { mobilityShare } = EFFORT_RULES[effort];
  const mainCount = (1 - mobilityShare) * (BASE_MAIN_COUNT + MAIN_COUNT_PER_MINUTE * minutes);
  if (effort === 'strong') addHardExercises(selection, Math.round(HARD_SHARE * mainCount));
  addUpTo(selection, Math.round(mainCount), isMain);

  const warmUpCount = Math.round(mobilityShare * WARM_UP_COUNT_PER_MINUTE * minutes);
  for (let count = 2; count <= warmUpCount; count += 1) {
    addUpTo(selection, count, (exercise) => exercise.role === 'warmUp');
    addUpTo(selection, count, (exercise) => exercise.role === 'coolDown');
  }
}

function fillRemainingTime(selection: Selection): void {
  const targetSeconds = TARGET_FILLED_SHARE * selection.limits.totalSeconds;
  do {
    addSets(selection);
  } while (getTotalSeconds(selection.items) < targetSeconds && addBest(selection, () => true));
}

/** Each step adds the best-scoring candidates that keep the limits, most important step first. */
function selectItems(request: WorkoutRequest, user: User, limits: Limits): Item[] {
  const { requiredChoices = [], repeatCount = 0 } = request;
  const selection = createSelection(request, user, limits);
  for (const choices of requiredChoices) addFirstFitting(selection, choices);
  addRepeats(selection, Math.min(1, repeatCount));
  addUpTo(selection, 1, isOpener);
  coverAreas(selection);
  addWarmUpAndCoolDown(selection);
  addRepeats(selection, repeatCount);
  addPlannedCounts(selection);
  fillRemainingTime(selection);
  return orderItems(selection.items);
}

/** Exercises outside the areas only make up for excluded ones, or for the few stretches of an area. */
function getSupportingShare({ effort }: WorkoutRequest, { preferences }: User): number {
  if (effort === 'stretch') return 1;
  const hasExclusions = preferences.cautions.length + preferences.hiddenExerciseIds.length > 0;
  return hasExclusions ? SUPPORTING_SHARE : 0;
}

function meetsRequest(items: readonly Item[], request: WorkoutRequest): boolean {
  const exercises = listExercises(items);
  const isMet = (choices: readonly Exercise[]): boolean =>
    choices.length === 0 || choices.some((exercise) => exercises.includes(exercise));
  return (
    getTotalSeconds(items) >= MIN_FILLED_SHARE * request.minutes * 60 &&
    listUncoveredAreas(exercises, request.areas).length === 0 &&
    (request.requiredChoices ?? []).every(isMet)
  );
}

/** Returns a workout for `request`. The same arguments always give the same workout. */
export function buildWorkout(request: WorkoutRequest, requester: User): BuiltWorkout {
  const user = { ...requester, pace: request.pace };
  const strictItems = selectItems(request, user, getStrictLimits(request));
  const items = meetsRequest(strictItems, request)
    ? strictItems
    : selectItems(request, user, getRelaxedLimits(request, getSupportingShare(request, user)));

  const exercises = items.map(toWorkoutExercise);
  return { exercises, shortfall: getShortfall(exercises, request, user) };
}
