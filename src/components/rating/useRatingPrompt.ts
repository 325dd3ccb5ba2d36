import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { findWorkoutToRate } from '@/engines/workout/openWorkouts';
import { useLatestRecords } from '@/hooks/useRecords';

/** Opens a pending rating whenever the calling screen has the focus. Returns whether one exists. */
export function useRatingPrompt(): boolean {
  const isRatingPending = useLatestRecords((records) => findWorkoutToRate(records) !== undefined);

  // A redirect would replace the calling screen, which a link or a reminder then opens on top.
  useFocusEffect(
    useCallback(() => {
      if (isRatingPending) router.navigate('/rate');
    }, [isRatingPending]),
  );

  return isRatingPending;
}
