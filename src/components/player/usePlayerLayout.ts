import { useWindowDimensions } from 'react-native';

/** Below these heights the counter, ring and controls shrink to leave room for the video. */
const COMPACT_HEIGHTS = { portrait: 740, landscape: 370 };
/** Below this width the side and the set need smaller type to share a line. */
const NARROW_WIDTH = 380;

export interface PlayerLayout {
  isLandscape: boolean;
  isCompact: boolean;
  isNarrow: boolean;
}

export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return {
    isLandscape,
    isNarrow: width < NARROW_WIDTH,
    isCompact: height < COMPACT_HEIGHTS[isLandscape ? 'landscape' : 'portrait'],
  };
}
