import { MAX_CODE_LENGTH } from '../limits';
import { NO_WORDS, YES_WORDS } from './columnNames';
import { reasons, RowRefusal } from './reasons';
import { EMPTY_MARKER, unescapeText } from './spreadsheetText';

const SCIENTIFIC_NUMBER = /^\d(?:[.,]\d+E\+?|E\+)\d+$/i;
/** `="0123"`, which some apps write to keep leading zeros. */
const TEXT_FORMULA = /^="(.*)"$/;
/** A GTIN that a spreadsheet formatted as a number: "5400000002649.00" or "5,400,000,002,649". */
const FORMATTED_GTIN = /^(\d{8,14})[.,]0+$|^(\d{1,3}(?:[.,]\d{3}){3,4})$/;
/** Most codes have none of the characters that the patterns above need. */
const PLAIN_CODE = /^[^'=.,+/–—]*\d$/;

/** Also has each word in upper case, which saves converting the usual "Y" and "N". */
const ANSWERS = new Map(
  [...YES_WORDS, ...NO_WORDS].flatMap((word) =>
    [word, word.toUpperCase()].map((spelling) => [spelling, YES_WORDS.includes(word)] as const),
  ),
);

/** Returns the trimmed text of a cell, or '' for an unmapped column or a short record. */
export function getRawCell(record: readonly string[], columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (record[columnIndex]?.trim() ?? '');
}

/** Like `getRawCell`, without the apostrophe that keeps a formula from running. */
export function getCell(record: readonly string[], columnIndex: number | undefined): string {
  return unescapeText(getRawCell(record, columnIndex));
}

export function joinLines(text: string): string {
  return text.includes('\n') ? text.replace(/\s*\n\s*/g, ' ') : text;
}

/** Returns `text`, or throws `RowRefusal` if it is longer than `maxLength`. */
export function checkLength(text: string, label: string, maxLength: number): string {
  if (text.length > maxLength) throw new RowRefusal(reasons.tooLong(label, maxLength));
  return text;
}

function readCode(cell: string, label: 'SKU' | 'barcode'): string {
  if (PLAIN_CODE.test(cell)) return cell;
  if (cell.startsWith("'")) return cell.slice(1).trim();
  if (EMPTY_MARKER.test(cell)) return '';
  if (SCIENTIFIC_NUMBER.test(cell)) throw new RowRefusal(reasons.scientificCode(label, cell));
  const gtin = label === 'barcode' ? FORMATTED_GTIN.exec(cell) : null;
  if (gtin) return gtin[1] ?? cell.replace(/\D/g, '');
  return cell.replace(TEXT_FORMULA, '$1').trim();
}

/** Reads a SKU or barcode from a trimmed `cell`, or throws `RowRefusal`. */
export function parseCode(cell: string, label: 'SKU' | 'barcode'): string | undefined {
  if (cell === '') return undefined;
  return checkLength(joinLines(readCode(cell, label)), label, MAX_CODE_LENGTH) || undefined;
}

/** Reads yes or no from a cell under `header`, or throws `RowRefusal`. */
export function parseAnswer(text: string, header: string): boolean | undefined {
  if (text === '') return undefined;
  const answer = ANSWERS.get(text) ?? ANSWERS.get(text.toLowerCase());
  if (answer !== undefined || EMPTY_MARKER.test(text)) return answer;
  throw new RowRefusal(reasons.notYesOrNo(header, text));
}
