import { Asset } from 'expo-asset';
import { createAudioPlayer } from 'expo-audio';

import type { AudioPlatform } from '@/services/coachAudio/audioPlatform';
import { TrackWriteError } from '@/services/coachAudio/coachAudio';
import { createCoachAudio } from '@/services/coachAudio/createCoachAudio';
import { createDirectoryMediaCache } from '@/services/mediaCache/directoryMediaCache';
import type { Services } from '@/services/services';

import type { SwitchesStore } from '../switches';
import { createBrowserMediaDirectory } from './browserMediaDirectory';

async function fetchAsset(assetId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  return new Uint8Array(await response.arrayBuffer());
}

function createBrowserAudioPlatform(switches: SwitchesStore): AudioPlatform {
  return {
    readAsset: fetchAsset,
    writeFile(content) {
      if (switches.getState().storageFault === 'diskFull') {
        throw new TrackWriteError('storageFault is "diskFull"');
      }
      const uri = URL.createObjectURL(new Blob([content], { type: 'audio/mpeg' }));
      return { uri, remove: () => URL.revokeObjectURL(uri) };
    },
    createPlayer(source, options) {
      const player = createAudioPlayer(source, options);
      // Applied at each status, because the switch can change and a new source resets the rate.
      player.addListener('playbackStatusUpdate', () => {
        const { playbackRate } = switches.getState();
        if (!player.loop && player.playbackRate !== playbackRate)
          player.setPlaybackRate(playbackRate);
      });
      return player;
    },
  };
}

/** Expo's browser players drop the promise of `play()`, which rejects when a pause follows it. */
function ignoreInterruptedPlay(event: PromiseRejectionEvent): void {
  if (!(event.reason instanceof DOMException) || !event.reason.message.includes('play()')) return;
  event.preventDefault();
  event.stopImmediatePropagation();
}

export function createBrowserMediaServices(
  switches: SwitchesStore,
): Pick<Services, 'coachAudio' | 'mediaCache'> {
  window.addEventListener('unhandledrejection', ignoreInterruptedPlay, { capture: true });
  return {
    coachAudio: createCoachAudio(createBrowserAudioPlatform(switches)),
    mediaCache: createDirectoryMediaCache(createBrowserMediaDirectory(switches)),
  };
}
