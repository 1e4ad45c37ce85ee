import { createContext, useContext } from 'react';

import { COLORS, type ThemeColors } from '@/constants/theme';

/** One subscription to the device's colour scheme serves every icon on the screen. */
export const ThemeContext = createContext<'light' | 'dark'>('light');

/** Returns the theme preference, with `system` resolved to the device's colour scheme. */
export function useResolvedTheme(): 'light' | 'dark' {
  return useContext(ThemeContext);
}

/** Returns the colour tokens as hex values, for props that take no class name. */
export function useThemeColors(): ThemeColors {
  return COLORS[useResolvedTheme()];
}
