import type { Timeline } from '@/engines/workout/timeline';
import { downloadMedia, listMissingKeys, loadMediaFiles } from '@/stores/media/mediaActions';
import type { Runtime } from '@/stores/runtime';

import { listVoiceKeys } from './composeTrack';
import type { PlayerStore } from './playerState';

/** The workout starts without its missing voice clips when the server takes longer to answer. */
const SERVER_ANSWER_TIMEOUT_MS = 3000;

export interface WorkoutMediaFetch {
  /** Resolves when the track can be composed. It does not wait for videos. */
  voiceWait: Promise<void>;
  stopWaiting(): void;
}

/** Fetches the missing media on any connection, voice first, and again when the network changes. */
export function fetchWorkoutMedia(
  runtime: Runtime,
  timeline: Timeline,
  store: PlayerStore,
  signal: AbortSignal,
): WorkoutMediaFetch {
  const voiceKeys = listVoiceKeys(timeline);
  const videoKeys = timeline.items.map(({ exercise }) => exercise.demoVideoKey);
  let isWaiting = true;
  let resolveVoiceWait = (): void => undefined;
  const voiceWait = new Promise<void>((resolve) => (resolveVoiceWait = resolve));
  const answerTimeout = setTimeout(stopWaiting, SERVER_ANSWER_TIMEOUT_MS);

  function stopWaiting(): void {
    isWaiting = false;
    clearTimeout(answerTimeout);
    resolveVoiceWait();
  }

  function showDownloadProgress(): void {
    clearTimeout(answerTimeout);
    if (isWaiting) store.setState({ phase: 'downloading' });
  }

  async function fetchVoiceThenVideos(): Promise<void> {
    await loadMediaFiles(runtime);
    const hasServerAnswered = await downloadMedia(runtime, listMissingKeys(runtime, voiceKeys), {
      signal,
      onManifest: showDownloadProgress,
    });
    stopWaiting();
    if (hasServerAnswered) {
      await downloadMedia(runtime, listMissingKeys(runtime, videoKeys), { signal });
    }
    store.setState({ isFetchingMedia: false });
  }

  void fetchVoiceThenVideos();
  const unsubscribeFromNetwork = runtime.services.network.subscribe(() => {
    void downloadMedia(runtime, listMissingKeys(runtime, [...videoKeys, ...voiceKeys]), { signal });
  });
  signal.addEventListener('abort', () => {
    unsubscribeFromNetwork();
    stopWaiting();
  });
  return { voiceWait, stopWaiting };
}
