import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { BILLING_TIMEOUT_MS, NO_ENTITLEMENT, type Billing } from '@/services/billing/billing';
import type { Clock } from '@/services/clock/clock';
import type { Entitlement, Product } from '@/types/subscription';

import type { Switches, SwitchesStore } from './switches';

const TRIAL_DAY_COUNT = 3;

const PRODUCTS: Omit<Product, 'trialDayCount'>[] = [
  { id: 'matwell.yearly', period: 'year', price: 49.99, currencyCode: 'USD' },
  { id: 'matwell.monthly', period: 'month', price: 9.99, currencyCode: 'USD' },
];

/** A store driven by `switches`. It never renews, so a trial or period lapses at its end. */
export function createFakeBilling(switches: SwitchesStore, clock: Clock): Billing {
  async function throwOnFault(fault: Switches['billingFault'] = 'unreachable'): Promise<void> {
    const { billingFault } = switches.getState();
    if (billingFault === 'unresponsive') {
      await new Promise((resolve) => setTimeout(resolve, BILLING_TIMEOUT_MS));
    }
    if ([fault, 'unreachable', 'unresponsive'].includes(billingFault)) {
      throw new Error(`fake billing failed because billingFault is "${billingFault}"`);
    }
  }

  function readEntitlement(): Entitlement {
    const { entitlement, productId, purchasedAt } = switches.getState();
    if (entitlement === 'none' || entitlement === 'restorable') return NO_ENTITLEMENT;

    const now = clock.getNow();
    const start = purchasedAt ? new Date(purchasedAt) : now;
    const isYearly = PRODUCTS.some(({ id, period }) => id === productId && period === 'year');
    const expiry = {
      trial: addDays(start, TRIAL_DAY_COUNT),
      active: addMonths(start, isYearly ? 12 : 1),
      lapsed: addDays(start, -1),
    }[entitlement];
    return {
      active: expiry > now,
      productId,
      inTrial: entitlement === 'trial',
      expiresAt: expiry.toISOString(),
    };
  }

  function isEligibleForTrial(): boolean {
    return switches.getState().entitlement === 'none';
  }

  return {
    async getProducts() {
      await throwOnFault();
      if (switches.getState().billingFault === 'unavailable') return [];
      const trialDayCount = isEligibleForTrial() ? TRIAL_DAY_COUNT : 0;
      return PRODUCTS.map((product) => ({ ...product, trialDayCount }));
    },
    async purchase(productId) {
      await throwOnFault('failingPurchase');
      if (!PRODUCTS.some(({ id }) => id === productId)) {
        throw new Error(`productId "${productId}" is not a product of the fake store`);
      }
      const { billingFault } = switches.getState();
      if (billingFault === 'pendingPurchase') return { ...readEntitlement(), isPending: true };
      if (billingFault !== 'cancelledPurchase') {
        const entitlement = isEligibleForTrial() ? 'trial' : 'active';
        switches.setState({ entitlement, productId, purchasedAt: clock.getNow().toISOString() });
      }
      return readEntitlement();
    },
    async restore() {
      await throwOnFault('failingRestore');
      if (switches.getState().entitlement === 'restorable') {
        switches.setState({ entitlement: 'active' });
      }
      return readEntitlement();
    },
    async getEntitlement() {
      await throwOnFault();
      return readEntitlement();
    },
  };
}
