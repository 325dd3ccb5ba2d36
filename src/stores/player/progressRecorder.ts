import { findOpenWorkout } from '@/engines/workout/openWorkouts';
import type { Runtime } from '@/stores/runtime';
import { dispatchWorkoutEvent } from '@/stores/workout/workoutActions';
import type { Workout } from '@/types/workout';

import type { PlayerStore } from './playerState';

/** Keeps the player's workout and the stored one equal, until the workout has ended. */
export interface ProgressRecorder {
  saveProgress(workout: Workout): void;
  saveEnd(reason: 'trackEnded' | 'left'): void;
  /** Takes over what another part of the app did to the stored workout, and returns what it was. */
  applyStoredWorkout(): 'ended' | 'exercisesChanged' | undefined;
}

export function createProgressRecorder(runtime: Runtime, store: PlayerStore): ProgressRecorder {
  const { id, playedSeconds: earlierSeconds } = store.getState().workout;
  let hasEnded = false;

  return {
    saveProgress(workout) {
      if (hasEnded) return;
      store.setState({ workout });
      const { finishedExerciseIds, skippedExerciseIds, partialSets } = workout;
      dispatchWorkoutEvent(runtime, id, {
        type: 'progressed',
        finishedExerciseIds,
        skippedExerciseIds,
        partialSets,
        playedSeconds: earlierSeconds + Math.round(store.getState().playedSeconds),
      });
    },
    saveEnd(reason) {
      if (hasEnded) return;
      hasEnded = true;
      dispatchWorkoutEvent(runtime, id, { type: 'ended', reason });
    },
    applyStoredWorkout() {
      if (hasEnded) return undefined;
      const workout = findOpenWorkout(runtime.records.getState(), id);
      if (workout?.status !== 'inProgress') {
        hasEnded = true;
        return 'ended';
      }
      const { exercises } = store.getState().workout;
      if (JSON.stringify(workout.exercises) === JSON.stringify(exercises)) return undefined;
      store.setState({ workout });
      return 'exercisesChanged';
    },
  };
}
