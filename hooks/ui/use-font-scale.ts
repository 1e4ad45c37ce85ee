import { useWindowDimensions } from 'react-native';

/** Returns the system text size as a multiple of the default. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
