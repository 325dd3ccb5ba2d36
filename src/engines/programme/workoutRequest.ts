import { sortByScore } from '@/engines/builder/ranking';
import {
  EFFORT_RULES,
  SHORT_WORKOUT_MINUTES,
  type WorkoutRequest,
} from '@/engines/builder/request';
import { hasAnyArea, hasFirstArea, isMain } from '@/engines/exercises/traits';
import { followsKnownStep, getPoints, isPlayable, UNLOCK_POINTS } from '@/engines/training/steps';
import { isKnown, type User } from '@/engines/training/user';
import type { Exercise } from '@/types/catalog';
import { PHASES, type Programme } from '@/types/programme';
import type { RecentWorkout } from '@/types/training';
import type { Rating } from '@/types/workout';
import type { PlanEffort } from '@/types/workoutName';

import { getPhaseIndex, getProgrammeWeekIndex } from './position';
import { getSetRanges, listRecentPlanWorkouts } from './setRanges';
import { findTarget, listStepsToTarget } from './target';

const LAST_PHASE_INDEX = PHASES.indexOf('flow');
/** The indexes within a week of its light workouts, by the number of workouts a week. */
const LIGHT_WORKOUT_INDEXES: Record<number, readonly number[]> = { 4: [2], 5: [2], 6: [2, 4] };
/** A new exercise is due in the first workout of a week, and again after this many. */
const NEW_EXERCISE_INTERVAL = 3;
const MAX_NEW_DIFFICULTY_AFTER_TOO_HARD = 1;
/** In a beginner's first short workouts, the required exercises would leave few gentle ones. */
const GENTLE_START_WORKOUT_COUNT = 2;
const GENTLE_START_DIFFICULTY = 1;
const GENTLE_START_FLEXION_COUNT = 1;
const SHORT_WORKOUT_REPEAT_COUNT = 2;
const LONG_WORKOUT_REPEAT_COUNT = 3;
/** Each outweighs the terms after it in the ranking of new exercises. */
const NEW_MAIN_SCORE = 40;
const FIRST_AREA_SCORE = 20;
const NEXT_STEP_SCORE = 10;

/** What the programme's position and her latest ratings allow in the next workout. */
interface Stage {
  /** Her recent plan workouts, newest first. */
  recentWorkouts: RecentWorkout[];
  indexInWeek: number;
  effort: PlanEffort;
  maxNewDifficulty: number;
  target?: Exercise;
  /** 0 in the last phase, which is the one that introduces the target. */
  phasesLeftCount: number;
}

function getStage(programme: Programme, { answers, training, catalog }: User): Stage {
  const recentWorkouts = listRecentPlanWorkouts(training);
  const [previous, beforePrevious] = recentWorkouts;
  const hasStreak = (rating: Rating): boolean =>
    previous?.rating === rating && beforePrevious?.rating === rating;
  const wasTooHard = previous?.rating === 'tooHard';

  const indexInWeek = programme.completedWorkoutCount % answers.sessionsPerWeek;
  const isLight =
    training.lightWorkoutCount > 0 ||
    hasStreak('tooHard') ||
    LIGHT_WORKOUT_INDEXES[answers.sessionsPerWeek]?.includes(indexInWeek);
  const ownPhaseIndex = getPhaseIndex(getProgrammeWeekIndex(programme, answers), answers);
  const phaseIndex = Math.min(ownPhaseIndex + (hasStreak('tooEasy') ? 1 : 0), LAST_PHASE_INDEX);
  const fullEffort = phaseIndex === LAST_PHASE_INDEX && !wasTooHard ? 'strong' : 'normal';
  const phaseDifficulty = programme.startDifficulty + phaseIndex;
  return {
    recentWorkouts,
    indexInWeek,
    effort: isLight ? 'light' : fullEffort,
    maxNewDifficulty: wasTooHard ? MAX_NEW_DIFFICULTY_AFTER_TOO_HARD : phaseDifficulty,
    target: findTarget(programme, catalog),
    phasesLeftCount: LAST_PHASE_INDEX - phaseIndex,
  };
}

function isSuitable(exercise: Exercise, stage: Stage, user: User): boolean {
  const canIntroduce =
    exercise.difficulty <= stage.maxNewDifficulty &&
    (exercise !== stage.target || stage.phasesLeftCount === 0);
  return (
    hasAnyArea(exercise, user.answers.areas) &&
    exercise.difficulty <= EFFORT_RULES[stage.effort].maxDifficulty &&
    (isKnown(exercise, user) || canIntroduce) &&
    isPlayable(exercise, user)
  );
}

/**
 * Returns her hardest step towards the target when it is due: in every second workout, and in two
 * of three until it has its points. While more steps than phases are left, that is every workout.
 */
function findDueGoalStep(stage: Stage, user: User): Exercise | undefined {
  if (stage.target === undefined || stage.effort === 'light') return undefined;
  const steps = listStepsToTarget(stage.target, user);
  const goalStep = steps.findLast(
    (step) =>
      isSuitable(step, stage, user) && (isKnown(step, user) || followsKnownStep(step, user)),
  );
  if (goalStep === undefined) return undefined;

  const [isInPrevious, isInBeforePrevious] = stage.recentWorkouts.map(
    (workout) => goalStep.id in workout.setCounts,
  );
  const isStillLearning = getPoints(goalStep, user) < UNLOCK_POINTS;
  const isBehind = steps.length - 1 - steps.indexOf(goalStep) > stage.phasesLeftCount;
  const isDue = !isInPrevious || (isStillLearning && (isBehind || !isInBeforePrevious));
  return isDue ? goalStep : undefined;
}

/** A new exercise stays due until a workout has had one. */
function isNewExerciseDue({ recentWorkouts, indexInWeek }: Stage): boolean {
  const workoutsSinceDue = recentWorkouts.slice(0, indexInWeek % NEW_EXERCISE_INTERVAL);
  return recentWorkouts.length > 0 && !workoutsSinceDue.some((workout) => workout.hasNewExercise);
}

/**
 * Main exercises come first, and among them those that mainly work a chosen area. Then come the
 * next steps, hardest first, and last the others, easiest first.
 */
function rankNewExercises(stage: Stage, user: User): Exercise[] {
  const options = user.catalog.exercises.filter(
    (exercise) => !isKnown(exercise, user) && isSuitable(exercise, stage, user),
  );
  return sortByScore(
    options,
    (exercise) =>
      (isMain(exercise) ? NEW_MAIN_SCORE : 0) +
      (hasFirstArea(exercise, user.answers.areas) ? FIRST_AREA_SCORE : 0) +
      (followsKnownStep(exercise, user)
        ? NEXT_STEP_SCORE + exercise.difficulty
        : -exercise.difficulty),
  );
}

/** `recentWorkouts` also holds rated unfinished workouts, which alone do not end her start. */
function isStarting(programme: Programme, { recentWorkouts }: Stage): boolean {
  const hasCompletedWorkout =
    programme.completedWorkoutCount > 0 || programme.previousWorkout !== undefined;
  return !hasCompletedWorkout || recentWorkouts.length < GENTLE_START_WORKOUT_COUNT;
}

/** Returns the request for the programme's next workout, which has to hold `swappedIn`. */
export function getPlanRequest(
  programme: Programme,
  swappedIn: readonly Exercise[],
  user: User,
): WorkoutRequest & { effort: PlanEffort } {
  const { areas, sessionMinutes } = user.answers;
  const stage = getStage(programme, user);
  const goalStep = findDueGoalStep(stage, user);
  const required = goalStep ? [...swappedIn, goalStep] : swappedIn;
  const needsNewExercise =
    isNewExerciseDue(stage) && required.every((exercise) => isKnown(exercise, user));
  const isShort = sessionMinutes <= SHORT_WORKOUT_MINUTES;
  const isGentleStart = isShort && user.answers.level === 'new' && isStarting(programme, stage);
  return {
    areas,
    minutes: sessionMinutes,
    effort: stage.effort,
    pace: user.pace,
    recentWorkouts: stage.recentWorkouts,
    requiredChoices: [
      ...required.map((exercise) => [exercise]),
      needsNewExercise ? rankNewExercises(stage, user) : [],
    ],
    repeatCount: isShort ? SHORT_WORKOUT_REPEAT_COUNT : LONG_WORKOUT_REPEAT_COUNT,
    maxUnknownDifficulty: isGentleStart ? GENTLE_START_DIFFICULTY : stage.maxNewDifficulty,
    maxFlexionCount: isGentleStart ? GENTLE_START_FLEXION_COUNT : undefined,
    setRanges: getSetRanges(user.training),
  };
}
