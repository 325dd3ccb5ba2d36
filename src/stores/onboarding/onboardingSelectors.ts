import { nanoid } from 'nanoid/non-secure';

import { requireAnswers } from '@/engines/profile/onboardingSteps';
import { DEFAULT_REMINDER_TIME } from '@/engines/profile/timeOfDay';
import { createPlan } from '@/engines/programme/lifeCycle';
import { getUser } from '@/stores/plan/planSelectors';
import type { CalendarDate, Timestamp } from '@/types/calendar';
import { onboardingDraftSchema, type OnboardingDraft } from '@/types/profile';
import type { PlanRecords, Records } from '@/types/records';

const INITIAL_DRAFT: OnboardingDraft = { reminderTime: DEFAULT_REMINDER_TIME };

/** When only the plan was lost, the profile supplies the answers. */
export function getOnboardingDraft({
  onboarding,
  profile,
}: Pick<Records, 'onboarding' | 'profile'>): OnboardingDraft {
  return onboarding ?? (profile ? onboardingDraftSchema.parse(profile) : INITIAL_DRAFT);
}

interface PlanSources extends Pick<Records, 'training' | 'preferences' | 'coach'> {
  draft: OnboardingDraft;
}

/** Returns the profile and plan that a complete draft leads to. Only the ids vary between calls. */
export function createPlanRecords(
  { draft, training, preferences, coach }: PlanSources,
  startDate: CalendarDate,
  createdAt: Timestamp,
): PlanRecords {
  const profile = { ...requireAnswers(draft), id: nanoid(), createdAt };
  const plan = createPlan(
    { id: nanoid(), profileId: profile.id, startDate },
    getUser({ profile, training, preferences, coach }, startDate),
  );
  return { profile, plan, training, preferences, coach };
}
