import { AppState } from 'react-native';

import { createDeviceCoachAudio } from '@/services/coachAudio/deviceCoachAudio';
import { audioModule, BUFFERING_MS, resetAudioModule } from '@dev/testing/expoAudioMock';
import { files } from '@dev/testing/expoFileSystemMock';

export const TRACK = Uint8Array.of(1, 2, 3, 4);
export const MUSIC = { uri: 'documents/media/loop.m4a', volume: 0.5, keepsOtherAudio: false };
export const NO_MUSIC = { ...MUSIC, uri: undefined };

export function resetDevice() {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetAudioModule();
  files.clear();
  AppState.currentState = 'active';
}

export const waitForPlayers = () => jest.advanceTimersByTimeAsync(3 * BUFFERING_MS);

/** Returns the track, its two native players, and what it has reported. */
export async function playTrack(music = NO_MUSIC) {
  const statuses = [];
  const errors = [];
  const track = await createDeviceCoachAudio().openTrack(TRACK, {
    title: 'Glutes',
    music,
    onStatus: (status) => statuses.push(status),
    onError: (error) => errors.push(error),
  });
  track.play();
  await waitForPlayers();
  const player = audioModule.players.find(({ loop }) => !loop);
  const musicPlayer = audioModule.players.find(({ loop }) => loop);
  return { track, player, musicPlayer, statuses, errors };
}
