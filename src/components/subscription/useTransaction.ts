import { useStore } from 'zustand';

import { useEntitlement } from '@/hooks/useEntitlement';
import { useNotice } from '@/hooks/useNotice';
import { useRuntime } from '@/hooks/useRuntime';
import {
  purchaseProduct,
  restorePurchases,
  type TransactionOutcome,
} from '@/stores/subscription/subscriptionActions';
import type { TransactionKind } from '@/stores/subscription/subscriptionStore';
import type { Entitlement } from '@/types/subscription';

export interface TransactionResult {
  kind: TransactionKind;
  outcome: TransactionOutcome;
  /** The entitlement that was in force when the transaction ended. */
  entitlement: Entitlement;
}

interface Transaction {
  pendingKind?: TransactionKind;
  /** The result of the latest transaction that this component started, until the entitlement changes. */
  result?: TransactionResult;
  purchase(productId: string): void;
  restore(): void;
}

export function useTransaction(): Transaction {
  const runtime = useRuntime();
  const pendingKind = useStore(runtime.subscription, (state) => state.transaction);
  const entitlement = useEntitlement();
  const [result, setResult] = useNotice<TransactionResult>();

  async function trackResult(
    kind: TransactionKind,
    request: Promise<TransactionOutcome | undefined>,
  ): Promise<void> {
    setResult(undefined);
    const outcome = await request;
    if (!outcome) return;
    setResult({ kind, outcome, entitlement: runtime.subscription.getState().entitlement });
  }

  return {
    pendingKind,
    result: result?.entitlement === entitlement ? result : undefined,
    purchase: (productId) => void trackResult('purchase', purchaseProduct(runtime, productId)),
    restore: () => void trackResult('restore', restorePurchases(runtime)),
  };
}
