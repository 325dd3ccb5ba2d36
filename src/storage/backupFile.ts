import { z } from 'zod/v3';

import type { CalendarDate } from '@/types/calendar';
import { calendarDateSchema } from '@/types/primitives';
import type { RecordSnapshot } from '@/types/records';

import { isSnapshotConsistent } from './backupConsistency';
import { parseSnapshot } from './backupSchema';
import { FORMAT_VERSION } from './recordFormat';

const BACKUP_FORMAT = 'matwell-backup';

/** Twenty years of six workouts a week, saved again with indentation. */
export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;
/** About twice those twenty years. A JSON value costs far more memory than its text. */
const MAX_VALUE_COUNT = 1_000_000;

export interface Backup {
  exportedOn: CalendarDate;
  records: RecordSnapshot;
}

export type BackupProblem =
  | 'tooLarge'
  | 'unreadable'
  | 'empty'
  | 'truncated'
  | 'utf16'
  | 'otherFormat'
  | 'newerVersion'
  | 'damaged';

export type BackupResult =
  { backup: Backup; problem?: undefined } | { backup?: undefined; problem: BackupProblem };

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown() });

const bodySchema = z.object({
  version: z.union([z.literal(1), z.literal(FORMAT_VERSION)]),
  exportedOn: calendarDateSchema,
  records: z.unknown(),
});

const JSON_OBJECT_START = /^\{\s*("|$)/;

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: FORMAT_VERSION, ...backup });
}

function validateBackup(value: unknown): BackupResult {
  const header = headerSchema.safeParse(value);
  if (!header.success) return { problem: 'otherFormat' };

  const { version } = header.data;
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    return { problem: 'newerVersion' };
  }

  const { data: body } = bodySchema.safeParse(value);
  if (!body) return { problem: 'damaged' };
  const records = parseSnapshot(body.records, body.version);
  return records && isSnapshotConsistent(records)
    ? { backup: { exportedOn: body.exportedOn, records } }
    : { problem: 'damaged' };
}

/** Estimates the count without parsing: a bracket, brace or comma precedes each nested value. */
function hasTooManyValues(json: string): boolean {
  const valueStart = /[[{,]/g;
  let valueCount = 0;
  while (valueCount <= MAX_VALUE_COUNT && valueStart.test(json)) valueCount++;
  return valueCount > MAX_VALUE_COUNT;
}

/** Decoded as UTF-8, UTF-16 has a null character beside each ASCII one. */
function isUtf16Backup(text: string): boolean {
  return text.includes([...BACKUP_FORMAT].join('\0'));
}

/** Validates the whole of `text`. Returns the backup, or the reason for refusing it. */
export function parseBackup(text: string): BackupResult {
  // trim also removes a byte-order mark, which JSON.parse rejects.
  const json = text.trim();
  if (json === '') return { problem: 'empty' };
  if (isUtf16Backup(json)) return { problem: 'utf16' };
  if (hasTooManyValues(json)) return { problem: 'otherFormat' };

  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    return { problem: JSON_OBJECT_START.test(json) ? 'truncated' : 'otherFormat' };
  }
  return validateBackup(value);
}
