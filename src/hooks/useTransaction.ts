import { useState } from 'react';
import { useStore } from 'zustand';

import {
  purchaseProduct,
  restorePurchases,
  type TransactionOutcome,
} from '@/stores/subscription/subscriptionActions';
import type { TransactionKind } from '@/stores/subscription/subscriptionStore';

import { useRuntime } from './useRuntime';

export interface TransactionResult {
  kind: TransactionKind;
  outcome: TransactionOutcome;
}

interface Transaction {
  pendingKind?: TransactionKind;
  /** The result of the latest transaction that this component started. */
  result?: TransactionResult;
  purchase(productId: string): void;
  restore(): void;
}

export function useTransaction(): Transaction {
  const runtime = useRuntime();
  const pendingKind = useStore(runtime.subscription, (state) => state.transaction);
  const [result, setResult] = useState<TransactionResult>();

  async function trackResult(
    kind: TransactionKind,
    request: Promise<TransactionOutcome | undefined>,
  ): Promise<void> {
    setResult(undefined);
    const outcome = await request;
    if (outcome) setResult({ kind, outcome });
  }

  return {
    pendingKind,
    result,
    purchase: (productId) => void trackResult('purchase', purchaseProduct(runtime, productId)),
    restore: () => void trackResult('restore', restorePurchases(runtime)),
  };
}
