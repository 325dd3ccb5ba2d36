import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import type { Workout } from '@/types/workout';

/** Returns the workout whose rating was just answered, until the calling screen loses focus. */
export function useJustRatedWorkout(): Workout | undefined {
  const { workoutSession } = useRuntime();
  useFocusEffect(
    useCallback(
      () => () => workoutSession.setState({ justRatedWorkout: undefined }),
      [workoutSession],
    ),
  );
  return useStore(workoutSession, (state) => state.justRatedWorkout);
}
