import { addDays } from 'date-fns/addDays';

import type { Entitlement } from '@/types/subscription';

/** A paid subscription may have renewed while the store could not be asked. A trial gets none. */
const RENEWAL_GRACE_DAY_COUNT = 3;

/** Returns the store's last answer as it stands at `now`, for use until the store answers again. */
export function applyOfflineExpiry(entitlement: Entitlement, now: Date): Entitlement {
  if (!entitlement.active || !entitlement.expiresAt) return entitlement;
  const graceDayCount = entitlement.inTrial ? 0 : RENEWAL_GRACE_DAY_COUNT;
  const hasExpired = now >= addDays(entitlement.expiresAt, graceDayCount);
  return hasExpired ? { ...entitlement, active: false } : entitlement;
}

export function hasLapsed({ active, productId }: Entitlement): boolean {
  return !active && productId !== '';
}
