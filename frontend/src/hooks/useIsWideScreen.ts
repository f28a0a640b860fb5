import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 760;

/** Returns whether two columns fit at the current font scale. */
export function useIsWideScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= MIN_TWO_COLUMN_WIDTH * Math.max(1, fontScale);
}
