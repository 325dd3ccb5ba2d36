import type { ReactElement } from 'react';

import { BenefitList } from '@/components/onboarding/BenefitList';
import { Text } from '@/components/ui/Text';
import { hasLapsed } from '@/engines/subscription/entitlement';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useRecords } from '@/hooks/useRecords';
import { hasPlan } from '@/stores/plan/planSelectors';
import type { Product } from '@/types/subscription';

import { formatTrialLength } from './subscriptionText';
import { TrialTimeline } from './TrialTimeline';

/** `product` is the selected one, once it is known. */
export function usePaywallTitle(product: Product | undefined): string {
  const entitlement = useEntitlement();
  const isOnboarded = useRecords(hasPlan);
  if (product?.trialDayCount) return `Try it free for ${formatTrialLength(product)}`;
  if (!isOnboarded || !hasLapsed(entitlement)) return 'Unlock your plan';
  return entitlement.inTrial ? 'Your free trial has ended' : 'Your subscription has ended';
}

export function PaywallIntroduction({ product }: { product?: Product }): ReactElement {
  const isOnboarded = useRecords(hasPlan);
  if (product?.trialDayCount) return <TrialTimeline product={product} />;
  if (!isOnboarded) return <BenefitList />;
  return (
    <Text color="textMuted">
      Your plan, challenges and progress are kept. Subscribe to carry on where you left off.
    </Text>
  );
}
