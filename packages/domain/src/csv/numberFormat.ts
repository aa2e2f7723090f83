import { getDecimalSeparator, normalizeDigits } from '../money/parseDecimal';
import type { CatalogField } from './columnNames';
import type { CsvTable } from './readCsvTable';
import { getMappedColumnIndexes, type ColumnMapping } from './recognizeColumns';

export type DecimalSeparator = '.' | ',';

/** Returns the decimal separator of one column, or undefined if the file leaves it open. */
export type GetSeparator = () => DecimalSeparator | undefined;

const NUMBER_FIELDS: readonly CatalogField[] = [
  'price',
  'storePrice',
  'stock',
  'newStock',
  'lowStockThreshold',
];

/** One separator and exactly three digits: "1.000" is one, or one thousand. */
const AMBIGUOUS_NUMBER = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/;
const LAST_SEPARATOR = /\d([.,])(\d+)\D*$/;
const REPEATED_SEPARATOR = /\d([.,])\d+\1\d+\D*$/;
const TWO_DECIMALS = /^ *\d+[.,]\d\d *$/;
const NON_ASCII = /[\u0080-\uffff]/;

/** A scan stops after this many proving cells, and in an unmapped column after this many rows. */
const SUFFICIENT_CELL_COUNT = 500;

/** A spreadsheet chooses the delimiter that is not its decimal separator. */
const SEPARATORS_BY_DELIMITER: Partial<Record<string, DecimalSeparator>> = { ',': '.', ';': ',' };

function normalizeNumber(cell: string): string {
  if (!NON_ASCII.test(cell)) return cell;
  return normalizeDigits(cell).replace(/．/g, '.').replace(/，/g, ',');
}

/** Returns the separator of a cell such as "0.80", the only kind that counts in an unmapped column. */
function getTwoDecimalsSeparator(cell: string): DecimalSeparator | undefined {
  if (!TWO_DECIMALS.test(cell)) return undefined;
  return cell.includes('.') ? '.' : ',';
}

/** Returns the decimal separator that `cell` proves: "." for "2.50", "0.500" and "1,000,000". */
function getProvenSeparator(cell: string): DecimalSeparator | undefined {
  const text = normalizeNumber(cell);
  if (AMBIGUOUS_NUMBER.test(text)) return undefined;
  const match = LAST_SEPARATOR.exec(text);
  if (!match) return undefined;
  if (!REPEATED_SEPARATOR.test(text)) return match[1] as DecimalSeparator;
  if (match[2]?.length !== 3) return undefined;
  return match[1] === '.' ? ',' : '.';
}

function getNumberColumnIndexes({ fields }: ColumnMapping): number[] {
  return NUMBER_FIELDS.map((field) => fields[field]).filter((index) => index !== undefined);
}

/**
 * Returns, for each column, a function that decides how its ambiguous numbers are read: by the
 * column's other cells, else by the file's other numbers, else by `locale` unless the delimiter
 * contradicts it. Conflicting evidence decides nothing. A column is scanned on first use.
 */
export function createSeparatorGetters(
  table: CsvTable,
  mapping: ColumnMapping,
  locale: string,
): GetSeparator[] {
  const { records, firstDataIndex, headers } = table;
  const numberIndexes = getNumberColumnIndexes(mapping);
  const mappedIndexes = getMappedColumnIndexes(mapping);
  const evidenceByColumn: DecimalSeparator[][] = [];

  function scanColumn(columnIndex: number): DecimalSeparator[] {
    const isNumberColumn = numberIndexes.includes(columnIndex);
    if (!isNumberColumn && mappedIndexes.includes(columnIndex)) return [];
    const getEvidence = isNumberColumn ? getProvenSeparator : getTwoDecimalsSeparator;
    const separators: DecimalSeparator[] = [];
    const endIndex = isNumberColumn ? records.length : firstDataIndex + SUFFICIENT_CELL_COUNT;
    for (
      let index = firstDataIndex;
      index < endIndex && separators.length < SUFFICIENT_CELL_COUNT;
      index++
    ) {
      const separator = getEvidence(records[index]?.[columnIndex] ?? '');
      if (separator) separators.push(separator);
    }
    return [...new Set(separators)];
  }

  function getColumnEvidence(columnIndex: number): DecimalSeparator[] {
    return (evidenceByColumn[columnIndex] ??= scanColumn(columnIndex));
  }

  function inferSeparator(columnIndex: number): DecimalSeparator | undefined {
    let separators = getColumnEvidence(columnIndex);
    if (separators.length === 0) {
      separators = [...new Set(headers.flatMap((_header, index) => getColumnEvidence(index)))];
    }
    if (separators.length > 0) return separators.length === 1 ? separators[0] : undefined;

    const localeSeparator = getDecimalSeparator(locale);
    const delimiterSeparator = SEPARATORS_BY_DELIMITER[table.delimiter.trim()] ?? localeSeparator;
    return delimiterSeparator === localeSeparator ? localeSeparator : undefined;
  }

  return headers.map((_header, columnIndex) => {
    let inferred: { separator: DecimalSeparator | undefined } | undefined;
    return () => (inferred ??= { separator: inferSeparator(columnIndex) }).separator;
  });
}

/** Returns a number with two readings and how it is read, preferring one that stays undecided. */
export function findAmbiguousNumber(
  table: CsvTable,
  mapping: ColumnMapping,
  locale: string,
): { text: string; separator: DecimalSeparator | undefined } | undefined {
  const records = table.records.slice(table.firstDataIndex);
  const separatorGetters = createSeparatorGetters(table, mapping, locale);
  const examples = getNumberColumnIndexes(mapping).flatMap((columnIndex) => {
    const text = records
      .map((record) => record[columnIndex] ?? '')
      .find((cell) => AMBIGUOUS_NUMBER.test(normalizeNumber(cell)));
    return text ? { text: text.trim(), separator: separatorGetters[columnIndex]?.() } : [];
  });
  return examples.find(({ separator }) => separator === undefined) ?? examples[0];
}

/**
 * Rewrites a number that ends in a separator and three digits so that `parseDecimal` has only one
 * reading: a fourth decimal is added, or the thousands separator is removed.
 * Returns undefined if `cell` is ambiguous and `getSeparator` cannot decide.
 */
export function disambiguateNumber(cell: string, getSeparator: GetSeparator): string | undefined {
  const text = normalizeNumber(cell);
  const [, separator, digits] = LAST_SEPARATOR.exec(text) ?? [];
  if (digits?.length !== 3) return text;
  const isAmbiguous = AMBIGUOUS_NUMBER.test(text);
  const decimalSeparator = isAmbiguous ? getSeparator() : getProvenSeparator(text);
  if (decimalSeparator === separator) return text.replace(/\d(?=\D*$)/, '$&0');
  if (!isAmbiguous) return text;
  return decimalSeparator && text.replace(/[.,](?=\d{3}\D*$)/, '');
}
