import { useMemo } from 'react';

import { getPlanDraft } from '@/stores/workout/workoutDrafts';
import { findResumableWorkout } from '@/stores/workout/workoutSelectors';
import type { CalendarDate } from '@/types/calendar';
import type { Workout, WorkoutDraft, WorkoutSource } from '@/types/workout';

import { usePlanRecords, useRecords } from './useRecords';
import { useToday } from './useToday';

/** Returns the next plan workout as it would be played on `date`, by default today. */
export function usePlanDraft(date?: CalendarDate): WorkoutDraft {
  const records = usePlanRecords();
  const today = useToday();
  return useMemo(() => getPlanDraft(records, date ?? today), [records, date, today]);
}

export function useResumableWorkout(source: WorkoutSource): Workout | undefined {
  const today = useToday();
  return useRecords((records) => findResumableWorkout(records, source, today));
}
