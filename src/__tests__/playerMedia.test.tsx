import { act, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { ApiError } from '@/services/api/api';
import { downloadMedia } from '@/stores/media/mediaDownloads';
import { PREFETCH_DELAY_MS } from '@/stores/media/mediaSync';
import { delayResponses, hasClip, serveMedia } from '@dev/testing/fakeMediaServices';
import { BRIDGE } from '@dev/testing/playerFixtures';
import { advanceTime, pressControl, renderApp } from '@dev/testing/renderApp';
import {
  getCounter,
  getVideoPlayer,
  PORTRAIT_WINDOW,
  renderPlayer,
} from '@dev/testing/renderPlayer';
import { createTestEnvironment } from '@dev/testing/testEnvironment';

const OFFLINE_BANNER = 'Media unavailable offline';
const LATE_VOICE_BANNER = 'Names and instructions are on their way';
const MOBILE_DATA = { networkType: 'cellular' };

const refuseManifest = (code) => ({
  prepare: ({ api }) => void api.getMediaManifest.mockRejectedValue(new ApiError(code)),
});
const hangFiles = ({ mediaCache }) =>
  void mediaCache.directory.fetchBytes.mockReturnValue(new Promise(() => {}));

async function renderPrefetchedApp(url) {
  const environment = createTestEnvironment();
  serveMedia(environment.services);
  await renderApp({ environment, url });
  await advanceTime(PREFETCH_DELAY_MS);
  return environment;
}

beforeEach(() => Dimensions.set({ window: PORTRAIT_WINDOW }));

test('acceptance check 10: a pre-fetched workout plays video and voice offline', async () => {
  const { services, switches } = await renderPrefetchedApp('/');
  switches.setState({ networkType: 'none' });
  services.mediaCache.directory.fetchBytes.mockRejectedValue(new Error('offline'));

  await pressControl('Start');
  await advanceTime(21_000);

  const { uri, playing } = getVideoPlayer();
  const exerciseId = uri.match(/_([a-z-]+)\.mp4$/)[1];
  expect(playing).toBe(true);
  expect(services.coachAudio.track.isPlaying).toBe(true);
  expect(hasClip(services.coachAudio.track, `${exerciseId}.cue`)).toBe(true);
  expect(hasClip(services.coachAudio.track, 'four')).toBe(true);
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test.each([
  ['no network', { switches: { networkType: 'none' } }],
  ['an unreachable server', refuseManifest('unreachable')],
])('with %s it shows the still and the banner, and counts', async (_, options) => {
  const { services } = await renderPlayer([BRIDGE], options);

  await advanceTime(23_000);

  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Picture of/ })).toBeOnTheScreen();
  expect(getCounter('Rep 2 of 8')).toBeOnTheScreen();
  expect(hasClip(services.coachAudio.track, 'seven')).toBe(true);
});

test('case 73: signed out but online, the banner says to sign in', async () => {
  await renderPlayer([BRIDGE], refuseManifest('unauthorized'));

  expect(screen.getByText('Sign in to download this exercise')).toBeOnTheScreen();
});

test('case 37: while the files hang, the workout plays and a banner says what is missing', async () => {
  await renderPlayer([BRIDGE], { switches: MOBILE_DATA, prepare: hangFiles });

  await advanceTime(5000);

  expect(getCounter('18 seconds left')).toBeOnTheScreen();
  expect(screen.getByText(LATE_VOICE_BANNER)).toBeOnTheScreen();
});

test('case 37: once a late manifest has answered, the banner is gone and the video plays', async () => {
  await renderPlayer([BRIDGE], {
    switches: MOBILE_DATA,
    prepare: ({ api }) => delayResponses(api.getMediaManifest, 4000),
  });

  await advanceTime(8000);
  await advanceTime();

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('img', { name: /^Video of/ })).toBeOnTheScreen();
});

test('Start anyway does not wait for the download', async () => {
  const { services } = await renderPlayer([BRIDGE], { prepare: hangFiles });
  await advanceTime(1000);

  await pressControl('Start anyway');

  expect(services.coachAudio.track.isPlaying).toBe(true);
});

test("offline in the dark theme, the light theme's video plays", async () => {
  const { services } = await renderPlayer([BRIDGE], {
    async prepare({ api }, runtime) {
      await downloadMedia(runtime, ['bridge.mp4']);
      api.getMediaManifest.mockRejectedValue(new ApiError('unreachable'));
    },
  });

  await advanceTime(1000);
  await act(async () => services.appearance.setPreference('dark'));

  expect(getVideoPlayer()).toMatchObject({
    uri: expect.stringMatching(/_bridge\.mp4$/),
    playing: true,
  });
});

test('a change of the theme fetches its video and plays that', async () => {
  const { services } = await renderPlayer([BRIDGE]);

  await advanceTime(1000);
  await act(async () => services.appearance.setPreference('dark'));
  await advanceTime();

  expect(getVideoPlayer().uri).toMatch(/_bridge\.dark\.mp4$/);
});

test("an exercise's detail fetches its video on mobile data", async () => {
  const environment = createTestEnvironment({ switches: MOBILE_DATA });
  serveMedia(environment.services);

  await renderApp({ environment, url: '/exercise/clam' });
  await advanceTime();

  expect(environment.services.mediaCache.directory.fetchBytes.mock.calls).toEqual([['clam.mp4']]);
  expect(getVideoPlayer()).toMatchObject({ playing: true, muted: true, loop: true });
});

describe('Remove downloads', () => {
  async function removeDownloads() {
    const { files } = (await renderPrefetchedApp('/settings/media')).services.mediaCache.directory;
    const previousNames = [...files.keys()];
    await pressControl('Remove downloads');
    await pressControl('Remove');
    return { files, previousNames };
  }

  test('it deletes every file', async () => {
    const { files } = await removeDownloads();

    expect(screen.getByText('0 MB')).toBeOnTheScreen();
    expect(files.size).toBe(0);
  });

  test('case 38: on Wi-Fi the next workout downloads again', async () => {
    const { files, previousNames } = await removeDownloads();

    await advanceTime(PREFETCH_DELAY_MS);

    expect([...files.keys()].sort()).toEqual(previousNames.sort());
  });
});
