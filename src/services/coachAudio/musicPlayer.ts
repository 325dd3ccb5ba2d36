import type { AudioPlayer, AudioSource } from 'expo-audio';

import type { AudioPlatform } from './audioPlatform';
import { releasePlayer } from './audioSession';
import type { Music } from './coachAudio';

/** The output of `createSilence(6)`. */
const SILENCE_ASSET_ID: number = require('@assets/silence.mp3');
/** Only errors are read from the status, and they are reported at once. */
const STATUS_INTERVAL_MS = 60_000;

export interface MusicPlayer {
  setPlaying(isPlaying: boolean): void;
  setMusic(music: Music): void;
  release(): void;
}

function getSource(uri: string | undefined): AudioSource {
  return uri ? { uri } : SILENCE_ASSET_ID;
}

function configurePlayer(player: AudioPlayer, { volume }: Music): void {
  player.loop = true;
  player.volume = volume;
}

/**
 * Loops the music, or silence when there is none or it cannot be decoded. Android abandons the audio
 * focus, and iOS suspends a locked app, as soon as no player plays: this one covers the track's
 * seeks and replacements.
 */
export function createMusicPlayer(platform: AudioPlatform, initialMusic: Music): MusicPlayer {
  let music = initialMusic;
  let isPlaying = false;
  /** Created when it first plays, so that it never delays the track. */
  let player: AudioPlayer | undefined;

  function openPlayer(): AudioPlayer {
    const newPlayer = platform.createPlayer(getSource(music.uri), {
      updateInterval: STATUS_INTERVAL_MS,
      keepAudioSessionActive: true,
    });
    configurePlayer(newPlayer, music);
    newPlayer.addListener('playbackStatusUpdate', ({ error }) => {
      if (error) setMusic({ ...music, uri: undefined });
    });
    return newPlayer;
  }

  function setMusic(newMusic: Music): void {
    const hasNewSource = newMusic.uri !== music.uri;
    music = newMusic;
    if (!player) return;
    if (hasNewSource) player.replace(getSource(music.uri));
    configurePlayer(player, music);
    if (hasNewSource && isPlaying) player.play();
  }

  return {
    setPlaying(shouldPlay) {
      if (shouldPlay === isPlaying) return;
      player ??= openPlayer();
      if (shouldPlay) player.play();
      else player.pause();
      isPlaying = shouldPlay;
    },
    setMusic,
    release() {
      if (player) releasePlayer(player);
      player = undefined;
    },
  };
}
