import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { getStepHref, useOnboardingDraft } from '@/components/onboarding/useOnboarding';
import { Welcome } from '@/components/onboarding/Welcome';
import { clampStep } from '@/engines/profile/onboardingSteps';
import { useEntitlement } from '@/hooks/useEntitlement';

export default function WelcomeRoute(): ReactElement {
  const draft = useOnboardingDraft();
  const entitlement = useEntitlement();
  // Read once: Welcome stays mounted under the later pages while the saved step moves on.
  const [resumeStep] = useState(() =>
    clampStep(draft.step ?? 'welcome', draft, entitlement.active),
  );

  return resumeStep === 'welcome' ? <Welcome /> : <Redirect href={getStepHref(resumeStep)} />;
}
