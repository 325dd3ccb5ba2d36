import { useWindowDimensions } from 'react-native';

/** Below these heights the counter, ring and controls shrink to leave room for the video. */
const COMPACT_HEIGHTS = { portrait: 740, landscape: 370 };

export interface PlayerLayout {
  isLandscape: boolean;
  isCompact: boolean;
}

export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return {
    isLandscape,
    isCompact: height < COMPACT_HEIGHTS[isLandscape ? 'landscape' : 'portrait'],
  };
}
