import { isValidFieldKey, suggestFieldKey } from '@/lib/designer/field-keys';

describe('suggestFieldKey', () => {
  it.each([
    ['What was it for?', 'what_was_it_for'],
    ['Visitor’s name', 'visitors_name'],
    ['Größe', 'grosse'],
    ['¿Cuántos días?', 'cuantos_dias'],
    ['Метка 2', 'qr_value'],
    ['', 'qr_value'],
  ])('converts the label %p to %p', (label, expectedKey) => {
    expect(suggestFieldKey({ label, type: 'qrValue' }, () => true)).toBe(expectedKey);
  });

  it('numbers an unavailable key within the length limit', () => {
    const key = suggestFieldKey({ label: 'a'.repeat(60), type: 'text' }, (candidate) => candidate !== 'a'.repeat(40));

    expect(key).toBe(`${'a'.repeat(38)}_2`);
  });
});

it('refuses the key __proto__, whose value zod would drop', () => {
  expect(isValidFieldKey('__proto__')).toBe(false);
});
