import type { CalendarDate, Timestamp } from '@/types/calendar';
import type { Rating, Workout, WorkoutDraft, WorkoutExercise } from '@/types/workout';

import {
  hasProgress,
  hasReachedCompletion,
  listRemainingExercises,
  countFinishedSets,
} from './workout';

/** A workout of another day stays in the player while it is paused for less than this. */
const MAX_PAUSE_MS = 30 * 60_000;

export type WorkoutProgress = Pick<
  Workout,
  'finishedExerciseIds' | 'skippedExerciseIds' | 'partialSets' | 'playedSeconds'
>;

export type WorkoutEndReason =
  | 'trackEnded'
  | 'left'
  /** The app was killed while the workout was in progress. */
  | 'interrupted'
  | 'dayEnded'
  /** It was started over, or its challenge day was ticked by hand or its challenge left. */
  | 'abandoned';

export type WorkoutEvent =
  /** The values are totals, so that a repeated event changes nothing. */
  | ({ type: 'progressed' } & WorkoutProgress)
  | { type: 'ended'; reason: WorkoutEndReason }
  /** The skipped exercises are played again when nothing else remains. */
  | { type: 'resumed' }
  /** `exercises` take the place of those without a finished set. */
  | { type: 'exercisesReplaced'; exercises: WorkoutExercise[] }
  /** An exercise with sets left ends with the sets that are finished. */
  | { type: 'exerciseShortened'; exerciseId: string }
  /** An undefined `rating` declines the offer. */
  | { type: 'rated'; rating: Rating | undefined };

export function createWorkout(
  { source, exercises }: WorkoutDraft,
  start: Pick<Workout, 'id' | 'date' | 'pace' | 'startedAt'>,
): Workout {
  return {
    ...start,
    source,
    exercises,
    status: 'inProgress',
    finishedExerciseIds: [],
    skippedExerciseIds: [],
    partialSets: {},
    playedSeconds: 0,
    updatedAt: start.startedAt,
    isRatingPending: false,
  };
}

/** Finished sets and played seconds only grow, whatever `progress` says. */
function addProgress(workout: Workout, progress: WorkoutProgress): Workout {
  const finishedIds = [...workout.finishedExerciseIds, ...progress.finishedExerciseIds];
  const exerciseIds = workout.exercises.map((item) => item.exerciseId);
  const unfinishedIds = exerciseIds.filter((id) => !finishedIds.includes(id));
  const setCounts = unfinishedIds.map((id): [string, number] => [
    id,
    Math.max(workout.partialSets[id] ?? 0, progress.partialSets[id] ?? 0),
  ]);
  return {
    ...workout,
    finishedExerciseIds: exerciseIds.filter((id) => finishedIds.includes(id)),
    skippedExerciseIds: unfinishedIds.filter((id) => progress.skippedExerciseIds.includes(id)),
    partialSets: Object.fromEntries(setCounts.filter(([, setCount]) => setCount > 0)),
    playedSeconds: Math.max(workout.playedSeconds, Math.round(progress.playedSeconds)),
  };
}

/** A workout is rated once, also when it is resumed after its rating. */
function offerRating(workout: Workout): Workout {
  const isRatingPending = workout.rating === undefined && workout.finishedExerciseIds.length > 0;
  return { ...workout, isRatingPending };
}

function endWorkout(
  workout: Workout,
  reason: WorkoutEndReason,
  now: Timestamp,
): Workout | undefined {
  if (hasReachedCompletion(workout)) {
    return offerRating({ ...workout, status: 'completed', completedAt: now });
  }
  if (reason === 'interrupted') return workout;
  if (!hasProgress(workout)) return undefined;
  switch (reason) {
    case 'trackEnded':
      return offerRating(workout);
    case 'left':
      return workout;
    case 'dayEnded':
      return { ...workout, status: 'skipped' };
    case 'abandoned':
      return { ...workout, status: 'skipped', isRatingPending: false };
  }
}

function resumeWorkout(workout: Workout): Workout {
  const isAtEnd = listRemainingExercises(workout).length === 0;
  const skippedExerciseIds = isAtEnd ? [] : workout.skippedExerciseIds;
  return { ...workout, skippedExerciseIds, isRatingPending: false };
}

function replaceExercises(workout: Workout, replacements: WorkoutExercise[]): Workout | undefined {
  const begun = workout.exercises.filter((item) => countFinishedSets(workout, item) > 0);
  const exercises = [
    ...begun,
    ...replacements.filter(
      ({ exerciseId }) => !begun.some((item) => item.exerciseId === exerciseId),
    ),
  ];
  if (exercises.length === 0) return undefined;
  const skippedExerciseIds = workout.skippedExerciseIds.filter((id) =>
    exercises.some((item) => item.exerciseId === id),
  );
  return { ...workout, exercises, skippedExerciseIds };
}

function shortenExercise(workout: Workout, exerciseId: string): Workout {
  const sets = workout.partialSets[exerciseId];
  if (sets === undefined) return workout;
  const exercises = workout.exercises.map((item) =>
    item.exerciseId === exerciseId ? { ...item, sets } : item,
  );
  return addProgress({ ...workout, exercises }, { ...workout, finishedExerciseIds: [exerciseId] });
}

/**
 * Returns `workout` after `event`: the same object when the event does not apply in its state, and
 * undefined when it ends with no finished set, which leaves no record.
 */
export function reduceWorkout(
  workout: Workout,
  event: WorkoutEvent,
  now: Timestamp,
): Workout | undefined {
  if (event.type === 'rated') {
    const canRate = workout.isRatingPending || (workout.rating && event.rating);
    return canRate ? { ...workout, rating: event.rating, isRatingPending: false } : workout;
  }
  if (workout.status !== 'inProgress') return workout;
  switch (event.type) {
    case 'progressed':
      return { ...addProgress(workout, event), updatedAt: now };
    case 'ended':
      return endWorkout(workout, event.reason, now);
    case 'resumed':
      return { ...resumeWorkout(workout), updatedAt: now };
    case 'exercisesReplaced':
      return replaceExercises(workout, event.exercises);
    case 'exerciseShortened':
      return shortenExercise(workout, event.exerciseId);
  }
}

/** Returns whether the day of a workout has ended. One that plays through midnight goes on. */
export function hasDayEnded(
  workout: Workout,
  { today, now, isInPlayer }: { today: CalendarDate; now: Timestamp; isInPlayer: boolean },
): boolean {
  const pauseMs = Math.abs(Date.parse(now) - Date.parse(workout.updatedAt));
  return workout.date !== today && !(isInPlayer && pauseMs < MAX_PAUSE_MS);
}
