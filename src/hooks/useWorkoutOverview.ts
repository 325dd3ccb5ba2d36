import { useMemo } from 'react';

import { getWorkoutOverview, type WorkoutOverview } from '@/stores/exercises/workoutOverview';
import { requirePlan } from '@/stores/plan/planSelectors';
import type { WorkoutTarget } from '@/types/plan';

import { useRecords } from './useRecords';
import { useToday } from './useToday';

export function useWorkoutOverview(target: WorkoutTarget): WorkoutOverview {
  const records = useRecords(requirePlan);
  const today = useToday();
  return useMemo(() => getWorkoutOverview(records, target, today), [records, target, today]);
}
