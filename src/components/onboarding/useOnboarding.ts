import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { getAdjacentStep } from '@/engines/profile/onboardingSteps';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { updateOnboardingDraft } from '@/stores/onboarding/onboardingActions';
import { createPlanRecords, getOnboardingDraft } from '@/stores/onboarding/onboardingSelectors';
import type { OnboardingDraft, OnboardingStep } from '@/types/profile';
import type { PlanRecords } from '@/types/records';

export function getStepHref(step: OnboardingStep): Href {
  return step === 'welcome' ? '/onboarding' : `/onboarding/${step}`;
}

export function useOnboardingDraft(): OnboardingDraft {
  const onboarding = useRecords((records) => records.onboarding);
  const profile = useRecords((records) => records.profile);
  return getOnboardingDraft({ onboarding, profile });
}

/** Returns the profile and plan that finishing today would save. The draft must be complete. */
export function usePlanPreview(): PlanRecords {
  const { clock } = useRuntime().services;
  const draft = useOnboardingDraft();
  const training = useRecords((records) => records.training);
  const preferences = useRecords((records) => records.preferences);
  const coach = useRecords((records) => records.coach);
  const today = useToday();
  // Memoized by hand, because each call reads the clock and generates new ids.
  return useMemo(
    () =>
      createPlanRecords(
        { draft, training, preferences, coach },
        today,
        clock.getNow().toISOString(),
      ),
    [clock, coach, draft, preferences, training, today],
  );
}

interface OnboardingStepActions {
  saveAnswers(answers: OnboardingDraft): void;
  /** Saves `answers`, and opens the next page. */
  goForward(answers?: OnboardingDraft): void;
  goBack(): void;
}

/** Records `step` as the page to resume at whenever it has the focus. */
export function useOnboardingStep(
  step: OnboardingStep,
  previousStep = getAdjacentStep(step, -1),
): OnboardingStepActions {
  const runtime = useRuntime();

  const actions = useMemo<OnboardingStepActions>(
    () => ({
      saveAnswers: (answers) => updateOnboardingDraft(runtime, answers),
      goForward: (answers = {}) => {
        updateOnboardingDraft(runtime, answers);
        router.navigate(getStepHref(getAdjacentStep(step, 1)));
      },
      goBack: () => {
        // Saved first, because Welcome forwards to the saved step when it mounts.
        updateOnboardingDraft(runtime, { step: previousStep });
        // After a restart the previous page is not on the stack, and then replaces this one.
        router.dismissTo(getStepHref(previousStep));
      },
    }),
    [previousStep, runtime, step],
  );

  useFocusEffect(useCallback(() => actions.saveAnswers({ step }), [actions, step]));
  return actions;
}
