import { useMemo } from 'react';

import { getHomeState, type HomeState } from '@/engines/home/homeState';

import { usePlanRecords, useRecords } from './useRecords';
import { useToday } from './useToday';

export function useHomeState(): HomeState {
  const today = useToday();
  const week = useRecords((records) => records.history.getWeek(today));
  const { plan } = usePlanRecords();
  return useMemo(() => getHomeState(plan, week, today), [plan, week, today]);
}
