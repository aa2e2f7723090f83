import { formatAmount, formatRate } from '../money/formatAmount';
import { getRefundStatus } from '../sales/refunds';
import type { Refund } from '../schemas/refund';
import type { TaxLine } from '../schemas/tax';
import type { Transaction } from '../schemas/transaction';
import { getLineTotal } from '../tax/computeOrderTotals';
import { formatLocalDateTime } from './formatLocalDateTime';
import type { Receipt, ReceiptRefund, ReceiptRow } from './Receipt';
import { RECEIPT_LABELS as LABELS } from './receiptLabels';

interface ReceiptContext {
  sale: Transaction;
  locale: string;
}

function formatSaleAmount({ sale, locale }: ReceiptContext, amountMinor: number): string {
  return formatAmount(amountMinor, sale.currency, locale);
}

function buildAmountRow(context: ReceiptContext, label: string, amountMinor: number): ReceiptRow {
  return { key: label, label, value: formatSaleAmount(context, amountMinor) };
}

/** Subtracts from 0, because negating 0 gives -0, which Intl formats with a minus sign. */
function negate(amountMinor: number): number {
  return 0 - amountMinor;
}

function buildItemRows(context: ReceiptContext): ReceiptRow[] {
  return context.sale.lines.map((line, lineIndex) => ({
    key: String(lineIndex),
    label: line.nameSnapshot,
    value: formatSaleAmount(context, getLineTotal(line)),
    detail:
      line.qty > 1 ? `${line.qty} × ${formatSaleAmount(context, line.unitPriceMinor)}` : undefined,
  }));
}

function getTaxLabel({ sale, locale }: ReceiptContext, { taxId, name }: TaxLine): string {
  for (const line of sale.lines) {
    const tax = line.taxSnapshot.find((snapshot) => snapshot.taxId === taxId);
    if (tax) return `${name} ${formatRate(tax.ratePct, locale)}%`;
  }
  return name;
}

function buildTaxRow(context: ReceiptContext, taxLine: TaxLine): ReceiptRow {
  const value = formatSaleAmount(context, taxLine.amountMinor);
  return { key: taxLine.taxId, label: getTaxLabel(context, taxLine), value };
}

function buildPaymentRows(context: ReceiptContext): ReceiptRow[] {
  const { paymentMethod, paymentRef, tenderedMinor, totalMinor } = context.sale;
  const rows: ReceiptRow[] = [
    { key: 'method', label: LABELS.paymentMethod, value: LABELS[paymentMethod] },
  ];
  if (paymentRef) rows.push({ key: 'reference', label: LABELS.reference, value: paymentRef });
  if (tenderedMinor !== undefined) {
    rows.push(
      buildAmountRow(context, LABELS.tendered, tenderedMinor),
      buildAmountRow(context, LABELS.change, tenderedMinor - totalMinor),
    );
  }
  return rows;
}

function buildRefund(context: ReceiptContext, refund: Refund): ReceiptRefund {
  return {
    key: refund.id,
    dateTime: formatLocalDateTime(refund.createdAt, refund.utcOffsetMinutes, context.locale),
    itemRows: refund.lines.map((line) => ({
      key: String(line.lineIndex),
      label: `${line.qty} × ${line.nameSnapshot}`,
      value: formatSaleAmount(context, negate(line.amountMinor)),
    })),
    taxRows: refund.taxLines.map((taxLine) => ({
      key: taxLine.taxId,
      label: `${LABELS.includedTax} ${getTaxLabel(context, taxLine)}`,
      value: formatSaleAmount(context, negate(taxLine.amountMinor)),
    })),
    totalRow: buildAmountRow(context, LABELS.refund, negate(refund.totalMinor)),
  };
}

function buildBalanceRows(context: ReceiptContext): ReceiptRow[] {
  const { refundedMinor, totalMinor } = context.sale;
  if (refundedMinor === 0) return [];
  return [
    buildAmountRow(context, LABELS.refundedTotal, negate(refundedMinor)),
    buildAmountRow(context, LABELS.remainder, totalMinor - refundedMinor),
  ];
}

function getStatusLabel(sale: Transaction): string {
  const refundStatus = getRefundStatus(sale);
  return refundStatus === 'none'
    ? LABELS.saleStatus[sale.status]
    : LABELS.refundStatus[refundStatus];
}

/** Builds the receipt from the sale's own snapshots. Pending and failed `refunds` are omitted. */
export function buildReceipt(
  sale: Transaction,
  refunds: readonly Refund[],
  locale: string,
): Receipt {
  const context = { sale, locale };
  return {
    businessName: sale.businessName,
    title: sale.receiptNumber ? `${LABELS.receipt} #${sale.receiptNumber}` : LABELS.receipt,
    status: getStatusLabel(sale),
    dateTime: formatLocalDateTime(sale.paidAt ?? sale.createdAt, sale.utcOffsetMinutes, locale),
    itemRows: buildItemRows(context),
    taxRows: [
      buildAmountRow(context, LABELS.subtotal, sale.subtotalNetMinor),
      ...sale.taxLines.map((taxLine) => buildTaxRow(context, taxLine)),
    ],
    totalRow: buildAmountRow(context, LABELS.total, sale.totalMinor),
    paymentRows: buildPaymentRows(context),
    refunds: refunds
      .filter((refund) => refund.status === 'completed')
      .sort((first, second) => first.createdAt - second.createdAt)
      .map((refund) => buildRefund(context, refund)),
    balanceRows: buildBalanceRows(context),
  };
}
