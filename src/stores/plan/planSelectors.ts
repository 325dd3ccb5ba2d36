import { catalog } from '@/catalog/catalog';
import type { User } from '@/engines/training/user';
import type { CalendarDate } from '@/types/calendar';
import type { Plan } from '@/types/plan';
import type { Profile } from '@/types/profile';
import type { Records } from '@/types/records';

/** The records that workouts are derived from. They exist once onboarding is complete. */
export interface PlanRecords extends Pick<Records, 'training' | 'preferences' | 'coach'> {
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

/** The swaps that she made for `date` apply. */
export function getUser(
  { profile, training, preferences, coach }: Omit<PlanRecords, 'plan'>,
  date: CalendarDate | undefined,
): User {
  return { answers: profile, training, preferences, pace: coach.pace, catalog, date };
}
