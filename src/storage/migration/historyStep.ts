import type { RecordChanges } from '@/types/records';

import type { Version1Records } from './version1';

export function migrateHistory({
  activeEnrollments,
  pastEnrollments,
  weeks,
}: Version1Records): RecordChanges {
  return { activeEnrollments, pastEnrollments, weeks };
}
