import { useLocales } from 'expo-localization';
import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { DecimalSeparatorContext, FormatterContext } from '@/hooks/ui/use-formatter';
import { createFormatter } from '@/lib/formatting/formatter';
import { i18n } from '@/lib/i18n/i18n';
import { resolveLanguage, resolveLocale } from '@/lib/i18n/languages';
import { usePreferencesStore } from '@/stores/preferences-store';

/** Applies the language preference to translations, to formatting and to the web document. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const preference = usePreferencesStore((state) => state.language);
  const deviceLocales = useLocales();
  const language = resolveLanguage(preference, deviceLocales);
  const locale = resolveLocale(language, deviceLocales);
  const formatter = useMemo(() => createFormatter(locale), [locale]);

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>
        <DecimalSeparatorContext value={deviceLocales[0].decimalSeparator ?? '.'}>{children}</DecimalSeparatorContext>
      </FormatterContext>
    </I18nextProvider>
  );
}
