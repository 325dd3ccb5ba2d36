import { serveMedia } from '@dev/testing/fakeMediaServices';
import { createTestRuntime } from '@dev/testing/testEnvironment';

export const advanceTimers = (durationMs = 1000) => jest.advanceTimersByTimeAsync(durationMs);

export function createMediaRuntime(options) {
  const environment = createTestRuntime(options);
  const { runtime, services } = environment;
  return {
    ...environment,
    servedFiles: serveMedia(services),
    directory: services.mediaCache.directory,
    listCachedKeys: () => Object.keys(runtime.media.getState().files).sort(),
  };
}
