import { router } from 'expo-router';

import { getTargetParameters } from '@/hooks/useWorkoutTarget';
import type { WorkoutTarget } from '@/types/plan';

export function openWorkoutOverview(target: WorkoutTarget): void {
  router.navigate({ pathname: '/workout', params: getTargetParameters(target) });
}

/** Opens an exercise with the workout that lists it, which gives it its sets and its swap. */
export function openWorkoutExercise(exerciseId: string, target: WorkoutTarget): void {
  router.navigate({
    pathname: '/exercise/[exerciseId]',
    params: { exerciseId, from: 'workout', ...getTargetParameters(target) },
  });
}
