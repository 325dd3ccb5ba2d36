import { shallow } from 'zustand/vanilla/shallow';

import { applyOfflineExpiry } from '@/engines/subscription/entitlement';
import type { PurchaseResult } from '@/services/billing/billing';
import type { Runtime } from '@/stores/runtime';
import type { Entitlement } from '@/types/subscription';

import { readCachedEntitlement, writeCachedEntitlement } from './entitlementCache';
import type { SubscriptionState, TransactionKind } from './subscriptionStore';

/** How long a screen waits for the store. A later answer still replaces its fallback. */
export const STORE_ANSWER_TIMEOUT_MS = 10_000;

/** `inactive`: the purchase was cancelled, or there was nothing to restore. */
export type TransactionOutcome = 'entitled' | 'pending' | 'inactive' | 'failed';

function setEntitlement(
  { subscription }: Runtime,
  entitlement: Entitlement,
  source: SubscriptionState['source'],
): void {
  const isUnchanged = shallow(entitlement, subscription.getState().entitlement);
  subscription.setState(isUnchanged ? { source } : { entitlement, source });
}

function applyStoreAnswer(runtime: Runtime, entitlement: Entitlement): void {
  const { source, entitlement: currentEntitlement } = runtime.subscription.getState();
  if (source !== 'store' || !shallow(entitlement, currentEntitlement)) {
    writeCachedEntitlement(runtime.services, entitlement);
  }
  setEntitlement(runtime, entitlement, 'store');
}

function applyCachedAnswer(runtime: Runtime): void {
  const { services, subscription } = runtime;
  const lastAnswer = readCachedEntitlement(services) ?? subscription.getState().entitlement;
  const entitlement = applyOfflineExpiry(lastAnswer, services.clock.getNow());
  setEntitlement(runtime, entitlement, 'storeUnreachable');
}

function incrementRequestCount({ subscription }: Runtime): number {
  const requestCount = subscription.getState().requestCount + 1;
  subscription.setState({ requestCount });
  return requestCount;
}

/** Asks the store, and uses its last answer after a failure or while it is late. Never rejects. */
export async function refreshEntitlement(runtime: Runtime): Promise<void> {
  const requestNumber = incrementRequestCount(runtime);

  function applyAnswer(entitlement?: Entitlement): void {
    if (requestNumber !== runtime.subscription.getState().requestCount) return;
    if (entitlement) applyStoreAnswer(runtime, entitlement);
    else applyCachedAnswer(runtime);
  }

  const timeout = setTimeout(() => applyAnswer(undefined), STORE_ANSWER_TIMEOUT_MS);
  const entitlement = await runtime.services.billing.getEntitlement().catch(() => undefined);
  clearTimeout(timeout);
  applyAnswer(entitlement);
}

/** Resolves to undefined, without calling `request`, while another transaction is in flight. */
async function runTransaction(
  runtime: Runtime,
  transaction: TransactionKind,
  request: () => Promise<PurchaseResult>,
): Promise<TransactionOutcome | undefined> {
  const { subscription } = runtime;
  if (subscription.getState().transaction) return undefined;
  subscription.setState({ transaction });
  const result = await request().catch(() => undefined);
  subscription.setState({ transaction: undefined });

  if (!result) return 'failed';
  const { isPending, ...entitlement } = result;
  // The result of a purchase that did not happen says nothing about an earlier subscription.
  if (entitlement.active || transaction === 'restore') {
    incrementRequestCount(runtime);
    applyStoreAnswer(runtime, entitlement);
  }
  if (entitlement.active) return 'entitled';
  return isPending ? 'pending' : 'inactive';
}

export function purchaseProduct(
  runtime: Runtime,
  productId: string,
): Promise<TransactionOutcome | undefined> {
  return runTransaction(runtime, 'purchase', () => runtime.services.billing.purchase(productId));
}

export function restorePurchases(runtime: Runtime): Promise<TransactionOutcome | undefined> {
  return runTransaction(runtime, 'restore', () => runtime.services.billing.restore());
}
