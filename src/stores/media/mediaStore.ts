import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clips, Track } from '@/engines/track/composeTrack';
import type { Timeline } from '@/engines/workout/timeline';
import type { MediaFile } from '@/services/api/api';
import type { CachedFile } from '@/services/mediaCache/mediaCache';

/** The server's files by media key. */
export type Manifest = ReadonlyMap<string, MediaFile>;

export interface MediaState {
  /** The verified files by media key. */
  files: Partial<Record<string, CachedFile>>;
  /** Why the latest download was refused, when the user can remove the cause. */
  refusal?: 'diskFull' | 'signedOut';
  /** How often all files have been deleted since the launch. */
  clearCount: number;
}

export interface MediaStore extends StoreApi<MediaState> {
  /** Settles when `files` has first been read from the cache. */
  loading?: Promise<void>;
  /** The latest manifest since the launch. */
  manifest?: Manifest;
  /** The request and the downloads in progress, so that concurrent callers share them. */
  manifestRequest?: Promise<Manifest | undefined>;
  transfers: Map<string, Promise<void>>;
  /** Stops every download that has been requested so far. */
  abortController: AbortController;
  /** The content of the clips of the script that was read last, by file version. */
  clipContents: ReadonlyMap<string, Uint8Array>;
  /** The timelines that the pre-fetch built last, by the JSON of their requests. */
  upcomingTimelines: ReadonlyMap<string, Timeline>;
  /** The track that was composed last, with a key that identifies what it was composed from. */
  composedTrack?: { key: string; clips: Clips; track: Track };
}

export function createMediaStore(): MediaStore {
  return {
    ...createStore<MediaState>(() => ({ files: {}, clearCount: 0 })),
    transfers: new Map(),
    abortController: new AbortController(),
    clipContents: new Map(),
    upcomingTimelines: new Map(),
  };
}
