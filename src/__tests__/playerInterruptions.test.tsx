import { impactAsync } from 'expo-haptics';
import { act, screen } from 'expo-router/testing-library';
import { AppState, Dimensions } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { BRIDGE, EXERCISE_SECONDS, TEN_EXERCISES } from '@dev/testing/playerFixtures';
import { advanceTime, pressControl, pressSystemBack, setAppState } from '@dev/testing/renderApp';
import {
  getCounter,
  getVideoPlayer,
  PORTRAIT_WINDOW,
  renderPlayer,
} from '@dev/testing/renderPlayer';

// Like Android's module, it vibrates whatever the app's state.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

beforeEach(() => {
  Dimensions.set({ window: PORTRAIT_WINDOW });
  AppState.currentState = 'active';
});

test('case 1: after unlocking, the counter and the video are in step at once', async () => {
  const { services } = await renderPlayer([BRIDGE]);
  await advanceTime(21_000);
  await setAppState('background');
  getVideoPlayer().pause();

  services.coachAudio.track.positionSeconds = 36;
  await setAppState('active');

  expect(getCounter('Rep 6 of 8')).toBeOnTheScreen();
  expect(getVideoPlayer()).toMatchObject({ playing: true, currentTime: 1 });
});

test('the video of the next exercise does not play while the phone is locked', async () => {
  await renderPlayer(TEN_EXERCISES);
  await advanceTime(1000);
  await setAppState('background');
  getVideoPlayer().pause();

  await advanceTime((EXERCISE_SECONDS + 25) * 1000);

  expect(getVideoPlayer().playing).toBe(false);
});

test.each([
  ['active', 4],
  ['background', 0],
])(
  'in the app state %s a countdown and a start make %d vibrations',
  async (appState, expectedCount) => {
    await renderPlayer([BRIDGE]);
    await setAppState(appState);
    impactAsync.mockClear();

    await advanceTime(21_000);

    expect(impactAsync).toHaveBeenCalledTimes(expectedCount);
  },
);

test('case 2: system Back pauses and asks', async () => {
  const { services } = await renderPlayer(TEN_EXERCISES);

  await pressSystemBack();

  expect(services.coachAudio.track.isPlaying).toBe(false);
  expect(screen.getByRole('heading', { name: 'Leave this workout?' })).toBeOnTheScreen();
});

test('case 2: after leaving during exercise 4 of 10, Resume opens exercise 4', async () => {
  await renderPlayer(TEN_EXERCISES);
  await advanceTime((3 * EXERCISE_SECONDS + 25) * 1000);
  await pressSystemBack();
  await pressControl('Leave workout');

  await pressControl(/^Resume/);

  expect(screen.getByRole('heading', { name: 'Get ready' })).toBeOnTheScreen();
  expect(screen.getByText(catalog.getExercise(TEN_EXERCISES[3].exerciseId).name)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
});

test('case 4: after a rotation at rep 5, rep 6 follows on the same track', async () => {
  const { services } = await renderPlayer([BRIDGE]);
  await advanceTime(32_000);
  const videoPlayer = getVideoPlayer();
  services.coachAudio.track.seek.mockClear();

  act(() => Dimensions.set({ window: { ...PORTRAIT_WINDOW, width: 844, height: 390 } }));
  await advanceTime(3000);

  expect(getCounter('Rep 6 of 8')).toBeOnTheScreen();
  expect(services.coachAudio.openTrack).toHaveBeenCalledTimes(1);
  expect(services.coachAudio.track.seek).not.toHaveBeenCalled();
  expect(getVideoPlayer()).toBe(videoPlayer);
});

test('case 6: a call that pauses the audio pauses the screen and the video', async () => {
  const { track } = (await renderPlayer([BRIDGE])).services.coachAudio;
  await advanceTime(25_000);

  track.pause();
  act(track.emitStatus);

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  expect(getVideoPlayer().playing).toBe(false);
});

test('a headset button that pauses the video stops neither the count nor the next video', async () => {
  await renderPlayer(TEN_EXERCISES);
  await advanceTime(25_000);

  getVideoPlayer().pause();
  await advanceTime(EXERCISE_SECONDS * 1000);
  await advanceTime();

  expect(getCounter('Rep 2 of 8')).toBeOnTheScreen();
  expect(getVideoPlayer().playing).toBe(true);
});

test('leaving after midnight does not promise that the workout can be resumed', async () => {
  await renderPlayer(TEN_EXERCISES, { now: '2027-01-13T23:59' });
  await advanceTime(2 * EXERCISE_SECONDS * 1000);

  await pressSystemBack();

  expect(screen.getByText(/It's a new day, so you can't come back to it/)).toBeOnTheScreen();
});
