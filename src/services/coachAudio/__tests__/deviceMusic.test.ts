import { readFileSync } from 'node:fs';

import { Platform } from 'react-native';

import { createSilence } from '@/engines/track/mp3';
import { createDeviceCoachAudio } from '@/services/coachAudio/deviceCoachAudio';
import { audioModule } from '@dev/testing/expoAudioMock';

import { MUSIC, NO_MUSIC, playTrack, resetDevice, TRACK, waitForPlayers } from './trackFixtures';

jest.mock('expo-file-system', () => require('@dev/testing/expoFileSystemMock'));
jest.mock('expo-audio', () => require('@dev/testing/expoAudioMock'));

const SILENCE_ASSET_ID = require('@assets/silence.mp3');

beforeEach(resetDevice);

describe('audio focus', () => {
  test.each([
    ['music', MUSIC],
    ['no music', NO_MUSIC],
  ])('with %s, a seek does not give it to another app', async (_, music) => {
    const { track } = await playTrack(music);

    await track.seek(44);
    await waitForPlayers();

    expect(audioModule).toMatchObject({ hasFocus: true, focusAbandonCount: 0 });
  });

  test('a replacement of the track keeps it', async () => {
    const { track } = await playTrack();

    await Promise.all([track.replaceTrack(TRACK), waitForPlayers()]);

    expect(audioModule).toMatchObject({ hasFocus: true, focusAbandonCount: 0 });
  });

  test('Play on the lock screen takes it again, so that a call pauses the workout', async () => {
    const { player } = await playTrack();
    player.receiveMediaCommand('pause');
    await waitForPlayers();

    player.receiveMediaCommand('play');
    await waitForPlayers();

    expect(audioModule).toMatchObject({ hasFocus: true, focusAbandonCount: 1 });
  });
});

describe('music', () => {
  test('it loops at its volume while the track plays', async () => {
    const { musicPlayer } = await playTrack(MUSIC);

    expect(musicPlayer).toMatchObject({ source: { uri: MUSIC.uri }, volume: 0.5, playing: true });
  });

  test('without a file the second player loops silence', async () => {
    const { musicPlayer } = await playTrack(NO_MUSIC);

    expect(musicPlayer).toMatchObject({ source: SILENCE_ASSET_ID, playing: true });
  });

  test('the bundled silence consists of silent frames', () => {
    expect(readFileSync('assets/silence.mp3').equals(createSilence(6))).toBe(true);
  });

  test.each(['pause', 'stop'])(
    'the media command "%s" stops it with the track',
    async (command) => {
      const { player, musicPlayer } = await playTrack(MUSIC);

      player.receiveMediaCommand(command);
      await waitForPlayers();

      expect(musicPlayer.playing).toBe(false);
    },
  );

  test('a status from before a pause does not start it again', async () => {
    const { track, player, musicPlayer } = await playTrack(MUSIC);
    const play = jest.spyOn(musicPlayer, 'play');

    player.emitStatus();
    track.pause();
    await waitForPlayers();

    expect(play).not.toHaveBeenCalled();
  });

  test('a file that arrives later starts under the running track', async () => {
    const { track, player, musicPlayer } = await playTrack(NO_MUSIC);

    track.setMusic(MUSIC);
    await waitForPlayers();

    expect(musicPlayer).toMatchObject({ source: { uri: MUSIC.uri }, playing: true });
    expect(player.playing).toBe(true);
  });

  test('a file that cannot be decoded becomes silence, and is no failure', async () => {
    const { musicPlayer, errors } = await playTrack(MUSIC);

    musicPlayer.emitStatus({ error: 'Source error' });
    await waitForPlayers();

    expect(musicPlayer).toMatchObject({
      source: SILENCE_ASSET_ID,
      playing: true,
    });
    expect(errors).toEqual([]);
  });

  test('a change to her own music lowers other apps instead of pausing them on Android', async () => {
    const { track } = await playTrack(MUSIC);

    track.setMusic({ ...NO_MUSIC, keepsOtherAudio: true });

    expect(audioModule.mode.interruptionMode).toBe(
      Platform.OS === 'ios' ? 'mixWithOthers' : 'duckOthers',
    );
  });
});

test('a sample plays at its volume, off the lock screen and on a silenced phone', async () => {
  const sample = await createDeviceCoachAudio().openSample({ uri: MUSIC.uri });

  sample.play(0.3);
  await waitForPlayers();

  expect(audioModule.players).toMatchObject([
    { playing: true, volume: 0.3, lockScreen: undefined },
  ]);
  expect(audioModule.mode.playsInSilentMode).toBe(true);
});
