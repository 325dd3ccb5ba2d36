import { useMemo } from 'react';

import { getPlanDraft } from '@/stores/workout/workoutDrafts';
import { findResumableWorkout } from '@/stores/workout/workoutSelectors';
import type { Workout, WorkoutDraft, WorkoutSource } from '@/types/workout';

import { usePlanRecords, useRecords } from './useRecords';
import { useToday } from './useToday';

/** Returns the next plan workout as it would be played today. */
export function usePlanDraft(): WorkoutDraft {
  const records = usePlanRecords();
  const today = useToday();
  return useMemo(() => getPlanDraft(records, today), [records, today]);
}

export function useResumableWorkout(source: WorkoutSource): Workout | undefined {
  const today = useToday();
  return useRecords((records) => findResumableWorkout(records, source, today));
}
