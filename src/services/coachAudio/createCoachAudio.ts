import type { AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { clipAssets } from '@/catalog/clipAssets';
import { waitForForeground } from '@/services/appState/waitForForeground';
import type { CoachVoice } from '@/types/coach';

import type { AudioPlatform } from './audioPlatform';
import { configureAudioSession, releasePlayer } from './audioSession';
import type { CoachAudio, SamplePlayer } from './coachAudio';
import { createTrackPlayer } from './trackPlayer';

function getClipAssetId(clipId: string, voice: CoachVoice): number {
  const assetId = clipAssets[voice][clipId];
  if (assetId === undefined) throw new Error(`clipId must be bundled, received "${clipId}"`);
  return assetId;
}

function createSamplePlayer(player: AudioPlayer): SamplePlayer {
  return {
    play(volume) {
      try {
        player.volume = volume;
        player.play();
      } catch {
        // iOS refuses audio during a call, and a released player throws.
      }
    },
    release: () => releasePlayer(player),
  };
}

export function createCoachAudio(platform: AudioPlatform): CoachAudio {
  return {
    readBundledClip: (clipId, voice) => platform.readAsset(getClipAssetId(clipId, voice)),

    async openTrack(content, options) {
      await configureAudioSession(options.music.keepsOtherAudio);
      // Android 12 and later refuse to start the foreground service from the background.
      if (Platform.OS === 'android') await waitForForeground();
      return createTrackPlayer(platform, platform.writeFile(content), options);
    },

    async openSample(source) {
      await configureAudioSession(false);
      const audioSource = 'uri' in source ? source : getClipAssetId(source.clipId, source.voice);
      // A paused workout shares the session.
      return createSamplePlayer(
        platform.createPlayer(audioSource, { keepAudioSessionActive: true }),
      );
    },
  };
}
