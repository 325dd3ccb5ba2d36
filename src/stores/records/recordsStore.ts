import { createStore, type StoreApi } from 'zustand/vanilla';

import { catalog } from '@/catalog/catalog';
import { summarizeWeeks, updateSummary } from '@/engines/progress/historySummary';
import { createEmptyWeek } from '@/engines/progress/historyWeek';
import type { RecordStore } from '@/services/recordStore/recordStore';
import { openRecordDatabase } from '@/storage/recordDatabase';
import { getRefreshChanges } from '@/stores/plan/planChanges';
import type { History, HistorySummary, HistoryWeek } from '@/types/history';
import {
  DEFAULT_RECORDS,
  type RecordChanges,
  type RecordSnapshot,
  type Records,
} from '@/types/records';

export interface RecordsState extends Records {
  /** A new object after each change to history, so that it works as a memo dependency. */
  history: History;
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
  /** Replaces the plan and all history. The sign-in stays. */
  replaceAll(snapshot: RecordSnapshot): void;
  eraseAll(): void;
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
    const { getWeek, listWeekStarts } = database;
    return { getWeek, listWeekStarts, listPastEnrollments: () => store.getState().pastEnrollments };
  }

  function recountSummary(): HistorySummary {
    return summarizeWeeks(database.listWeekStarts().map(database.getWeek), catalog);
  }

  function loadState(): RecordsState {
    const records = { ...DEFAULT_RECORDS, ...database.loadRecords() };
    const summary = records.summary ?? recountSummary();
    if (!records.summary && database.listWeekStarts().length > 0) database.stage({ summary });
    // With unreadable values, the deferred save commits, together with their notice.
    const isWritten = unreadableKeys.length > 0 || database.commit();
    return {
      ...records,
      summary,
      history: createHistory(),
      writeStatus: isWritten ? 'written' : 'failed',
    };
  }

  function stageWeek(summary: HistorySummary, week: HistoryWeek): HistorySummary {
    const previousWeek = database.getWeek(week.weekStart);
    database.stage({ weeks: [week] });
    return updateSummary(summary, previousWeek, week, catalog);
  }

  /** Recounts without the unreadable values, and adds their keys to the notice. */
  function getDamageChanges({ damage }: Records): RecordChanges {
    const summary = recountSummary();
    return {
      summary,
      damage: {
        ...damage,
        unreadableKeys: [...damage.unreadableKeys, ...unreadableKeys.splice(0)],
      },
    };
  }

  function save({ weeks = [], ...records }: RecordChanges): void {
    const state = store.getState();
    const changes = {
      ...records,
      ...getRefreshChanges(state, { ...state, ...records }),
      ...(weeks.length > 0 && { summary: weeks.reduce(stageWeek, state.summary) }),
      ...(unreadableKeys.length > 0 && getDamageChanges({ ...state, ...records })),
    };
    database.stage(changes);
    store.setState({
      ...changes,
      history: changes.summary || changes.pastEnrollments ? createHistory() : state.history,
      writeStatus: database.commit() ? 'written' : 'failed',
    });
  }

  function replaceAll(snapshot: RecordSnapshot): void {
    const weeks = [...database.listWeekStarts().map(createEmptyWeek), ...snapshot.weeks];
    database.stage({ weeks });
    save({ ...snapshot, weeks: [], summary: recountSummary(), onboarding: undefined });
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
    replaceAll,
    eraseAll,
  };
}
