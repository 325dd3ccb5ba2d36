import { useMemo } from 'react';

import { catalog } from '@/catalog/catalog';
import { getWorkoutOverview, type WorkoutOverview } from '@/engines/workout/workoutOverview';
import { requirePlan } from '@/stores/plan/planSelectors';
import type { WorkoutTarget } from '@/types/plan';

import { useRecords } from './useRecords';
import { useToday } from './useToday';

export function useWorkoutOverview(target: WorkoutTarget): WorkoutOverview {
  const records = useRecords(requirePlan);
  const today = useToday();
  return useMemo(
    () => getWorkoutOverview(records, target, today, catalog),
    [records, target, today],
  );
}
