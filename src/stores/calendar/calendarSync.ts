import { expireDaySwaps } from '@/stores/exercises/preferenceActions';
import type { Runtime } from '@/stores/runtime';
import { endInterruptedWorkouts, expireWorkouts } from '@/stores/workout/workoutActions';

import { correctFutureDates } from './calendarActions';

/** Keeps `runtime.calendar` on today's date, and expires the workouts and swaps of other days. */
export function startCalendarSync(runtime: Runtime): () => void {
  const { calendar, services, workoutSession } = runtime;

  correctFutureDates(runtime);
  endInterruptedWorkouts(runtime);
  expireDaySwaps(runtime);
  const unsubscribeFromClock = services.clock.subscribe(() => {
    const today = services.clock.getToday();
    if (today !== calendar.getState().today) {
      correctFutureDates(runtime);
      calendar.setState({ today });
      workoutSession.setState({ justRatedWorkout: undefined });
    }
    expireWorkouts(runtime);
    expireDaySwaps(runtime);
  });
  const unsubscribeFromPlayer = workoutSession.subscribe((state, previousState) => {
    if (previousState.playingWorkoutId && !state.playingWorkoutId) expireWorkouts(runtime);
  });

  return () => {
    unsubscribeFromClock();
    unsubscribeFromPlayer();
  };
}
