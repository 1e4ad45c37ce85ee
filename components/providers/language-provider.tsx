import { useLocales } from 'expo-localization';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { i18n } from '@/lib/i18n/i18n';
import { resolveLanguage } from '@/lib/i18n/languages';
import { usePreferencesStore } from '@/stores/preferences-store';

/** Applies the language preference to translations and to the web document. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const preference = usePreferencesStore((state) => state.language);
  const language = resolveLanguage(preference, useLocales());

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
