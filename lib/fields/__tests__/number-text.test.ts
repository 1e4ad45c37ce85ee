import { formatNumberText, parseNumberText } from '@/lib/fields/number-text';

describe('parseNumberText', () => {
  it.each([
    ['500,5', ',', 500.5],
    ['12,50', ',', 12.5],
    ['12,50', '.', 12.5],
    ['12.50', ',', 12.5],
    ['1,250', ',', 1.25],
    ['0,125', '.', 0.125],
    ['1.250,75', ',', 1250.75],
    ['1,250,000', '.', 1_250_000],
    ['1\u202f250,5', ',', 1250.5],
    ['1’250.5', '.', 1250.5],
    [' -18 ', '.', -18],
    ['−0,5', ',', -0.5],
    ['-0', '.', 0],
    ['.5', '.', 0.5],
    ['12.', '.', 12],
  ])('parses %j with the decimal separator %j as %d', (text, decimalSeparator, expected) => {
    expect(parseNumberText(text, decimalSeparator)).toBe(expected);
  });

  it.each([
    ['1,250', '.'],
    ['1.250', ','],
  ])('refuses %j as ambiguous with the decimal separator %j', (text, decimalSeparator) => {
    expect(parseNumberText(text, decimalSeparator)).toBeUndefined();
  });

  it.each(['123,.,123', '1,2,3', '1,250.75', '12 50', '1e3', '0x10', 'Infinity', '12 kg', '-', '--1', ',', ''])(
    'refuses %j',
    (text) => {
      expect(parseNumberText(text, ',')).toBeUndefined();
    },
  );
});

describe('formatNumberText', () => {
  it.each([
    [1250.5, undefined, '1250,5'],
    [12.5, 2, '12,50'],
    [1.005, 2, '1,005'],
    [1e-7, undefined, '0,0000001'],
  ])('formats %d with decimalCount=%s as %j', (value, decimalCount, expected) => {
    expect(formatNumberText(value, ',', decimalCount)).toBe(expected);
  });
});
