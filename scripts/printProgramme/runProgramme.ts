import { catalog } from '@/catalog/catalog';
import { getShortfall, type Shortfall } from '@/engines/builder/shortfall';
import {
  getProgrammePosition,
  isProgrammeFinished,
  type ProgrammePosition,
} from '@/engines/programme/position';
import { getRecap, type Recap } from '@/engines/programme/recap';
import { getNextWorkoutDate } from '@/engines/programme/schedule';
import { createDraftRequest } from '@/engines/script/createRequest';
import { buildTimeline, type Timeline } from '@/engines/workout/timeline';
import { getPlanDraft } from '@/engines/workout/workoutDrafts';
import { setCaution } from '@/stores/exercises/preferenceActions';
import { getUser, requirePlan } from '@/stores/plan/planSelectors';
import type { PlannedWorkout } from '@/types/programme';
import { createMemoryRecordStore } from '@dev/fakeRecordStores';
import { completeAndRate, createSimulation, startPlan } from '@dev/scenarios/simulation';

import type { PrintOptions } from './options';

/** A Monday. No workout depends on the date. */
const START_DATE = '2027-01-04';

export interface PrintedWorkout {
  position: ProgrammePosition;
  planned: PlannedWorkout;
  shortfall?: Shortfall;
  timeline: Timeline;
}

export interface PrintedProgramme {
  workouts: PrintedWorkout[];
  recap: Recap;
}

/** Finishes onboarding and plays every workout through the app's actions, on its due date. */
export function runProgramme({ answers, cautions, rating }: PrintOptions): PrintedProgramme {
  const simulation = createSimulation(createMemoryRecordStore(), START_DATE);
  const { runtime } = simulation;
  for (const caution of cautions) setCaution(runtime, caution, true);
  startPlan(simulation, answers, START_DATE);

  const workouts: PrintedWorkout[] = [];
  let date = START_DATE;
  let records = requirePlan(runtime.records.getState());
  while (!isProgrammeFinished(records.plan, answers)) {
    const planned = records.plan.nextWorkout;
    const request = { areas: answers.areas, minutes: answers.sessionMinutes };
    workouts.push({
      position: getProgrammePosition(records.plan, answers, date),
      planned,
      shortfall: getShortfall(planned.exercises, request, getUser(records, date)),
      timeline: buildTimeline(createDraftRequest(records, getPlanDraft(records)), catalog),
    });
    completeAndRate(simulation, date, rating);
    date = getNextWorkoutDate(records.plan, date);
    records = requirePlan(runtime.records.getState());
  }
  return { workouts, recap: getRecap(records.plan, getUser(records, date)) };
}
