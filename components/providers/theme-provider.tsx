import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useLayoutEffect, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';

import { COLORS } from '@/constants/theme';
import { ThemeContext } from '@/hooks/ui/use-theme-colors';
import { usePreferencesStore } from '@/stores/preferences-store';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.light.background } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.dark.background } },
};

/** Applies the theme preference to class names, navigators, the status bar and the platform's own controls. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const preference = usePreferencesStore((state) => state.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = preference === 'system' ? systemTheme : preference;

  useLayoutEffect(() => {
    if (Platform.OS === 'web') {
      // NativeWind does not resolve `system` in the browser.
      colorScheme.set(theme);
      document.documentElement.style.colorScheme = theme;
    } else {
      colorScheme.set(preference);
    }
    void setBackgroundColorAsync(COLORS[theme].background);
  }, [preference, theme]);

  return (
    <NavigationThemeProvider value={NAVIGATION_THEMES[theme]}>
      <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
      <ThemeContext value={theme}>{children}</ThemeContext>
    </NavigationThemeProvider>
  );
}
