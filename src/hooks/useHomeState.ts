import { useMemo } from 'react';

import { getDueDate, getHomeState, type HomeState } from '@/engines/home/homeState';
import type { CalendarDate } from '@/types/calendar';

import { usePlanRecords, useRecords } from './useRecords';
import { useToday } from './useToday';

export function useHomeState(): HomeState {
  const today = useToday();
  const week = useRecords((records) => records.history.getWeek(today));
  const { plan } = usePlanRecords();
  return useMemo(() => getHomeState(plan, week, today), [plan, week, today]);
}

/** Returns the date on which the next plan workout is due. */
export function useDueDate(): CalendarDate {
  const today = useToday();
  const week = useRecords((records) => records.history.getWeek(today));
  return getDueDate(usePlanRecords().plan, week, today);
}
