import type { ChallengeEnrollment } from './challenge';
import type { HistorySummary, HistoryWeek } from './history';
import type { ExercisePreferences, Plan, Progression } from './plan';
import type { CoachSettings, OnboardingDraft, Profile } from './profile';

export interface Account {
  email: string;
}

/** The records that are loaded at launch. Each is stored under its own key. */
export interface Records {
  onboarding?: OnboardingDraft;
  account?: Account;
  profile?: Profile;
  plan?: Plan;
  progression: Progression;
  preferences: ExercisePreferences;
  coach: CoachSettings;
  activeEnrollments: ChallengeEnrollment[];
  summary: HistorySummary;
}

/** The values of one atomic save. A property that is present and undefined removes its record. */
export interface RecordChanges extends Partial<Records> {
  weeks?: HistoryWeek[];
  pastEnrollments?: ChallengeEnrollment[];
}

/** Everything that moves to a new phone. */
export type RecordSnapshot = Required<Omit<RecordChanges, 'onboarding' | 'account' | 'summary'>>;
