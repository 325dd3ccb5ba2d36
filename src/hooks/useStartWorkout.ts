import { router } from 'expo-router';

import type { Runtime } from '@/stores/runtime';
import { startWorkout } from '@/stores/workout/workoutActions';
import type { WorkoutDraft } from '@/types/workout';

import { useRuntime } from './useRuntime';

export function openPlayer({ workoutSession }: Runtime, workoutId: string): void {
  const href = `/player/${workoutId}` as const;
  // A link can open this screen over the player, and a second player would add a second voice.
  if (workoutSession.getState().playingWorkoutId) router.dismissTo(href);
  // Unlike push, navigate opens one player after a double tap.
  else router.navigate(href);
}

/** Returns a function that starts a draft, or resumes its workout, and opens the player. */
export function useStartWorkout(): (draft: WorkoutDraft) => void {
  const runtime = useRuntime();
  return (draft) => openPlayer(runtime, startWorkout(runtime, draft).id);
}
