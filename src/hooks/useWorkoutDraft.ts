import { useMemo } from 'react';

import { findResumableWorkout } from '@/engines/workout/openWorkouts';
import { getPlanDraft } from '@/engines/workout/workoutDrafts';
import type { Workout, WorkoutDraft, WorkoutSource } from '@/types/workout';

import { usePlanRecords, useRecords } from './useRecords';
import { useToday } from './useToday';

export function usePlanDraft(): WorkoutDraft {
  const records = usePlanRecords();
  return useMemo(() => getPlanDraft(records), [records]);
}

export function useResumableWorkout(source: WorkoutSource): Workout | undefined {
  const today = useToday();
  return useRecords((records) => findResumableWorkout(records, source, today));
}
