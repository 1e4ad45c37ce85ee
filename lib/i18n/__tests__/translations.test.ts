import { flattenObject, mapValues } from 'es-toolkit';

import * as de from '@/locales/de';
import * as en from '@/locales/en';
import * as es from '@/locales/es';

function listKeys(resources: object): string[] {
  return Object.keys(flattenObject(resources)).sort();
}

function getPlaceholdersByKey(resources: object): Record<string, string[]> {
  return mapValues(flattenObject(resources), (text) => [...new Set(String(text).match(/{{.+?}}/g))].sort());
}

describe.each([
  ['de', de],
  ['es', es],
])('%s translations', (_language, resources) => {
  it('have the same keys as English', () => {
    expect(listKeys(resources)).toEqual(listKeys(en));
  });

  it('have the same placeholders as English', () => {
    expect(getPlaceholdersByKey(resources)).toEqual(getPlaceholdersByKey(en));
  });
});
