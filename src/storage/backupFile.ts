import { z } from 'zod/v3';

import type { CalendarDate } from '@/types/calendar';
import type { RecordSnapshot } from '@/types/records';

import { isSnapshotConsistent } from './backupConsistency';
import { enrollmentsSchema, historyWeekSchema } from './schemas/history';
import { exercisePreferencesSchema, planSchema, progressionSchema } from './schemas/plan';
import { calendarDateSchema } from './schemas/primitives';
import { coachSettingsSchema, profileSchema } from './schemas/profile';

const BACKUP_FORMAT = 'matwell-backup';
const BACKUP_FORMAT_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export interface Backup {
  exportedOn: CalendarDate;
  records: RecordSnapshot;
}

export type BackupProblem =
  'tooLarge' | 'unreadable' | 'empty' | 'truncated' | 'otherFormat' | 'newerVersion' | 'damaged';

export type BackupResult =
  { backup: Backup; problem?: undefined } | { backup?: undefined; problem: BackupProblem };

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown() });

// Parsing drops unknown properties, so an edited file cannot bring in any other record.
const backupSchema: z.ZodType<Backup> = z.object({
  exportedOn: calendarDateSchema,
  records: z.object({
    profile: profileSchema,
    plan: planSchema,
    progression: progressionSchema,
    preferences: exercisePreferencesSchema,
    coach: coachSettingsSchema,
    activeEnrollments: enrollmentsSchema,
    pastEnrollments: enrollmentsSchema,
    weeks: z.array(historyWeekSchema),
  }),
});

const JSON_OBJECT_START = /^\{\s*("|$)/;

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_FORMAT_VERSION, ...backup });
}

function validateBackup(value: unknown): BackupResult {
  const header = headerSchema.safeParse(value);
  if (!header.success) return { problem: 'otherFormat' };

  const { version } = header.data;
  if (typeof version === 'number' && version > BACKUP_FORMAT_VERSION) {
    return { problem: 'newerVersion' };
  }
  if (version !== BACKUP_FORMAT_VERSION) return { problem: 'damaged' };

  const { data: backup } = backupSchema.safeParse(value);
  return backup && isSnapshotConsistent(backup.records) ? { backup } : { problem: 'damaged' };
}

/** Validates the whole of `text`. Returns the backup, or the reason for refusing it. */
export function parseBackup(text: string): BackupResult {
  // trim also removes a byte-order mark, which JSON.parse rejects.
  const json = text.trim();
  if (json === '') return { problem: 'empty' };

  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    return { problem: JSON_OBJECT_START.test(json) ? 'truncated' : 'otherFormat' };
  }
  return validateBackup(value);
}
