import { toMinorUnits } from '../money/currencies';

const SUGGESTION_COUNT = 4;

/** The amounts that customers commonly hand over, in major units: notes and the largest coins. */
const DENOMINATIONS: Record<string, readonly number[]> = {
  AUD: [1, 5, 10, 20, 50, 100],
  CAD: [1, 5, 10, 20, 50, 100],
  CHF: [1, 5, 10, 20, 50, 100, 200],
  CNY: [1, 5, 10, 20, 50, 100],
  EUR: [1, 5, 10, 20, 50, 100],
  GBP: [1, 5, 10, 20, 50],
  INR: [10, 20, 50, 100, 200, 500],
  JPY: [100, 500, 1_000, 5_000, 10_000],
  KRW: [1_000, 5_000, 10_000, 50_000],
  KWD: [0.25, 0.5, 1, 5, 10, 20],
  MXN: [10, 20, 50, 100, 200, 500],
  USD: [1, 5, 10, 20, 50, 100],
};

/** Returns the 1-2-5 series, which most currencies' notes follow, at the scale of `totalMinor`. */
function estimateDenominations(totalMinor: number): number[] {
  const unit = 10 ** Math.max(0, String(totalMinor).length - 2);
  return [1, 5, 10, 20, 50, 100].map((multiple) => multiple * unit);
}

/** Returns up to four round amounts above `totalMinor`, ascending. The exact amount is not one. */
export function suggestTenders(totalMinor: number, currency: string): number[] {
  if (totalMinor <= 0) return [];
  const denominations =
    DENOMINATIONS[currency]?.map((amount) => toMinorUnits(amount, currency)) ??
    estimateDenominations(totalMinor);
  const roundedTotals = denominations.map((amount) => Math.ceil(totalMinor / amount) * amount);
  return [...new Set(roundedTotals)]
    .filter((amount) => amount > totalMinor)
    .sort((first, second) => first - second)
    .slice(0, SUGGESTION_COUNT);
}
