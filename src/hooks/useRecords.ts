import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { requirePlan } from '@/stores/plan/planSelectors';
import type { RecordsState } from '@/stores/records/recordsStore';
import type { PlanRecords } from '@/types/records';

import { useRuntime } from './useRuntime';

export function useRecords<Selection>(selector: (state: RecordsState) => Selection): Selection {
  return useStore(useRuntime().records, selector);
}

/** For screens that open after onboarding only. The object changes only when a record does. */
export function usePlanRecords(): PlanRecords {
  const records = useRecords(
    useShallow(({ profile, plan, training, preferences, coach }) => ({
      profile,
      plan,
      training,
      preferences,
      coach,
    })),
  );
  return requirePlan(records);
}
