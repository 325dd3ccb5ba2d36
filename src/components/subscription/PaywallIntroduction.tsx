import type { ReactElement } from 'react';

import { BenefitList } from '@/components/onboarding/BenefitList';
import { Text } from '@/components/ui/Text';
import { hasLapsed } from '@/engines/subscription/entitlement';
import { formatTrialLength } from '@/engines/subscription/subscriptionText';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useRecords } from '@/hooks/useRecords';
import { hasPlan } from '@/stores/plan/planSelectors';
import type { Product } from '@/types/subscription';

import { TrialTimeline } from './TrialTimeline';

/** The paywall's heading and its reasons. `product` is the selected one, once it is known. */
export function PaywallIntroduction({ product }: { product?: Product }): ReactElement {
  const entitlement = useEntitlement();
  const isOnboarded = useRecords(hasPlan);
  const trialProduct = product && product.trialDayCount > 0 ? product : undefined;

  function getTitle(): string {
    if (trialProduct) return `Try it free for ${formatTrialLength(trialProduct)}`;
    if (!isOnboarded || !hasLapsed(entitlement)) return 'Unlock your plan';
    return entitlement.inTrial ? 'Your free trial has ended' : 'Your subscription has ended';
  }

  return (
    <>
      <Text variant="headline" role="heading">
        {getTitle()}
      </Text>
      {trialProduct && <TrialTimeline product={trialProduct} />}
      {!trialProduct && !isOnboarded && <BenefitList />}
      {!trialProduct && isOnboarded && (
        <Text color="textMuted">
          Your plan, challenges and progress are kept. Subscribe to carry on where you left off.
        </Text>
      )}
    </>
  );
}
