import { MAX_PRICE_MINOR, MAX_STOCK } from '../limits';
import { getCurrency, isSupportedCurrency } from '../money/currencies';
import { formatAmount, formatPlainAmount } from '../money/formatAmount';
import { parsePrice, type AmountErrorReason } from '../money/parseAmount';
import { parseDecimal } from '../money/parseDecimal';
import { parseRate } from '../tax/parseRate';
import { HEADER_CURRENCY_PATTERN } from './columnNames';
import { disambiguateNumber, type GetSeparator } from './numberFormat';
import { reasons, RowRefusal } from './reasons';
import { EMPTY_MARKER } from './spreadsheetText';

const VARIABLE_PRICE = /^(variable|open)$/i;
const EXAMPLE_PRICE_MINOR = 1250;
const PLAIN_COUNT = /^-?\d{1,7}$/;
/** "-3", "−3", "3-" or "(3)". */
const NEGATIVE_COUNT = /^[-−]\s*(.+)$|^(.+)-$|^\((.+)\)$/;

function describePriceError(
  reason: AmountErrorReason,
  text: string,
  currency: string,
  locale: string,
): string {
  const example = formatPlainAmount(EXAMPLE_PRICE_MINOR, currency, locale);
  switch (reason) {
    case 'negative':
      return reasons.negative('price', text);
    case 'too_large':
      return reasons.tooLarge('price', text, formatAmount(MAX_PRICE_MINOR, currency, locale));
    case 'too_many_decimals':
      return reasons.tooManyDecimals(text, currency, example);
    case 'other_currency':
      return reasons.otherCurrency(text, currency);
    default:
      return reasons.notANumber('price', text, example);
  }
}

/** Returns true if the price column under `header` is labelled with another currency. */
export function namesOtherCurrency(header: string, currency: string, locale: string): boolean {
  const [, code, sign] = HEADER_CURRENCY_PATTERN.exec(header) ?? [];
  if (code) return isSupportedCurrency(code) && code !== currency;
  return sign !== undefined && !parsePrice(`${sign}1`, currency, locale).ok;
}

/** Returns a function that reads a cell of one price column in minor units, or throws `RowRefusal`. */
export function createPriceParser(
  currency: string,
  locale: string,
  getSeparator: GetSeparator,
): (text: string) => number {
  const { exponent, symbol } = getCurrency(currency);
  // Nearly every cell is like "12", "12.50" or "12,50 €", and `parsePrice` is far slower on those.
  const plainPrice = exponent < 2 ? /^\d{1,8}$/ : /^\d{1,5}([.,]\d\d?)?$/;

  function removeSymbol(text: string): string {
    if (text.startsWith(symbol)) return text.slice(symbol.length).trim();
    return text.endsWith(symbol) ? text.slice(0, -symbol.length).trim() : text;
  }

  return (text) => {
    const digits = removeSymbol(text);
    if (plainPrice.test(digits))
      return Math.round(Number(digits.replace(',', '.')) * 10 ** exponent);
    if (VARIABLE_PRICE.test(text) || EMPTY_MARKER.test(text)) {
      throw new RowRefusal(reasons.noFixedPrice);
    }
    const numberText = disambiguateNumber(text, getSeparator);
    if (numberText === undefined) throw new RowRefusal(reasons.ambiguousNumber('price', text));
    const parsed = parsePrice(numberText, currency, locale);
    if (parsed.ok) return parsed.amountMinor;
    throw new RowRefusal(describePriceError(parsed.reason, text, currency, locale));
  };
}

function parseFormattedCount(text: string, label: string, getSeparator: GetSeparator): number {
  const negatedText = NEGATIVE_COUNT.exec(text)?.slice(1).find(Boolean);
  const numberText = disambiguateNumber(negatedText ?? text.replace(/^\+/, ''), getSeparator);
  if (numberText === undefined) throw new RowRefusal(reasons.ambiguousNumber(label, text));
  const parsed = parseDecimal(numberText, 0, '.');
  if (parsed.ok && parsed.scaledValue <= MAX_STOCK) {
    return negatedText === undefined ? parsed.scaledValue : 0 - parsed.scaledValue;
  }
  if (parsed.ok || parsed.reason === 'too_large') {
    throw new RowRefusal(reasons.tooLarge(label, text, String(MAX_STOCK)));
  }
  throw new RowRefusal(
    parsed.reason === 'too_many_decimals'
      ? reasons.fractionalCount(label, text)
      : reasons.notANumber(label, text, '12'),
  );
}

/**
 * Returns a function that reads a cell of one column as a whole number of either sign, or throws
 * `RowRefusal`. `label` names the column for the seller.
 */
export function createCountParser(
  label: string,
  getSeparator: GetSeparator,
): (text: string) => number | undefined {
  // Some apps write every count like "12.000", and the same few counts recur.
  const countsByText = new Map<string, number>();
  return (text) => {
    // `|| 0` turns "-0" into 0.
    if (PLAIN_COUNT.test(text)) return Number(text) || 0;
    let count = countsByText.get(text);
    if (count === undefined && !EMPTY_MARKER.test(text)) {
      count = parseFormattedCount(text, label, getSeparator);
      countsByText.set(text, count);
    }
    return count;
  };
}

/** Reads a percentage, with or without its sign, or throws `RowRefusal`. */
export function parseTaxRate(text: string): number | undefined {
  if (text === '' || EMPTY_MARKER.test(text)) return undefined;
  const parsed = parseRate(text);
  if (parsed.ok) return parsed.ratePct;
  throw new RowRefusal(reasons.invalidTaxRate(text));
}
