import type { z } from 'zod/v3';

import { accountSchema, pendingCodeSchema } from './account';
import { enrollmentsSchema, type ChallengeEnrollment } from './challenge';
import { checkInLogSchema, DEFAULT_CHECK_IN_LOG } from './checkIns';
import { classChoicesSchema, DEFAULT_CLASS_CHOICES } from './classes';
import { coachSettingsSchema, DEFAULT_COACH_SETTINGS } from './coach';
import { damageSchema, NO_DAMAGE } from './damage';
import { historySummarySchema, type History, type HistoryWeek } from './history';
import { lastRatingSchema } from './lastRating';
import { DEFAULT_LESSON_PROGRESS, lessonProgressSchema } from './lessons';
import { DEFAULT_PREFERENCES, exercisePreferencesSchema, planSchema, type Plan } from './plan';
import { onboardingDraftSchema, profileSchema, type Profile } from './profile';
import { appearanceSettingsSchema, DEFAULT_APPEARANCE_SETTINGS } from './theme';
import { DEFAULT_TRAINING, trainingSchema } from './training';

interface RecordDefinition {
  schema: z.ZodTypeAny;
  /** The value while none is stored. A record without one is optional. */
  defaultValue?: unknown;
  isInBackup: boolean;
}

/** Every record that is loaded at launch, by storage key. The weeks of history load on demand. */
export const RECORD_TABLE = {
  onboarding: { schema: onboardingDraftSchema, isInBackup: false },
  account: { schema: accountSchema, isInBackup: false },
  pendingCode: { schema: pendingCodeSchema, isInBackup: false },
  profile: { schema: profileSchema, isInBackup: true },
  plan: { schema: planSchema, isInBackup: true },
  training: { schema: trainingSchema, defaultValue: DEFAULT_TRAINING, isInBackup: true },
  preferences: {
    schema: exercisePreferencesSchema,
    defaultValue: DEFAULT_PREFERENCES,
    isInBackup: true,
  },
  coach: { schema: coachSettingsSchema, defaultValue: DEFAULT_COACH_SETTINGS, isInBackup: true },
  enrollments: { schema: enrollmentsSchema, defaultValue: [], isInBackup: true },
  classChoices: {
    schema: classChoicesSchema,
    defaultValue: DEFAULT_CLASS_CHOICES,
    isInBackup: true,
  },
  lessons: {
    schema: lessonProgressSchema,
    defaultValue: DEFAULT_LESSON_PROGRESS,
    isInBackup: true,
  },
  checkIns: { schema: checkInLogSchema, defaultValue: DEFAULT_CHECK_IN_LOG, isInBackup: true },
  appearance: {
    schema: appearanceSettingsSchema,
    defaultValue: DEFAULT_APPEARANCE_SETTINGS,
    isInBackup: false,
  },
  lastRating: { schema: lastRatingSchema, isInBackup: false },
  summary: { schema: historySummarySchema, isInBackup: false },
  damage: { schema: damageSchema, defaultValue: NO_DAMAGE, isInBackup: false },
} as const satisfies Record<string, RecordDefinition>;

type RecordTable = typeof RECORD_TABLE;
export type RecordKey = keyof RecordTable;
type RecordValues = { [Key in RecordKey]: z.infer<RecordTable[Key]['schema']> };

/** The keys whose definition has the properties of `Definition`. */
type KeyWith<Definition> = {
  [Key in RecordKey]: RecordTable[Key] extends Definition ? Key : never;
}[RecordKey];

type DefaultRecords = Pick<RecordValues, KeyWith<{ defaultValue: unknown }>>;

/** The summary has no default, because an absent one is recounted. */
export type Records = Partial<RecordValues> & DefaultRecords & Pick<RecordValues, 'summary'>;

export interface LoadedRecords extends Records {
  /** A new object after each change to history, so that it works as a memo dependency. */
  history: History;
  /** Derived from `enrollments` and the ticks in `history`. */
  activeEnrollments: ChallengeEnrollment[];
}

/** The records that workouts are derived from. They exist once onboarding is complete. */
export interface PlanRecords extends Pick<Records, 'training' | 'preferences' | 'coach'> {
  profile: Profile;
  plan: Plan;
}

/** The values of one atomic save. A property that is present and undefined removes its record. */
export type RecordChanges = Partial<RecordValues> & { weeks?: HistoryWeek[] };

/** Everything that moves to a new phone. */
export type RecordSnapshot = Pick<RecordValues, KeyWith<{ isInBackup: true }>> & {
  weeks: HistoryWeek[];
};

export const RECORD_KEYS = Object.keys(RECORD_TABLE) as RecordKey[];
export const BACKUP_KEYS = RECORD_KEYS.filter((key) => RECORD_TABLE[key].isInBackup);

export const DEFAULT_RECORDS = Object.fromEntries(
  Object.entries<RecordDefinition>(RECORD_TABLE)
    .filter(([, { defaultValue }]) => defaultValue !== undefined)
    .map(([key, { defaultValue }]) => [key, defaultValue]),
) as DefaultRecords;
