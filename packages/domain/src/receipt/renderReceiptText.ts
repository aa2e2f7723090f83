import type { Receipt, ReceiptRow } from './Receipt';
import { RECEIPT_LABELS } from './receiptLabels';

/** Collapses line breaks, so that a seller's text cannot add a row or a mail header. */
function toSingleLine(text: string): string {
  return text.replace(/\s*[\n\v\f\r\u0085\u2028\u2029]\s*/g, ' ');
}

function renderRow({ label, detail, value }: ReceiptRow): string {
  return detail ? `${label} (${detail}): ${value}` : `${label}: ${value}`;
}

/** Returns "Receipt #12 from Corner Shop", for a mail subject or a document title. */
export function getReceiptSubject({ title, businessName }: Receipt): string {
  return toSingleLine(businessName ? `${title} from ${businessName}` : title);
}

export function renderReceiptText(receipt: Receipt): string {
  const paragraphs = [
    [receipt.businessName, receipt.title, receipt.dateTime, receipt.status].filter(Boolean),
    receipt.itemRows.map(renderRow),
    [...receipt.taxRows, receipt.totalRow].map(renderRow),
    receipt.paymentRows.map(renderRow),
    ...receipt.refunds.map(({ totalRow, dateTime, itemRows, taxRows }) =>
      [{ ...totalRow, detail: dateTime }, ...itemRows, ...taxRows].map(renderRow),
    ),
    receipt.balanceRows.map(renderRow),
    [RECEIPT_LABELS.thanks],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => `${lines.map(toSingleLine).join('\n')}\n`)
    .join('\n');
}
