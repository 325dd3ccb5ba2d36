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

it.each(['/challenges', '/challenge/easy-arms', '/workout?challengeId=wake-up-your-glutes&day=5'])(
  'shows the paywall at %s without an entitlement',
  async (url) => {
    await renderApp({ scenario: 'lapsed', url });

    expect(screen.getByText('Your subscription has ended')).toBeOnTheScreen();
  },
);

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
