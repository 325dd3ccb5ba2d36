import { refreshPlan, type PlanState } from '@/engines/programme/refreshPlan';
import type { RecordChanges, Records, PlanRecords } from '@/types/records';

import { getUser, hasPlan } from './planSelectors';

/** The stored day swaps are today's: `expireDaySwaps` removes them when the date changes. */
function getPlanState(records: PlanRecords): PlanState {
  return { plan: records.plan, user: getUser(records, records.preferences.daySwaps?.date) };
}

/** Returns the plan that a save from `before` to `after` has to write as well, if it differs. */
export function getRefreshChanges(before: Records, after: Records): RecordChanges {
  if (!hasPlan(after)) return {};
  const plan = refreshPlan(getPlanState(hasPlan(before) ? before : after), getPlanState(after));
  return plan === after.plan ? {} : { plan };
}
