import { mergeRecords } from '@/engines/backup/mergeRecords';
import { addEmptiedWeeks, listWeeks } from '@/engines/progress/historyWeek';
import {
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
  type BackupResult,
} from '@/storage/backupFile';
import { expireDaySwaps } from '@/stores/exercises/preferenceActions';
import { requirePlan } from '@/stores/plan/planSelectors';
import type { RecordsState } from '@/stores/records/recordsStore';
import { requestReminderPermission } from '@/stores/reminders/reminderActions';
import type { Runtime } from '@/stores/runtime';
import { endInterruptedWorkouts } from '@/stores/workout/workoutActions';
import { BACKUP_KEYS, type RecordSnapshot } from '@/types/records';

/** Reads all of history. */
export function createSnapshot(records: RecordsState): RecordSnapshot {
  const { history } = requirePlan(records);
  const entries = BACKUP_KEYS.map((key) => [key, records[key]]);
  return { ...Object.fromEntries(entries), weeks: listWeeks(history) };
}

/** Offers a backup file in the share sheet. Rejects when the file cannot be written or shared. */
export async function exportBackup({ records, services }: Runtime): Promise<void> {
  const exportedOn = services.clock.getToday();
  const text = serializeBackup({ exportedOn, records: createSnapshot(records.getState()) });
  await services.backupFileStore.shareFile(`matwell-backup-${exportedOn}.json`, text);
}

/** Lets the user pick a file and validates it. Changes nothing. Undefined means cancelled. */
export async function pickBackup({ services }: Runtime): Promise<BackupResult | undefined> {
  let text: string;
  try {
    const file = await services.backupFileStore.pickFile();
    if (!file) return undefined;
    if (file.byteCount > MAX_BACKUP_BYTES) return { problem: 'tooLarge' };
    text = await file.readText();
  } catch {
    return { problem: 'unreadable' };
  }
  return parseBackup(text);
}

/** Whose plan and settings an import keeps. */
export type SettingsSource = 'phone' | 'backup';

/** Merges the history of `snapshot` into the phone's, in one save. The sign-in stays. */
export function importBackup(
  runtime: Runtime,
  snapshot: RecordSnapshot,
  source: SettingsSource,
): void {
  const records = runtime.records.getState();
  const merged = mergeRecords({ ...records, weeks: listWeeks(records.history) }, snapshot);
  runtime.records.save({
    ...(source === 'backup' && { ...snapshot, onboarding: undefined }),
    ...merged,
    weeks: addEmptiedWeeks(merged.weeks, records.history.listWeekStarts()),
  });
  runtime.workoutSession.setState({ justRatedWorkout: undefined });
  // The backup may hold a workout in progress and swaps from the day of the export.
  endInterruptedWorkouts(runtime);
  expireDaySwaps(runtime);
  // A new phone has not been asked yet.
  if (runtime.records.getState().profile?.reminderTime) void requestReminderPermission(runtime);
}
