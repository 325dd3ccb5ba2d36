import { router } from 'expo-router';

import type { WorkoutTarget } from '@/types/plan';

/** Opens an exercise with the workout that lists it, which gives it its sets and its swap. */
export function openWorkoutExercise(exerciseId: string, target: WorkoutTarget): void {
  const challengeParameters = target.kind === 'challenge' && {
    challengeId: target.challengeId,
    day: target.dayNumber,
  };
  router.navigate({
    pathname: '/exercise/[exerciseId]',
    params: { exerciseId, from: 'workout', ...challengeParameters },
  });
}
