import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from '@/components/app/useStackOptions';
import { useOnboardingDraft } from '@/components/onboarding/useOnboarding';
import { clampStep } from '@/engines/profile/onboardingSteps';
import { useEntitlement } from '@/hooks/useEntitlement';
import { ONBOARDING_STEPS } from '@/types/profile';

/** A link to a page that is not open yet leads to `index`, which resumes the draft. */
export default function OnboardingLayout(): ReactElement {
  const draft = useOnboardingDraft();
  const entitlement = useEntitlement();
  return (
    <Stack screenOptions={useStackOptions()}>
      {ONBOARDING_STEPS.map((step) => (
        <Stack.Protected key={step} guard={clampStep(step, draft, entitlement.active) === step}>
          <Stack.Screen
            name={step === 'welcome' ? 'index' : step}
            // After a restart, Back replaces the page. Only the paywall is replaced going forward.
            options={{ animationTypeForReplace: step === 'sign-in' ? 'push' : 'pop' }}
          />
        </Stack.Protected>
      ))}
    </Stack>
  );
}
