import { useEffect, useState } from 'react';

import { useEntitlement } from '@/hooks/useEntitlement';
import { useRuntime } from '@/hooks/useRuntime';
import { STORE_ANSWER_TIMEOUT_MS } from '@/stores/subscription/subscriptionActions';
import type { Product } from '@/types/subscription';

export interface ProductsState {
  /** `loaded` with no product means that purchases are unavailable. */
  status: 'loading' | 'loaded' | 'failed';
  products: Product[];
}

const LOADING_STATE: ProductsState = { status: 'loading', products: [] };
const FAILED_STATE: ProductsState = { status: 'failed', products: [] };

/** Loads the store's products, and again when the entitlement, and with it the trial, changes. */
export function useProducts(): ProductsState & { reload: () => void } {
  const { billing } = useRuntime().services;
  const entitlement = useEntitlement();
  const [state, setState] = useState(LOADING_STATE);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(() => setState(FAILED_STATE), STORE_ANSWER_TIMEOUT_MS);
    function applyResult(result: ProductsState): void {
      clearTimeout(timer);
      if (isCurrent) setState(result);
    }
    billing.getProducts().then(
      (products) => applyResult({ status: 'loaded', products }),
      () => applyResult(FAILED_STATE),
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [billing, entitlement, reloadCount]);

  function reload(): void {
    setState(LOADING_STATE);
    setReloadCount(reloadCount + 1);
  }

  return { ...state, reload };
}
