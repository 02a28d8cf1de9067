export type DecimalFormat = { fractionDigits: number; decimalSeparator: string };

const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const UNGROUPED_INTEGER = /^\d*$/;
/** Groups of three digits, or the Indian groups of two, with one separator throughout. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

/** Maps the digits, signs and separators of other regions' keypads to ASCII. */
export function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/\u066b/g, ',')
    .trim()
    .replace(/[\s'\u2019\u066c]/g, ' ');
}

/** Returns -1 when every separator in digits is a grouping separator. */
function findDecimalSeparatorIndex(digits: string, decimalSeparator: string): number {
  const index = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (!GROUPED_INTEGER.test(digits)) return index;
  const isSingleSeparator = /^\d+[.,]\d+$/.test(digits);
  return isSingleSeparator && digits[index] === decimalSeparator ? index : -1;
}

/**
 * Parses typed text to an integer scaled by 10^fractionDigits: "1,486.20" gives 148620.
 * Returns null when text is not a number or has more decimals than fractionDigits.
 */
export function parseDecimal(text: string, options: DecimalFormat): number | null {
  const { fractionDigits, decimalSeparator } = options;
  const normalizedText = normalizeNumberText(text);
  const digits = normalizedText.replace(/^[+-]/, '');
  if (!/\d/.test(digits)) return null;

  const index = findDecimalSeparatorIndex(digits, decimalSeparator);
  const integerText = index < 0 ? digits : digits.slice(0, index);
  const fractionText = index < 0 ? '' : digits.slice(index + 1);
  if (!UNGROUPED_INTEGER.test(integerText) && !GROUPED_INTEGER.test(integerText)) return null;
  if (!UNGROUPED_INTEGER.test(fractionText)) return null;
  if (index >= 0 && integerText.includes(digits.charAt(index))) return null;

  // Surplus zeros lose nothing, except in "1.500", which may mean 1500.
  const significantText =
    fractionText.length === 3 ? fractionText : fractionText.replace(/0+$/, '');
  if (significantText.length > fractionDigits) return null;

  const magnitude = Number(
    integerText.replace(/\D/g, '') + significantText.padEnd(fractionDigits, '0'),
  );
  if (!Number.isSafeInteger(magnitude)) return null;
  return normalizedText.startsWith('-') && magnitude > 0 ? -magnitude : magnitude;
}

/** Formats without grouping, for a text field or a file: 148620 gives "1486.20". Null is blank. */
export function formatPlainDecimal(scaledValue: number | null, options: DecimalFormat): string {
  if (scaledValue === null) return '';
  const { fractionDigits, decimalSeparator } = options;
  const digits = String(Math.abs(scaledValue)).padStart(fractionDigits + 1, '0');
  const integerLength = digits.length - fractionDigits;
  const fraction = fractionDigits > 0 ? decimalSeparator + digits.slice(integerLength) : '';
  return (scaledValue < 0 ? '-' : '') + digits.slice(0, integerLength) + fraction;
}

/** Like formatPlainDecimal, without trailing zeros: 6200 tenths gives "620". */
export function formatTrimmedDecimal(scaledValue: number | null, options: DecimalFormat): string {
  return trimFractionZeros(formatPlainDecimal(scaledValue, options), options.fractionDigits);
}

/** Formats for display, the same in every region: 148620 gives "1,486.20". */
export function formatDecimal(scaledValue: number, fractionDigits: number): string {
  const text = formatPlainDecimal(scaledValue, { fractionDigits, decimalSeparator: '.' });
  return text.replace(/\d+/, (integerText) => integerText.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Like formatDecimal, without trailing zeros: 13500 tenths gives "1,350". */
export function formatShortDecimal(scaledValue: number, fractionDigits: number): string {
  return trimFractionZeros(formatDecimal(scaledValue, fractionDigits), fractionDigits);
}

function trimFractionZeros(text: string, fractionDigits: number): string {
  return fractionDigits > 0 ? text.replace(/[.,]?0*$/, '') : text;
}
