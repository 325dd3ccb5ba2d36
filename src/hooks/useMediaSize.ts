import { listCachedFiles } from '@/stores/media/mediaActions';

import { useMedia } from './useMedia';

/** Returns the total bytes of the downloaded media. `formatMegabytes` presents it. */
export function useMediaSize(): number {
  return useMedia((state) => listCachedFiles(state).reduce((sum, { size }) => sum + size, 0));
}
