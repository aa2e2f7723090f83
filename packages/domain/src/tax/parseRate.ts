import { parseDecimal, type DecimalErrorReason } from '../money/parseDecimal';

export type ParsedRate = { ok: true; ratePct: number } | { ok: false; reason: DecimalErrorReason };

/** Parses a tax rate from 0 to 100 with up to three decimals and an optional percent sign. */
export function parseRate(text: string): ParsedRate {
  // No rate reaches a thousand, so a separator is always decimal: "9,975" is 9.975 in any locale.
  const parsed = parseDecimal(text.replace(/[%٪]\s*$/, '').replace(',', '.'), 3, '.');
  if (!parsed.ok) return parsed;
  const ratePct = parsed.scaledValue / 1000;
  return ratePct > 100 ? { ok: false, reason: 'too_large' } : { ok: true, ratePct };
}
