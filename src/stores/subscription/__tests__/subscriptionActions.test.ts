import { NO_ENTITLEMENT } from '@/services/billing/billing';
import { createRuntime } from '@/stores/createRuntime';
import { purchaseProduct, refreshEntitlement } from '@/stores/subscription/subscriptionActions';
import { isEntitled } from '@/stores/subscription/subscriptionSelectors';
import { createTestRuntime } from '@dev/testing/testEnvironment';

async function createRefreshedRuntime(entitlement) {
  const environment = createTestRuntime({
    switches: { entitlement, productId: 'matwell.monthly' },
  });
  await refreshEntitlement(environment.runtime);
  return environment;
}

describe('the cached entitlement', () => {
  it('is in force at launch, before the store answers', async () => {
    const { services } = await createRefreshedRuntime('active');

    expect(isEntitled(createRuntime(services))).toBe(true);
  });

  it.each([
    ['trial', '2027-01-16T08:59', true],
    ['trial', '2027-01-16T09:00', false],
    ['active', '2027-02-16T08:59', true],
    ['active', '2027-02-16T09:00', false],
  ])('without the store, of kind %s at %s, is active: %s', async (kind, now, expected) => {
    const { runtime, switches } = await createRefreshedRuntime(kind);
    switches.setState({ billingFault: 'unreachable' });
    jest.setSystemTime(new Date(now));

    await refreshEntitlement(runtime);

    expect(isEntitled(runtime)).toBe(expected);
  });

  it('gets no grace period once the store has reported the lapse', async () => {
    const { runtime, services, switches } = await createRefreshedRuntime('active');
    switches.setState({ entitlement: 'lapsed' });

    await refreshEntitlement(runtime);

    expect(isEntitled(createRuntime(services))).toBe(false);
  });

  it('is ignored when it is unreadable', async () => {
    const { services } = await createRefreshedRuntime('active');
    services.secureStore.set('entitlement', '{"active":tr');

    expect(isEntitled(createRuntime(services))).toBe(false);
  });
});

describe('purchaseProduct', () => {
  it('is not undone by a refresh that started before it', async () => {
    const { runtime, services } = await createRefreshedRuntime('none');
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 1000, NO_ENTITLEMENT)));
    void refreshEntitlement(runtime);

    await purchaseProduct(runtime, 'matwell.yearly');
    await jest.advanceTimersByTimeAsync(1000);

    expect(isEntitled(runtime)).toBe(true);
  });
});
