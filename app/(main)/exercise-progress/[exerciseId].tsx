import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { catalog } from '@/catalog/catalog';
import { ExerciseProgressScreen } from '@/components/progress/ExerciseProgressScreen';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';

export default function ExerciseProgressRoute(): ReactElement {
  const { exerciseId } = useLocalSearchParams<{ exerciseId: string }>();
  const exercise = catalog.findExercise(exerciseId);

  if (!exercise) return <NotFoundScreen subject="exercise" />;
  return <ExerciseProgressScreen exercise={exercise} />;
}
