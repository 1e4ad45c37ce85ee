import { useWindowDimensions } from 'react-native';

/** From this system text size, a phone is too narrow for two texts side by side. */
const LARGE_FONT_SCALE = 1.5;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
