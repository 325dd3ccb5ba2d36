import { useMemo, useState } from 'react';

import { addCalendarMonths } from '@/engines/calendar/months';
import { listLogsBetween } from '@/engines/progress/exerciseLogs';
import { useToday } from '@/hooks/useToday';
import type { ExerciseSummary, History } from '@/types/history';
import type { ExerciseLog } from '@/types/workout';

/** About one programme. A longer history opens at this range, so that it loads no old week. */
export const RECENT_MONTH_COUNT = 3;

export interface ExerciseLogRange {
  /** The logs of the range, oldest first. */
  logs: ExerciseLog[];
  /** The length of the range, which ends today. Undefined is all history. */
  monthCount: number | undefined;
  setMonthCount(monthCount: number | undefined): void;
}

export function useExerciseLogs(
  history: History,
  exerciseId: string,
  { firstDate, latestDate }: ExerciseSummary,
): ExerciseLogRange {
  const today = useToday();
  const [monthCount, setMonthCount] = useState(() => {
    const recentDate = addCalendarMonths(today, -RECENT_MONTH_COUNT);
    return firstDate < recentDate && latestDate >= recentDate ? RECENT_MONTH_COUNT : undefined;
  });
  const logs = useMemo(() => {
    const startDate = monthCount === undefined ? firstDate : addCalendarMonths(today, -monthCount);
    return listLogsBetween(history, exerciseId, startDate, latestDate < today ? latestDate : today);
  }, [exerciseId, firstDate, history, latestDate, monthCount, today]);
  return { logs, monthCount, setMonthCount };
}
