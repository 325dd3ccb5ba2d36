import { hasLapsed } from '@/engines/subscription/entitlement';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useRecords } from '@/hooks/useRecords';
import { hasPlan } from '@/stores/plan/planSelectors';
import type { Product } from '@/types/subscription';

import { formatTrialLength } from './subscriptionText';

/** `product` is the selected one, once it is known. */
export function usePaywallTitle(product: Product | undefined): string {
  const entitlement = useEntitlement();
  const isOnboarded = useRecords(hasPlan);
  if (product?.trialDayCount) return `Try it free for ${formatTrialLength(product)}`;
  if (!isOnboarded || !hasLapsed(entitlement)) return 'Unlock your plan';
  return entitlement.inTrial ? 'Your free trial has ended' : 'Your subscription has ended';
}
