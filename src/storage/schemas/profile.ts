import { z } from 'zod/v3';

import { AREAS } from '@/types/catalog';
import {
  COACH_MODES,
  GOALS,
  HEIGHT_RANGE_CM,
  LEVELS,
  ONBOARDING_STEPS,
  SESSIONS_PER_WEEK_OPTIONS,
  SESSION_MINUTES_OPTIONS,
  UNIT_SYSTEMS,
  WEIGHT_RANGE_KG,
  type CoachSettings,
  type OnboardingDraft,
  type Profile,
} from '@/types/profile';
import type { Account } from '@/types/records';

import { idSchema, timeOfDaySchema, timestampSchema } from './primitives';

function createOptionSchema(options: readonly number[]): z.ZodType<number> {
  return z.number().refine((value) => options.includes(value));
}

const answersSchema = z.object({
  goal: z.enum(GOALS),
  areas: z.array(z.enum(AREAS)).min(1).max(AREAS.length),
  level: z.enum(LEVELS),
  sessionsPerWeek: createOptionSchema(SESSIONS_PER_WEEK_OPTIONS),
  sessionMinutes: createOptionSchema(SESSION_MINUTES_OPTIONS),
  unitSystem: z.enum(UNIT_SYSTEMS),
  heightCm: z.number().min(HEIGHT_RANGE_CM.min).max(HEIGHT_RANGE_CM.max).optional(),
  weightKg: z.number().min(WEIGHT_RANGE_KG.min).max(WEIGHT_RANGE_KG.max).optional(),
  reminderTime: timeOfDaySchema.optional(),
  safetyAcknowledgedAt: timestampSchema,
});

export const profileSchema: z.ZodType<Profile> = answersSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
});

export const onboardingDraftSchema: z.ZodType<OnboardingDraft> = answersSchema
  .extend({ step: z.enum(ONBOARDING_STEPS) })
  .partial();

export const coachSettingsSchema: z.ZodType<CoachSettings> = z.object({
  mode: z.enum(COACH_MODES),
  keepsMusicPlaying: z.boolean(),
});

export const accountSchema: z.ZodType<Account> = z.object({ email: z.string() });
