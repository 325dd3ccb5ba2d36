import { useStore } from 'zustand';

import type { MediaState } from '@/stores/media/mediaStore';

import { useRuntime } from './useRuntime';

export function useMedia<Selection>(selector: (state: MediaState) => Selection): Selection {
  return useStore(useRuntime().media, selector);
}
