import { CURRENCIES, type Currency } from './currencyTable';

export { CURRENCIES, type Currency };

const currenciesByCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isSupportedCurrency(code: string): boolean {
  return currenciesByCode.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = currenciesByCode.get(code);
  if (!currency) throw new RangeError(`code must be a supported ISO 4217 code, got ${code}`);
  return currency;
}

/** Converts to decimal major units, for display and wire formats. Do no arithmetic on the result. */
export function toMajorUnits(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** getCurrency(currency).exponent;
}

export function toMinorUnits(amountMajor: number, currency: string): number {
  return Math.round(amountMajor * 10 ** getCurrency(currency).exponent);
}
