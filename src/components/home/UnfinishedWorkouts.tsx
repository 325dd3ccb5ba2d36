import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { formatWorkoutTitle } from '@/components/workout/workoutTitle';
import { listResumableExtraWorkouts } from '@/engines/workout/openWorkouts';
import { useRecords } from '@/hooks/useRecords';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import { useToday } from '@/hooks/useToday';

import { formatResumePosition } from './workoutText';

export function UnfinishedWorkouts(): ReactElement | null {
  const today = useToday();
  const startWorkout = useStartWorkout();
  const workouts = useRecords(useShallow((records) => listResumableExtraWorkouts(records, today)));

  if (workouts.length === 0) return null;
  return (
    <ListCard>
      {workouts.map((workout) => (
        <ListRow
          key={workout.id}
          icon="play-circle"
          title={`Resume ${formatWorkoutTitle(workout.source)}`}
          description={formatResumePosition(workout)}
          onPress={() => startWorkout(workout)}
        />
      ))}
    </ListCard>
  );
}
