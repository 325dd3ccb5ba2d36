import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useWorkoutOverview } from '@/hooks/useWorkoutOverview';
import type { Exercise } from '@/types/catalog';
import type { WorkoutTarget } from '@/types/plan';

import { ExerciseDetailScreen } from './ExerciseDetailScreen';
import { SwapSheet } from './SwapSheet';

interface WorkoutExerciseScreenProps {
  exercise: Exercise;
  target: WorkoutTarget;
}

/** The detail of an exercise that was opened from an overview. */
export function WorkoutExerciseScreen({
  exercise,
  target,
}: WorkoutExerciseScreenProps): ReactElement {
  const overview = useWorkoutOverview(target);
  const [isSwapSheetOpen, setIsSwapSheetOpen] = useState(false);
  const workoutExercise = overview.exercises.find((item) => item.exerciseId === exercise.id);
  const canSwap = workoutExercise !== undefined && overview.availability.kind !== 'started';

  return (
    <>
      <ExerciseDetailScreen
        exercise={exercise}
        workoutExercise={workoutExercise}
        footer={
          canSwap && (
            <Button
              title="Swap exercise"
              icon="swap-horizontal"
              variant="secondary"
              onPress={() => setIsSwapSheetOpen(true)}
            />
          )
        }
      />
      {canSwap && isSwapSheetOpen && (
        <SwapSheet
          exercise={exercise}
          overview={overview}
          onClose={() => setIsSwapSheetOpen(false)}
        />
      )}
    </>
  );
}
