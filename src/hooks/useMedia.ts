import { useEffect } from 'react';
import { useStore } from 'zustand';

import { loadMediaFiles } from '@/stores/media/mediaActions';
import type { MediaState } from '@/stores/media/mediaStore';

import { useRuntime } from './useRuntime';

/** The cache's directory is listed at its first use, which keeps that work out of the launch. */
export function useMedia<Selection>(selector: (state: MediaState) => Selection): Selection {
  const runtime = useRuntime();
  useEffect(() => void loadMediaFiles(runtime), [runtime]);
  return useStore(runtime.media, selector);
}
