import { MAX_CSV_BYTES, MAX_PRODUCT_COUNT } from '../limits';
import { CsvFileError, reasons } from './reasons';
import { recognizeFields } from './recognizeColumns';
import { splitRecords, type SplitRecords } from './splitRecords';

/** A file split into cells. The record at index `i` is row `i + 1` of a spreadsheet. */
export interface CsvTable extends SplitRecords {
  delimiter: string;
  /** One for each column. Empty strings if the file has no header row. */
  headers: string[];
  /** Index in `records` of the first row after the header. */
  firstDataIndex: number;
  /** The median cell count of the first rows. */
  usualCellCount: number;
}

type Layout = Omit<CsvTable, keyof SplitRecords> & {
  /** Known header names, rows as long as the header, and columns. Compared in that order. */
  score: number[];
};

const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];
const SAMPLE_LINE_COUNT = 30;
const MAX_SAMPLE_LENGTH = 200_000;
const MAX_COLUMN_COUNT = 1_000;
/** Excel's delimiter hint, a line that it does not show. */
const DELIMITER_HINT = /^"?sep=."?\n/i;
const NUMBER_CELL = /^\W*\d[\d.,]*\W*$/;

export function isBlankRecord(record: readonly string[]): boolean {
  return record.every((cell) => cell.trim() === '');
}

function countFilledCells(record: readonly string[]): number {
  return record.filter((cell) => cell.trim() !== '').length;
}

function getMedian(counts: readonly number[]): number {
  return [...counts].sort((first, second) => first - second)[(counts.length - 1) >> 1] ?? 0;
}

/** Returns the first lines of `text`, starting with any number of blank ones. */
function getSample(text: string): string {
  let endIndex = Math.max(text.search(/[^\s,;]/), 0);
  for (let lineCount = 0; lineCount < SAMPLE_LINE_COUNT; lineCount++) {
    endIndex = text.indexOf('\n', endIndex) + 1;
    if (endIndex === 0) return text;
  }
  return text.slice(0, endIndex);
}

/** Finds the header under `delimiter`: the first row with known names, or else the first full row. */
function findLayout(sample: string, delimiter: string): Layout {
  const records = splitRecords(sample, delimiter).records.map((record) =>
    record.map((cell) => cell.trim()),
  );
  const filledRecords = records.filter((record) => !isBlankRecord(record));
  const usualCellCount = getMedian(filledRecords.map((record) => record.length));
  const usualFilledCount = getMedian(filledRecords.map(countFilledCells));
  const hasNumber = (record: string[]): boolean => record.some((cell) => NUMBER_CELL.test(cell));
  const countFields = (record: string[]): number => Object.keys(recognizeFields(record)).length;

  const namedHeader = filledRecords.find((record) => record.length > 1 && countFields(record) > 1);
  const firstFullRecord = filledRecords.find(
    (record) => countFilledCells(record) >= Math.max(usualFilledCount, 2),
  );
  const firstRecord = namedHeader ?? firstFullRecord ?? filledRecords[0] ?? [];
  const hasHeader = namedHeader !== undefined || !hasNumber(firstRecord);
  const regularCount = filledRecords.filter(({ length }) => length === firstRecord.length).length;

  return {
    delimiter,
    headers: hasHeader ? firstRecord : firstRecord.map(() => ''),
    firstDataIndex: hasHeader ? records.indexOf(firstRecord) + 1 : 0,
    usualCellCount,
    score: [
      countFields(firstRecord),
      firstRecord.length > 1 ? regularCount : 0,
      firstRecord.length,
    ],
  };
}

function compareLayouts(first: Layout, second: Layout): number {
  return second.score.map((value, index) => value - first.score[index]!).find(Boolean) ?? 0;
}

function countProductRows({ records, firstDataIndex, headers }: CsvTable): number {
  // Some exports add a row without a price for each further image.
  const priceIndex = recognizeFields(headers).price;
  return records
    .slice(firstDataIndex)
    .filter((record) => (priceIndex === undefined ? !isBlankRecord(record) : record[priceIndex]))
    .length;
}

/** Finds the delimiter and the header row of `text`, and splits it. Throws `CsvFileError`. */
export function readCsvTable(text: string): CsvTable {
  if (text.length > MAX_CSV_BYTES) throw new CsvFileError(reasons.fileTooLarge);
  if (text.startsWith('PK\x03\x04')) throw new CsvFileError(reasons.workbook);
  const lines = text
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n')
    .replace(DELIMITER_HINT, '');
  const sample = getSample(lines).slice(0, MAX_SAMPLE_LENGTH);
  if (sample.includes('\0')) throw new CsvFileError(reasons.notUtf8);

  const { score, ...layout } = DELIMITERS.filter(
    (delimiter, index) => index === 0 || sample.includes(delimiter),
  )
    .map((delimiter) => findLayout(sample, delimiter))
    .sort(compareLayouts)[0]!;
  if (layout.headers.length > MAX_COLUMN_COUNT) throw new CsvFileError(reasons.notATable);
  const table = { ...layout, ...splitRecords(lines, layout.delimiter) };

  const { records, firstDataIndex } = table;
  if (records.every((record, index) => index < firstDataIndex || isBlankRecord(record))) {
    throw new CsvFileError(reasons.noRows);
  }
  if (records.length > MAX_PRODUCT_COUNT && countProductRows(table) > MAX_PRODUCT_COUNT) {
    throw new CsvFileError(reasons.tooManyRows);
  }
  return table;
}

/** Returns the first filled cell of a column, to show what the column holds. */
export function findSampleCell(table: CsvTable, columnIndex: number): string | undefined {
  return table.records
    .slice(table.firstDataIndex, table.firstDataIndex + SAMPLE_LINE_COUNT)
    .map((record) => record[columnIndex]?.trim())
    .find(Boolean);
}
