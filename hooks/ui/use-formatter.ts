import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '@/lib/formatting/formatter';
import { resolveLocale } from '@/lib/i18n/languages';

/** Returns number and date formatting for the app's language and the device's region. */
export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  const locale = resolveLocale(i18n.language, useLocales());
  return useMemo(() => createFormatter(locale), [locale]);
}
