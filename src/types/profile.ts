import type { TimeOfDay, Timestamp } from './calendar';
import type { Area } from './catalog';

export const GOALS = ['belly', 'glutes', 'back', 'posture'] as const;
export type Goal = (typeof GOALS)[number];

export const LEVELS = ['new', 'returning'] as const;
export type Level = (typeof LEVELS)[number];

export const SESSIONS_PER_WEEK_OPTIONS = [2, 3, 4, 5, 6] as const;
export const SESSION_MINUTES_OPTIONS = [10, 15, 20] as const;

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** Both limits are inclusive. */
export const HEIGHT_RANGE_CM = { min: 100, max: 230 } as const;
export const WEIGHT_RANGE_KG = { min: 30, max: 250 } as const;

/** The answers that a plan is generated from. */
export interface PlanAnswers {
  goal: Goal;
  areas: Area[];
  level: Level;
  sessionsPerWeek: number;
  sessionMinutes: number;
}

export interface Profile extends PlanAnswers {
  id: string;
  unitSystem: UnitSystem;
  heightCm?: number;
  weightKg?: number;
  /** Absent when the user has turned the reminder off. */
  reminderTime?: TimeOfDay;
  safetyAcknowledgedAt: Timestamp;
  createdAt: Timestamp;
}

export type ProfileAnswers = Omit<Profile, 'id' | 'createdAt'>;

export const ONBOARDING_QUESTIONS = [
  'goal',
  'areas',
  'level',
  'frequency',
  'length',
  'measurements',
  'reminder',
] as const;
export type OnboardingQuestion = (typeof ONBOARDING_QUESTIONS)[number];

/** The pages in order. Each one after `welcome` is the name of its route. */
export const ONBOARDING_STEPS = [
  'welcome',
  ...ONBOARDING_QUESTIONS,
  'preview',
  'paywall',
  'sign-in',
] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

/** The answers of an unfinished onboarding. */
export interface OnboardingDraft extends Partial<ProfileAnswers> {
  /** The page that was open last. */
  step?: OnboardingStep;
}

export const COACH_MODES = ['full', 'brief', 'countsOnly'] as const;
export type CoachMode = (typeof COACH_MODES)[number];

export interface CoachSettings {
  mode: CoachMode;
  /** Android only: duck other audio instead of pausing it. */
  keepsMusicPlaying: boolean;
}
