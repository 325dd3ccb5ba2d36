import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CachedFile } from '@/services/mediaCache/mediaCache';

export interface MediaState {
  /** The verified files by media key. */
  files: Record<string, CachedFile>;
  /** Whether the latest download was refused for lack of space. */
  isDiskFull: boolean;
}

export interface MediaStore extends StoreApi<MediaState> {
  /** Settles when `files` has first been read from the cache. */
  loading?: Promise<void>;
  /** The downloads in progress by media key, so that concurrent callers share one. */
  transfers: Map<string, Promise<void>>;
  /** Stops every download that has been requested so far. */
  abortController: AbortController;
}

export function createMediaStore(): MediaStore {
  return {
    ...createStore<MediaState>(() => ({ files: {}, isDiskFull: false })),
    transfers: new Map(),
    abortController: new AbortController(),
  };
}
