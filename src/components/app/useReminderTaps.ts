import { router } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime } from '@/hooks/useRuntime';

/** Opens Home when the user taps a reminder, unless a workout is playing. */
export function useReminderTaps(): void {
  const { services, workoutSession } = useRuntime();
  useEffect(
    () =>
      services.reminders.subscribeToTaps(() => {
        if (!workoutSession.getState().playingWorkoutId) openHome();
      }),
    [services, workoutSession],
  );
}

function openHome(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}
