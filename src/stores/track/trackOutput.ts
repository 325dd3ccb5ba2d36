import { shallow } from 'zustand/vanilla/shallow';

import { findMusicKey } from '@/catalog/downloadKeys';
import type { Music, TrackOptions, TrackPlayer } from '@/services/coachAudio/coachAudio';
import type { Runtime } from '@/stores/runtime';

/** Owns the one player of a session, and keeps its music equal to the setting. */
export interface TrackOutput {
  /** Opens the player on `file`, or replaces its track. Resolves to undefined once it is released. */
  load(file: Uint8Array<ArrayBuffer>): Promise<TrackPlayer | undefined>;
  /** Passes on a change of the setting, or a music file that has arrived. */
  updateMusic(): void;
  /** Silences the music for the rest of the session, whatever the setting. */
  stopMusic(): void;
  release(): void;
}

function getMusic({ records, media }: Runtime, isStopped: boolean): Music {
  const { music, musicVolume } = records.getState().coach;
  const key = isStopped ? undefined : findMusicKey(music);
  return {
    uri: key && media.getState().files[key]?.uri,
    volume: musicVolume,
    keepsOtherAudio: music === 'own',
  };
}

export function createTrackOutput(
  runtime: Runtime,
  options: Omit<TrackOptions, 'music'>,
): TrackOutput {
  let opening: Promise<TrackPlayer> | undefined;
  let player: TrackPlayer | undefined;
  let isMusicStopped = false;
  let music = getMusic(runtime, isMusicStopped);

  async function load(file: Uint8Array<ArrayBuffer>): Promise<TrackPlayer | undefined> {
    const isFirstLoad = !opening;
    if (isFirstLoad) music = getMusic(runtime, isMusicStopped);
    const awaitedOpening = (opening ??= runtime.services.coachAudio.openTrack(file, {
      ...options,
      music,
    }));
    const openedPlayer = await awaitedOpening;
    if (opening !== awaitedOpening) {
      if (isFirstLoad) openedPlayer.release();
      return undefined;
    }
    player = openedPlayer;
    updateMusic();
    if (!isFirstLoad) await openedPlayer.replaceTrack(file);
    return player;
  }

  function updateMusic(): void {
    const currentMusic = getMusic(runtime, isMusicStopped);
    if (!player || shallow(currentMusic, music)) return;
    music = currentMusic;
    player.setMusic(music);
  }

  function stopMusic(): void {
    isMusicStopped = true;
    updateMusic();
  }

  function release(): void {
    player?.release();
    player = undefined;
    opening = undefined;
  }

  return { load, updateMusic, stopMusic, release };
}
