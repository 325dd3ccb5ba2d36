import type { ExerciseLog, Workout, WorkoutExercise, WorkoutSource } from '@/types/workout';

const COMPLETION_PERCENT = 80;

function getSourceKey(source: WorkoutSource): string {
  switch (source.kind) {
    case 'plan':
      return source.kind;
    case 'challenge':
      return `${source.enrollmentId}/${source.dayNumber}`;
    case 'class': {
      const { selection } = source;
      if (selection.kind === 'readyMade') return selection.id;
      return `${selection.focus}/${selection.minutes}/${selection.effort}`;
    }
  }
}

/** Returns whether both sources name the plan, the same class, or the same day of the same enrollment. */
export function isSameSource(first: WorkoutSource, second: WorkoutSource): boolean {
  return getSourceKey(first) === getSourceKey(second);
}

export function listSkippedExercises(workout: Workout): WorkoutExercise[] {
  return workout.exercises.filter((item) => workout.skippedExerciseIds.includes(item.exerciseId));
}

/** Returns the exercises that are neither finished nor skipped. Resume starts at the first. */
export function listRemainingExercises(workout: Workout): WorkoutExercise[] {
  const passedIds = [...workout.finishedExerciseIds, ...workout.skippedExerciseIds];
  return workout.exercises.filter((item) => !passedIds.includes(item.exerciseId));
}

/** Returns the exercise that Resume plays first: the first skipped one when no other remains. */
export function findResumeExercise(workout: Workout): WorkoutExercise | undefined {
  return listRemainingExercises(workout)[0] ?? listSkippedExercises(workout)[0];
}

export function countFinishedSets(workout: Workout, { exerciseId, sets }: WorkoutExercise): number {
  return workout.finishedExerciseIds.includes(exerciseId)
    ? sets
    : (workout.partialSets[exerciseId] ?? 0);
}

/** Returns whether at least one set is finished. */
export function hasProgress(workout: Workout): boolean {
  return workout.exercises.some((item) => countFinishedSets(workout, item) > 0);
}

/** Returns how many more exercises have to be finished for the workout to count as completed. */
export function countMissingExercises({
  exercises,
  finishedExerciseIds,
}: Pick<Workout, 'exercises' | 'finishedExerciseIds'>): number {
  const requiredCount = Math.ceil((exercises.length * COMPLETION_PERCENT) / 100);
  return Math.max(0, requiredCount - finishedExerciseIds.length);
}

export function hasReachedCompletion(workout: Workout): boolean {
  return countMissingExercises(workout) === 0;
}

/** A workout with no finished set is not offered to be resumed: it is as if it had not started. */
export function isResumable(workout: Workout): boolean {
  return workout.status === 'inProgress' && hasProgress(workout);
}

/** Returns whether the workout still needs something: to be resumed, ended or rated. */
export function isWorkoutOpen(workout: Workout): boolean {
  return workout.status === 'inProgress' || workout.isRatingPending;
}

/** Returns one log for each exercise with a finished set. */
export function listExerciseLogs(workout: Workout): ExerciseLog[] {
  return workout.exercises
    .map((item) => ({
      workoutId: workout.id,
      exerciseId: item.exerciseId,
      amountDone: item.amount,
      setsDone: countFinishedSets(workout, item),
      date: workout.date,
      startedAt: workout.startedAt,
    }))
    .filter((log) => log.setsDone > 0);
}
