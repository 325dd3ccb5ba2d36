import { shallow } from 'zustand/vanilla/shallow';

import { hasPlan } from '@/stores/plan/planSelectors';
import type { Runtime } from '@/stores/runtime';
import type { OnboardingDraft } from '@/types/profile';

import { createPlanRecords, getOnboardingDraft } from './onboardingSelectors';

/** A property of `changes` that is undefined removes that answer. */
export function updateOnboardingDraft(runtime: Runtime, changes: OnboardingDraft): void {
  const records = runtime.records.getState();
  if (hasPlan(records)) return;
  const draft = getOnboardingDraft(records);
  const onboarding = { ...draft, ...changes };
  if (!shallow(onboarding, draft)) runtime.records.save({ onboarding });
}

/** Replaces the draft with the profile and a plan that starts today, in one save. */
export function finishOnboarding(runtime: Runtime): void {
  const records = runtime.records.getState();
  if (hasPlan(records)) return;
  const { clock } = runtime.services;
  const { profile, plan } = createPlanRecords(
    { ...records, draft: getOnboardingDraft(records) },
    clock.getToday(),
    clock.getNow().toISOString(),
  );
  runtime.records.save({ profile, plan, onboarding: undefined });
}
