import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '@dev/testing/renderApp';
import { createTestEnvironment, readRecords } from '@dev/testing/testEnvironment';

function renderLapsed(billingFault = 'none', url = '/') {
  return renderApp({ url, switches: { entitlement: 'lapsed', billingFault } });
}

describe('the entitlement', () => {
  async function renderAfterTrial() {
    const environment = await renderApp({
      scenario: 'history-six-weeks',
      switches: { entitlement: 'trial' },
    });
    jest.setSystemTime(new Date('2027-01-16T09:00'));
    await advanceTime(60_000);
    return environment;
  }

  it('acceptance check 11: shows the paywall on Home after the trial', async () => {
    await renderAfterTrial();

    expect(screen.getByText('Your free trial has ended')).toBeVisible();
  });

  it('acceptance check 11: keeps Progress after the trial', async () => {
    const { activeDayCount } = readRecords(await renderAfterTrial()).summary;

    await pressControl('Progress', 'tab');

    expect(screen.getByText(`${activeDayCount} active days`)).toBeVisible();
  });

  it('brings back the same records when the user subscribes again', async () => {
    const environment = await renderApp({ scenario: 'lapsed' });
    const { plan, training, summary } = readRecords(environment);

    await pressControl('Subscribe');

    expect(screen.queryByText('Your subscription has ended')).toBeNull();
    expect(readRecords(environment)).toMatchObject({ plan, training, summary });
  });

  it('lets a workout that is playing go on after a lapse', async () => {
    const { switches } = await renderApp();
    await pressControl(/^Start/);

    await act(async () => switches.setState({ entitlement: 'lapsed' }));

    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });

  it('stops waiting for a store that does not answer', async () => {
    const environment = createTestEnvironment();
    environment.services.billing.getEntitlement = () => new Promise(() => {});
    await renderApp({ environment });

    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
  });

  it('shows the days left of a trial in Settings', async () => {
    await renderApp({ url: '/settings', switches: { entitlement: 'trial' } });

    expect(screen.getByText('3 days left')).toBeVisible();
  });

  it.each([
    '/challenges',
    '/challenge/easy-arms',
    '/workout?challengeId=wake-up-your-glutes&day=5',
  ])('shows the paywall at %s without an entitlement', async (url) => {
    await renderApp({ scenario: 'lapsed', url });

    expect(screen.getByText('Your subscription has ended')).toBeOnTheScreen();
  });

  it('shows the paywall in place of a linked player', async () => {
    await renderLapsed('none', '/player/any-workout');

    expect(screen.getByText('Your subscription has ended')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Close' })).toBeVisible();
  });

  it.each([
    ['cancelledPurchase', 'Subscribe', 'Purchase cancelled'],
    ['pendingPurchase', 'Subscribe', 'Your purchase is waiting for approval'],
    ['none', 'Restore purchases', 'Nothing to restore'],
    ['failingRestore', 'Restore purchases', "Couldn't restore purchases"],
  ])('stays on the paywall with fault %s after %s', async (billingFault, buttonName, message) => {
    await renderLapsed(billingFault);

    await pressControl(buttonName);

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  it('retries a failed purchase', async () => {
    const { services, switches } = await renderLapsed();
    jest.spyOn(services.billing, 'purchase').mockRejectedValueOnce(new Error('store failure'));
    await pressControl('Subscribe');

    await pressControl('Retry');

    expect(switches.getState().entitlement).toBe('active');
  });

  it('unlocks Home after a restore', async () => {
    await renderApp({ switches: { entitlement: 'restorable' } });

    await pressControl('Restore purchases');

    expect(screen.queryByText('Unlock your plan')).toBeNull();
  });

  it.each([
    ['unreachable', "Can't reach the store"],
    ['unavailable', 'Purchases are unavailable'],
  ])('offers no purchase while billing is %s', async (billingFault, message) => {
    await renderLapsed(billingFault);

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });
});

describe('the deadline of the trial', () => {
  it('case 57: is Tuesday 09:26 on a paywall that is read on Sunday 09:26', async () => {
    await renderApp({ now: '2027-01-10T09:26', switches: { entitlement: 'none' } });

    expect(screen.getByText('Tuesday 12 January, 09:26')).toBeVisible();
  });

  it('case 57: is the same in Settings during the trial', async () => {
    await renderApp({
      url: '/settings',
      now: '2027-01-10T09:26',
      switches: { entitlement: 'trial' },
    });

    expect(screen.getByText('Cancel by Tuesday 12 January, 09:26 to pay nothing.')).toBeVisible();
  });

  it('leaves Settings once it has passed', async () => {
    await renderApp({
      url: '/settings',
      now: '2027-01-10T09:26',
      switches: { entitlement: 'trial' },
    });

    jest.setSystemTime(new Date('2027-01-12T09:25'));
    await advanceTime(60_000);

    expect(screen.queryByText(/^Cancel by/)).toBeNull();
  });
});

describe('a notice of the store', () => {
  it('case 63: "Nothing to restore" is gone once she has subscribed', async () => {
    const { switches } = await renderLapsed('none', '/settings');
    await pressControl('Restore purchases');
    const notice = screen.getByText('Nothing to restore');

    await act(async () => switches.setState({ entitlement: 'active' }));

    expect(notice).not.toBeOnTheScreen();
  });

  it('is gone when she returns to its tab', async () => {
    await renderLapsed();
    await pressControl('Restore purchases');

    await pressControl('Progress', 'tab');
    await pressControl('Home', 'tab');

    expect(screen.queryByText('Nothing to restore')).toBeNull();
  });

  it('case 63: offers Retry when the prices have not loaded after 10 s', async () => {
    const environment = createTestEnvironment({ switches: { entitlement: 'none' } });
    jest
      .spyOn(environment.services.billing, 'getProducts')
      .mockReturnValueOnce(new Promise(() => {}));
    await renderApp({ environment });
    await advanceTime(10_000);

    await pressControl('Retry');

    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeVisible();
  });
});
