import { useWindowDimensions } from 'react-native';

/** Below these heights the counter, ring and controls shrink to leave room for the video. */
const COMPACT_HEIGHTS = { portrait: 740, landscape: 370 };
/** Below this width the side and the set need smaller type to share a line. */
const NARROW_WIDTH = 380;
/** From this text size they shrink on any screen, since the captions need the room. */
const COMPACT_FONT_SCALE = 1.3;

export interface PlayerLayout {
  isLandscape: boolean;
  isCompact: boolean;
  isNarrow: boolean;
}

export function usePlayerLayout(): PlayerLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  return {
    isLandscape,
    isNarrow: width / fontScale < NARROW_WIDTH,
    isCompact:
      fontScale >= COMPACT_FONT_SCALE ||
      height < COMPACT_HEIGHTS[isLandscape ? 'landscape' : 'portrait'],
  };
}
