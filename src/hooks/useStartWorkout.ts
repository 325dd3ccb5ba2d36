import { router } from 'expo-router';

import { attemptSave } from '@/stores/records/attemptSave';
import { startWorkout } from '@/stores/workout/workoutActions';
import type { WorkoutDraft } from '@/types/workout';

import { useRuntime } from './useRuntime';

/** Returns a function that starts a draft, or resumes its workout, and opens the player. */
export function useStartWorkout(): (draft: WorkoutDraft) => void {
  const runtime = useRuntime();
  return (draft) =>
    attemptSave(runtime, () => {
      const workout = startWorkout(runtime, draft);
      // Unlike push, navigate opens one player after a double tap.
      router.navigate(`/player/${workout.id}`);
    });
}
