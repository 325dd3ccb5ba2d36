import { findBest } from '@/engines/builder/ranking';
import { isMain } from '@/engines/exercises/traits';
import { isUnlocked, listUserSteps } from '@/engines/training/steps';
import { isAllowed, isKnown, type User } from '@/engines/training/user';
import { AREAS, type Area, type Exercise } from '@/types/catalog';
import type { Catalog } from '@/types/catalogInterface';
import type { PlanAnswers } from '@/types/profile';
import { PHASES, type Programme } from '@/types/programme';

/** By preference, which is hardest first. */
const TARGET_IDS: Record<Area, readonly string[]> = {
  belly: ['teaser', 'roll-up', 'leg-pull-front', 'side-plank', 'marching-bridge'],
  glutes: ['shoulder-bridge', 'single-leg-bridge', 'marching-bridge'],
  back: ['double-leg-kick', 'swimming', 'bird-dog-hold', 'marching-bridge'],
  posture: ['breaststroke', 'double-leg-kick', 'bird-dog-hold', 'saw', 'seated-hinge'],
  thighs: ['kneeling-lean-back', 'double-leg-lift', 'side-kick-front-and-back'],
  arms: ['side-bend', 'leg-pull-front', 'knee-push-up', 'side-plank', 'prone-arm-lift'],
};

/** A plan trains only the chosen areas, so it serves the goal only when the goal's area is one. */
export function isGoalTrained({ goal, areas }: Pick<PlanAnswers, 'goal' | 'areas'>): boolean {
  return areas.includes(goal);
}

export function findTarget(
  { targetExerciseId }: Programme,
  catalog: Catalog,
): Exercise | undefined {
  return targetExerciseId === undefined ? undefined : catalog.findExercise(targetExerciseId);
}

/** Returns her steps up to and including `target`, easiest first. */
export function listStepsToTarget(target: Exercise, user: User): Exercise[] {
  const steps = listUserSteps(target, user);
  return steps.slice(0, steps.indexOf(target) + 1);
}

export function isTargetReached(target: Exercise, user: User): boolean {
  return isKnown(target, user) && isUnlocked(target, user);
}

/** Returns true when she has reached the target of `programme` without that programme teaching it. */
export function isTargetKeptUp(programme: Programme, user: User): boolean {
  const target = findTarget(programme, user.catalog);
  return (
    target !== undefined &&
    isTargetReached(target, user) &&
    !programme.learnedExerciseIds.includes(target.id)
  );
}

function isReachable(exercise: Exercise, startDifficulty: number, user: User): boolean {
  return (
    isAllowed(exercise, user.preferences) &&
    exercise.difficulty <= startDifficulty + PHASES.length - 1 &&
    listStepsToTarget(exercise, user).some((step) => isUnlocked(step, user))
  );
}

/** Returns the first of `targets` that she does not know, and that is no easier than a known one. */
function findNewTarget(targets: readonly Exercise[], user: User): Exercise | undefined {
  const knownTargets = targets.filter((target) => isKnown(target, user));
  const knownDifficulty = Math.max(0, ...knownTargets.map((target) => target.difficulty));
  return targets.find((target) => !isKnown(target, user) && target.difficulty >= knownDifficulty);
}

/**
 * Returns the exercise that a programme leads to: where possible, one that she has to learn, if
 * need be in another chosen area.
 */
export function selectTarget(startDifficulty: number, user: User): Exercise | undefined {
  const { answers, catalog } = user;
  const mainArea = isGoalTrained(answers) ? answers.goal : (answers.areas[0] ?? answers.goal);
  const isOption = (exercise: Exercise): boolean => isReachable(exercise, startDifficulty, user);
  const listTargets = (area: Area): Exercise[] =>
    TARGET_IDS[area].map(catalog.getExercise).filter(isOption);
  const [firstTarget] = listTargets(mainArea);
  if (firstTarget === undefined) {
    const options = catalog.exercises.filter(
      (exercise) => isMain(exercise) && exercise.areas.includes(mainArea) && isOption(exercise),
    );
    return findBest(options, (exercise) => exercise.difficulty);
  }

  const [newTarget] = [mainArea, ...answers.areas].flatMap(
    (area) => findNewTarget(listTargets(area), user) ?? [],
  );
  return newTarget ?? firstTarget;
}

/** Returns the target for her current exclusions, as if `programme` had taught her nothing yet. */
export function selectInitialTarget(
  { startDifficulty, learnedExerciseIds }: Programme,
  user: User,
): Exercise | undefined {
  const points = Object.fromEntries(
    Object.entries(user.training.points).filter(([id]) => !learnedExerciseIds.includes(id)),
  );
  return selectTarget(startDifficulty, { ...user, training: { ...user.training, points } });
}

/**
 * While `programme` only keeps its target up and her own areas have no other to learn, returns an
 * area that would add one.
 */
export function suggestTargetArea(programme: Programme, user: User): Area | undefined {
  const { answers } = user;
  function hasNewTarget(areas: Area[]): boolean {
    const changedUser = { ...user, answers: { ...answers, areas } };
    const target = selectTarget(programme.startDifficulty, changedUser);
    return target !== undefined && !isKnown(target, user);
  }
  if (!isTargetKeptUp(programme, user) || hasNewTarget(answers.areas)) return undefined;
  return AREAS.find(
    (area) => !answers.areas.includes(area) && hasNewTarget([...answers.areas, area]),
  );
}
