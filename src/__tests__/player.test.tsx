import { act, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { ApiError } from '@/services/api/api';
import { readClipFile, serveMedia } from '@dev/testing/fakeMediaServices';
import {
  BRIDGE,
  EXERCISE_SECONDS,
  HOLD,
  startTestWorkout,
  TEN_EXERCISES,
  TWO_SIDED_HOLD,
} from '@dev/testing/playerFixtures';
import {
  advanceTime,
  pressControl,
  pressSystemBack,
  renderApp,
  setAppState,
} from '@dev/testing/renderApp';
import { createTestEnvironment, createTestRuntime } from '@dev/testing/testEnvironment';
import { playExercises } from '@dev/testing/workoutHelpers';

const OFFLINE_BANNER = 'Media unavailable offline';
const PORTRAIT = { width: 390, height: 844, scale: 3, fontScale: 1 };

const getVideoPlayer = () => screen.getByTestId('video').props.player;
const getCounter = (name) => screen.getByRole('timer', { name });

/** Opens the player on a workout of `exercises`. `prepare` changes the services first. */
async function openPlayer(exercises, { prepare = () => {}, ...options } = {}) {
  const environment = createTestRuntime(options);
  const servedFiles = serveMedia(environment.services);
  prepare(environment.services, servedFiles);
  const { id } = startTestWorkout(environment.runtime, exercises);
  await renderApp({ environment, url: `/player/${id}` });
  return environment;
}

function hasClip({ layout }, clipId) {
  const samples = readClipFile(clipId).subarray(44);
  return layout.some(({ bytes }) => samples.equals(bytes));
}

beforeEach(() => Dimensions.set({ window: PORTRAIT }));

describe('media', () => {
  test('acceptance check 10: a pre-fetched workout plays video and voice offline', async () => {
    const environment = createTestEnvironment();
    const { services, switches } = environment;
    serveMedia(services);
    await renderApp({ environment });
    switches.setState({ networkType: 'none' });
    services.mediaCache.directory.fetchBytes.mockRejectedValue(new Error('offline'));

    await pressControl('Start');
    await advanceTime(21_000);

    const { uri, playing } = getVideoPlayer();
    const exerciseId = uri.match(/[0-9a-f]{32}-(.+)\.mp4$/)[1];
    expect(playing).toBe(true);
    expect(services.coachAudio.track.isPlaying).toBe(true);
    expect(hasClip(services.coachAudio.track, `${exerciseId}.cue.wav`)).toBe(true);
    expect(hasClip(services.coachAudio.track, '4')).toBe(true);
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  test.each([
    ['no network', { switches: { networkType: 'none' } }],
    [
      'a refusing server',
      {
        prepare: ({ api }) => api.getMediaManifest.mockRejectedValue(new ApiError('unauthorized')),
      },
    ],
  ])('with %s it shows the still and the banner, and counts', async (_, options) => {
    const { services } = await openPlayer([BRIDGE], options);

    await advanceTime(23_000);

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Picture of/ })).toBeOnTheScreen();
    expect(getCounter('Rep 2 of 8')).toBeOnTheScreen();
    expect(hasClip(services.coachAudio.track, '7')).toBe(true);
  });

  test('it starts after 3 s when the server does not answer', async () => {
    const { services } = await openPlayer([BRIDGE], {
      prepare: ({ api }) => api.getMediaManifest.mockReturnValue(new Promise(() => {})),
    });
    expect(screen.getByRole('heading', { name: 'Get ready' })).toBeOnTheScreen();

    await advanceTime(3000);

    expect(services.coachAudio.track.isPlaying).toBe(true);
  });

  test('on mobile data it fetches the voice first, and a late video replaces its still', async () => {
    const { services } = await openPlayer([BRIDGE], {
      switches: { networkType: 'cellular' },
      prepare: ({ mediaCache }, servedFiles) =>
        mediaCache.directory.fetchBytes.mockImplementation(
          (key) => new Promise((resolve) => setTimeout(resolve, 5000, servedFiles.get(key))),
        ),
    });
    expect(screen.getByRole('progressbar', { name: 'Download' })).toBeOnTheScreen();

    await advanceTime(5000);
    expect(hasClip(services.coachAudio.track, 'bridge.cue.wav')).toBe(true);
    expect(screen.getByRole('img', { name: /^Picture of/ })).toBeOnTheScreen();

    await advanceTime(5000);
    await advanceTime();
    expect(screen.getByRole('img', { name: /^Video of/ })).toBeOnTheScreen();
  });

  test('Start anyway does not wait for the download', async () => {
    const { services } = await openPlayer([BRIDGE], {
      prepare: ({ mediaCache }) =>
        mediaCache.directory.fetchBytes.mockReturnValue(new Promise(() => {})),
    });

    await pressControl('Start anyway');

    expect(services.coachAudio.track.isPlaying).toBe(true);
  });

  test("an exercise's detail fetches its video on mobile data", async () => {
    const environment = createTestEnvironment({ switches: { networkType: 'cellular' } });
    serveMedia(environment.services);

    await renderApp({ environment, url: '/exercise/clam' });
    await advanceTime();

    expect(environment.services.mediaCache.directory.fetchBytes.mock.calls).toEqual([['clam.mp4']]);
    expect(getVideoPlayer()).toMatchObject({ playing: true, muted: true, loop: true });
  });

  test('Settings removes the downloads', async () => {
    const environment = createTestEnvironment();
    serveMedia(environment.services);
    await renderApp({ environment, url: '/settings/media' });

    await pressControl('Remove downloads');
    await pressControl('Remove');

    expect(screen.getByText('0 MB')).toBeOnTheScreen();
    expect(environment.services.mediaCache.directory.files.size).toBe(0);
  });
});

describe('interruptions', () => {
  test('case 1: after unlocking, the counter and the video are in step at once', async () => {
    const { services } = await openPlayer([BRIDGE]);
    await advanceTime(21_000);
    await setAppState('background');
    getVideoPlayer().pause();

    services.coachAudio.track.positionSeconds = 36;
    await setAppState('active');

    expect(getCounter('Rep 6 of 8')).toBeOnTheScreen();
    expect(getVideoPlayer()).toMatchObject({ playing: true, currentTime: 1 });
  });

  test('the video of the next exercise does not play while the phone is locked', async () => {
    await openPlayer(TEN_EXERCISES);
    await setAppState('background');
    getVideoPlayer().pause();

    await advanceTime((EXERCISE_SECONDS + 25) * 1000);

    expect(getVideoPlayer().playing).toBe(false);
    await setAppState('active');
    expect(getVideoPlayer().playing).toBe(true);
  });

  test('case 2: system Back pauses and asks, and Resume opens exercise 4 of 10', async () => {
    const { services } = await openPlayer(TEN_EXERCISES);
    await advanceTime((3 * EXERCISE_SECONDS + 25) * 1000);

    await pressSystemBack();
    expect(services.coachAudio.track.isPlaying).toBe(false);
    await pressControl('Leave workout');
    expect(screen).toHavePathname('/');
    await pressControl(/^Resume/);

    expect(screen.getByRole('heading', { name: 'Get ready' })).toBeOnTheScreen();
    expect(screen.getByText('4 of 10')).toBeOnTheScreen();
  });

  test('case 4: after a rotation at rep 5, rep 6 follows on the same track', async () => {
    const { services } = await openPlayer([BRIDGE]);
    await advanceTime(32_000);
    const videoPlayer = getVideoPlayer();

    act(() => Dimensions.set({ window: { ...PORTRAIT, width: 844, height: 390 } }));
    expect(getCounter('Rep 5 of 8')).toBeOnTheScreen();
    await advanceTime(3000);

    expect(getCounter('Rep 6 of 8')).toBeOnTheScreen();
    expect(services.coachAudio.openTrack).toHaveBeenCalledTimes(1);
    expect(services.coachAudio.track.seek).not.toHaveBeenCalled();
    expect(getVideoPlayer()).toBe(videoPlayer);
  });

  test('case 6: a call that pauses the audio pauses the screen and the video', async () => {
    const { track } = (await openPlayer([BRIDGE])).services.coachAudio;
    await advanceTime(25_000);
    expect(getVideoPlayer().playing).toBe(true);

    track.pause();
    act(track.emitStatus);

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
    expect(getVideoPlayer().playing).toBe(false);
  });
});

describe('screen', () => {
  test('the second side is named and mirrored', async () => {
    await openPlayer([TWO_SIDED_HOLD]);

    await advanceTime(44_000);

    expect(screen.getByText('Second side')).toBeOnTheScreen();
    expect(screen.getByRole('img')).toHaveStyle({ transform: [{ scaleX: -1 }] });
  });

  test('the paused player opens the exercise', async () => {
    await openPlayer([BRIDGE]);

    await pressControl('Pause');
    await pressControl('How to do it');

    expect(screen).toHavePathname('/exercise/bridge');
  });

  test('the end of the track opens the rating', async () => {
    await openPlayer([HOLD]);

    await advanceTime(56_000);

    expect(screen).toHavePathname('/rate');
  });

  test('a workout that was killed after its last exercise ends on Resume', async () => {
    const environment = createTestRuntime();
    playExercises(environment.runtime, Infinity);
    await renderApp({ environment });

    await pressControl('Resume');
    await advanceTime(10_000);

    expect(screen.getByText('Workout complete')).toBeOnTheScreen();
  });

  test('leaving after midnight does not promise that the workout can be resumed', async () => {
    await openPlayer(TEN_EXERCISES, { now: '2027-01-13T23:59' });
    await advanceTime(2 * EXERCISE_SECONDS * 1000);

    await pressSystemBack();

    expect(screen.getByText(/It's a new day, so you can't come back to it/)).toBeOnTheScreen();
  });

  test('an unknown workout is not found', async () => {
    await renderApp({ url: '/player/unknown' });

    expect(screen.getByText("We can't find that workout")).toBeOnTheScreen();
  });
});
