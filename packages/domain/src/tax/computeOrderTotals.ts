import { MAX_LINE_QTY } from '../limits';
import type { TaxLine } from '../schemas/tax';
import type { TransactionLine } from '../schemas/transaction';
import { splitPrice } from './splitPrice';

export interface OrderTotals {
  totalMinor: number;
  subtotalNetMinor: number;
  taxLines: TaxLine[];
}

export function getLineTotal({ unitPriceMinor, qty }: TransactionLine): number {
  if (!Number.isInteger(qty) || qty < 1 || qty > MAX_LINE_QTY) {
    throw new RangeError(`qty must be an integer from 1 to ${MAX_LINE_QTY}, got ${qty}`);
  }
  return unitPriceMinor * qty;
}

/** Returns one line per `taxId` with the summed amount, in order of first appearance. */
export function mergeTaxLines(taxLines: readonly TaxLine[]): TaxLine[] {
  const linesByTaxId = new Map<string, TaxLine>();
  for (const taxLine of taxLines) {
    const mergedLine = linesByTaxId.get(taxLine.taxId);
    if (mergedLine) mergedLine.amountMinor += taxLine.amountMinor;
    else linesByTaxId.set(taxLine.taxId, { ...taxLine });
  }
  return [...linesByTaxId.values()];
}

/** Splits each line on its line total, so that rounding does not multiply with the quantity. */
export function computeOrderTotals(lines: readonly TransactionLine[]): OrderTotals {
  let totalMinor = 0;
  let subtotalNetMinor = 0;
  const lineShares: TaxLine[] = [];
  for (const line of lines) {
    const lineTotal = getLineTotal(line);
    const { netMinor, taxLines } = splitPrice(lineTotal, line.taxSnapshot);
    totalMinor += lineTotal;
    subtotalNetMinor += netMinor;
    lineShares.push(...taxLines);
  }
  return { totalMinor, subtotalNetMinor, taxLines: mergeTaxLines(lineShares) };
}
