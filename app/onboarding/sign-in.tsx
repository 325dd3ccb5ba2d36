import type { ReactElement } from 'react';

import { SignInFlow } from '@/components/account/SignInFlow';
import { useOnboardingStep } from '@/hooks/useOnboarding';
import { useRuntime } from '@/hooks/useRuntime';
import { finishOnboarding } from '@/stores/onboarding/onboardingActions';

export default function OnboardingSignInRoute(): ReactElement {
  const runtime = useRuntime();
  const { goBack } = useOnboardingStep('sign-in', 'preview');

  /** Once the plan is saved, the root layout's guard opens Home. */
  function savePlan(): void {
    finishOnboarding(runtime);
  }

  return <SignInFlow onSignedIn={savePlan} onContinueOffline={savePlan} onBack={goBack} />;
}
