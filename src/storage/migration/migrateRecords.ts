import type { RecordChanges } from '@/types/records';

import { migrateCoach } from './coachStep';
import { migrateHistory } from './historyStep';
import { migratePlan } from './planStep';
import type { Version1Records } from './version1';

/**
 * Converts the records of a phone or of a backup file from format version 1. A record that the
 * result lacks takes its default, so a record that version 1 did not have needs no step.
 */
export function migrateRecords(records: Version1Records): RecordChanges {
  const { onboarding, account, profile } = records;
  return {
    onboarding,
    account,
    profile,
    ...migratePlan(records),
    ...migrateCoach(records),
    ...migrateHistory(records),
  };
}
