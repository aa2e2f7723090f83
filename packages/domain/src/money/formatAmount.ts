import { getCurrency, toMajorUnits } from './currencies';
import { memoize } from './memoize';
import { getDecimalSeparator } from './parseDecimal';

const getCurrencyFormat = memoize((currency: string, locale: string) => {
  // Intl's own digit counts follow CLDR, which differs from ISO 4217 for some currencies.
  const { exponent } = getCurrency(currency);
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: exponent,
    maximumFractionDigits: exponent,
  });
});

export function formatAmount(amountMinor: number, currency: string, locale: string): string {
  return getCurrencyFormat(currency, locale).format(toMajorUnits(amountMinor, currency));
}

/** Formats without symbol or grouping, as the initial text of an input field. */
export function formatPlainAmount(amountMinor: number, currency: string, locale: string): string {
  return toMajorUnits(amountMinor, currency)
    .toFixed(getCurrency(currency).exponent)
    .replace('.', getDecimalSeparator(locale));
}

/** Formats a tax rate without the percent sign: 9.975 as "9.975" or "9,975". */
export function formatRate(ratePct: number, locale: string): string {
  return String(ratePct).replace('.', getDecimalSeparator(locale));
}
