import { useShallow } from 'zustand/react/shallow';

import { getHomeState, type HomeState } from '@/engines/home/homeState';
import { requirePlan } from '@/stores/plan/planSelectors';

import { useRecords } from './useRecords';
import { useToday } from './useToday';

/** The object changes only when the state does, which most saves of the week leave as it is. */
export function useHomeState(): HomeState {
  const today = useToday();
  return useRecords(
    useShallow((records) =>
      getHomeState(requirePlan(records).plan, records.history.getWeek(today), today),
    ),
  );
}
