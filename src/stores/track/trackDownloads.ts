import type { StoreApi } from 'zustand/vanilla';

import { listClipKeys } from '@/catalog/downloadKeys';
import type { Script } from '@/engines/script/script';
import { listMissingKeys, loadMediaFiles } from '@/stores/media/mediaActions';
import { downloadMissingMedia } from '@/stores/media/mediaDownloads';
import type { Runtime } from '@/stores/runtime';

import type { TrackState } from './trackState';

/** A track waits for the clips of its first seconds only. Later clips are added while it plays. */
const OPENING_SECONDS = 20;
const OPENING_TIMEOUT_MS = 3000;
/** A shorter wait is not worth a notice. */
const NOTICE_DELAY_MS = 700;

/** Downloads a session's missing files on any connection. */
export interface TrackDownloads {
  /** Requests the keys that `listKeys` returns now, in place of the earlier ones. */
  restart(): void;
  /** Requests the missing keys again, unless a request is in progress. */
  retry(): void;
  stop(): void;
}

export function createTrackDownloads(
  runtime: Runtime,
  store: StoreApi<TrackState>,
  listKeys: () => string[],
): TrackDownloads {
  let request: AbortController | undefined;

  async function download(): Promise<void> {
    const currentRequest = new AbortController();
    request?.abort();
    request = currentRequest;
    await downloadMissingMedia(runtime, listKeys(), currentRequest.signal);
    if (currentRequest.signal.aborted) return;
    request = undefined;
    store.setState({ isFetchingMedia: false });
  }

  return {
    restart: () => void download(),
    retry() {
      if (!request) void download();
    },
    stop: () => request?.abort(),
  };
}

function listOpeningKeys({ cues, voice }: Script): string[] {
  const openingCues = cues.filter(({ startSeconds }) => startSeconds < OPENING_SECONDS);
  return listClipKeys({ clipIds: openingCues.flatMap(({ clipIds }) => clipIds), voice });
}

/** Resolves when the script's first clips have arrived or failed, at the timeout, or on `signal`. */
export async function waitForOpeningClips(
  runtime: Runtime,
  store: StoreApi<TrackState>,
  script: Script,
  signal: AbortSignal,
): Promise<void> {
  await loadMediaFiles(runtime);
  const keys = listOpeningKeys(script);
  const isWaiting = (): boolean =>
    !signal.aborted &&
    store.getState().isFetchingMedia &&
    listMissingKeys(runtime, keys).length > 0;
  if (!isWaiting()) return;

  return new Promise((resolve) => {
    const timeouts = [
      setTimeout(() => store.setState({ phase: 'downloading' }), NOTICE_DELAY_MS),
      setTimeout(stopWaiting, OPENING_TIMEOUT_MS),
    ];
    const checkClips = (): void => (isWaiting() ? undefined : stopWaiting());
    const unsubscribeFunctions = [runtime.media.subscribe(checkClips), store.subscribe(checkClips)];
    signal.addEventListener('abort', stopWaiting);

    function stopWaiting(): void {
      timeouts.forEach(clearTimeout);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      resolve();
    }
  });
}
