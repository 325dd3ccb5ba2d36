import { useEffect } from 'react';

import { runWhenIdle } from '@/components/app/runWhenIdle';
import { getWeekStart } from '@/engines/calendar/dates';
import { addCalendarMonths } from '@/engines/calendar/months';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';

import { RECENT_MONTH_COUNT } from './useExerciseLogs';

/** Loads the weeks of a chart's opening range while the app is idle, so that the tap parses none. */
export function usePreloadedChartWeeks(): void {
  const { records } = useRuntime();
  const today = useToday();
  useEffect(() => {
    const { history } = records.getState();
    const firstWeekStart = getWeekStart(addCalendarMonths(today, -RECENT_MONTH_COUNT));
    const weekStarts = history.listWeekStarts().filter((weekStart) => weekStart >= firstWeekStart);
    return runWhenIdle(weekStarts.map((weekStart) => () => history.getWeek(weekStart)));
  }, [records, today]);
}
