import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The windows in which every part has its full size. */
const FULL_SIZES = {
  portrait: { width: 390, height: 844 },
  landscape: { width: 800, height: 390 },
};
/** The height that the header and the controls need in any window. */
const FIXED_HEIGHTS = { portrait: 200, landscape: 190 };
const PANEL_WIDTHS = { regular: 320, compact: 280 };
const CAPTION_HEIGHTS = { regular: 68, compact: 56 };
const MIN_SCALE = 0.57;
const COMPACT_SCALE = 0.85;
/** From this text size the figures have their smallest size, since the words need the room. */
const LARGE_FONT_SCALE = 1.3;

export interface PlayerLayout {
  isLandscape: boolean;
  /** Multiplies the sizes of the count, the ring and the disc, to leave room for the video. */
  scale: number;
  /** Whether labels take a smaller style. */
  isCompact: boolean;
  /** The width of the readout and the controls: beside the stage in landscape, or else under it. */
  panelWidth: number;
  stageWidth: number;
  captionHeight: number;
}

export function usePlayerLayout(): PlayerLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const isLandscape = width > height;
  const orientation = isLandscape ? 'landscape' : 'portrait';
  const fullSize = FULL_SIZES[orientation];
  const fixedHeight = FIXED_HEIGHTS[orientation];
  const fittingScale = Math.min(
    1,
    width / fullSize.width,
    (height - fixedHeight) / (fullSize.height - fixedHeight),
  );
  const scale = fontScale >= LARGE_FONT_SCALE ? MIN_SCALE : Math.max(MIN_SCALE, fittingScale);
  const isCompact = scale < COMPACT_SCALE;
  const panelWidth = isLandscape ? PANEL_WIDTHS[isCompact ? 'compact' : 'regular'] : width;
  return {
    isLandscape,
    scale,
    isCompact,
    panelWidth,
    stageWidth: isLandscape ? width - panelWidth - left - right : width,
    captionHeight: CAPTION_HEIGHTS[isCompact || isLandscape ? 'compact' : 'regular'],
  };
}
