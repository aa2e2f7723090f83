import { getDecimalSeparator, normalizeDigits } from '../money/parseDecimal';
import type { CatalogField } from './columnNames';
import type { CsvTable } from './readCsvTable';
import { getMappedColumnIndexes, type ColumnMapping } from './recognizeColumns';

export type DecimalSeparator = '.' | ',';

const NUMBER_FIELDS: readonly CatalogField[] = [
  'price',
  'storePrice',
  'stock',
  'newStock',
  'lowStockThreshold',
];

/** One separator and exactly three digits: "1.000" is one, or one thousand. */
const AMBIGUOUS_NUMBER = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/;
const TWO_DECIMALS = /^\s*\d+[.,]\d\d\s*$/;
const LAST_SEPARATOR = /\d([.,])(\d+)\D*$/;

/** A spreadsheet chooses the delimiter that is not its decimal separator. */
const SEPARATORS_BY_DELIMITER: Partial<Record<string, DecimalSeparator>> = { ',': '.', ';': ',' };

function normalizeNumber(cell: string): string {
  return normalizeDigits(cell).replace(/．/g, '.').replace(/，/g, ',');
}

function isAmbiguousNumber(cell: string): boolean {
  return cell.length > 4 && AMBIGUOUS_NUMBER.test(normalizeNumber(cell));
}

/** Returns the decimal separator that `cell` proves: "." for "2.50", "0.500" and "1,000,000". */
function getProvenSeparator(cell: string): DecimalSeparator | undefined {
  const text = normalizeNumber(cell);
  const [, separator, digits] = LAST_SEPARATOR.exec(text) ?? [];
  if (separator === undefined || AMBIGUOUS_NUMBER.test(text)) return undefined;
  const isRepeated = new RegExp(`\\d\\${separator}\\d+\\${separator}`).test(text);
  if (!isRepeated) return separator as DecimalSeparator;
  if (digits?.length !== 3) return undefined;
  return separator === '.' ? ',' : '.';
}

function getColumnCells({ records, firstDataIndex }: CsvTable, columnIndex: number): string[] {
  return records.slice(firstDataIndex).map((record) => record[columnIndex] ?? '');
}

function findProvenSeparators(cells: readonly string[]): DecimalSeparator[] {
  const separators = new Set([...new Set(cells)].map(getProvenSeparator));
  return [...separators].filter((separator) => separator !== undefined);
}

function getNumberColumnIndexes({ fields }: ColumnMapping): number[] {
  return NUMBER_FIELDS.map((field) => fields[field]).filter((index) => index !== undefined);
}

/** Returns the cells of the mapped number columns, and decimals in unmapped ones such as "Cost". */
function getNumberCells(table: CsvTable, mapping: ColumnMapping): string[] {
  const numberIndexes = getNumberColumnIndexes(mapping);
  const mappedIndexes = getMappedColumnIndexes(mapping);
  return table.headers.flatMap((_header, index) => {
    if (numberIndexes.includes(index)) return getColumnCells(table, index);
    if (mappedIndexes.includes(index)) return [];
    return getColumnCells(table, index).filter((cell) => TWO_DECIMALS.test(cell));
  });
}

/**
 * Decides how the ambiguous numbers of one column are read: by the column's other cells, else by
 * the file's other numbers, else by `locale` unless the delimiter contradicts it.
 * Returns undefined if the evidence conflicts.
 */
export function inferDecimalSeparator(
  table: CsvTable,
  mapping: ColumnMapping,
  columnIndex: number,
  locale: string,
): DecimalSeparator | undefined {
  let separators = findProvenSeparators(getColumnCells(table, columnIndex));
  if (separators.length === 0) separators = findProvenSeparators(getNumberCells(table, mapping));
  if (separators.length > 0) return separators.length === 1 ? separators[0] : undefined;

  const localeSeparator = getDecimalSeparator(locale);
  const delimiterSeparator = SEPARATORS_BY_DELIMITER[table.delimiter.trim()] ?? localeSeparator;
  return delimiterSeparator === localeSeparator ? localeSeparator : undefined;
}

/** Returns a number with two readings and how it is read, preferring one that stays undecided. */
export function findAmbiguousNumber(
  table: CsvTable,
  mapping: ColumnMapping,
  locale: string,
): { text: string; separator: DecimalSeparator | undefined } | undefined {
  const examples = getNumberColumnIndexes(mapping).flatMap((columnIndex) => {
    const text = getColumnCells(table, columnIndex).find(isAmbiguousNumber)?.trim();
    if (text === undefined) return [];
    return { text, separator: inferDecimalSeparator(table, mapping, columnIndex, locale) };
  });
  return examples.find(({ separator }) => separator === undefined) ?? examples[0];
}

/**
 * Rewrites a number that ends in a separator and three digits so that `parseDecimal` has only one
 * reading: a fourth decimal is added, or the thousands separator is removed.
 * Returns undefined if `cell` is ambiguous and `getSeparator` cannot decide.
 */
export function disambiguateNumber(
  cell: string,
  getSeparator: () => DecimalSeparator | undefined,
): string | undefined {
  const text = normalizeNumber(cell);
  const [, separator, digits] = LAST_SEPARATOR.exec(text) ?? [];
  if (digits?.length !== 3) return text;
  const isAmbiguous = AMBIGUOUS_NUMBER.test(text);
  const decimalSeparator = isAmbiguous ? getSeparator() : getProvenSeparator(text);
  if (decimalSeparator === separator) return text.replace(/\d(?=\D*$)/, '$&0');
  if (!isAmbiguous) return text;
  return decimalSeparator && text.replace(/[.,](?=\d{3}\D*$)/, '');
}
