import { addMinutes } from 'date-fns/addMinutes';

import type { Runtime } from '@/stores/runtime';
import type { PendingCode } from '@/types/account';

import { CODE_TTL_MINUTES } from '../../../server/src/common/signInRules';

export function savePendingCode(
  { records, services }: Runtime,
  email: string,
  purpose: PendingCode['purpose'],
): void {
  const requestedAt = services.clock.getNow().toISOString();
  records.save({ pendingCode: { email, purpose, requestedAt } });
}

export function clearPendingCode({ records }: Runtime): void {
  if (records.getState().pendingCode) records.save({ pendingCode: undefined });
}

/** Returns the pending code while it can still be valid. */
export function findLivePendingCode({ records, services }: Runtime): PendingCode | undefined {
  const { pendingCode } = records.getState();
  const isLive =
    pendingCode && services.clock.getNow() < addMinutes(pendingCode.requestedAt, CODE_TTL_MINUTES);
  return isLive ? pendingCode : undefined;
}
