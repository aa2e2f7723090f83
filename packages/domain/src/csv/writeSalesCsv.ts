import { formatPlainAmount } from '../money/formatAmount';
import type { Refund } from '../schemas/refund';
import type { Transaction } from '../schemas/transaction';
import { escapeCode, escapeText, writeCsv } from './spreadsheetText';

interface Entry {
  type: 'Sale' | 'Refund';
  time: number;
  transactionId: string;
  paymentRef?: string;
  record: Transaction | Refund;
}

const PAYMENT_METHOD_NAMES = { card: 'Card', cash: 'Cash' };

function listEntries(transactions: readonly Transaction[], refunds: readonly Refund[]): Entry[] {
  const saleEntries = transactions
    .filter(({ status }) => status === 'paid')
    .map((record): Entry => {
      const { id, paidAt, createdAt, paymentRef } = record;
      return { type: 'Sale', time: paidAt ?? createdAt, transactionId: id, paymentRef, record };
    });
  const refundEntries = refunds
    .filter(({ status }) => status === 'completed')
    .map((record): Entry => {
      const { createdAt, transactionId } = record;
      return { type: 'Refund', time: createdAt, transactionId, record };
    });
  return [...saleEntries, ...refundEntries].sort((first, second) => first.time - second.time);
}

/** Returns the latest name of each tax that `entries` contain, by tax id. */
function collectTaxNames(entries: readonly Entry[]): Map<string, string> {
  return new Map(
    entries.flatMap(({ record }) => record.taxLines.map(({ taxId, name }) => [taxId, name])),
  );
}

function formatEntry(entry: Entry, taxIds: readonly string[], locale: string): string[] {
  const { record } = entry;
  const formatSigned = (amountMinor: number): string =>
    (entry.type === 'Refund' && amountMinor > 0 ? '-' : '') +
    formatPlainAmount(amountMinor, record.currency, locale);
  const localTime = new Date(entry.time + record.utcOffsetMinutes * 60_000).toISOString();

  return [
    localTime.slice(0, 10),
    localTime.slice(11, 19),
    entry.type,
    String(record.receiptNumber ?? ''),
    PAYMENT_METHOD_NAMES[record.paymentMethod],
    record.currency,
    formatSigned(record.subtotalNetMinor),
    ...taxIds.map((taxId) =>
      formatSigned(record.taxLines.find((line) => line.taxId === taxId)?.amountMinor ?? 0),
    ),
    formatSigned(record.totalMinor - record.subtotalNetMinor),
    formatSigned(record.totalMinor),
    escapeText(record.lines.map(({ qty, nameSnapshot }) => `${qty} × ${nameSnapshot}`).join(' | ')),
    escapeCode(entry.paymentRef ?? ''),
    escapeCode(entry.transactionId),
  ];
}

/**
 * Writes a row for each paid sale and each completed refund, oldest first, with a column per tax.
 * A refund's amounts are negative, so a column's sum is net of refunds.
 */
export function writeSalesCsv(
  transactions: readonly Transaction[],
  refunds: readonly Refund[],
  locale: string,
): string {
  const entries = listEntries(transactions, refunds);
  const taxNames = collectTaxNames(entries);
  const headers = [
    ...['Date', 'Time', 'Type', 'Receipt', 'Payment method', 'Currency', 'Net'],
    ...[...taxNames.values()].map((name) => `Tax - ${name}`),
    ...['Total tax', 'Total', 'Items', 'Payment reference', 'Sale ID'],
  ];
  const taxIds = [...taxNames.keys()];
  return writeCsv([headers, ...entries.map((entry) => formatEntry(entry, taxIds, locale))], locale);
}
