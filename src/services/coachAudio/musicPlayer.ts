import { createSilence } from '@/engines/track/mp3';

import type { AudioPlatform } from './audioPlatform';
import { releasePlayer } from './audioSession';
import type { Music } from './coachAudio';

const SILENCE_SECONDS = 12;
/** Only errors are read from the status, and they are reported at once. */
const STATUS_INTERVAL_MS = 60_000;

export interface MusicPlayer {
  setPlaying(isPlaying: boolean): void;
  setMusic(music: Music): void;
  release(): void;
}

/**
 * Loops the music, or silence when there is none or it cannot be decoded. Android abandons the audio
 * focus, and iOS suspends a locked app, as soon as no player plays: this one covers the track's
 * seeks and replacements.
 */
export function createMusicPlayer(platform: AudioPlatform, initialMusic: Music): MusicPlayer {
  const silence = platform.writeFile(createSilence(SILENCE_SECONDS));
  let uri = initialMusic.uri ?? silence.uri;
  let isPlaying = false;
  const player = platform.createPlayer(
    { uri },
    { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  player.loop = true;
  player.volume = initialMusic.volume;
  const subscription = player.addListener('playbackStatusUpdate', ({ error }) => {
    if (error) loadSource(silence.uri);
  });

  function loadSource(newUri: string): void {
    if (newUri === uri) return;
    uri = newUri;
    player.replace({ uri });
    if (isPlaying) player.play();
  }

  return {
    setPlaying(shouldPlay) {
      if (shouldPlay === isPlaying) return;
      if (shouldPlay) player.play();
      else player.pause();
      isPlaying = shouldPlay;
    },
    setMusic(music) {
      player.volume = music.volume;
      loadSource(music.uri ?? silence.uri);
    },
    release() {
      subscription.remove();
      releasePlayer(player);
      silence.remove();
    },
  };
}
