import { createStore } from 'zustand/vanilla';

import { catalog } from '@/catalog/catalog';
import { countDaysBetween, listDates, toLocalDate } from '@/engines/calendar/dates';
import { getUnlockDate } from '@/engines/challenges/enrollment';
import { createPlan } from '@/engines/programme/lifeCycle';
import { isWorkoutDay } from '@/engines/programme/schedule';
import { getExerciseSeconds } from '@/engines/workout/durations';
import type { Clock } from '@/services/clock/clock';
import type { RecordStore } from '@/services/recordStore/recordStore';
import { joinChallenge, tickDay } from '@/stores/challenges/challengeActions';
import { getUser, requirePlan } from '@/stores/plan/planSelectors';
import { createRecordsStore } from '@/stores/records/recordsStore';
import type { Runtime } from '@/stores/runtime';
import { rateWorkout } from '@/stores/workout/ratingActions';
import { dispatchWorkoutEvent, startWorkout } from '@/stores/workout/workoutActions';
import { getPlanDraft } from '@/stores/workout/workoutDrafts';
import type { CalendarDate } from '@/types/calendar';
import type { PlanAnswers } from '@/types/profile';
import type { Rating, Workout } from '@/types/workout';

/** The records of a runtime on its own clock, so that the app's actions can run on past dates. */
export interface Simulation {
  runtime: Runtime;
  setDate(date: CalendarDate): void;
}

export function createSimulation(recordStore: RecordStore, startDate: CalendarDate): Simulation {
  let today = startDate;
  const clock: Clock = {
    getNow: () => toLocalDate(today),
    getToday: () => today,
    subscribe: () => () => undefined,
  };
  return {
    runtime: {
      services: { clock },
      records: createRecordsStore(recordStore),
      workoutSession: createStore(() => ({})),
    } as Runtime,
    setDate: (date) => (today = date),
  };
}

export function startPlan(
  { runtime }: Simulation,
  answers: PlanAnswers,
  startDate: CalendarDate,
): void {
  const createdAt = toLocalDate(startDate).toISOString();
  const profile = {
    ...answers,
    id: 'scenario-profile',
    unitSystem: 'metric' as const,
    reminderTime: '18:00',
    safetyAcknowledgedAt: createdAt,
    createdAt,
  };
  const plan = createPlan(
    { id: 'scenario-plan', profileId: profile.id, startDate },
    getUser({ ...runtime.records.getState(), profile }, startDate),
  );
  runtime.records.save({ profile, plan });
}

/** Saves what the player does for all or the first exercises of `workout`. */
export function finishExercises(runtime: Runtime, workout: Workout, exerciseCount?: number): void {
  const exercises = workout.exercises.slice(0, exerciseCount);
  dispatchWorkoutEvent(runtime, workout.id, {
    type: 'progressed',
    finishedExerciseIds: exercises.map((item) => item.exerciseId),
    skippedExerciseIds: [],
    partialSets: {},
    playedSeconds: exercises.reduce(
      (sum, item) => sum + getExerciseSeconds(item, catalog, workout.pace),
      0,
    ),
  });
}

export function endTrack(runtime: Runtime, workoutId: string): void {
  dispatchWorkoutEvent(runtime, workoutId, { type: 'ended', reason: 'trackEnded' });
}

/** Starts the plan workout on `date`, finishes all or the first exercises, and returns its id. */
export function playExercises(
  { runtime, setDate }: Simulation,
  date: CalendarDate,
  exerciseCount?: number,
): string {
  setDate(date);
  const draft = getPlanDraft(requirePlan(runtime.records.getState()));
  const workout = startWorkout(runtime, draft);
  finishExercises(runtime, workout, exerciseCount);
  return workout.id;
}

/** Completes the last `workoutCount` scheduled workouts before `endDate`, cycling `ratings`. */
export function completeWorkouts(
  simulation: Simulation,
  options: {
    endDate: CalendarDate;
    workoutCount: number;
    ratings: readonly (Rating | undefined)[];
  },
): void {
  const { runtime } = simulation;
  const { plan } = requirePlan(runtime.records.getState());
  const dates = listDates(plan.startDate, countDaysBetween(plan.startDate, options.endDate))
    .filter((date) => isWorkoutDay(plan, date))
    .slice(-options.workoutCount);

  dates.forEach((date, workoutIndex) => {
    const id = playExercises(simulation, date);
    endTrack(runtime, id);
    rateWorkout(runtime, id, options.ratings[workoutIndex % options.ratings.length]);
  });
}

/** Joins a challenge on `startDate` and ticks each of `dayNumbers` on its own date. */
export function joinAndTick(
  { runtime, setDate }: Simulation,
  challengeId: string,
  startDate: CalendarDate,
  dayNumbers: readonly number[],
): void {
  setDate(startDate);
  joinChallenge(runtime, challengeId);
  const enrollment = runtime.records.getState().activeEnrollments.at(-1);
  if (enrollment?.challengeId !== challengeId) throw new Error(`failed to join "${challengeId}"`);
  for (const dayNumber of dayNumbers) {
    setDate(getUnlockDate(enrollment, dayNumber));
    tickDay(runtime, enrollment.id, dayNumber);
  }
}
