import { z } from 'zod/v3';

import { historyWeekSchema } from '@/types/history';
import { BACKUP_KEYS, DEFAULT_RECORDS, RECORD_TABLE, type RecordSnapshot } from '@/types/records';

import { migrateRecords } from './migration/migrateRecords';
import { VERSION_1_BACKUP_SCHEMAS, version1WeekSchema } from './migration/version1';

// Parsing drops unknown properties, so an edited file cannot bring in any other record.
const snapshotSchema = z.object({
  ...Object.fromEntries(BACKUP_KEYS.map((key) => [key, RECORD_TABLE[key].schema])),
  weeks: z.array(historyWeekSchema),
});

const version1SnapshotSchema = z.object({
  ...VERSION_1_BACKUP_SCHEMAS,
  weeks: z.array(version1WeekSchema),
});

/** Returns undefined when `records` does not match the current format. */
export function parseSnapshot(records: unknown): RecordSnapshot | undefined {
  return snapshotSchema.safeParse(records).data as RecordSnapshot | undefined;
}

/** Returns undefined when `records` does not match format version 1. */
export function parseVersion1Snapshot(records: unknown): RecordSnapshot | undefined {
  const { data } = version1SnapshotSchema.safeParse(records);
  return data && parseSnapshot({ ...DEFAULT_RECORDS, ...migrateRecords(data) });
}
