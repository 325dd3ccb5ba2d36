import { catalog } from '@/catalog/catalog';
import type { PlanContext } from '@/engines/plan/planContext';
import type { Plan } from '@/types/plan';
import type { Profile } from '@/types/profile';
import type { Records } from '@/types/records';

/** The records that workouts are derived from. They exist once onboarding is complete. */
export interface PlanRecords extends Pick<Records, 'progression' | 'preferences'> {
  profile: Profile;
  plan: Plan;
}

export function hasPlan<State extends Partial<PlanRecords>>(
  records: State,
): records is State & Pick<PlanRecords, 'profile' | 'plan'> {
  return records.profile !== undefined && records.plan !== undefined;
}

export function requirePlan<State extends Partial<PlanRecords>>(
  records: State,
): State & Pick<PlanRecords, 'profile' | 'plan'> {
  if (!hasPlan(records)) throw new Error('records.profile and records.plan must be defined');
  return records;
}

export function getPlanContext({ profile, progression, preferences }: PlanRecords): PlanContext {
  return { answers: profile, progression, preferences, catalog };
}
