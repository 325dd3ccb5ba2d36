import { LEVEL_DIFFICULTY } from '@/engines/training/user';
import type { Plan } from '@/types/plan';
import type { PlanAnswers, Profile } from '@/types/profile';
import type { PlanRecords } from '@/types/records';

import { isProgrammeFinished } from './position';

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
export function getStartDifficulty({ profile, plan }: PlanRecords, { level }: Profile): number {
  if (level !== profile.level) return LEVEL_DIFFICULTY[level];
  return plan.startDifficulty + (isProgrammeFinished(plan, profile) ? 1 : 0);
}
