import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { flushSaves } from '@/stores/records/attemptSave';

import { useRuntime } from './useRuntime';

/** Discards the Retry of a user's failed action when its screen loses focus. */
export function useSaveRetryExpiry(): void {
  const runtime = useRuntime();
  const pathname = usePathname();
  useEffect(() => () => flushSaves(runtime), [runtime, pathname]);
}
