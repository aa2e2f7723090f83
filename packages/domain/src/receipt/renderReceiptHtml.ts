import { encode } from 'html-entities';

import type { Receipt, ReceiptRefund, ReceiptRow } from './Receipt';
import { RECEIPT_LABELS } from './receiptLabels';
import { getReceiptSubject } from './renderReceiptText';

// Mail clients drop style sheets, flexbox and web fonts, hence tables and inline styles.
const FONT = "font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const TABLE = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';
const SECONDARY = 'font-size:14px;color:#475569';
const ROW_STYLES = {
  item: 'padding:6px 0;font-size:15px;color:#0F172A',
  secondary: `padding:3px 0;${SECONDARY}`,
  strong: 'padding:6px 0;font-size:15px;font-weight:700;color:#0F172A',
  total: 'padding:10px 0 2px;font-size:19px;font-weight:700;color:#0F172A',
};
const PRINT_STYLES =
  '@page{margin:16mm}@media print{body{background:#FFFFFF!important;padding:0!important}' +
  '.row{break-inside:avoid}}';
/** A longer value, such as a payment reference, wraps. An amount does not. */
const MAX_UNWRAPPED_LENGTH = 22;

function renderRow({ label, detail, value }: ReceiptRow, style: string): string {
  const detailHtml = detail
    ? `<div style="${SECONDARY};font-weight:400">${encode(detail)}</div>`
    : '';
  const [labelWrap, valueWrap] =
    value.length > MAX_UNWRAPPED_LENGTH
      ? ['white-space:nowrap', 'word-break:break-all']
      : ['word-break:break-word', 'white-space:nowrap'];
  return `<table ${TABLE} class="row"><tr valign="top">
<td style="${style};${labelWrap}"><bdi>${encode(label)}</bdi>${detailHtml}</td>
<td align="right" style="${style};padding-left:16px;${valueWrap}">${encode(value)}</td>
</tr></table>`;
}

function renderRows(rows: ReceiptRow[], style: keyof typeof ROW_STYLES): string {
  return rows.map((row) => renderRow(row, ROW_STYLES[style])).join('\n');
}

function renderSection(...parts: string[]): string {
  const content = parts.join('');
  return content && `<div style="padding:14px 0;border-top:1px dashed #CBD5E1">${content}</div>`;
}

function renderRefund({ totalRow, dateTime, itemRows, taxRows }: ReceiptRefund): string {
  return renderSection(
    renderRows([{ ...totalRow, detail: dateTime }], 'strong'),
    renderRows([...itemRows, ...taxRows], 'secondary'),
  );
}

function renderHeader({ businessName, title, dateTime, totalRow, status }: Receipt): string {
  const subtitle = businessName ? `${title} · ${dateTime}` : dateTime;
  const totalFontSize = totalRow.value.length > 10 ? 26 : 38;
  return `<div style="padding:28px 0 24px;text-align:center;word-break:break-word">
<h1 dir="auto" style="margin:0;font-size:20px;font-weight:700">${encode(businessName || title)}</h1>
<div style="margin-top:4px;${SECONDARY}">${encode(subtitle)}</div>
<div style="margin:18px 0 10px;font-size:${totalFontSize}px;line-height:1.1;font-weight:800">${encode(totalRow.value)}</div>
<span style="display:inline-block;padding:3px 12px;border-radius:99px;background:#EFF6FF;color:#1D4ED8;font-size:13px;font-weight:600">${encode(status)}</span>
</div>`;
}

/** Renders a self-contained document for email and for printing to PDF. */
export function renderReceiptHtml(receipt: Receipt): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no, date=no">
<title>${encode(getReceiptSubject(receipt))}</title>
<style>${PRINT_STYLES}</style>
</head>
<body style="margin:0;padding:24px 12px;background:#F7F9FC">
<div style="max-width:420px;margin:0 auto;padding:0 24px;background:#FFFFFF;border:1px solid #E2E8F0;border-top:6px solid #2563EB;border-radius:16px;${FONT};line-height:1.4;color:#0F172A;font-variant-numeric:tabular-nums">
${renderHeader(receipt)}
${renderSection(renderRows(receipt.itemRows, 'item'))}
${renderSection(renderRows(receipt.taxRows, 'secondary'), renderRows([receipt.totalRow], 'total'))}
${renderSection(renderRows(receipt.paymentRows, 'secondary'))}
${receipt.refunds.map(renderRefund).join('\n')}
${renderSection(renderRows(receipt.balanceRows, 'strong'))}
<div style="padding:18px 0 22px;border-top:1px dashed #CBD5E1;text-align:center;${SECONDARY}">${RECEIPT_LABELS.thanks}</div>
</div>
</body>
</html>
`;
}
