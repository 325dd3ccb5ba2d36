import { nanoid } from 'nanoid/non-secure';

import { createPlan } from '@/engines/programme/lifeCycle';
import { isProgrammeFinished } from '@/engines/programme/position';
import { adjustWeeklyTarget } from '@/engines/progress/weekStreak';
import { LEVEL_DIFFICULTY } from '@/engines/training/user';
import type { Runtime } from '@/stores/runtime';
import type { Plan } from '@/types/plan';
import type { PlanAnswers, Profile } from '@/types/profile';

import { getUser, requirePlan, type PlanRecords } from './planSelectors';

/** An absent property keeps its value. `sessionsPerWeek` follows from `weekDays`. */
export type PlanChanges = Partial<Omit<PlanAnswers, 'sessionsPerWeek'> & Pick<Plan, 'weekDays'>>;

export function getChangedProfile(
  { profile, plan }: PlanRecords,
  { weekDays = plan.weekDays, ...answers }: PlanChanges,
): Profile {
  return { ...profile, ...answers, sessionsPerWeek: weekDays.length };
}

/** Another session length, or the same number of workouts on other days, keeps the programme. */
export function needsNewProgramme(before: PlanAnswers, after: PlanAnswers): boolean {
  return (
    before.goal !== after.goal ||
    before.level !== after.level ||
    before.sessionsPerWeek !== after.sessionsPerWeek ||
    before.areas.length !== after.areas.length ||
    before.areas.some((area) => !after.areas.includes(area))
  );
}

/** A finished programme raises the next one's difficulty; another level starts from its own. */
function getStartDifficulty({ profile, plan }: PlanRecords, { level }: Profile): number {
  if (level !== profile.level) return LEVEL_DIFFICULTY[level];
  return plan.startDifficulty + (isProgrammeFinished(plan, profile) ? 1 : 0);
}

function createNextPlan(runtime: Runtime, profile: Profile, weekDays: Plan['weekDays']): Plan {
  const records = requirePlan(runtime.records.getState());
  const today = runtime.services.clock.getToday();
  return createPlan(
    {
      id: nanoid(),
      profileId: profile.id,
      startDate: today,
      weekDays,
      startDifficulty: getStartDifficulty(records, profile),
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
