import type { AudioPlayer, AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioFile, AudioPlatform } from './audioPlatform';
import { configureAudioSession, deactivateAudioSession, releasePlayer } from './audioSession';
import type { TrackOptions, TrackPlayer, TrackStatus } from './coachAudio';
import { createMusicPlayer } from './musicPlayer';

const STATUS_INTERVAL_MS = 250;

function toTrackStatus(player: AudioPlayer, { currentTime, playing }: AudioStatus): TrackStatus {
  // iOS reports `playing: false` while it buffers after a play or a seek, but is not `paused` then.
  return { positionSeconds: currentTime, isPlaying: playing || !player.paused };
}

/** A media Stop command leaves Android's player idle, and `play` does not prepare it again. */
function isStopped(player: AudioPlayer, status: AudioStatus): boolean {
  // The player is read too, because the status may be older than a load.
  return status.playbackState === 'idle' && player.currentStatus.playbackState === 'idle';
}

function createNativePlayer(platform: AudioPlatform, uri: string, title: string): AudioPlayer {
  const player = platform.createPlayer(
    { uri },
    { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  if (Platform.OS === 'android') {
    // Starts the foreground service that keeps a locked phone playing. A live stream has no scrub bar.
    player.setActiveForLockScreen(
      true,
      { title },
      { isLiveStream: true, showSeekForward: false, showSeekBackward: false },
    );
  }
  return player;
}

/** Takes over `initialFile`, and deletes it with the player. */
export function createTrackPlayer(
  platform: AudioPlatform,
  initialFile: AudioFile,
  { title, music: initialMusic, onStatus, onError }: TrackOptions,
): TrackPlayer {
  let file = initialFile;
  const musicPlayer = createMusicPlayer(platform, initialMusic);
  const player = createNativePlayer(platform, file.uri, title);
  const subscription = player.addListener('playbackStatusUpdate', receiveStatus);
  /** One for each caller that waits for the current source to load. */
  const loadListeners: (() => void)[] = [];

  function receiveStatus(status: AudioStatus): void {
    if (status.error) {
      onError(new Error(`track playback failed: ${status.error}`));
    } else if (loadListeners.length > 0) {
      // The status may describe the previous source.
      if (player.isLoaded) loadListeners.splice(0).forEach((listener) => listener());
    } else if (isStopped(player, status)) {
      reloadAt(status.currentTime).catch(onError);
    } else if (status.isLoaded) {
      // While it loads, Android reports `playing: false` even after a call to play.
      reportStatus(toTrackStatus(player, status));
    }
  }

  function reportStatus(status: TrackStatus): void {
    // The music follows the status, because the lock screen controls only the track.
    musicPlayer.setPlaying(status.isPlaying && !player.paused);
    onStatus(status);
  }

  /** Reuses the player, because Android cannot start another foreground service when locked. */
  function loadFile(): Promise<void> {
    player.pause();
    player.replace({ uri: file.uri });
    return new Promise((resolve) => loadListeners.push(resolve));
  }

  async function reloadAt(positionSeconds: number): Promise<void> {
    reportStatus({ positionSeconds, isPlaying: false });
    const loadPromise = loadFile();
    // Android accepts a seek while it loads, so the loaded track never reports its start.
    await seek(positionSeconds);
    await loadPromise;
  }

  function seek(positionSeconds: number): Promise<void> {
    // The default tolerance on iOS is infinite.
    return player.seekTo(positionSeconds, 0, 0);
  }

  return {
    play: () => player.play(),
    pause() {
      player.pause();
      musicPlayer.setPlaying(false);
    },
    seek,
    getStatus: () => toTrackStatus(player, player.currentStatus),
    async replaceTrack(content) {
      const previousFile = file;
      file = platform.writeFile(content);
      const loadPromise = loadFile();
      previousFile.remove();
      await loadPromise;
    },
    setMusic(music) {
      configureAudioSession(music.keepsOtherAudio).catch(onError);
      musicPlayer.setMusic(music);
    },
    release() {
      subscription.remove();
      player.clearLockScreenControls();
      releasePlayer(player);
      musicPlayer.release();
      file.remove();
      deactivateAudioSession();
    },
  };
}
