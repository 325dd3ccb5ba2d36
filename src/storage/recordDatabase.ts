import { getWeekStart } from '@/engines/calendar/dates';
import type { RecordStore } from '@/services/recordStore/recordStore';
import type { CalendarDate } from '@/types/calendar';
import type { ChallengeEnrollment } from '@/types/challenge';
import type { History, HistoryWeek } from '@/types/history';
import type { RecordChanges, Records } from '@/types/records';

import { createRecordRepository } from './recordRepository';
import { enrollmentsSchema, historySummarySchema, historyWeekSchema } from './schemas/history';
import { exercisePreferencesSchema, planSchema, progressionSchema } from './schemas/plan';
import {
  accountSchema,
  coachSettingsSchema,
  onboardingDraftSchema,
  profileSchema,
} from './schemas/profile';

const WEEK_KEY_PREFIX = 'week/';

export interface RecordDatabase {
  /** A record that is absent or unreadable is undefined. */
  loadRecords(): Partial<Records>;
  history: History;
  /** Saves all of `changes` atomically or throws `RecordWriteError`. An empty week is removed. */
  save(changes: RecordChanges): void;
}

export function createEmptyWeek(weekStart: CalendarDate): HistoryWeek {
  return { weekStart, workouts: [], ticks: [] };
}

/** Maps the app's records to storage keys, and caches the parts of history that have been read. */
export function openRecordDatabase(
  recordStore: RecordStore,
  onUnreadable: (key: string) => void,
): RecordDatabase {
  const repository = createRecordRepository(recordStore, onUnreadable);
  const weeksByStart = new Map<CalendarDate, HistoryWeek>();
  let pastEnrollments: ChallengeEnrollment[] | undefined;

  function loadRecords(): Partial<Records> {
    return {
      onboarding: repository.read('onboarding', onboardingDraftSchema),
      account: repository.read('account', accountSchema),
      profile: repository.read('profile', profileSchema),
      plan: repository.read('plan', planSchema),
      progression: repository.read('progression', progressionSchema),
      preferences: repository.read('preferences', exercisePreferencesSchema),
      coach: repository.read('coach', coachSettingsSchema),
      activeEnrollments: repository.read('activeEnrollments', enrollmentsSchema),
      summary: repository.read('summary', historySummarySchema),
    };
  }

  function getWeek(date: CalendarDate): HistoryWeek {
    const weekStart = getWeekStart(date);
    const week =
      weeksByStart.get(weekStart) ??
      repository.read(WEEK_KEY_PREFIX + weekStart, historyWeekSchema) ??
      createEmptyWeek(weekStart);
    weeksByStart.set(weekStart, week);
    return week;
  }

  function listWeekStarts(): CalendarDate[] {
    return repository
      .listKeys()
      .filter((key) => key.startsWith(WEEK_KEY_PREFIX))
      .map((key) => key.slice(WEEK_KEY_PREFIX.length))
      .sort();
  }

  function listPastEnrollments(): ChallengeEnrollment[] {
    pastEnrollments ??= repository.read('pastEnrollments', enrollmentsSchema) ?? [];
    return pastEnrollments;
  }

  function save({ weeks = [], ...records }: RecordChanges): void {
    const weekEntries = weeks.map((week) => {
      const isEmpty = week.workouts.length === 0 && week.ticks.length === 0;
      return [WEEK_KEY_PREFIX + week.weekStart, isEmpty ? undefined : week];
    });
    repository.write({ ...records, ...Object.fromEntries(weekEntries) });
    for (const week of weeks) weeksByStart.set(week.weekStart, week);
    pastEnrollments = records.pastEnrollments ?? pastEnrollments;
  }

  return { loadRecords, history: { getWeek, listWeekStarts, listPastEnrollments }, save };
}
