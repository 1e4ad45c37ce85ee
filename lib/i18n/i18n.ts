// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { DEFAULT_LANGUAGE } from '@/lib/i18n/languages';
import * as de from '@/locales/de';
import * as en from '@/locales/en';
import * as es from '@/locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en, de, es },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  ns: Object.keys(en),
  defaultNS: 'common',
  initAsync: false,
  // React escapes rendered strings.
  interpolation: { escapeValue: false },
});
