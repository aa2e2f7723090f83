import type { RowError } from './CatalogRow';
import { escapeText, writeCsv } from './spreadsheetText';

/** Writes the rows that an import refused, for correcting the file on a computer. */
export function writeRejectionsCsv(rejections: readonly RowError[], locale: string): string {
  const records = rejections.map(({ rowNumber, name = '', reason }) => [
    String(rowNumber),
    escapeText(name),
    escapeText(reason),
  ]);
  return writeCsv([['Row', 'Name', 'Reason'], ...records], locale);
}
