import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** Whether the window is too narrow, at the phone's text size, for the widest form of a layout. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
