import { useMedia } from './useMedia';

/** Returns the total bytes of the downloaded media. `formatMegabytes` presents it. */
export function useMediaSize(): number {
  return useMedia(({ files }) => Object.values(files).reduce((sum, { size }) => sum + size, 0));
}
