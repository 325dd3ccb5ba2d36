import { AppState, Platform } from 'react-native';

import { SAMPLE_CLIP_ID } from '@/catalog/coachCatalog';
import { TrackWriteError } from '@/services/coachAudio/coachAudio';
import { createDeviceCoachAudio } from '@/services/coachAudio/deviceCoachAudio';
import { audioModule, unplugHeadphones } from '@dev/testing/expoAudioMock';
import { files, writeFile } from '@dev/testing/expoFileSystemMock';

import { NO_MUSIC, playTrack, resetDevice, TRACK, waitForPlayers } from './trackFixtures';

jest.mock('expo-file-system', () => require('@dev/testing/expoFileSystemMock'));
jest.mock('expo-audio', () => require('@dev/testing/expoAudioMock'));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'bundle/clip.mp3' }) }) },
}));

const IS_IOS = Platform.OS === 'ios';
const NEW_TRACK = Uint8Array.of(5, 6);

beforeEach(resetDevice);

describe('files', () => {
  test('a bundled clip is read through its local URI', async () => {
    files.set('bundle/clip.mp3', Buffer.from('one'));

    const clip = await createDeviceCoachAudio().readBundledClip(SAMPLE_CLIP_ID, 'male');

    expect(String(clip)).toBe('one');
  });

  test('the track is written to the cache directory in one call', async () => {
    const { player } = await playTrack();

    expect(player.source.uri).toMatch(/^cache\/tracks\/.+\.mp3$/);
    expect(writeFile.mock.calls.filter(([uri]) => uri === player.source.uri)).toEqual([
      [player.source.uri, TRACK],
    ]);
  });

  test('the tracks of an earlier launch are deleted', async () => {
    files.set('cache/tracks/old.wav', Buffer.alloc(1));

    await playTrack();

    expect(files.has('cache/tracks/old.wav')).toBe(false);
  });

  test('a failed write rejects with TrackWriteError and leaves no file', async () => {
    writeFile.mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    await expect(playTrack()).rejects.toThrow(TrackWriteError);
    expect(files.size).toBe(0);
  });
});

describe('session', () => {
  test.each([
    [false, IS_IOS ? 'mixWithOthers' : 'doNotMix'],
    [true, IS_IOS ? 'mixWithOthers' : 'duckOthers'],
  ])(
    'with keepsOtherAudio %s it plays locked and silenced in mode %s',
    async (keepsOtherAudio, mode) => {
      await playTrack({ ...NO_MUSIC, keepsOtherAudio });

      expect(audioModule.mode).toEqual({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        allowsRecording: false,
        interruptionMode: mode,
      });
    },
  );

  test("only the track is on the lock screen, and only on Android's", async () => {
    const { player, musicPlayer } = await playTrack();

    const controls = {
      title: 'Glutes',
      isLiveStream: true,
      showSeekForward: false,
      showSeekBackward: false,
    };
    expect(player.lockScreen).toEqual(IS_IOS ? undefined : controls);
    expect(musicPlayer.lockScreen).toBeUndefined();
  });

  test('in the background, Android creates no player', async () => {
    AppState.currentState = 'background';

    void playTrack();
    await waitForPlayers();

    expect(audioModule.players).toHaveLength(IS_IOS ? 2 : 0);
  });

  test('a track that was opened in the background plays once the app returns', async () => {
    AppState.currentState = 'background';
    const playback = playTrack();
    await waitForPlayers();

    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
    const { player } = await playback;

    expect(player.playing).toBe(true);
  });

  test('release leaves no player, lock-screen control or file', async () => {
    const { track, player, musicPlayer } = await playTrack();

    track.release();

    expect(audioModule.players).toEqual([]);
    expect(player).toMatchObject({ playing: false, isReleased: true, lockScreen: undefined });
    expect(musicPlayer).toMatchObject({ playing: false, isReleased: true });
    expect(files.size).toBe(0);
  });

  test('release deactivates the session on iOS only', async () => {
    (await playTrack()).track.release();

    expect(audioModule.isActive).toBe(!IS_IOS);
  });
});

describe('playback', () => {
  async function stopAt(player, positionSeconds) {
    player.currentTime = positionSeconds;
    player.receiveMediaCommand('stop');
    await waitForPlayers();
  }

  test('a seek has no tolerance', async () => {
    const { track, player } = await playTrack();

    await track.seek(44);

    expect(player).toMatchObject({ currentTime: 44, seekTolerances: [0, 0] });
  });

  test('buffering is not reported as a pause', async () => {
    const { track, statuses } = await playTrack();

    await track.seek(44);
    await waitForPlayers();

    expect(statuses.every(({ isPlaying }) => isPlaying)).toBe(true);
  });

  test('an error of the track is passed on', async () => {
    const { player, errors } = await playTrack();

    player.emitStatus({ isLoaded: false, error: 'Source error' });
    await waitForPlayers();

    expect(errors).toHaveLength(1);
  });

  test('losing the headphones pauses on iOS, and not on Android', async () => {
    const { statuses } = await playTrack();

    unplugHeadphones();
    await waitForPlayers();

    expect(statuses.at(-1).isPlaying).toBe(!IS_IOS);
  });

  test('a replacement is loaded into the same player, also when locked', async () => {
    const { track, player } = await playTrack();
    const previousUri = player.source.uri;
    AppState.currentState = 'background';

    await Promise.all([track.replaceTrack(NEW_TRACK), waitForPlayers()]);

    expect([...files.get(player.source.uri)]).toEqual([...NEW_TRACK]);
    expect(files.has(previousUri)).toBe(false);
  });

  test('a replacement reports neither its pause nor its start', async () => {
    const { track, statuses } = await playTrack();
    statuses.length = 0;

    await Promise.all([track.replaceTrack(NEW_TRACK), waitForPlayers()]);

    expect(statuses).toEqual([]);
  });

  test('a media Stop command is reported as a pause at the same position', async () => {
    const { player, statuses } = await playTrack();

    await stopAt(player, 95);

    expect(statuses.at(-1)).toEqual({ positionSeconds: 95, isPlaying: false });
  });

  test('after a media Stop command, Play goes on from the same position', async () => {
    const { track, player } = await playTrack();
    await stopAt(player, 95);

    track.play();

    expect(player).toMatchObject({ playing: true, currentTime: 95 });
  });
});
