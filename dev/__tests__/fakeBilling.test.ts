import { createFakeBilling } from '@dev/fakeBilling';
import { createShiftedClock } from '@dev/shiftedClock';
import { createSwitchesStore } from '@dev/switches';
import { describeBillingContract } from '@dev/testing/billingContract';

describeBillingContract('the fake', () => {
  const switches = createSwitchesStore();

  function startPeriod(changes) {
    switches.setState({ ...changes, purchasedAt: new Date().toISOString() });
  }

  return {
    billing: createFakeBilling(switches, createShiftedClock(switches)),
    store: {
      cancelNextPurchase: () => switches.setState({ billingFault: 'cancelledPurchase' }),
      deferNextPurchase: () => switches.setState({ billingFault: 'pendingPurchase' }),
      approveDeferredPurchase: (productId) => startPeriod({ entitlement: 'trial', productId }),
      subscribeElsewhere: (productId) => startPeriod({ entitlement: 'restorable', productId }),
      renewSubscription: () => startPeriod({ entitlement: 'active' }),
      // The fake never renews by itself.
      expireSubscription: () => undefined,
      refundSubscription: () => switches.setState({ entitlement: 'lapsed' }),
      disconnect: () => switches.setState({ billingFault: 'unreachable' }),
      stopResponding: () => switches.setState({ billingFault: 'unresponsive' }),
    },
  };
});
