/** Exceeds Intl's default of 3, which would round stored values, and still hides floating-point error. */
const MAX_FRACTION_DIGITS = 10;

// Constructing an Intl formatter is slow on Hermes, and lists format a value in every row.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const cacheKey = JSON.stringify([locale, options]);
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
}

/** Formats `value` with exactly `fractionDigits` decimals, or with as many as it has when that is undefined. */
export function formatNumber(value: number, locale: string, fractionDigits?: number): string {
  return getNumberFormat(locale, {
    minimumFractionDigits: fractionDigits ?? 0,
    maximumFractionDigits: fractionDigits ?? MAX_FRACTION_DIGITS,
  }).format(value);
}

/** Formats `value` in `currency` (ISO 4217). Without `fractionDigits`, it has at least the currency's decimals. */
export function formatCurrency(value: number, locale: string, currency: string, fractionDigits?: number): string {
  return getNumberFormat(locale, {
    style: 'currency',
    currency,
    ...(fractionDigits !== undefined && { minimumFractionDigits: fractionDigits }),
    maximumFractionDigits: fractionDigits ?? MAX_FRACTION_DIGITS,
  }).format(value);
}

/** Formats `ratio` (0 to 1) as a whole percentage. */
export function formatPercent(ratio: number, locale: string): string {
  return getNumberFormat(locale, { style: 'percent' }).format(ratio);
}
