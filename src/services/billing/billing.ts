import type { Entitlement, Product } from '@/types/subscription';

export const NO_ENTITLEMENT: Entitlement = { active: false, productId: '', inTrial: false };

/** The longest that a method waits for a silent store. Time on the store's own sheet is extra. */
export const BILLING_TIMEOUT_MS = 30_000;

export interface PurchaseResult extends Entitlement {
  /** The payment awaits a bank or a parent. `getEntitlement` reports it once it is approved. */
  isPending?: boolean;
}

/**
 * Every method rejects when the store cannot be reached, fails or stays silent.
 * `dev/testing/billingContract.ts` tests an adapter against these rules.
 */
export interface Billing {
  /** Resolves to an empty list when purchases are unavailable. */
  getProducts(): Promise<Product[]>;
  /** Resolves to an inactive entitlement when the user cancels, or while the payment is pending. */
  purchase(productId: string): Promise<PurchaseResult>;
  /** Resolves to an inactive entitlement when there is nothing to restore. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
