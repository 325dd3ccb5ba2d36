import { NO_ENTITLEMENT, type Billing } from './billing';

/** The production adapter until a store adapter replaces it: it sells and grants nothing. */
export function createUnavailableBilling(): Billing {
  return {
    getProducts: async () => [],
    purchase: async (productId) => {
      throw new Error(`no store adapter is configured to purchase productId "${productId}"`);
    },
    restore: async () => NO_ENTITLEMENT,
    getEntitlement: async () => NO_ENTITLEMENT,
  };
}
