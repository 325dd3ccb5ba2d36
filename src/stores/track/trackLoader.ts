import type { StoreApi } from 'zustand/vanilla';

import { listClipKeys } from '@/catalog/downloadKeys';
import type { Cue } from '@/engines/script/cue';
import type { Script } from '@/engines/script/script';
import { shouldAddLateCues } from '@/engines/track/lateCues';
import { TrackWriteError } from '@/services/coachAudio/coachAudio';
import { listMissingKeys } from '@/stores/media/mediaActions';
import { prepareTrack } from '@/stores/media/prepareTrack';
import type { Runtime } from '@/stores/runtime';

import { createTrackOutput } from './trackOutput';
import type { TrackState } from './trackState';
import type { Transport } from './transport';

interface LoaderOptions {
  title: string;
  store: StoreApi<TrackState>;
  transport: Transport;
}

/** Turns a script into the transport's track, and composes it again when late clips arrive. */
export interface TrackLoader {
  /** Supersedes any load in progress. Never rejects: a failure becomes the store's phase. */
  load(script: Script): Promise<void>;
  /** Takes note of new files and of the music setting. */
  applyMedia(): void;
  /** Loads the clips that have arrived, if this is a good position to do so. */
  addLateClips(): void;
  stopMusic(): void;
  release(): void;
}

export function createTrackLoader(
  runtime: Runtime,
  { title, store, transport }: LoaderOptions,
): TrackLoader {
  const output = createTrackOutput(runtime, {
    title,
    onStatus: transport.receiveStatus,
    onError: handleFailure,
  });
  /** Undefined while a track is loading, and when there is none. */
  let loadedScript: Script | undefined;
  /** The loaded track's omitted cues whose clips have arrived since. */
  let arrivedCues: Cue[] = [];
  let latestLoadId = 0;

  function release(): void {
    latestLoadId++;
    loadedScript = undefined;
    transport.detach();
    output.release();
  }

  function handleFailure(error: unknown): void {
    const isDiskFull = error instanceof TrackWriteError;
    if (!isDiskFull) runtime.services.errorReporter.reportError(error);
    release();
    store.setState({ phase: isDiskFull ? 'diskFull' : 'failed' });
    transport.pause();
  }

  async function load(script: Script): Promise<void> {
    const loadId = ++latestLoadId;
    loadedScript = undefined;
    if (store.getState().phase !== 'ready') store.setState({ phase: 'preparing' });
    try {
      const { file, spokenCues, omittedCues } = await prepareTrack(runtime, script);
      // The refresh can end the session, which supersedes this load.
      transport.refresh();
      if (loadId !== latestLoadId) return;
      transport.detach();
      const player = await output.load(file);
      if (!player || loadId !== latestLoadId) return;
      transport.attach(player);
      arrivedCues = [];
      store.setState({ spokenCues, missingCues: omittedCues, phase: 'ready' });
      loadedScript = script;
      applyMedia();
    } catch (error) {
      if (loadId === latestLoadId) handleFailure(error);
    }
  }

  function applyMedia(): void {
    output.updateMusic();
    if (!loadedScript) return;
    const { voice } = loadedScript;
    const hasArrived = ({ clipIds }: Cue): boolean =>
      listMissingKeys(runtime, listClipKeys({ clipIds, voice })).length === 0;
    const { missingCues } = store.getState();
    const newCues = missingCues.filter(hasArrived);
    if (newCues.length === 0) return;
    arrivedCues = [...arrivedCues, ...newCues];
    store.setState({ missingCues: missingCues.filter((cue) => !newCues.includes(cue)) });
  }

  function addLateClips(): void {
    const { missingCues, isFetchingMedia, ...playback } = store.getState();
    const expectsMoreCues = isFetchingMedia && missingCues.length > 0;
    if (loadedScript && shouldAddLateCues({ ...playback, arrivedCues, expectsMoreCues })) {
      void load(loadedScript);
    }
  }

  return { load, applyMedia, addLateClips, stopMusic: output.stopMusic, release };
}
