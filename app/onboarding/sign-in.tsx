import { useEffect, useState, type ReactElement } from 'react';

import { SignInFlow } from '@/components/account/SignInFlow';
import { useOnboardingStep } from '@/components/onboarding/useOnboarding';
import { useRuntime } from '@/hooks/useRuntime';
import { useSignInStatus } from '@/hooks/useSignInStatus';
import { finishOnboarding } from '@/stores/onboarding/onboardingActions';

/** Once the plan is saved, the root layout's guard opens Home. */
export default function OnboardingSignInRoute(): ReactElement | null {
  const runtime = useRuntime();
  const { goBack } = useOnboardingStep('sign-in', 'preview');
  // True if a code was accepted after she had left. Read once, so that no late response navigates.
  const [wasSignedIn] = useState(useSignInStatus() === 'signedIn');

  useEffect(() => {
    if (wasSignedIn) finishOnboarding(runtime);
  }, [runtime, wasSignedIn]);

  if (wasSignedIn) return null;
  return <SignInFlow onDone={() => finishOnboarding(runtime)} onBack={goBack} />;
}
