import { useColorScheme } from 'react-native';

import { COLORS, type ThemeColors } from '@/constants/theme';
import { usePreferencesStore } from '@/stores/preferences-store';

/** Returns the theme preference, with `system` resolved to the device's colour scheme. */
export function useResolvedTheme(): 'light' | 'dark' {
  const preference = usePreferencesStore((state) => state.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return preference === 'system' ? systemTheme : preference;
}

/** Returns the colour tokens as hex values, for props that take no class name. */
export function useThemeColors(): ThemeColors {
  return COLORS[useResolvedTheme()];
}
