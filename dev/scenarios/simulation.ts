import { createStore } from 'zustand/vanilla';

import { countDaysBetween, listDates, toLocalDate } from '@/engines/calendar/dates';
import { createEnrollment, getUnlockDate } from '@/engines/challenges/enrollment';
import { getTickChanges } from '@/engines/challenges/tickChanges';
import { createPlan } from '@/engines/programme/lifeCycle';
import { isWorkoutDay } from '@/engines/programme/schedule';
import type { Clock } from '@/services/clock/clock';
import type { RecordStore } from '@/services/recordStore/recordStore';
import { getUser, requirePlan } from '@/stores/plan/planSelectors';
import { createRecordsStore } from '@/stores/records/recordsStore';
import {
  endWorkout,
  finishExercises,
  rateWorkout,
  startWorkout,
  type WorkoutRuntime,
} from '@/stores/workout/workoutActions';
import { getPlanDraft } from '@/stores/workout/workoutDrafts';
import type { CalendarDate } from '@/types/calendar';
import type { PlanAnswers } from '@/types/profile';
import type { Rating } from '@/types/workout';

/** A runtime on its own clock, in which the app's actions can be run on past dates. */
export interface Simulation {
  runtime: WorkoutRuntime;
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
    },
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

/** Starts the plan workout on `date`, finishes all or the first exercises, and returns its id. */
export function playExercises(
  { runtime, setDate }: Simulation,
  date: CalendarDate,
  exerciseCount?: number,
): string {
  setDate(date);
  const draft = getPlanDraft(requirePlan(runtime.records.getState()));
  const { id, exercises } = startWorkout(runtime, draft);
  const exerciseIds = exercises.slice(0, exerciseCount).map((item) => item.exerciseId);
  finishExercises(runtime, id, exerciseIds);
  return id;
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
    endWorkout(runtime, id, 'trackEnded');
    rateWorkout(runtime, id, options.ratings[workoutIndex % options.ratings.length]);
  });
}

/** Joins a challenge on `startDate` and ticks each of `dayNumbers` on its own date. */
export function joinAndTick(
  { runtime: { records } }: Simulation,
  challengeId: string,
  startDate: CalendarDate,
  dayNumbers: readonly number[],
): void {
  const enrollment = createEnrollment(`${challengeId}-${startDate}`, challengeId, startDate);
  records.save({ activeEnrollments: [...records.getState().activeEnrollments, enrollment] });
  for (const dayNumber of dayNumbers) {
    const { activeEnrollments, history } = records.getState();
    const date = getUnlockDate(enrollment, dayNumber);
    const request = {
      enrollmentId: enrollment.id,
      tick: { dayNumber, date },
      week: history.getWeek(date),
    };
    records.save(getTickChanges(request, activeEnrollments, history));
  }
}
