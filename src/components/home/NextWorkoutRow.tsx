import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { catalog } from '@/catalog/catalog';
import { PictureRow } from '@/components/ui/PictureRow';
import { usePlanRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { formatWorkoutSize } from '@/text/format';
import { formatUpcomingDay } from '@/text/formatDate';
import { formatWorkoutName } from '@/text/workoutNames';

import { useDueDate } from './useDueDate';

export function NextWorkoutRow(): ReactElement {
  const today = useToday();
  const dueDate = useDueDate();
  const { plan, coach } = usePlanRecords();
  const { name, exercises, coverExerciseId } = plan.nextWorkout;
  return (
    <PictureRow
      exerciseId={coverExerciseId}
      overline={`Next · ${formatUpcomingDay(dueDate, today)}`}
      title={formatWorkoutName(name)}
      description={formatWorkoutSize(exercises, catalog, coach.pace)}
      onPress={() => router.navigate('/workout')}
    />
  );
}
