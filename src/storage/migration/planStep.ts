import type { RecordChanges } from '@/types/records';

import type { Version1Records } from './version1';

export function migratePlan({ plan, progression, preferences }: Version1Records): RecordChanges {
  return { plan, progression, preferences };
}
