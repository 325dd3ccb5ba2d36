import { router } from 'expo-router';

import type { Runtime } from '@/stores/runtime';
import { startWorkout } from '@/stores/workout/workoutActions';
import type { Workout, WorkoutDraft } from '@/types/workout';

import { useRuntime } from './useRuntime';

/** Runs `start` and plays its workout, unless the user has to be asked for lost cautions first. */
export function openPlayer({ records, workoutSession }: Runtime, start: () => Workout): void {
  if (records.getState().preferences.areCautionsLost) return router.navigate('/check-cautions');
  const href = `/player/${start().id}` as const;
  // A link can open this screen over the player, and a second player would add a second voice.
  if (workoutSession.getState().playingWorkoutId) router.dismissTo(href);
  // Unlike push, navigate opens one player after a double tap.
  else router.navigate(href);
}

/** Returns a function that starts a draft, or resumes its workout, and opens the player. */
export function useStartWorkout(): (draft: WorkoutDraft) => void {
  const runtime = useRuntime();
  return (draft) => openPlayer(runtime, () => startWorkout(runtime, draft));
}
