import { catalog } from '@/catalog/catalog';
import { hideExercise } from '@/engines/exercises/preferenceChanges';
import { hasAnyArea } from '@/engines/exercises/traits';
import { createPlan } from '@/engines/programme/lifeCycle';
import { planNextWorkout } from '@/engines/programme/planNextWorkout';
import { applyRating } from '@/engines/training/rating';
import { recordWorkout } from '@/engines/training/recordWorkout';
import { isAllowed, isKnown, type User } from '@/engines/training/user';
import { DEFAULT_COACH_SETTINGS } from '@/types/coach';
import { DEFAULT_PREFERENCES, type ExercisePreferences, type Plan } from '@/types/plan';
import type { SwappedInExercise } from '@/types/programme';
import type { RecordChanges } from '@/types/records';
import { DEFAULT_TRAINING, type TrainingState } from '@/types/training';
import type { Workout } from '@/types/workout';

import { migrateWorkout } from './historyStep';
import type { Version1Records } from './version1';

/** The lower-back caution excluded these in version 1, and does not in version 2. */
const FORMER_LOWER_BACK_IDS = [
  'toe-taps',
  'single-leg-circles',
  'straight-leg-raise',
  'marching-bridge',
  'knee-sways',
  'book-opening',
  'prone-leg-lift',
  'baby-swan',
  'forearm-plank-on-knees',
];

/** An accepted offer replaced an exercise without hiding it. It becomes a swap for good. */
function migratePreferences(preferences: ExercisePreferences): ExercisePreferences {
  const replacements = Object.entries(preferences.replacements).filter(([originalId, id]) => {
    const replacement = catalog.findExercise(id);
    const isInEffect = replacement !== undefined && isAllowed(replacement, preferences);
    return isInEffect || preferences.hiddenExerciseIds.includes(originalId);
  });
  return replacements
    .map(([originalId]) => originalId)
    .reduce(hideExercise, { ...preferences, replacements: Object.fromEntries(replacements) });
}

function replayWorkout(training: TrainingState, workout: Workout): TrainingState {
  const recorded = recordWorkout(training, workout);
  return workout.rating ? applyRating(recorded, workout, workout.rating, catalog) : recorded;
}

/** The history gives the points and the recent workouts. The stored amounts stay. */
function migrateTraining(
  { progression, preferences }: Version1Records,
  workouts: readonly Workout[],
): TrainingState {
  const replayed = workouts.reduce(replayWorkout, DEFAULT_TRAINING);
  const { amounts, justRightStreak, welcomeBackAnsweredDate } = progression ?? replayed;
  const pendingIntroductionIds = preferences?.cautions.includes('lowerBack')
    ? FORMER_LOWER_BACK_IDS
    : [];
  const points = Object.entries(replayed.points).filter(
    ([exerciseId]) => !pendingIntroductionIds.includes(exerciseId),
  );
  return {
    ...replayed,
    amounts,
    justRightStreak,
    welcomeBackAnsweredDate,
    points: Object.fromEntries(points),
    pendingIntroductionIds,
  };
}

/** Returns the replacements of her day swaps, and the permanent ones that she has yet to play. */
function listSwappedIn(user: User): SwappedInExercise[] {
  const { replacements, daySwaps } = user.preferences;
  const dayReplacements = daySwaps?.replacements ?? {};
  return Object.entries({ ...replacements, ...dayReplacements }).flatMap(
    ([replacedId, exerciseId]) => {
      const exercise = catalog.findExercise(exerciseId);
      if (exercise === undefined || !hasAnyArea(exercise, user.answers.areas)) return [];
      const isDue = replacedId in dayReplacements || !isKnown(exercise, user);
      return isDue ? { exerciseId, replacedId } : [];
    },
  );
}

/** The completed workouts place the programme at the matching week. */
function migrateToProgramme(
  stored: NonNullable<Version1Records['plan']>,
  workouts: readonly Workout[],
  user: User,
): Plan {
  const { id, profileId, startDate, estimatedGoalDate, weekDays, completedWorkoutCount } = stored;
  const planWorkouts = workouts.filter(
    ({ source, status }) =>
      status === 'completed' && source.kind === 'plan' && source.planId === id,
  );
  const earlierIds = new Set(
    workouts.filter(({ date }) => date < startDate).flatMap((other) => other.finishedExerciseIds),
  );
  const finishedIds = new Set(planWorkouts.flatMap((workout) => workout.finishedExerciseIds));
  const plan = createPlan(
    {
      id,
      profileId,
      startDate,
      estimatedGoalDate,
      weekDays,
      completedWorkoutCount,
      playedSeconds: planWorkouts.reduce((sum, workout) => sum + workout.playedSeconds, 0),
      learnedExerciseIds: [...finishedIds].filter((exerciseId) => !earlierIds.has(exerciseId)),
    },
    user,
  );
  return { ...plan, nextWorkout: planNextWorkout(plan, user, listSwappedIn(user)) };
}

export function migratePlan(records: Version1Records): RecordChanges {
  const workouts = records.weeks
    .flatMap((week) => week.workouts.map(migrateWorkout))
    .filter((workout) => workout.status !== 'inProgress');
  const training = migrateTraining(records, workouts);
  const preferences = records.preferences && migratePreferences(records.preferences);
  if (!records.profile || !records.plan) return { training, preferences };

  const user: User = {
    answers: records.profile,
    training,
    preferences: preferences ?? DEFAULT_PREFERENCES,
    pace: DEFAULT_COACH_SETTINGS.pace,
    catalog,
    date: preferences?.daySwaps?.date,
  };
  return { training, preferences, plan: migrateToProgramme(records.plan, workouts, user) };
}
