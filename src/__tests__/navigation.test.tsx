import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, becomeIdle, pressControl, renderApp } from '@dev/testing/renderApp';

describe('navigation', () => {
  it('opens onboarding on first launch', async () => {
    await renderApp({ scenario: 'first-launch' });

    expect(screen).toHavePathname('/onboarding');
  });

  it('opens a tab from the tab bar', async () => {
    await renderApp();

    await pressControl('Progress', 'tab');

    expect(screen).toHavePathname('/progress');
  });

  it.each([
    '/no-such-page',
    '/rate',
    '/player/unknown',
    '/challenge/constructor',
    '/exercise-progress/__proto__',
    '/exercise/%E0%A4%A',
    '/workout?challengeId=easy-arms&challengeId=easy-arms&day=1',
  ])('offers a way back from %s', async (url) => {
    await renderApp({ url });

    await pressControl('Go back');

    expect(screen).toHavePathname('/');
  });
});

describe('a route that fails to render', () => {
  const error = new Error('render failed');

  /** Opens Settings, whose first render throws `error`. */
  async function renderWithFailure() {
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const formatSpy = jest
      .spyOn(require('@/components/settings/settingsLabels'), 'formatSchedule')
      .mockImplementation(() => {
        throw error;
      });
    const environment = await renderApp({ url: '/settings' });
    formatSpy.mockRestore();
    consoleSpy.mockRestore();
    return environment;
  }

  it('is shown and reported', async () => {
    const { services } = await renderWithFailure();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(services.errorReporter.reportError.mock.calls).toEqual([[error]]);
  });

  it('ends with Retry, without a second report', async () => {
    const { services } = await renderWithFailure();

    await pressControl('Retry');

    expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
    expect(services.errorReporter.reportError).toHaveBeenCalledTimes(1);
  });
});

describe('a hidden tab', () => {
  const HIDDEN = { includeHiddenElements: true };

  it('is mounted once the app is idle', async () => {
    await renderApp();

    await becomeIdle();

    expect(screen.getByText('Credits', HIDDEN)).toBeOnTheScreen();
  });

  async function changeCoachingAboveSettings() {
    await renderApp({ url: '/settings' });
    await pressControl('Coach, Full');
    await pressControl('Brief', 'radio');
  }

  it('does not render for a save on another screen', async () => {
    await changeCoachingAboveSettings();

    expect(screen.getByLabelText('Coach, Full', HIDDEN)).toBeOnTheScreen();
  });

  it('shows that save once the app is idle', async () => {
    await changeCoachingAboveSettings();

    await becomeIdle();

    expect(screen.getByLabelText('Coach, Brief', HIDDEN)).toBeOnTheScreen();
  });

  it('shows that save when it gains the focus', async () => {
    await changeCoachingAboveSettings();

    await pressControl('Back');

    expect(screen.getByLabelText('Coach, Brief')).toBeOnTheScreen();
  });
});

/** A workout can be resumed once one of its sets is finished. */
const FIRST_SET_END_MS = 50_000;

describe('a link during a workout', () => {
  it.each(['/', '/workout'])('to %s never leads to a second coach', async (path) => {
    const { coachAudio } = (await renderApp()).services;
    await pressControl('Start');
    await advanceTime(FIRST_SET_END_MS);
    const firstTrack = coachAudio.track;
    act(() => router.navigate(path));
    await advanceTime();

    await pressControl('Resume');

    expect(
      [...new Set([firstTrack, coachAudio.track])].filter((track) => track.isPlaying),
    ).toHaveLength(1);
  });
});
