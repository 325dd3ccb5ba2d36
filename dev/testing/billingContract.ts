import { BILLING_TIMEOUT_MS, type Billing } from '@/services/billing/billing';

const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_DAY_COUNT = 3;

/** Controls the store behind an adapter. It starts reachable, with an account that never subscribed. */
interface StoreDriver {
  /** Makes the user close the store's sheet at the next purchase. */
  cancelNextPurchase(): void;
  /** Makes the next purchase wait for approval. */
  deferNextPurchase(): void;
  approveDeferredPurchase(productId: string): void;
  /** Gives the store account a subscription that was bought on another phone. */
  subscribeElsewhere(productId: string): void;
  /** Bills the next period. Called when the clock has reached the end of the current one. */
  renewSubscription(): void;
  /** Ends the subscription instead. Called at the same moment. */
  expireSubscription(): void;
  refundSubscription(): void;
  /** Makes every call to the store fail. */
  disconnect(): void;
  /** Makes the store leave every call unanswered. */
  stopResponding(): void;
}

const CALLS: [string, (billing: Billing, productId: string) => Promise<unknown>][] = [
  ['getProducts', (billing) => billing.getProducts()],
  ['purchase', (billing, productId) => billing.purchase(productId)],
  ['restore', (billing) => billing.restore()],
  ['getEntitlement', (billing) => billing.getEntitlement()],
];

/** Declares the tests that every `Billing` adapter must pass. They run on Jest's fake timers. */
export function describeBillingContract(
  adapterName: string,
  createSubject: () => { billing: Billing; store: StoreDriver },
) {
  let billing: Billing;
  let store: StoreDriver;
  let productId: string;

  async function reachEndOfTrial() {
    const { expiresAt } = await billing.purchase(productId);
    jest.setSystemTime(new Date(expiresAt!));
  }

  describe(`the Billing contract of ${adapterName}`, () => {
    beforeEach(async () => {
      jest.useFakeTimers({ now: new Date('2027-01-13T09:00Z') });
      ({ billing, store } = createSubject());
      productId = (await billing.getProducts()).at(-1)!.id;
    });

    it('offers a monthly and a yearly product, each with a price and the trial', async () => {
      const products = await billing.getProducts();

      expect(products.map(({ period }) => period).sort()).toEqual(['month', 'year']);
      for (const { price, currencyCode, trialDayCount } of products) {
        expect(price).toBeGreaterThan(0);
        expect(currencyCode).toMatch(/^[A-Z]{3}$/);
        expect(trialDayCount).toBe(TRIAL_DAY_COUNT);
      }
    });

    it.each(['getEntitlement', 'restore'] as const)(
      '%s grants nothing at first',
      async (method) => {
        expect(await billing[method]()).toMatchObject({ active: false, productId: '' });
      },
    );

    it('starts the trial with the first purchase', async () => {
      const expiresAt = new Date(Date.now() + TRIAL_DAY_COUNT * DAY_MS).toISOString();

      expect(await billing.purchase(productId)).toEqual({
        active: true,
        productId,
        inTrial: true,
        expiresAt,
      });
    });

    it('reports a purchase as the entitlement', async () => {
      const result = await billing.purchase(productId);

      expect(await billing.getEntitlement()).toEqual(result);
    });

    it('rejects the purchase of an unknown product', async () => {
      await expect(billing.purchase('unknown-product')).rejects.toThrow();
    });

    it('resolves a cancelled purchase as inactive, and not as pending', async () => {
      store.cancelNextPurchase();

      const { active, isPending = false } = await billing.purchase(productId);

      expect({ active, isPending }).toEqual({ active: false, isPending: false });
    });

    it('resolves a deferred purchase as inactive and pending', async () => {
      store.deferNextPurchase();

      expect(await billing.purchase(productId)).toMatchObject({ active: false, isPending: true });
    });

    it.each(['cancelNextPurchase', 'deferNextPurchase'] as const)(
      'grants nothing after %s',
      async (event) => {
        store[event]();
        await billing.purchase(productId);

        expect(await billing.getEntitlement()).toMatchObject({ active: false });
      },
    );

    it('grants a deferred purchase once it is approved', async () => {
      store.deferNextPurchase();
      await billing.purchase(productId);

      store.approveDeferredPurchase(productId);

      expect(await billing.getEntitlement()).toMatchObject({ active: true, productId });
    });

    it('restores a subscription from another phone, and keeps it', async () => {
      store.subscribeElsewhere(productId);

      const result = await billing.restore();

      expect(result).toMatchObject({ active: true, productId });
      expect(await billing.getEntitlement()).toEqual(result);
    });

    it('turns the trial into a paid period at the renewal', async () => {
      await reachEndOfTrial();

      store.renewSubscription();

      const { expiresAt, ...entitlement } = await billing.getEntitlement();
      expect(entitlement).toEqual({ active: true, productId, inTrial: false });
      expect(Date.parse(expiresAt!) - Date.now()).toBeGreaterThanOrEqual(28 * DAY_MS);
    });

    it.each(['getEntitlement', 'restore'] as const)(
      '%s names the product that lapsed',
      async (method) => {
        await reachEndOfTrial();

        store.expireSubscription();

        expect(await billing[method]()).toMatchObject({ active: false, productId });
      },
    );

    it('offers no second trial after a lapse', async () => {
      await reachEndOfTrial();

      store.expireSubscription();

      const products = await billing.getProducts();
      expect(products.map(({ trialDayCount }) => trialDayCount)).toEqual([0, 0]);
    });

    it('ends a refunded subscription at once', async () => {
      await reachEndOfTrial();
      store.renewSubscription();

      store.refundSubscription();

      const { active, expiresAt } = await billing.getEntitlement();
      expect(active).toBe(false);
      expect(Date.parse(expiresAt!)).toBeLessThanOrEqual(Date.now());
    });

    it.each(CALLS)('%s rejects while the store is unreachable', async (_, callMethod) => {
      store.disconnect();

      await expect(callMethod(billing, productId)).rejects.toThrow();
    });

    it.each(CALLS)('%s rejects at the timeout while the store is silent', async (_, callMethod) => {
      store.stopResponding();
      const onRejection = jest.fn();

      callMethod(billing, productId).catch(onRejection);
      await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);

      expect(onRejection).toHaveBeenCalled();
    });
  });
}
