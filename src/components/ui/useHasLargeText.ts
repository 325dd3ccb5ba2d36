import { useWindowDimensions } from 'react-native';

/** The screen width, in points of unscaled text, that keeps words whole in half a row. */
const MIN_TWO_COLUMN_WIDTH = 300;

/** Returns true when the phone's text size is so large that text needs the full width of a row. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
