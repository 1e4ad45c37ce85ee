import { resolveLanguage, resolveLocale } from '@/lib/i18n/languages';

const FRENCH = { languageCode: 'fr', languageTag: 'fr-FR' };
const SWISS_GERMAN = { languageCode: 'de', languageTag: 'de-CH' };

describe('resolveLanguage', () => {
  it('prefers an explicit preference to the device language', () => {
    expect(resolveLanguage('es', [SWISS_GERMAN])).toBe('es');
  });

  it('resolves system to the first supported device language', () => {
    expect(resolveLanguage('system', [FRENCH, SWISS_GERMAN])).toBe('de');
  });

  it('falls back to English when no device language is supported', () => {
    expect(resolveLanguage('system', [FRENCH])).toBe('en');
  });
});

describe('resolveLocale', () => {
  it('uses the regional variant of the device', () => {
    expect(resolveLocale('de', [FRENCH, SWISS_GERMAN])).toBe('de-CH');
  });

  it('falls back to the language when the device has no variant of it', () => {
    expect(resolveLocale('es', [SWISS_GERMAN])).toBe('es');
  });
});
