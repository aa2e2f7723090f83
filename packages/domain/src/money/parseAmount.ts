import { MAX_PRICE_MINOR } from '../limits';
import { getCurrency } from './currencies';
import { formatAmount } from './formatAmount';
import { memoize } from './memoize';
import {
  getDecimalSeparator,
  normalizeDigits,
  parseDecimal,
  type DecimalErrorReason,
} from './parseDecimal';

export type AmountErrorReason = DecimalErrorReason | 'other_currency';

export type ParsedAmount =
  { ok: true; amountMinor: number } | { ok: false; reason: AmountErrorReason };

const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
const CURRENCY_SIGN = /[$¢£¤¥\u20a0-\u20c0]/;
/** A symbol that people also write with a full stop: "Rs.50" is 50, whereas "$.50" is 0.50. */
const ABBREVIATION = /[^$£€.]$/;
/** The dash of "12,-", which stands for no minor units. */
const ZERO_FRACTION_DASH = /(\d[.,])[-–—]+$/;

function normalizeText(text: string): string {
  return normalizeDigits(text)
    .replace(DIRECTION_MARKS, '')
    .replace(/\s/g, ' ')
    .toUpperCase()
    .trim();
}

/** Returns the spellings of `currency` that may surround an amount, longest first. */
const getCurrencySymbols = memoize((currency: string, locale: string): string[] => {
  const formattedSymbols = [locale, 'en'].map((symbolLocale) =>
    normalizeText(formatAmount(0, currency, symbolLocale)).replace(/0(.0+)?/, ''),
  );
  return [currency, getCurrency(currency).symbol, ...formattedSymbols]
    .flatMap((symbol) => [symbol, symbol.normalize('NFKC')])
    .map(normalizeText)
    .flatMap((symbol) => (ABBREVIATION.test(symbol) ? [symbol, `${symbol}.`] : [symbol]))
    .sort((first, second) => second.length - first.length);
});

function removeCurrencySymbol(text: string, currency: string, locale: string): string {
  for (const symbol of getCurrencySymbols(currency, locale)) {
    if (text.startsWith(symbol)) return text.slice(symbol.length);
    if (text.endsWith(symbol)) return text.slice(0, -symbol.length);
  }
  return text;
}

/** Parses an amount as people type it, with or without the symbol or code of `currency`. */
export function parseAmount(text: string, currency: string, locale: string): ParsedAmount {
  const normalized = normalizeText(text);
  if (/^[-−].*\d/.test(normalized)) return { ok: false, reason: 'negative' };

  const numberText = removeCurrencySymbol(normalized, currency, locale)
    .trim()
    .replace(ZERO_FRACTION_DASH, (_text, integerEnd: string) => `${integerEnd}00`);
  if (CURRENCY_SIGN.test(numberText)) return { ok: false, reason: 'other_currency' };

  const { exponent } = getCurrency(currency);
  const parsed = parseDecimal(numberText, exponent, getDecimalSeparator(locale));
  return parsed.ok ? { ok: true, amountMinor: parsed.scaledValue } : parsed;
}

/** Parses a selling price: an amount of at most `MAX_PRICE_MINOR`. */
export function parsePrice(text: string, currency: string, locale: string): ParsedAmount {
  const parsed = parseAmount(text, currency, locale);
  return parsed.ok && parsed.amountMinor > MAX_PRICE_MINOR
    ? { ok: false, reason: 'too_large' }
    : parsed;
}
