export const LANGUAGES = ['en', 'de', 'es'] as const;
export const DEFAULT_LANGUAGE = 'en';

export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = Language | 'system';

type DeviceLocale = { languageCode: string | null; languageTag: string };

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Resolves `system` to the first supported language in `deviceLocales`. */
export function resolveLanguage(preference: LanguagePreference, deviceLocales: readonly DeviceLocale[]): Language {
  if (preference !== 'system') return preference;
  return deviceLocales.map((locale) => locale.languageCode).find(isLanguage) ?? DEFAULT_LANGUAGE;
}

/** Returns the BCP 47 tag for number and date formats: the device's regional variant of `language`, if it has one. */
export function resolveLocale(language: string, deviceLocales: readonly DeviceLocale[]): string {
  return deviceLocales.find((locale) => locale.languageCode === language)?.languageTag ?? language;
}
