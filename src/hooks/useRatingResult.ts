import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { RatingResult } from '@/stores/workout/workoutSession';

import { useRuntime } from './useRuntime';

/** Returns the latest rating's outcome, and discards it when the calling screen loses focus. */
export function useRatingResult(): RatingResult | undefined {
  const { workoutSession } = useRuntime();
  useFocusEffect(
    useCallback(() => () => workoutSession.setState({ ratingResult: undefined }), [workoutSession]),
  );
  return useStore(workoutSession, (state) => state.ratingResult);
}
