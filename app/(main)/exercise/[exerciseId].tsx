import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { catalog } from '@/catalog/catalog';
import { ExerciseDetailScreen } from '@/components/exercises/ExerciseDetailScreen';
import { WorkoutExerciseScreen } from '@/components/exercises/WorkoutExerciseScreen';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useWorkoutTarget } from '@/hooks/useWorkoutTarget';

export default function ExerciseRoute(): ReactElement {
  const { exerciseId, from } = useLocalSearchParams<{ exerciseId: string; from?: string }>();
  const target = useWorkoutTarget();
  const exercise = catalog.findExercise(exerciseId);

  if (!exercise) return <NotFoundScreen subject="exercise" />;
  if (from === 'workout' && target) {
    return <WorkoutExerciseScreen exercise={exercise} target={target} />;
  }
  return <ExerciseDetailScreen exercise={exercise} />;
}
