import { LEVEL_DIFFICULTY, type User } from '@/engines/training/user';
import type { Plan } from '@/types/plan';
import type { Level, PlanAnswers, Profile } from '@/types/profile';
import type { PlanRecords } from '@/types/records';

import { getTargetPath } from './path';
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

/**
 * Returns the next programme's difficulty. Finishing `plan` raises it, unless she has missed its
 * target. Another `level` than that of `user` starts from its own.
 */
export function getStartDifficulty(plan: Plan, user: User, level: Level): number {
  if (level !== user.answers.level) return LEVEL_DIFFICULTY[level];
  const isTargetMissed = getTargetPath(plan, user)?.isReached === false;
  const isRaised = isProgrammeFinished(plan, user.answers) && !isTargetMissed;
  return plan.startDifficulty + (isRaised ? 1 : 0);
}
