import type { MediaCache } from './mediaCache';

export function createDeviceMediaCache(): MediaCache {
  return {} as MediaCache; // TO BE WRITTEN
}
