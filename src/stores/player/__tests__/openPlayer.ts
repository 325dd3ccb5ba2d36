import { createRuntime } from '@/stores/createRuntime';
import { createPlayerController } from '@/stores/player/playerController';
import { serveMedia } from '@dev/testing/fakeMediaServices';
import { startTestWorkout } from '@dev/testing/playerFixtures';
import { createTestRuntime } from '@dev/testing/testEnvironment';

export const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

export async function openController(runtime, workout) {
  const controller = createPlayerController(runtime, workout, 'Glutes');
  const close = controller.open();
  await advanceSeconds(0);
  return {
    controller,
    close,
    track: runtime.services.coachAudio.track,
    getState: controller.store.getState,
  };
}

/** Plays a workout of `exercises` without a screen. `prepare` changes the environment first. */
export async function openPlayer(exercises, { prepare = async () => {}, ...options } = {}) {
  const environment = createTestRuntime(options);
  const { runtime, services } = environment;
  const servedFiles = serveMedia(services);
  const { directory } = services.mediaCache;
  await prepare({ ...environment, servedFiles, directory });
  const workout = startTestWorkout(runtime, exercises);
  return {
    ...environment,
    ...(await openController(runtime, workout)),
    workout,
    servedFiles,
    directory,
    /** Reads the workout as it is stored. */
    loadWorkout: () =>
      createRuntime(services).records.getState().history.getWeek(workout.date).workouts.at(-1),
  };
}
