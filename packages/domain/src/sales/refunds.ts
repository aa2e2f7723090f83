import type { RefundLine, RefundSelection } from '../schemas/refund';
import type { TaxLine } from '../schemas/tax';
import type { Transaction, TransactionLine } from '../schemas/transaction';
import { getLineTotal, mergeTaxLines, type OrderTotals } from '../tax/computeOrderTotals';
import { multiplyByRatio, splitPrice } from '../tax/splitPrice';

export interface RefundAmounts extends OrderTotals {
  lines: RefundLine[];
}

export type RefundStatus = 'none' | 'partial' | 'full';

/** Returns, per line index, the quantity that is paid and not yet refunded. */
export function getRefundableQtys({ status, lines, refundedQtys }: Transaction): number[] {
  return lines.map((line, index) =>
    status === 'paid' ? line.qty - (refundedQtys[index] ?? 0) : 0,
  );
}

export function getRefundStatus(transaction: Transaction): RefundStatus {
  if (transaction.refundedQtys.every((qty) => qty === 0)) return 'none';
  return getRefundableQtys(transaction).every((qty) => qty === 0) ? 'full' : 'partial';
}

/** Returns true if `selections` names each line at most once, with a refundable quantity. */
export function canRefund(
  transaction: Transaction,
  selections: readonly RefundSelection[],
): boolean {
  const refundableQtys = getRefundableQtys(transaction);
  return (
    new Set(selections.map(({ lineIndex }) => lineIndex)).size === selections.length &&
    selections.every(
      ({ lineIndex, qty }) =>
        Number.isInteger(qty) && qty >= 1 && qty <= (refundableQtys[lineIndex] ?? 0),
    )
  );
}

/**
 * Returns the taxes contained in the first `qty` units of `line`.
 *
 * Each tax takes its proportion of what the taxes before it left, and the net takes the rest.
 * A step never grows faster than its input, so no tax and no net decreases as `qty` grows.
 * Rounding each tax independently would not guarantee that for the net.
 */
function getCumulativeTaxes(line: TransactionLine, qty: number): TaxLine[] {
  let lineRestMinor = getLineTotal(line);
  let partRestMinor = line.unitPriceMinor * qty;
  return splitPrice(lineRestMinor, line.taxSnapshot).taxLines.map((taxLine) => {
    const amountMinor =
      lineRestMinor === 0 ? 0 : multiplyByRatio(partRestMinor, taxLine.amountMinor, lineRestMinor);
    lineRestMinor -= taxLine.amountMinor;
    partRestMinor -= amountMinor;
    return { ...taxLine, amountMinor };
  });
}

/** Returns the taxes contained in the `qty` units of `line` that follow the first `skippedQty`. */
function getPartTaxes(line: TransactionLine, skippedQty: number, qty: number): TaxLine[] {
  const skippedTaxes = getCumulativeTaxes(line, skippedQty);
  return getCumulativeTaxes(line, skippedQty + qty).map((taxLine, index) => ({
    ...taxLine,
    amountMinor: taxLine.amountMinor - (skippedTaxes[index]?.amountMinor ?? 0),
  }));
}

/**
 * Returns the amounts of the next refund of `transaction`. However a sale is divided, its refunds
 * add up to its total, its net and each of its taxes.
 */
export function computeRefund(
  transaction: Transaction,
  selections: readonly RefundSelection[],
): RefundAmounts {
  if (!canRefund(transaction, selections)) {
    throw new RangeError(
      `selections must be distinct lines within the refundable quantities [${getRefundableQtys(transaction).join()}], got ${JSON.stringify(selections)}`,
    );
  }

  const lines: RefundLine[] = [];
  const taxShares: TaxLine[] = [];
  transaction.lines.forEach((line, lineIndex) => {
    const qty = selections.find((selection) => selection.lineIndex === lineIndex)?.qty;
    if (qty === undefined) return;
    lines.push({
      lineIndex,
      qty,
      ...(line.productId && { productId: line.productId }),
      nameSnapshot: line.nameSnapshot,
      amountMinor: line.unitPriceMinor * qty,
    });
    taxShares.push(...getPartTaxes(line, transaction.refundedQtys[lineIndex] ?? 0, qty));
  });

  const totalMinor = lines.reduce((sum, line) => sum + line.amountMinor, 0);
  const subtotalNetMinor = taxShares.reduce((rest, share) => rest - share.amountMinor, totalMinor);
  return { lines, totalMinor, subtotalNetMinor, taxLines: mergeTaxLines(taxShares) };
}

/** Returns `transaction` with `refund` counted as completed. */
export function addCompletedRefund(transaction: Transaction, refund: RefundAmounts): Transaction {
  return {
    ...transaction,
    refundedMinor: transaction.refundedMinor + refund.totalMinor,
    refundedQtys: transaction.refundedQtys.map(
      (qty, index) => qty + (refund.lines.find((line) => line.lineIndex === index)?.qty ?? 0),
    ),
  };
}
