import { screen } from '@testing-library/react-native';

import { press, renderApp } from '@/testing/renderApp';

describe('navigation', () => {
  it('opens onboarding on first launch', async () => {
    await renderApp({ scenario: 'first-launch' });

    expect(screen).toHavePathname('/onboarding');
  });

  it('opens a tab from the tab bar', async () => {
    await renderApp();

    await press('Progress', 'tab');

    expect(screen).toHavePathname('/progress');
  });

  it('offers a way back from an unknown link', async () => {
    await renderApp({ url: '/no-such-page' });

    await press('Go back');

    expect(screen).toHavePathname('/');
  });
});
