import { useWindowDimensions } from 'react-native';

/** The window width, at a font scale of 1, that a row of icon, text and value needs. */
const MIN_ROW_WIDTH = 280;

/** Returns whether the font scale is so large for the window that rows must omit decoration. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
