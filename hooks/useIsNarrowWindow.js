import { useWindowDimensions } from 'react-native';

const DEFAULT_MIN_WIDTH = 360;

/** Returns whether a line holds less text than one of `minWidth` points at the default font size. */
export function useIsNarrowWindow(minWidth = DEFAULT_MIN_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
