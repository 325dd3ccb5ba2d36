import { useWindowDimensions } from 'react-native';

const MIN_PICTURE_HEIGHT = 100;

/**
 * Returns the height left for a picture above content that is `contentHeight` tall at the normal
 * text size, or undefined when too little is left.
 */
export function useSpareHeight(contentHeight: number): number | undefined {
  const { height, fontScale } = useWindowDimensions();
  const spareHeight = height - contentHeight * fontScale;
  return spareHeight >= MIN_PICTURE_HEIGHT ? spareHeight : undefined;
}
