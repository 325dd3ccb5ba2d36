import { screen } from 'expo-router/testing-library';

import { serveMedia } from './fakeMediaServices';
import { startTestWorkout } from './playerFixtures';
import { renderApp } from './renderApp';
import { createTestRuntime } from './testEnvironment';

export const PORTRAIT_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

export const getVideoPlayer = () => screen.getByTestId('video').props.player;
export const getCounter = (name) => screen.getByRole('timer', { name });

/** Opens the player on a workout of `exercises`. `prepare` changes the services first. */
export async function renderPlayer(
  exercises,
  { prepare = () => {}, newExerciseId, ...options } = {},
) {
  const environment = createTestRuntime(options);
  serveMedia(environment.services);
  await prepare(environment.services, environment.runtime);
  const { id } = startTestWorkout(environment.runtime, exercises, newExerciseId);
  await renderApp({ environment, url: `/player/${id}` });
  return environment;
}
