import { createStore, type StoreApi } from 'zustand/vanilla';

import { catalog } from '@/catalog/catalog';
import { summarizeWeeks, updateSummary } from '@/engines/progress/historySummary';
import type { RecordStore } from '@/services/recordStore/recordStore';
import { createEmptyWeek, openRecordDatabase } from '@/storage/recordDatabase';
import type { History, HistorySummary } from '@/types/history';
import type { RecordChanges, RecordSnapshot, Records } from '@/types/records';

export const DEFAULT_RECORDS = {
  progression: { amounts: {}, justRightStreak: 0, limitStreaks: {} },
  preferences: { cautions: [], hiddenExerciseIds: [], replacements: {} },
  coach: { mode: 'full', keepsMusicPlaying: false },
  activeEnrollments: [],
} satisfies Partial<Records>;

export interface RecordsState extends Records {
  /** A new object after each change to history, so that it works as a memo dependency. */
  history: History;
  hasUnreadableRecords: boolean;
}

/** Each writing method is atomic: it sets the state, or throws `RecordWriteError` and does not. */
export interface RecordsStore extends StoreApi<RecordsState> {
  save(changes: RecordChanges): void;
  /** Replaces the plan and all history. The sign-in stays. */
  replaceAll(snapshot: RecordSnapshot): void;
  /** Moves the unreadable values aside and recounts the totals without them. */
  acknowledgeUnreadableRecords(): void;
  eraseAll(): void;
}

function summarizeHistory(history: History): HistorySummary {
  return summarizeWeeks(history.listWeekStarts().map(history.getWeek), catalog);
}

export function createRecordsStore(recordStore: RecordStore): RecordsStore {
  let database = openRecordDatabase(recordStore, reportUnreadableRecord);
  const store = createStore<RecordsState>(loadState);

  /** Deferred, because a week is first read while a component renders. */
  function reportUnreadableRecord(): void {
    void Promise.resolve().then(() => store.setState({ hasUnreadableRecords: true }));
  }

  function loadState(): RecordsState {
    const records = database.loadRecords();
    return {
      ...records,
      progression: records.progression ?? DEFAULT_RECORDS.progression,
      preferences: records.preferences ?? DEFAULT_RECORDS.preferences,
      coach: records.coach ?? DEFAULT_RECORDS.coach,
      activeEnrollments: records.activeEnrollments ?? DEFAULT_RECORDS.activeEnrollments,
      summary: records.summary ?? summarizeHistory(database.history),
      history: database.history,
      hasUnreadableRecords: false,
    };
  }

  function commitChanges(changes: RecordChanges): void {
    database.save(changes);
    const { weeks, pastEnrollments, ...records } = changes;
    const hasHistoryChanged = weeks !== undefined || pastEnrollments !== undefined;
    store.setState(hasHistoryChanged ? { ...records, history: { ...database.history } } : records);
  }

  function save(changes: RecordChanges): void {
    const summary = changes.weeks?.reduce(
      (total, week) =>
        updateSummary(total, database.history.getWeek(week.weekStart), week, catalog),
      store.getState().summary,
    );
    commitChanges(summary ? { ...changes, summary } : changes);
  }

  function replaceAll(snapshot: RecordSnapshot): void {
    // For a week that is listed twice, the later entry is the one saved.
    const weeks = [...database.history.listWeekStarts().map(createEmptyWeek), ...snapshot.weeks];
    const summary = summarizeWeeks(snapshot.weeks, catalog);
    commitChanges({ ...snapshot, weeks, summary, onboarding: undefined });
  }

  function acknowledgeUnreadableRecords(): void {
    commitChanges({ summary: summarizeHistory(database.history) });
    store.setState({ hasUnreadableRecords: false });
  }

  function eraseAll(): void {
    recordStore.clear();
    database = openRecordDatabase(recordStore, reportUnreadableRecord);
    store.setState(loadState(), true);
  }

  return { ...store, save, replaceAll, acknowledgeUnreadableRecords, eraseAll };
}
