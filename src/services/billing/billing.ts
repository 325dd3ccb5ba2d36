import type { Entitlement, Product } from '@/types/subscription';

export const NO_ENTITLEMENT: Entitlement = { active: false, productId: '', inTrial: false };

/** Every method rejects when the store cannot be reached or fails. */
export interface Billing {
  /** Resolves to an empty list when purchases are unavailable. */
  getProducts(): Promise<Product[]>;
  /** Resolves to an inactive entitlement when the user cancels. */
  purchase(productId: string): Promise<Entitlement>;
  /** Resolves to an inactive entitlement when there is nothing to restore. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
