import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { getStepHref, useOnboardingStep } from '@/components/onboarding/useOnboarding';
import { Paywall } from '@/components/subscription/Paywall';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useSystemBack } from '@/hooks/useSystemBack';

export default function PaywallRoute(): ReactElement {
  const { goBack } = useOnboardingStep('paywall');
  const entitlement = useEntitlement();
  useSystemBack(goBack);

  if (entitlement.active) return <Redirect href={getStepHref('sign-in')} />;
  return <Paywall onClose={goBack} />;
}
