import { useWindowDimensions } from 'react-native';

/** Two columns of at least a small phone's width each. */
const MIN_WIDE_WIDTH = 640;

/** Returns true in a landscape window that has room for two columns. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WIDE_WIDTH && width > height;
}
