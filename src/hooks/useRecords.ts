import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { requirePlan } from '@/stores/plan/planSelectors';
import type { RecordsState } from '@/stores/records/recordsStore';
import type { PlanRecords } from '@/types/records';

import { useRuntime } from './useRuntime';

/** The state as the surrounding screen sees it: see `ScreenRecordsProvider`. */
export const ScreenRecordsContext = createContext<StoreApi<RecordsState> | undefined>(undefined);

/** On a hidden screen the selection can lag behind the latest save. */
export function useRecords<Selection>(selector: (state: RecordsState) => Selection): Selection {
  const { records } = useRuntime();
  return useStore(use(ScreenRecordsContext) ?? records, selector);
}

/** For a focus effect, which runs before a hidden screen has caught up with the saves. */
export function useLatestRecords<Selection>(
  selector: (state: RecordsState) => Selection,
): Selection {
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
