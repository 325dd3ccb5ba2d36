import { catalog } from '@/catalog/catalog';
import { isBundledClip } from '@/catalog/coachCatalog';
import { getMusicKey } from '@/engines/script/mediaKeys';
import { downloadMedia } from '@/stores/media/mediaDownloads';
import { updateCoachSettings } from '@/stores/settings/settingsActions';
import { delayResponses, hasClip } from '@dev/testing/fakeMediaServices';
import { BRIDGE, HOLD } from '@dev/testing/playerFixtures';

import { advanceSeconds, openPlayer } from './openPlayer';

const SET_UP_CLIP_ID = 'bridge.cue';
const SET_UP_KEY = catalog.getExercise('bridge').cueAudioKey;
const MUSIC_KEY = getMusicKey('still-water');

const listFetchedKeys = (directory) => directory.fetchBytes.mock.calls.map(([key]) => key);
const hangFiles = ({ directory }) =>
  void directory.fetchBytes.mockReturnValue(new Promise(() => {}));
const delayManifest = ({ services }) => delayResponses(services.api.getMediaManifest, 4000);

describe('downloads', () => {
  test("it fetches the workout's clips in the chosen voice, then its video, then the music", async () => {
    const { directory, getState } = await openPlayer([BRIDGE], {
      switches: { networkType: 'cellular' },
      prepare: ({ runtime }) => updateCoachSettings(runtime, { voice: 'male' }),
    });

    const clipKeys = getState()
      .timeline.clipIds.filter((id) => !isBundledClip(id))
      .map((id) => `${id}.male.mp3`);
    expect(listFetchedKeys(directory)).toEqual([...clipKeys, 'bridge.mp4', MUSIC_KEY]);
  });

  test('in the dark theme it fetches only the dark video', async () => {
    const { directory } = await openPlayer([BRIDGE], {
      prepare: ({ services }) => services.appearance.setPreference('dark'),
    });

    expect(listFetchedKeys(directory).filter((key) => key.endsWith('.mp4'))).toEqual([
      'bridge.dark.mp4',
    ]);
  });

  test.each([
    ['the manifest answers after 4 s', delayManifest],
    ['the files hang', hangFiles],
  ])('case 37: when %s, the workout starts by itself after 3 s', async (_, prepare) => {
    const { services } = await openPlayer([BRIDGE], {
      switches: { networkType: 'cellular' },
      prepare,
    });

    await advanceSeconds(3);

    expect(services.coachAudio.track.isPlaying).toBe(true);
  });

  test('case 37: late clips join the running track at the same position', async () => {
    const { services, getState } = await openPlayer([BRIDGE, HOLD], { prepare: delayManifest });

    await advanceSeconds(3 + 10);

    const { track } = services.coachAudio;
    expect(hasClip(track, SET_UP_CLIP_ID)).toBe(true);
    expect(track).toMatchObject({ positionSeconds: 10, isPlaying: true });
    expect(getState()).toMatchObject({ missingCues: [], playedSeconds: 10 });
  });

  test('case 37: files that hang are requested again while the workout plays', async () => {
    const { directory, servedFiles, getState } = await openPlayer([BRIDGE, HOLD], {
      prepare: hangFiles,
    });
    await advanceSeconds(5);

    directory.fetchBytes.mockImplementation(async (key) => servedFiles.get(key));
    await advanceSeconds(45);

    expect(getState().missingCues).toEqual([]);
  });

  test('a clip that has arrived is not reported as missing while it waits to join', async () => {
    const { getState } = await openPlayer([BRIDGE, HOLD], {
      prepare: ({ directory }) => delayResponses(directory.fetchBytes, 10),
    });
    await advanceSeconds(0.2);

    expect(getState()).toMatchObject({ missingCues: [], isFetchingMedia: false });
    expect(getState().spokenCues.length).toBeLessThan(getState().timeline.cues.length);
  });

  test('a cue that was left out has no caption', async () => {
    const { getState } = await openPlayer([BRIDGE], { switches: { networkType: 'none' } });
    const { endSeconds } = getState().missingCues.find(({ kind }) => kind === 'setUp');

    await advanceSeconds(endSeconds - 0.5);

    expect(getState().caption).toBeUndefined();
  });
});

describe('bad input', () => {
  const DAMAGES = [
    ['missing', () => undefined],
    ['truncated', (clip) => clip.subarray(0, 1000)],
    ['truncated at a frame boundary', (clip) => clip.subarray(0, 1440)],
    ['in another format', (clip) => Buffer.from('RIFF'.padEnd(clip.length))],
  ];

  function createDamagingPreparation(damage, networkType) {
    return async ({ runtime, directory, switches }) => {
      await downloadMedia(runtime, [SET_UP_KEY]);
      const [[name, clip]] = directory.files;
      directory.files.set(name, damage(clip));
      switches.setState({ networkType });
    };
  }

  test.each(DAMAGES)('offline, a cached clip that is %s is left out', async (_, damage) => {
    const { track, getState } = await openPlayer([BRIDGE], {
      prepare: createDamagingPreparation(damage, 'none'),
    });

    expect(track.isPlaying).toBe(true);
    expect(getState().missingCues.flatMap(({ clipIds }) => clipIds)).toContain(SET_UP_CLIP_ID);
  });

  test.each(DAMAGES)('online, a cached clip that is %s is fetched again', async (_, damage) => {
    const { track } = await openPlayer([BRIDGE], {
      prepare: createDamagingPreparation(damage, 'wifi'),
    });

    await advanceSeconds(35);

    expect(hasClip(track, SET_UP_CLIP_ID)).toBe(true);
  });

  test('a clip that the server has in another format is requested at most every 30 s', async () => {
    const { directory, track } = await openPlayer([BRIDGE], {
      prepare: ({ servedFiles }) => void servedFiles.set(SET_UP_KEY, Buffer.from('RIFF')),
    });

    await advanceSeconds(40);

    expect(
      listFetchedKeys(directory).filter((key) => key === SET_UP_KEY).length,
    ).toBeLessThanOrEqual(3);
    expect(track.positionSeconds).toBe(40);
  });

  test('music that never arrives is silence, and does not delay the workout', async () => {
    const { track } = await openPlayer([BRIDGE], {
      prepare: ({ directory, servedFiles }) =>
        void directory.fetchBytes.mockImplementation(async (key) =>
          key === MUSIC_KEY ? new Promise(() => {}) : servedFiles.get(key),
        ),
    });

    expect(track).toMatchObject({ isPlaying: true, music: { uri: undefined } });
  });
});
