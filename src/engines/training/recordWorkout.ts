import type { RecentWorkout, TrainingState } from '@/types/training';
import type { Workout } from '@/types/workout';

/** Counted for plan workouts and for the others separately, so that neither displaces the other. */
const RECENT_WORKOUT_COUNT = 12;
/** What a finished exercise earns before any rating. */
export const FINISHED_POINTS = 1;

export type PlayedWorkout = Pick<
  Workout,
  'id' | 'source' | 'status' | 'exercises' | 'finishedExerciseIds' | 'rating'
> &
  Partial<Pick<Workout, 'isRatingPending'>>;

/** Returns the finished exercises of `workout` that `training` does not know yet. */
export function listLearnedIds(training: TrainingState, workout: PlayedWorkout): string[] {
  return workout.finishedExerciseIds.filter((id) => training.points[id] === undefined);
}

function addRecentWorkout(training: TrainingState, workout: PlayedWorkout): RecentWorkout[] {
  const added: RecentWorkout = {
    id: workout.id,
    isPlanWorkout: workout.source.kind === 'plan',
    setCounts: Object.fromEntries(workout.exercises.map((item) => [item.exerciseId, item.sets])),
    hasNewExercise: listLearnedIds(training, workout).length > 0,
    rating: workout.rating,
  };
  const recentWorkouts = [added, ...training.recentWorkouts];
  const expiredWorkouts = recentWorkouts
    .filter((other) => other.isPlanWorkout === added.isPlanWorkout)
    .slice(RECENT_WORKOUT_COUNT);
  return recentWorkouts.filter((other) => !expiredWorkouts.includes(other));
}

/** A skipped workout is recent only for its rating, so it leaves when that is declined. */
export function declineRating(training: TrainingState, workout: PlayedWorkout): TrainingState {
  if (workout.status !== 'skipped') return training;
  const recentWorkouts = training.recentWorkouts.filter(({ id }) => id !== workout.id);
  return { ...training, recentWorkouts };
}

/** Credits the finished exercises. Call it once, when `workout` becomes completed or skipped. */
export function recordWorkout(training: TrainingState, workout: PlayedWorkout): TrainingState {
  const points = { ...training.points };
  for (const exerciseId of workout.finishedExerciseIds) {
    points[exerciseId] = (points[exerciseId] ?? 0) + FINISHED_POINTS;
  }
  const isCompleted = workout.status === 'completed';
  // A rating steers the next workout through `recentWorkouts`, also that of a skipped workout.
  const isRecent = isCompleted || workout.rating !== undefined || workout.isRatingPending;
  const playedLightCount = isCompleted && workout.source.kind === 'plan' ? 1 : 0;
  return {
    ...training,
    points,
    recentWorkouts: isRecent ? addRecentWorkout(training, workout) : training.recentWorkouts,
    lightWorkoutCount: Math.max(0, training.lightWorkoutCount - playedLightCount),
  };
}
