import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns true on a small phone, where rows have no room for decoration. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
