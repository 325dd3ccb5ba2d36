import { catalog } from '@/catalog/catalog';
import { toUser, type User } from '@/engines/training/user';
import type { CalendarDate } from '@/types/calendar';
import type { PlanRecords } from '@/types/records';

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
export function getUser(records: Omit<PlanRecords, 'plan'>, date: CalendarDate | undefined): User {
  return toUser(records, date, catalog);
}
