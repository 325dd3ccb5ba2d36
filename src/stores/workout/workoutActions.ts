import { nanoid } from 'nanoid/non-secure';

import { listExclusionEvents } from '@/engines/swaps/startedWorkout';
import {
  createWorkout,
  hasDayEnded,
  reduceWorkout,
  type WorkoutEvent,
} from '@/engines/workout/lifeCycle';
import {
  findOpenWorkout,
  findStartedWorkout,
  listOpenWorkouts,
} from '@/engines/workout/openWorkouts';
import { hasProgress } from '@/engines/workout/workout';
import { getEndChanges, getWeekWith, getWeekWithout } from '@/engines/workout/workoutChanges';
import { getPlanDraft, getRestartDraft } from '@/engines/workout/workoutDrafts';
import { getUser, hasPlan, requirePlan } from '@/stores/plan/planSelectors';
import type { Runtime } from '@/stores/runtime';
import type { Workout, WorkoutDraft } from '@/types/workout';

function saveEvent(runtime: Runtime, workoutId: string, event: WorkoutEvent): void {
  const { clock } = runtime.services;
  const records = runtime.records.getState();
  const previous = findOpenWorkout(records, workoutId);
  if (!previous) return;
  const workout = reduceWorkout(previous, event, clock.getNow().toISOString());
  if (workout === previous) return;
  if (!workout) return runtime.records.save({ weeks: [getWeekWithout(records, previous)] });

  runtime.records.save({
    weeks: [getWeekWith(records, workout)],
    ...(workout.status !== previous.status && getEndChanges(records, workout, clock.getToday())),
  });
}

function listExpiredWorkouts({ records, services, workoutSession }: Runtime): Workout[] {
  const time = { today: services.clock.getToday(), now: services.clock.getNow().toISOString() };
  const { playingWorkoutId } = workoutSession.getState();
  return listOpenWorkouts(records.getState()).filter((workout) =>
    hasDayEnded(workout, { ...time, isInPlayer: workout.id === playingWorkoutId }),
  );
}

function endDay(runtime: Runtime, workouts: readonly Workout[]): void {
  for (const { id } of workouts) saveEvent(runtime, id, { type: 'ended', reason: 'dayEnded' });
}

/** Applies `event` to a workout that is in progress, and saves it with whatever that earns. */
export function dispatchWorkoutEvent(
  runtime: Runtime,
  workoutId: string,
  event: WorkoutEvent,
): void {
  // Listed first, because the event would make a workout that was paused for days look recent.
  const expiredWorkouts = listExpiredWorkouts(runtime);
  saveEvent(runtime, workoutId, event);
  endDay(runtime, expiredWorkouts);
}

/** Ends each workout in progress whose day has ended. */
export function expireWorkouts(runtime: Runtime): void {
  endDay(runtime, listExpiredWorkouts(runtime));
}

/** At launch and after an import: no player has the workouts that are stored as in progress. */
export function endInterruptedWorkouts(runtime: Runtime): void {
  for (const { id } of listOpenWorkouts(runtime.records.getState())) {
    dispatchWorkoutEvent(runtime, id, { type: 'ended', reason: 'interrupted' });
  }
}

/** Takes her excluded exercises out of the rest of a workout in progress. Returns the workout. */
export function applyExclusions(runtime: Runtime, workout: Workout): Workout {
  const records = runtime.records.getState();
  if (!hasPlan(records) || workout.status !== 'inProgress') return workout;
  const user = getUser(records, runtime.services.clock.getToday());
  for (const event of listExclusionEvents(workout, user)) {
    dispatchWorkoutEvent(runtime, workout.id, event);
  }
  return findOpenWorkout(runtime.records.getState(), workout.id) ?? workout;
}

/** Resumes today's workout of the draft's source, or else starts the draft. Returns the workout. */
export function startWorkout(runtime: Runtime, draft: WorkoutDraft): Workout {
  const { clock } = runtime.services;
  const date = clock.getToday();
  const records = runtime.records.getState();
  const started = findStartedWorkout(records, draft.source, date);
  const { playingWorkoutId } = runtime.workoutSession.getState();
  if (started && (hasProgress(started) || started.id === playingWorkoutId)) {
    // An import or an update can have excluded an exercise since the start.
    applyExclusions(runtime, started);
    dispatchWorkoutEvent(runtime, started.id, { type: 'resumed' });
    return findOpenWorkout(runtime.records.getState(), started.id) ?? started;
  }

  const workout = createWorkout(draft, {
    // Reusing the id replaces a workout that was started and never played.
    id: started?.id ?? nanoid(),
    date,
    pace: records.coach.pace,
    startedAt: clock.getNow().toISOString(),
  });
  runtime.records.save({ weeks: [getWeekWith(records, workout)], lastRating: undefined });
  runtime.workoutSession.setState({ justRatedWorkout: undefined });
  return workout;
}

/**
 * Ends a part-done workout, whose finished sets stay in the history, and starts it again. The
 * workout of a replaced plan would not count for the programme, so the new plan's starts instead.
 */
export function restartWorkout(runtime: Runtime, workout: Workout): Workout {
  dispatchWorkoutEvent(runtime, workout.id, { type: 'ended', reason: 'abandoned' });
  const records = requirePlan(runtime.records.getState());
  const { source } = workout;
  const isPlanReplaced = source.kind === 'plan' && source.planId !== records.plan.id;
  const user = getUser(records, runtime.services.clock.getToday());
  const draft = isPlanReplaced ? getPlanDraft(records) : getRestartDraft(workout, user);
  return applyExclusions(runtime, startWorkout(runtime, draft));
}
