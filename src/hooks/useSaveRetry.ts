import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { flushSaves } from '@/stores/records/attemptSave';

import { useRuntime } from './useRuntime';

/** Returns the Retry of a failed save. That of a user's action ends with its screen's focus. */
export function useSaveRetry(): (() => void) | undefined {
  const runtime = useRuntime();
  const pathname = usePathname();

  useEffect(() => () => flushSaves(runtime), [runtime, pathname]);

  return useStore(runtime.saveFailure, (state) => state.retry);
}
