import { enqueueSave } from '@/stores/records/attemptSave';
import type { Runtime } from '@/stores/runtime';
import { expireWorkouts } from '@/stores/workout/workoutActions';

/** Keeps `runtime.calendar` on today's date, and expires the workouts of earlier days. */
export function startCalendarSync(runtime: Runtime): () => void {
  const { calendar, services, workoutSession } = runtime;

  function expireEarlierWorkouts(): void {
    enqueueSave(runtime, () => expireWorkouts(runtime));
  }

  expireEarlierWorkouts();
  const unsubscribeFromClock = services.clock.subscribe(() => {
    const today = services.clock.getToday();
    if (today === calendar.getState().today) return;
    calendar.setState({ today });
    workoutSession.setState({ ratingResult: undefined });
    expireEarlierWorkouts();
  });
  const unsubscribeFromPlayer = workoutSession.subscribe((state, previousState) => {
    if (previousState.playingWorkoutId && !state.playingWorkoutId) expireEarlierWorkouts();
  });

  return () => {
    unsubscribeFromClock();
    unsubscribeFromPlayer();
  };
}
