import { hasAnyArea, isExtension, isLoadedFlexion, isMain } from '@/engines/exercises/traits';
import { getCurrentAmount } from '@/engines/training/amounts';
import { isAvailable } from '@/engines/training/steps';
import { isKnown, type User } from '@/engines/training/user';
import { getSetSeconds } from '@/engines/workout/durations';
import type { Exercise, ExerciseRole } from '@/types/catalog';

import { countItems, createItem, getTotalSeconds, type ExerciseFilter, type Item } from './items';
import {
  raiseTimeLimits,
  getMaxMainSetCount,
  keepsLimits,
  keepsTimeLimits,
  MAX_SET_COUNT,
  type Limits,
} from './limits';
import { findBest, sortByScore } from './ranking';
import { EFFORT_RULES, type WorkoutRequest } from './request';
import { createBalanceScorer, getHistoryScore } from './score';

const MAX_SUPPORTING_DIFFICULTY = 2;
const MOBILITY_ROLES: readonly ExerciseRole[] = ['warmUp', 'coolDown'];

interface Candidate {
  exercise: Exercise;
  item: Item;
  historyScore: number;
}

/** A workout under construction. The functions of this file add to `items`, within `limits`. */
export interface Selection {
  request: WorkoutRequest;
  user: User;
  limits: Limits;
  candidates: Candidate[];
  /** The shortest warm-up and cool-down. Each stands in while `items` lacks its role. */
  shortestMobility: Item[];
  items: Item[];
}

function createFirstItem(exercise: Exercise, request: WorkoutRequest, user: User): Item {
  return createItem(exercise, request.setRanges?.[exercise.id]?.min ?? 1, user);
}

function isCandidate(
  exercise: Exercise,
  request: WorkoutRequest,
  user: User,
  limits: Limits,
): boolean {
  if (!isMain(exercise)) return true;
  const { difficulty } = exercise;
  const { maxDifficulty, maxWorkSeconds } = EFFORT_RULES[request.effort];
  const canSupport = limits.supportingSeconds > 0 && difficulty <= MAX_SUPPORTING_DIFFICULTY;
  return (
    difficulty <= maxDifficulty &&
    getSetSeconds(exercise, getCurrentAmount(user.training, exercise)) <= maxWorkSeconds &&
    (difficulty <= limits.unknownDifficulty || isKnown(exercise, user)) &&
    (canSupport || hasAnyArea(exercise, request.areas))
  );
}

function listCandidates(request: WorkoutRequest, user: User, limits: Limits): Candidate[] {
  const exercises =
    request.candidates ?? user.catalog.exercises.filter((exercise) => isAvailable(exercise, user));
  return exercises
    .filter((exercise) => isCandidate(exercise, request, user, limits))
    .map((exercise) => ({
      exercise,
      item: createFirstItem(exercise, request, user),
      historyScore: getHistoryScore(exercise, request, user),
    }));
}

/** Prefers the chosen areas and then supine exercises, which add the fewest position changes. */
function findShortestMobility(options: readonly Item[], request: WorkoutRequest): Item | undefined {
  const inAreas = options.filter((item) => hasAnyArea(item.exercise, request.areas));
  const suitable = inAreas.length > 0 ? inAreas : options;
  const supine = suitable.filter((item) => item.exercise.position === 'supine');
  return findBest(supine.length > 0 ? supine : suitable, (item) => -item.seconds);
}

export function createSelection(request: WorkoutRequest, user: User, limits: Limits): Selection {
  const candidates = listCandidates(request, user, limits);
  const shortestMobility = MOBILITY_ROLES.flatMap((role) => {
    const options = candidates.flatMap(({ exercise, item }) =>
      exercise.role === role ? item : [],
    );
    return findShortestMobility(options, request) ?? [];
  });
  return {
    request,
    user,
    limits: raiseTimeLimits(limits, shortestMobility),
    candidates,
    shortestMobility,
    items: [],
  };
}

/** Returns `items` with a warm-up and a cool-down, so that every limit leaves room for both. */
export function addMissingMobility(
  items: readonly Item[],
  { shortestMobility }: Selection,
): Item[] {
  const isMissing = ({ exercise }: Item): boolean =>
    !items.some((item) => item.exercise.role === exercise.role);
  return [...items, ...shortestMobility.filter(isMissing)];
}

/** Returns the candidates that match `filter`, fit the time left and are not chosen, best first. */
function rankCandidates(selection: Selection, filter: ExerciseFilter): Item[] {
  const { candidates, items, limits, user } = selection;
  const chosen = new Set(items.map((item) => item.exercise));
  const secondsLeft = limits.totalSeconds - getTotalSeconds(items);
  const getBalanceScore = createBalanceScorer(items, user);
  return sortByScore(
    candidates.filter(
      ({ exercise, item }) =>
        item.seconds <= secondsLeft && !chosen.has(exercise) && filter(exercise),
    ),
    ({ exercise, historyScore }) => historyScore + getBalanceScore(exercise),
  ).map(({ item }) => item);
}

function addIfWithinLimits(selection: Selection, added: readonly Item[]): boolean {
  const items = [...selection.items, ...added];
  const completedItems = addMissingMobility(items, selection);
  const isWithinLimits = added.every(({ exercise }) =>
    keepsLimits(completedItems, exercise, selection.limits),
  );
  if (isWithinLimits) selection.items = items;
  return isWithinLimits;
}

/** The first loaded flexion is added together with an extension. */
function addItem(selection: Selection, item: Item): boolean {
  if (!isLoadedFlexion(item.exercise) || countItems(selection.items, isExtension) > 0) {
    return addIfWithinLimits(selection, [item]);
  }
  return rankCandidates(selection, isExtension).some((extension) =>
    addIfWithinLimits(selection, [item, extension]),
  );
}

/** Adds the first of `choices` that fits, unless an earlier one is in the workout already. */
export function addFirstFitting(selection: Selection, choices: readonly Exercise[]): void {
  const { request, user } = selection;
  choices.some(
    (exercise) =>
      selection.items.some((item) => item.exercise === exercise) ||
      addItem(selection, createFirstItem(exercise, request, user)),
  );
}

/** Adds the best candidate that matches `filter` and fits. Returns false when there is none. */
export function addBest(selection: Selection, filter: ExerciseFilter): boolean {
  return rankCandidates(selection, filter).some((item) => addItem(selection, item));
}

/** Adds the best candidates until `count` exercises of the workout match `filter`, or none fits. */
export function addUpTo(selection: Selection, count: number, filter: ExerciseFilter): void {
  while (countItems(selection.items, filter) < count) {
    if (!addBest(selection, filter)) return;
  }
}

function canHaveSets({ exercise, amount }: Item, sets: number, selection: Selection): boolean {
  const { request, user, limits } = selection;
  const { maxWorkSeconds } = EFFORT_RULES[request.effort];
  return (
    sets <= (isMain(exercise) ? getMaxMainSetCount(exercise, user) : limits.mobilitySetCount) &&
    sets <= (request.setRanges?.[exercise.id]?.max ?? MAX_SET_COUNT) &&
    sets * getSetSeconds(exercise, amount) <= maxWorkSeconds
  );
}

/** Gives each exercise a second set where it fits, and then a third. */
export function addSets(selection: Selection): void {
  for (let sets = 2; sets <= MAX_SET_COUNT; sets += 1) {
    for (const item of selection.items) {
      if (item.sets !== sets - 1 || !canHaveSets(item, sets, selection)) continue;
      const extended = createItem(item.exercise, sets, selection.user);
      const items = selection.items.map((other) => (other === item ? extended : other));
      if (keepsTimeLimits(addMissingMobility(items, selection), selection.limits)) {
        selection.items = items;
      }
    }
  }
}
