import { nanoid } from 'nanoid/non-secure';
import type { z } from 'zod/v3';

import { getWeekStart } from '@/engines/calendar/dates';
import { createEmptyWeek, isWeekEmpty } from '@/engines/progress/historyWeek';
import type { RecordStore } from '@/services/recordStore/recordStore';
import type { CalendarDate } from '@/types/calendar';
import { historyWeekSchema, type HistoryWeek } from '@/types/history';
import { RECORD_KEYS, RECORD_TABLE, type RecordChanges } from '@/types/records';

import { migrateRecords } from './migration/migrateRecords';
import { hasVersion1Records, takeVersion1Records } from './migration/storedVersion1';
import { FORMAT_VERSION, parseRecord, serializeRecord, WEEK_KEY_PREFIX } from './recordFormat';
import { createTransactionalStore } from './transactionalStore';
import { filterWeek, removeUnknownIds } from './unknownIds';

const UNREADABLE_KEY_PREFIX = 'unreadable/';

export interface RecordDatabase {
  /** Returns the records of `RECORD_TABLE` that are stored and readable. */
  loadRecords(): RecordChanges;
  getWeek(date: CalendarDate): HistoryWeek;
  listWeekStarts(): readonly CalendarDate[];
  /** Adds `changes` to the next commit. An empty week is removed. */
  stage(changes: RecordChanges): void;
  /** Writes everything staged atomically. Returns false when the write fails. */
  commit(): boolean;
}

/**
 * Reads and writes validated records, and caches the weeks. Records of format version 1 are
 * migrated. An unreadable value is moved to a key of its own and reported to `onUnreadable`.
 */
export function openRecordDatabase(
  recordStore: RecordStore,
  onUnreadable: (key: string) => void,
): RecordDatabase {
  const store = createTransactionalStore(recordStore);
  const weeksByStart = new Map<CalendarDate, HistoryWeek>();
  /** Cached, because Home's selectors read it at every save. Undefined once it may be outdated. */
  let weekStarts: readonly CalendarDate[] | undefined;

  function readRecord<Data>(
    key: string,
    schema: z.ZodType<Data>,
    version = FORMAT_VERSION,
  ): Data | undefined {
    const rawValue = store.get(key);
    if (rawValue === undefined) return undefined;
    const data = parseRecord(rawValue, schema, version);
    if (data === undefined) {
      store.stage(`${UNREADABLE_KEY_PREFIX}${key}/${nanoid()}`, rawValue);
      store.stage(key, null);
      weekStarts = undefined;
      onUnreadable(key);
    }
    return data;
  }

  function stageRecord(key: string, data: unknown): void {
    store.stage(key, data === undefined ? null : serializeRecord(data));
  }

  function loadRecords(): RecordChanges {
    const entries = RECORD_KEYS.map((key) => [
      key,
      readRecord<unknown>(key, RECORD_TABLE[key].schema),
    ]);
    return removeUnknownIds(Object.fromEntries(entries.filter(([, data]) => data !== undefined)));
  }

  function getWeek(date: CalendarDate): HistoryWeek {
    const cachedWeek = weeksByStart.get(date);
    if (cachedWeek) return cachedWeek;
    const weekStart = getWeekStart(date);
    const week =
      weeksByStart.get(weekStart) ??
      filterWeek(
        readRecord(WEEK_KEY_PREFIX + weekStart, historyWeekSchema) ?? createEmptyWeek(weekStart),
      );
    weeksByStart.set(weekStart, week);
    return week;
  }

  function listWeekStarts(): readonly CalendarDate[] {
    weekStarts ??= store
      .listKeys()
      .filter((key) => key.startsWith(WEEK_KEY_PREFIX))
      .map((key) => key.slice(WEEK_KEY_PREFIX.length))
      .sort();
    return weekStarts;
  }

  function stage({ weeks = [], ...records }: RecordChanges): void {
    for (const [key, data] of Object.entries(records)) stageRecord(key, data);
    for (const week of weeks) {
      const isStored = !isWeekEmpty(week);
      stageRecord(WEEK_KEY_PREFIX + week.weekStart, isStored ? week : undefined);
      if (weekStarts?.includes(week.weekStart) !== isStored) weekStarts = undefined;
      weeksByStart.set(week.weekStart, week);
    }
  }

  if (hasVersion1Records(store)) {
    stage(removeUnknownIds(migrateRecords(takeVersion1Records(store, readRecord))));
  }
  return { loadRecords, getWeek, listWeekStarts, stage, commit: store.commit };
}
