import { useEffect, useMemo, useState } from 'react';

import { getProgressData, type ProgressData } from '@/engines/progress/progressData';
import type { History } from '@/types/history';
import type { Plan } from '@/types/plan';

import { useToday } from './useToday';

const WEEKS_PER_BATCH = 26;

/**
 * Loads a long history in batches after the first render, because validating years of weeks at
 * once would delay the screen and block touches. Loaded weeks stay cached, so this happens once.
 */
function useIsHistoryLoaded(history: History): boolean {
  const [isLoaded, setIsLoaded] = useState(
    () => history.listWeekStarts().length <= WEEKS_PER_BATCH,
  );

  useEffect(() => {
    if (isLoaded) return;
    const pendingWeekStarts = history.listWeekStarts();
    let timer = setTimeout(loadBatch);

    function loadBatch(): void {
      pendingWeekStarts.splice(0, WEEKS_PER_BATCH).forEach(history.getWeek);
      if (pendingWeekStarts.length > 0) timer = setTimeout(loadBatch);
      else setIsLoaded(true);
    }
    return () => clearTimeout(timer);
  }, [history, isLoaded]);

  return isLoaded;
}

/** Returns undefined while the history is loading. */
export function useProgressData(history: History, plan: Plan): ProgressData | undefined {
  const today = useToday();
  const isLoaded = useIsHistoryLoaded(history);
  return useMemo(
    () => (isLoaded ? getProgressData(history, plan, today) : undefined),
    [isLoaded, history, plan, today],
  );
}
