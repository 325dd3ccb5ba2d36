import type { RecordChanges } from '@/types/records';

import type { Version1Records } from './version1';

export function migrateCoach({ coach }: Version1Records): RecordChanges {
  return { coach };
}
