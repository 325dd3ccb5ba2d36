import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { catalog } from '@/catalog/catalog';
import { formatWorkoutName } from '@/catalog/workoutNames';
import { PictureRow } from '@/components/ui/PictureRow';
import { formatWorkoutSize } from '@/engines/text/format';
import { formatUpcomingDay } from '@/engines/text/formatDate';
import { useDueDate } from '@/hooks/useHomeState';
import { usePlanRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';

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
