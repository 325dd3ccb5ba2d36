import { z } from 'zod/v3';

import { AREAS } from './catalog';
import { createOptionSchema, idSchema, timeOfDaySchema, timestampSchema } from './primitives';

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
const planAnswersSchema = z.object({
  goal: z.enum(GOALS),
  areas: z.array(z.enum(AREAS)).min(1).max(AREAS.length),
  level: z.enum(LEVELS),
  sessionsPerWeek: createOptionSchema(SESSIONS_PER_WEEK_OPTIONS),
  sessionMinutes: createOptionSchema(SESSION_MINUTES_OPTIONS),
});
export type PlanAnswers = z.infer<typeof planAnswersSchema>;

const profileAnswersSchema = planAnswersSchema.extend({
  unitSystem: z.enum(UNIT_SYSTEMS),
  heightCm: z.number().min(HEIGHT_RANGE_CM.min).max(HEIGHT_RANGE_CM.max).optional(),
  weightKg: z.number().min(WEIGHT_RANGE_KG.min).max(WEIGHT_RANGE_KG.max).optional(),
  /** Absent when the user has turned the reminder off. */
  reminderTime: timeOfDaySchema.optional(),
  safetyAcknowledgedAt: timestampSchema,
});
export type ProfileAnswers = z.infer<typeof profileAnswersSchema>;

export const profileSchema = profileAnswersSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
  /** The time that the reminder had when it was turned off, which turning it on restores. */
  lastReminderTime: timeOfDaySchema.optional(),
});
export type Profile = z.infer<typeof profileSchema>;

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

/** The answers of an unfinished onboarding. `step` is the page that was open last. */
export const onboardingDraftSchema = profileAnswersSchema
  .extend({ step: z.enum(ONBOARDING_STEPS) })
  .partial();
export type OnboardingDraft = z.infer<typeof onboardingDraftSchema>;

export const COACH_MODES = ['full', 'brief', 'countsOnly'] as const;
export type CoachMode = (typeof COACH_MODES)[number];
