import { nanoid } from 'nanoid/non-secure';

import { catalog } from '@/catalog/catalog';
import { getTickChanges } from '@/engines/challenges/tickChanges';
import { putWorkout } from '@/engines/progress/historyWeek';
import { putWeeklyTarget } from '@/engines/progress/weekStreak';
import { listAmountChanges } from '@/engines/training/amounts';
import { applyRating } from '@/engines/training/rating';
import {
  addFinishedExercises,
  applyWorkoutEnd,
  createWorkout,
  type WorkoutEndReason,
} from '@/engines/workout/workout';
import { getTrainingChanges } from '@/stores/plan/planChanges';
import type { Runtime } from '@/stores/runtime';
import type { HistoryWeek } from '@/types/history';
import type { RecordChanges } from '@/types/records';
import type { Rating, Workout, WorkoutDraft } from '@/types/workout';

import { findOpenWorkout, findResumableWorkout, listOpenWorkouts } from './workoutSelectors';

/** The part of the runtime that these actions use, which is all that a scenario has to build. */
export interface WorkoutRuntime extends Pick<Runtime, 'records' | 'workoutSession'> {
  services: Pick<Runtime['services'], 'clock'>;
}

function getWeekWith(runtime: WorkoutRuntime, workout: Workout): HistoryWeek {
  const { history, plan } = runtime.records.getState();
  return putWeeklyTarget(putWorkout(history.getWeek(workout.date), workout), plan);
}

/** Returns the tick that a completed challenge workout earns. */
function getChallengeChanges(runtime: WorkoutRuntime, workout: Workout): RecordChanges {
  const { activeEnrollments, history } = runtime.records.getState();
  const { source, date } = workout;
  if (source.kind !== 'challenge') return {};
  const tick = { dayNumber: source.dayNumber, date };
  const request = { enrollmentId: source.enrollmentId, tick, week: getWeekWith(runtime, workout) };
  return getTickChanges(request, activeEnrollments, history);
}

/** Returns today's workout in progress for the draft's source, or saves and returns a new one. */
export function startWorkout(runtime: WorkoutRuntime, draft: WorkoutDraft): Workout {
  const { clock } = runtime.services;
  const date = clock.getToday();
  const resumableWorkout = findResumableWorkout(runtime.records.getState(), draft.source, date);
  if (resumableWorkout) return resumableWorkout;

  const startedAt = clock.getNow().toISOString();
  const workout = createWorkout(draft, { id: nanoid(), date, startedAt });
  runtime.records.save({ weeks: [getWeekWith(runtime, workout)] });
  runtime.workoutSession.setState({ ratingResult: undefined });
  return workout;
}

/** Saves a checkpoint. Exercises that are already finished count once. */
export function finishExercises(
  runtime: WorkoutRuntime,
  workoutId: string,
  exerciseIds: readonly string[],
): void {
  const workout = findOpenWorkout(runtime.records.getState(), workoutId);
  if (workout?.status !== 'inProgress') return;
  const week = getWeekWith(runtime, addFinishedExercises(workout, exerciseIds));
  runtime.records.save({ weeks: [week] });
}

/** Applies the 80% rule. Afterwards `findWorkoutToRate` says whether to offer the rating. */
export function endWorkout(
  runtime: WorkoutRuntime,
  workoutId: string,
  reason: WorkoutEndReason,
): void {
  const workout = findOpenWorkout(runtime.records.getState(), workoutId);
  if (workout?.status !== 'inProgress') return;
  const ended = applyWorkoutEnd(workout, reason, runtime.services.clock.getNow().toISOString());
  if (ended === workout) return;
  runtime.records.save({
    weeks: [getWeekWith(runtime, ended)],
    ...(ended.status !== 'inProgress' && getTrainingChanges(runtime.records.getState(), ended)),
    ...(ended.status === 'completed' && getChallengeChanges(runtime, ended)),
  });
}

/** Ends each workout that was left in progress on an earlier day and is not playing. */
export function expireWorkouts(runtime: WorkoutRuntime): void {
  const today = runtime.services.clock.getToday();
  const { playingWorkoutId } = runtime.workoutSession.getState();
  for (const workout of listOpenWorkouts(runtime.records.getState())) {
    if (workout.date < today && workout.id !== playingWorkoutId) {
      endWorkout(runtime, workout.id, 'dayEnded');
    }
  }
}

/** Answers a pending rating, at most once. An undefined `rating` declines it. */
export function rateWorkout(
  runtime: WorkoutRuntime,
  workoutId: string,
  rating: Rating | undefined,
): void {
  const records = runtime.records.getState();
  const pendingWorkout = findOpenWorkout(records, workoutId);
  if (!pendingWorkout?.isRatingPending) return;

  const workout = { ...pendingWorkout, rating, isRatingPending: false };
  const exerciseIds = workout.exercises.map((item) => item.exerciseId);
  const training = rating
    ? applyRating(records.training, workout, rating, catalog)
    : records.training;
  runtime.records.save({ weeks: [getWeekWith(runtime, workout)], training });

  const changes = listAmountChanges(records.training, training, exerciseIds, catalog);
  runtime.workoutSession.setState({ ratingResult: { workout, changes } });
}
