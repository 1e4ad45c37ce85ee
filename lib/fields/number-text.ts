/** Converts between a number and the text in a number input. */

const MAX_FRACTION_DIGITS = 20;

const PLAIN_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}([,\s'’])\d{3}(\1\d{3})*(\.\d*)?$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2},\d{3}$/;

function swapSeparators(text: string): string {
  return text.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.'));
}

/** Parses unsigned `text` whose locale has the point as its decimal separator. */
function parseMagnitude(text: string): number | undefined {
  if (AMBIGUOUS_NUMBER.test(text)) return undefined;
  if (GROUPED_NUMBER.test(text)) return Number(text.replace(/[^\d.]/g, ''));
  const plainText = text.replace(',', '.');
  return PLAIN_NUMBER.test(plainText) ? Number(plainText) : undefined;
}

/**
 * Returns the number that `text` denotes, or undefined if it denotes none or could denote two.
 *
 * Some keypads offer only the other locale's decimal separator, so that one is accepted too where it cannot be a group
 * separator. With `decimalSeparator` ".", "12,50" is 12.5, "1,250.00" is 1250, and "1,250" is ambiguous.
 */
export function parseNumberText(text: string, decimalSeparator: string): number | undefined {
  const trimmedText = text.trim();
  const unsignedText = trimmedText.replace(/^[-−+]/, '');
  const magnitude = parseMagnitude(decimalSeparator === ',' ? swapSeparators(unsignedText) : unsignedText);
  if (magnitude === undefined || !Number.isFinite(magnitude)) return undefined;
  return /^[-−]/.test(trimmedText) && magnitude > 0 ? -magnitude : magnitude;
}

/** Returns text without group separators that parses to `value`. Pads to `decimalCount` decimals and never rounds. */
export function formatNumberText(value: number, decimalSeparator: string, decimalCount = 0): string {
  let fractionDigits = decimalCount;
  while (Number(value.toFixed(fractionDigits)) !== value && fractionDigits < MAX_FRACTION_DIGITS) fractionDigits += 1;
  const text = value.toFixed(fractionDigits);
  return decimalSeparator === ',' ? swapSeparators(text) : text;
}

export function toggleSign(text: string): string {
  return /^[-−]/.test(text) ? text.slice(1) : `-${text}`;
}
