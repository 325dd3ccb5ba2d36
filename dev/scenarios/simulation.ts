import { createStore } from 'zustand/vanilla';

import { catalog } from '@/catalog/catalog';
import {
  addCalendarDays,
  countDaysBetween,
  listDates,
  toLocalDate,
} from '@/engines/calendar/dates';
import { findOpenCheckIn } from '@/engines/checkIns/results';
import { isWorkoutDay } from '@/engines/programme/schedule';
import { getExerciseSeconds } from '@/engines/workout/durations';
import { getPlanDraft } from '@/engines/workout/workoutDrafts';
import type { Clock } from '@/services/clock/clock';
import type { RecordStore } from '@/services/recordStore/recordStore';
import { joinChallenge, tickDay } from '@/stores/challenges/challengeActions';
import { recordCheckIn } from '@/stores/checkIns/checkInActions';
import { finishOnboarding, updateOnboardingDraft } from '@/stores/onboarding/onboardingActions';
import { getUser, requirePlan } from '@/stores/plan/planSelectors';
import { createRecordsStore } from '@/stores/records/recordsStore';
import type { Runtime } from '@/stores/runtime';
import { rateWorkout } from '@/stores/workout/ratingActions';
import { dispatchWorkoutEvent, startWorkout } from '@/stores/workout/workoutActions';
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

/** Finishes onboarding with `answers` on `startDate`. */
export function startPlan(
  { runtime, setDate }: Simulation,
  answers: PlanAnswers,
  startDate: CalendarDate,
): void {
  setDate(startDate);
  updateOnboardingDraft(runtime, {
    ...answers,
    unitSystem: 'metric',
    safetyAcknowledgedAt: toLocalDate(startDate).toISOString(),
  });
  finishOnboarding(runtime);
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
export function playPlanWorkout(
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

export function completeAndRate(
  simulation: Simulation,
  date: CalendarDate,
  rating: Rating | undefined,
): void {
  const workoutId = playPlanWorkout(simulation, date);
  endTrack(simulation.runtime, workoutId);
  rateWorkout(simulation.runtime, workoutId, rating);
}

/** Takes the open check-in on `date`, with the next of `durations`, if there is one of each. */
function takeCheckIn(
  { runtime, setDate }: Simulation,
  date: CalendarDate,
  durations: readonly number[],
): void {
  const records = requirePlan(runtime.records.getState());
  const { results } = records.checkIns;
  const checkIn = findOpenCheckIn(results, records.plan, getUser(records, date));
  const seconds = durations[results.length];
  setDate(date);
  if (checkIn && !checkIn.result && seconds) recordCheckIn(runtime, checkIn, seconds);
}

/** Completes the last `workoutCount` scheduled workouts before `endDate`, cycling `ratings`. */
export function completeWorkouts(
  simulation: Simulation,
  options: {
    endDate: CalendarDate;
    workoutCount: number;
    ratings: readonly (Rating | undefined)[];
    checkInSeconds?: readonly number[];
  },
): void {
  const { runtime } = simulation;
  const { plan } = requirePlan(runtime.records.getState());
  const dates = listDates(plan.startDate, countDaysBetween(plan.startDate, options.endDate))
    .filter((date) => isWorkoutDay(plan, date))
    .slice(-options.workoutCount);

  dates.forEach((date, workoutIndex) => {
    takeCheckIn(simulation, date, options.checkInSeconds ?? []);
    completeAndRate(simulation, date, options.ratings[workoutIndex % options.ratings.length]);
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
    setDate(addCalendarDays(enrollment.startDate, dayNumber - 1));
    tickDay(runtime, enrollment.id, dayNumber);
  }
}
