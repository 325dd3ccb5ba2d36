import { Asset } from 'expo-asset';

import { voiceAssets } from '@/catalog/voiceAssets';
import type { TrackLayout } from '@/engines/workout/trackLayout';
import { TrackWriteError, type CoachAudio } from '@/services/coachAudio/coachAudio';
import {
  createTrackPlayer,
  openAudioPlayer,
  type TrackFile,
} from '@/services/coachAudio/trackPlayer';
import { createDirectoryMediaCache } from '@/services/mediaCache/directoryMediaCache';
import type { Services } from '@/services/services';

import { joinTrackChunks } from '../joinTrackChunks';
import type { SwitchesStore } from '../switches';
import { createBrowserMediaDirectory } from './browserMediaDirectory';

async function fetchAsset(moduleId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  return new Uint8Array(await response.arrayBuffer());
}

function createTrackBlob(layout: TrackLayout): TrackFile {
  const uri = URL.createObjectURL(new Blob([joinTrackChunks(layout)], { type: 'audio/wav' }));
  return { uri, remove: () => URL.revokeObjectURL(uri) };
}

function createBrowserCoachAudio(switches: SwitchesStore): CoachAudio {
  // Fetched at launch, because a phone has these clips in its bundle when it goes offline.
  const bundledClips = new Map(
    Object.entries(voiceAssets).map(([clipId, moduleId]) => [clipId, fetchAsset(moduleId)]),
  );

  return {
    readBundledClip: (clipId) => bundledClips.get(clipId) ?? fetchAsset(voiceAssets[clipId]),
    async openTrack(layout, options) {
      if (switches.getState().storageFault === 'diskFull') {
        throw new TrackWriteError('storageFault is "diskFull"');
      }
      const file = createTrackBlob(layout);
      const player = await openAudioPlayer(file.uri, options);
      const applyPlaybackRate = (): void =>
        player.setPlaybackRate(switches.getState().playbackRate);
      applyPlaybackRate();
      const unsubscribe = switches.subscribe(applyPlaybackRate);
      const track = createTrackPlayer(player, file, options);
      return {
        ...track,
        release() {
          unsubscribe();
          track.release();
        },
      };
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
    coachAudio: createBrowserCoachAudio(switches),
    mediaCache: createDirectoryMediaCache(createBrowserMediaDirectory(switches)),
  };
}
