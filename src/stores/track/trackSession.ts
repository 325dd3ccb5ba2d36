import { createStore, type StoreApi } from 'zustand/vanilla';

import { listClipKeys, listMusicKeys } from '@/catalog/downloadKeys';
import type { Script } from '@/engines/script/script';
import { subscribeToForeground } from '@/services/appState/subscribeToForeground';
import type { Runtime } from '@/stores/runtime';
import type { ThemeName } from '@/types/theme';

import { createTrackDownloads, waitForOpeningClips } from './trackDownloads';
import { createTrackLoader } from './trackLoader';
import { INITIAL_TRACK_STATE, type TrackState } from './trackState';
import { createTransport } from './transport';

/** A player's last reported position may fall just short of the track's duration. */
const END_TOLERANCE_SECONDS = 0.25;
/** Counted in played time, because timers stop on a locked phone. */
const RETRY_INTERVAL_SECONDS = 30;

export interface TrackRequest {
  /** Shown on Android's lock screen. */
  title: string;
  script: Script;
  /** Returns the videos that accompany the script. They are downloaded after its clips. */
  listVideoKeys(themeName: ThemeName): string[];
}

/**
 * Downloads, composes and plays any script, with the chosen music. It knows nothing of workouts, and
 * needs neither a timer nor React once it plays.
 */
export interface TrackSession {
  store: StoreApi<TrackState>;
  /** Starts the session. Returns the function that stops it. */
  open(): () => void;
  /** After a failure, it composes the track again and goes on from the same position. */
  play(): void;
  pause(): void;
  seek(positionSeconds: number): void;
  /** Reads the track's position without waiting for its next status. */
  refresh(): void;
  /** Plays `script` from `positionSeconds`, by default the same position. Revives an ended session. */
  setScript(script: Script, positionSeconds?: number): void;
  /** Starts without the clips that are still being downloaded. */
  skipDownloadWait(): void;
  /** Silences the music for the rest of the session. */
  stopMusic(): void;
  /** Releases the audio, as the end of the track does. */
  end(): void;
}

export function createTrackSession(runtime: Runtime, request: TrackRequest): TrackSession {
  const { records, media, services } = runtime;
  let { script } = request;
  let downloadWait = new AbortController();
  let retriedAtSeconds = 0;
  const store = createStore(() => INITIAL_TRACK_STATE);
  const transport = createTransport(store.setState);
  const loader = createTrackLoader(runtime, { title: request.title, store, transport });
  const downloads = createTrackDownloads(runtime, store, listKeys);

  function listKeys(): string[] {
    return [
      ...listClipKeys(script),
      ...request.listVideoKeys(services.appearance.getThemeName()),
      ...listMusicKeys(records.getState().coach.music),
    ];
  }

  function applyState({ phase, positionSeconds, playedSeconds }: TrackState): void {
    if (phase !== 'ready') return;
    if (positionSeconds >= script.durationSeconds - END_TOLERANCE_SECONDS) return end();
    loader.addLateClips();
    if (playedSeconds >= retriedAtSeconds + RETRY_INTERVAL_SECONDS) {
      retriedAtSeconds = playedSeconds;
      downloads.retry();
    }
  }

  async function loadTrack(): Promise<void> {
    await loader.load(script);
    // Composing deletes the damaged clips.
    if (store.getState().phase === 'ready') downloads.retry();
  }

  function open(): () => void {
    let isOpen = true;
    downloadWait = new AbortController();
    const unsubscribeFunctions = [
      store.subscribe(applyState),
      media.subscribe(loader.applyMedia),
      records.subscribe(({ coach }, previous) => {
        if (coach === previous.coach) return;
        loader.applyMedia();
        if (coach.music !== previous.coach.music) downloads.restart();
      }),
      services.network.subscribe(downloads.restart),
      services.appearance.subscribe(downloads.restart),
      subscribeToForeground(transport.refresh),
    ];
    // Deferred, so that the screen is drawn before the track is written.
    const timeout = setTimeout(async () => {
      downloads.restart();
      await waitForOpeningClips(runtime, store, script, downloadWait.signal);
      if (isOpen && store.getState().phase !== 'ended') await loadTrack();
    });

    return () => {
      isOpen = false;
      clearTimeout(timeout);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      stopWork();
    };
  }

  function stopWork(): void {
    downloadWait.abort();
    downloads.stop();
    loader.release();
  }

  function play(): void {
    const { phase } = store.getState();
    transport.play();
    if (phase === 'diskFull' || phase === 'failed') void loadTrack();
  }

  function setScript(newScript: Script, positionSeconds?: number): void {
    // Detached first, so that the previous script is never heard at the new position.
    transport.detach();
    script = newScript;
    transport.seek(positionSeconds ?? store.getState().positionSeconds);
    downloadWait.abort();
    store.setState({ isFetchingMedia: true });
    downloads.restart();
    void loadTrack();
  }

  function end(): void {
    stopWork();
    store.setState({ phase: 'ended' });
    transport.pause();
  }

  const { pause, seek, refresh } = transport;
  const skipDownloadWait = (): void => downloadWait.abort();
  return {
    store,
    open,
    play,
    pause,
    seek,
    refresh,
    setScript,
    skipDownloadWait,
    stopMusic: loader.stopMusic,
    end,
  };
}
