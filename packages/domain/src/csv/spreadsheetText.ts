import Papa from 'papaparse';

import { getDecimalSeparator } from '../money/parseDecimal';

/** Text that a spreadsheet would run as a formula, after any apostrophes that already escape it. */
const FORMULA = /^'*\s*[=+\-@＝＋－＠]/;

/** Codes that a spreadsheet would rewrite: leading zeros, 12 or more digits, "1E5", "3-4", "1.50". */
const NUMBER_LIKE_CODE = /^(0\d+|\d{12,}|[\d.,]+E[+-]?\d+|\d*[.,:/-][\d.,:/-]*)$/i;

/** What people type in a cell that has no value. */
export const EMPTY_MARKER = /^(#?n\/a|null|none|[-–—]+)$/i;

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula. */
export function escapeText(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

export function unescapeText(cell: string): string {
  return cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell;
}

/** Prefixes an apostrophe to a SKU or barcode that a spreadsheet or the import would change. */
export function escapeCode(code: string): string {
  const isAtRisk =
    code.startsWith("'") ||
    [FORMULA, NUMBER_LIKE_CODE, EMPTY_MARKER].some((pattern) => pattern.test(code));
  return isAtRisk ? `'${code}` : code;
}

/**
 * Joins escaped cells into a file that Excel opens correctly under `locale`: with a byte order
 * mark, and with semicolons where the decimal separator is a comma.
 */
export function writeCsv(records: string[][], locale: string): string {
  const isCommaDecimal = getDecimalSeparator(locale) === ',';
  const text = Papa.unparse(records, {
    delimiter: isCommaDecimal ? ';' : ',',
    // A spreadsheet that expects another delimiter would start a new cell, or a formula, there.
    quotes: (cell: string) => /[;\t]|,(?!\d+$)/.test(cell),
  });
  return `\ufeff${text}\r\n`;
}
