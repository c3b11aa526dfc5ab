import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True when the system text size needs the space that decoration would take. */
export function useIsTextLarge() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
