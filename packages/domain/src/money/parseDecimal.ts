import { memoize } from './memoize';

export type DecimalErrorReason =
  'empty' | 'negative' | 'not_a_number' | 'too_many_decimals' | 'too_large';

export type ParsedDecimal =
  { ok: true; scaledValue: number } | { ok: false; reason: DecimalErrorReason };

/** Arabic-Indic, Persian, Devanagari, Bengali, Myanmar and full-width digits. */
const NON_LATIN_DIGITS = /[٠-٩۰-۹०-९০-৯၀-၉０-９]/g;
const ZERO_CODE_POINTS = [0xff10, 0x1040, 0x09e6, 0x0966, 0x06f0, 0x0660];
const ARABIC_DECIMAL_SEPARATOR = '٫';
const GROUP_ONLY_SEPARATORS = /[\s'’٬]/g;
/** Western (1,234,567) and Indian (12,34,567) grouping, with one separator throughout. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(?:\d{2,3}\1)*\d{3}$/;

/** Rewrites the digits of other scripts as 0-9. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_LATIN_DIGITS, (digit) => {
    const codePoint = digit.charCodeAt(0);
    return String(codePoint - (ZERO_CODE_POINTS.find((zero) => zero <= codePoint) ?? 0));
  });
}

/** Returns the separator that `locale` uses in amounts of money, which can differ from other numbers. */
export const getDecimalSeparator = memoize((locale: string): '.' | ',' => {
  const sample = new Intl.NumberFormat(locale, { style: 'currency', currency: 'USD' }).format(1.5);
  return sample.includes(',') ? ',' : '.';
});

/** Returns the index of the decimal separator in `text`, or -1 if `text` is an integer. */
function findDecimalIndex(text: string, localeSeparator: string): number {
  if (text.includes(ARABIC_DECIMAL_SEPARATOR)) return text.indexOf(ARABIC_DECIMAL_SEPARATOR);
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (!GROUPED_INTEGER.test(text)) return index;
  // "1,234" is either a grouped integer or three decimals, so the locale decides.
  return text.indexOf(localeSeparator) === index ? index : -1;
}

/**
 * Parses a non-negative decimal as people type it and returns it multiplied by 10^`scale`.
 * A point or a comma separates the decimals; `localeSeparator` decides only where the text is
 * ambiguous. It never rounds.
 */
export function parseDecimal(text: string, scale: number, localeSeparator: string): ParsedDecimal {
  const normalized = normalizeDigits(text).trim().replace(GROUP_ONLY_SEPARATORS, ' ');
  if (normalized === '') return { ok: false, reason: 'empty' };
  if (/^[-−] ?[\d.,]/.test(normalized)) return { ok: false, reason: 'negative' };

  const decimalIndex = findDecimalIndex(normalized, localeSeparator);
  const integer = decimalIndex < 0 ? normalized : normalized.slice(0, decimalIndex);
  const fraction = decimalIndex < 0 ? '' : normalized.slice(decimalIndex + 1);
  const isIntegerValid =
    /^\d*$/.test(integer) ||
    (GROUPED_INTEGER.test(integer) && !integer.includes(normalized[decimalIndex] ?? '\0'));
  if (!isIntegerValid || !/^\d*$/.test(fraction) || integer + fraction === '') {
    return { ok: false, reason: 'not_a_number' };
  }

  // Surplus zeros lose nothing, except that "1.000" may have been meant as one thousand.
  const surplus = fraction.slice(scale);
  if (/[1-9]/.test(surplus) || (surplus !== '' && fraction.length === 3)) {
    return { ok: false, reason: 'too_many_decimals' };
  }

  const digits = integer.replace(/\D/g, '') + fraction.slice(0, scale).padEnd(scale, '0');
  const scaledValue = Number(digits);
  return Number.isSafeInteger(scaledValue)
    ? { ok: true, scaledValue }
    : { ok: false, reason: 'too_large' };
}
