import type { ReactElement } from 'react';

import { BenefitList } from '@/components/onboarding/BenefitList';
import { Text } from '@/components/ui/Text';
import { useRecords } from '@/hooks/useRecords';
import { hasPlan } from '@/stores/plan/planSelectors';
import type { Product } from '@/types/subscription';

import { TrialTimeline } from './TrialTimeline';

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
