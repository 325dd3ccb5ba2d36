import { createStore, type StoreApi } from 'zustand/vanilla';

import { loadTicks } from '@/engines/challenges/enrollmentHistory';
import { summarizeWeeks, updateSummary } from '@/engines/progress/historySummary';
import { listWeeks } from '@/engines/progress/historyWeek';
import type { RecordStore } from '@/services/recordStore/recordStore';
import { openRecordDatabase } from '@/storage/recordDatabase';
import { getRefreshChanges } from '@/stores/plan/planChanges';
import type { ChallengeEnrollment } from '@/types/challenge';
import type { History, HistoryRecords, HistorySummary, HistoryWeek } from '@/types/history';
import {
  DEFAULT_RECORDS,
  type LoadedRecords,
  type RecordChanges,
  type Records,
} from '@/types/records';

export interface RecordsState extends LoadedRecords {
  /** Unless it is `written`, some changes are in memory only. `postponed` hides the notice. */
  writeStatus: 'written' | 'failed' | 'postponed';
}

export interface RecordsStore extends StoreApi<RecordsState> {
  /**
   * Applies `changes` to the state and writes them atomically. It never throws: after a failed
   * write, they are written together with the next save, so the stored records are always the
   * result of the first n saves.
   */
  save(changes: RecordChanges): void;
  /** Writes the changes that a failed write left in memory. */
  retryWrite(): void;
  postponeWrite(): void;
  eraseAll(): void;
}

function listActiveEnrollments(
  records: HistoryRecords & Pick<Records, 'enrollments'>,
): ChallengeEnrollment[] {
  return records.enrollments
    .filter(({ status }) => status === 'active')
    .map((enrollment) => loadTicks(records, enrollment));
}

export function createRecordsStore(recordStore: RecordStore): RecordsStore {
  /** The keys found unreadable since the last save. */
  const unreadableKeys: string[] = [];
  let database = openRecordDatabase(recordStore, reportUnreadableKey);
  const store = createStore<RecordsState>(loadState);

  function reportUnreadableKey(key: string): void {
    // The save is deferred, because a week is first read while a component renders.
    if (unreadableKeys.push(key) === 1) void Promise.resolve().then(() => save({}));
  }

  function createHistory(): History {
    return { getWeek: database.getWeek, listWeekStarts: database.listWeekStarts };
  }

  function recountSummary(): HistorySummary {
    return summarizeWeeks(listWeeks(database));
  }

  function loadState(): RecordsState {
    const stored = { ...DEFAULT_RECORDS, ...database.loadRecords() };
    const summary = stored.summary ?? recountSummary();
    if (!stored.summary && database.listWeekStarts().length > 0) database.stage({ summary });
    const counted = { ...stored, summary, history: createHistory() };
    // The catalog may have lost an exercise of the stored next workout.
    const records = { ...counted, ...getRefreshChanges(counted, counted) };
    const activeEnrollments = listActiveEnrollments(records);
    // With unreadable values, the deferred save commits, together with their notice.
    const isWritten = unreadableKeys.length > 0 || database.commit();
    return { ...records, activeEnrollments, writeStatus: isWritten ? 'written' : 'failed' };
  }

  /** Stages `weeks`, and returns the summary that counts them. */
  function stageWeeks(weeks: HistoryWeek[]): HistorySummary {
    let summary: HistorySummary | undefined = store.getState().summary;
    for (const week of weeks) {
      summary &&= updateSummary(summary, database.getWeek(week.weekStart), week);
      database.stage({ weeks: [week] });
    }
    return summary ?? recountSummary();
  }

  /** Recounts without the unreadable values, and adds their keys to the notice. */
  function getDamageChanges({ damage, preferences }: Records): RecordChanges {
    const summary = recountSummary();
    const keys = unreadableKeys.splice(0);
    return {
      summary,
      damage: { unreadableKeys: [...damage.unreadableKeys, ...keys] },
      ...(keys.includes('preferences') && {
        preferences: { ...preferences, areCautionsLost: true },
      }),
    };
  }

  function save({ weeks = [], ...records }: RecordChanges): void {
    const previous = store.getState();
    const hasTickChange = weeks.some(
      (week) => week.ticks !== database.getWeek(week.weekStart).ticks,
    );
    const changes = {
      ...records,
      ...getRefreshChanges(previous, { ...previous, ...records }),
      ...(weeks.length > 0 && { summary: stageWeeks(weeks) }),
      ...(unreadableKeys.length > 0 && getDamageChanges({ ...previous, ...records })),
    };
    database.stage(changes);

    const state = { ...previous, ...changes };
    if (changes.summary) state.history = createHistory();
    if (hasTickChange || changes.enrollments) {
      state.activeEnrollments = listActiveEnrollments(state);
    }
    store.setState({ ...state, writeStatus: database.commit() ? 'written' : 'failed' });
  }

  function eraseAll(): void {
    recordStore.clear();
    unreadableKeys.length = 0;
    database = openRecordDatabase(recordStore, reportUnreadableKey);
    store.setState(loadState(), true);
  }

  return {
    ...store,
    save,
    retryWrite: () => save({}),
    postponeWrite: () => store.setState({ writeStatus: 'postponed' }),
    eraseAll,
  };
}
