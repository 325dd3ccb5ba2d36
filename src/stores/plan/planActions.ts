import { nanoid } from 'nanoid/non-secure';

import {
  getChangedProfile,
  getStartDifficulty,
  needsNewProgramme,
  type PlanChanges,
} from '@/engines/programme/changeAnswers';
import { createPlan } from '@/engines/programme/lifeCycle';
import { isProgrammeFinished } from '@/engines/programme/position';
import { adjustWeeklyTarget } from '@/engines/progress/weekStreak';
import type { Runtime } from '@/stores/runtime';
import type { Plan } from '@/types/plan';
import type { Profile } from '@/types/profile';

import { getUser, requirePlan } from './planSelectors';

function createNextPlan(runtime: Runtime, profile: Profile, weekDays: Plan['weekDays']): Plan {
  const records = requirePlan(runtime.records.getState());
  const today = runtime.services.clock.getToday();
  return createPlan(
    {
      id: nanoid(),
      profileId: profile.id,
      startDate: today,
      weekDays,
      startDifficulty: getStartDifficulty(records.plan, getUser(records, today), profile.level),
      previousWorkout: records.plan.previousWorkout,
    },
    getUser({ ...records, profile }, today),
  );
}

/** History, challenges, amounts, known exercises and exercise preferences always stay. */
export function changePlan(runtime: Runtime, changes: PlanChanges): void {
  const records = requirePlan(runtime.records.getState());
  const profile = getChangedProfile(records, changes);
  const { weekDays = records.plan.weekDays } = changes;
  const plan = needsNewProgramme(records.profile, profile)
    ? createNextPlan(runtime, profile, weekDays)
    : { ...records.plan, weekDays };
  const today = runtime.services.clock.getToday();
  const week = adjustWeeklyTarget(records.history.getWeek(today), records.plan, plan, today);
  runtime.records.save({ profile, plan, weeks: [week] });
}

/** Starts today, from where she is. Does nothing until the current programme is finished. */
export function startNextProgramme(runtime: Runtime): void {
  const { profile, plan } = requirePlan(runtime.records.getState());
  if (!isProgrammeFinished(plan, profile)) return;
  runtime.records.save({ plan: createNextPlan(runtime, profile, plan.weekDays) });
}

/** Her workouts go on as in the last week, until she starts the next programme. */
export function dismissRecap({ records }: Runtime): void {
  records.save({ plan: { ...requirePlan(records.getState()).plan, isRecapDismissed: true } });
}
