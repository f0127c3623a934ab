import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** A large text size leaves as little room for each word as a narrow window. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}
