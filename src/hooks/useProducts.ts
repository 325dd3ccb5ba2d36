import { useEffect, useState } from 'react';

import type { Product } from '@/types/subscription';

import { useEntitlement } from './useEntitlement';
import { useRuntime } from './useRuntime';

interface ProductsState {
  /** `loaded` with no product means that purchases are unavailable. */
  status: 'loading' | 'loaded' | 'failed';
  products: Product[];
}

const LOADING_STATE: ProductsState = { status: 'loading', products: [] };

/** Loads the store's products, and again when the entitlement, and with it the trial, changes. */
export function useProducts(): ProductsState & { reload: () => void } {
  const { billing } = useRuntime().services;
  const entitlement = useEntitlement();
  const [state, setState] = useState(LOADING_STATE);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    billing.getProducts().then(
      (products) => isCurrent && setState({ status: 'loaded', products }),
      () => isCurrent && setState({ status: 'failed', products: [] }),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, entitlement, reloadCount]);

  function reload(): void {
    setState(LOADING_STATE);
    setReloadCount(reloadCount + 1);
  }

  return { ...state, reload };
}
