import { useWindowDimensions } from 'react-native';

import { useIsWide } from './useIsWide';

const MIN_PICTURE_HEIGHT = 100;
/** The part of a wide window's height that a picture may take in the hero's own pane. */
const PANE_HEIGHT_RATIO = 0.6;

/**
 * Returns the height left for a hero's picture above content that is `contentHeight` tall at the
 * normal text size, or undefined when too little is left.
 */
export function useSpareHeight(contentHeight: number): number | undefined {
  const { height, fontScale } = useWindowDimensions();
  if (useIsWide()) return height * PANE_HEIGHT_RATIO;
  const spareHeight = height - contentHeight * fontScale;
  return spareHeight >= MIN_PICTURE_HEIGHT ? spareHeight : undefined;
}
