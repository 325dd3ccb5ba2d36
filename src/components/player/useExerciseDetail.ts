import { router } from 'expo-router';

import { usePlayerController } from './usePlayer';

export const DETAIL_LABEL = 'How to do it';
export const DETAIL_ICON = 'information-circle-outline';

/** Returns a function that pauses the workout and opens the steps of `exerciseId`. */
export function useExerciseDetail(exerciseId: string): () => void {
  const { pause } = usePlayerController();
  return () => {
    pause();
    router.navigate(`/exercise/${exerciseId}`);
  };
}
