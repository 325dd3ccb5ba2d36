import { z } from 'zod/v3';

import { mergeRecords } from '@/engines/backup/mergeRecords';
import { historyWeekSchema } from '@/types/history';
import { BACKUP_KEYS, DEFAULT_RECORDS, RECORD_TABLE, type RecordSnapshot } from '@/types/records';

import { migrateRecords } from './migration/migrateRecords';
import { VERSION_1_BACKUP_SCHEMAS, version1WeekSchema } from './migration/version1';
import { removeUnknownIds } from './unknownIds';

// Parsing drops unknown properties, so an edited file cannot bring in any other record.
const snapshotSchema = z.object({
  ...Object.fromEntries(BACKUP_KEYS.map((key) => [key, RECORD_TABLE[key].schema])),
  weeks: z.array(historyWeekSchema),
});

const version1SnapshotSchema = z.object({
  ...VERSION_1_BACKUP_SCHEMAS,
  weeks: z.array(version1WeekSchema),
});

/**
 * zod collects every issue, which takes gigabytes for a large invalid file, so this stops it at the
 * first. That includes a rejected option of `z.union`, so records use `z.discriminatedUnion`.
 */
const throwFirstIssue: z.ZodErrorMap = ({ code, path }) => {
  throw new Error(`records.${path.join('.')} is invalid: ${code}`);
};

function migrateSnapshot(records: unknown): unknown {
  const version1Records = version1SnapshotSchema.parse(records, { errorMap: throwFirstIssue });
  return { ...DEFAULT_RECORDS, ...migrateRecords(version1Records) };
}

/** Returns `records` in the current format with each entry once, or undefined if they are invalid. */
export function parseSnapshot(records: unknown, version: number): RecordSnapshot | undefined {
  try {
    const current = version === 1 ? migrateSnapshot(records) : records;
    const snapshot = snapshotSchema.parse(current, { errorMap: throwFirstIssue }) as RecordSnapshot;
    return removeUnknownIds({ ...snapshot, ...mergeRecords(snapshot) });
  } catch {
    return undefined;
  }
}
