import type { Tax } from '../schemas/tax';
import type { CatalogRow, RowError } from './CatalogRow';
import { COLUMN_NAMES, REQUIRED_FIELDS, type CatalogField } from './columnNames';
import { createItemReader } from './createItemReader';
import { createRowParser, type RowParserOptions } from './createRowParser';
import { getCell } from './parseTextCells';
import { isBlankRecord, readCsvTable, type CsvTable } from './readCsvTable';
import { CsvFileError, reasons, RowRefusal } from './reasons';
import { getMappedColumnIndexes, recognizeColumns, type ColumnMapping } from './recognizeColumns';

export interface ParsedCatalog {
  rows: CatalogRow[];
  errors: RowError[];
  /** Rows that only belong to another row's product, such as one for a further image. */
  skippedRowCount: number;
}

const TOTAL_ROW_NAME = /^(grand |sub-?)?totals?:?$/i;

export function findMissingFields({ fields }: ColumnMapping): CatalogField[] {
  return REQUIRED_FIELDS.filter((field) => fields[field] === undefined);
}

/** Returns true if an unquoted delimiter has moved cells of `record` to the wrong columns. */
function hasShiftedCells(record: string[], table: CsvTable, priceIndex: number): boolean {
  if (record.length <= table.headers.length) return false;
  if (!isBlankRecord(record.slice(table.headers.length))) return true;
  // A blank extra cell is only a trailing delimiter, unless the price may have been "2,50".
  return (
    record.length > table.usualCellCount &&
    /^\D*\d+,\d/.test(record.slice(priceIndex, priceIndex + 2).join(table.delimiter))
  );
}

/** Reads the products of `table`. Every row that is not blank ends up in one part of the result. */
export function parseCatalogTable(
  table: CsvTable,
  mapping: ColumnMapping,
  options: RowParserOptions,
): ParsedCatalog {
  const { records, firstDataIndex, malformedIndexes } = table;
  const { fields } = mapping;
  const result: ParsedCatalog = { rows: [], errors: [], skippedRowCount: 0 };
  for (const field of findMissingFields(mapping)) {
    const reason = reasons.missingColumn(COLUMN_NAMES[field][0]);
    result.errors.push({ rowNumber: Math.max(firstDataIndex, 1), reason });
  }
  if (result.errors.length > 0) return result;

  const items = createItemReader(table, mapping);
  const parseRow = createRowParser(table, mapping, options);
  const valueIndexes = getMappedColumnIndexes(mapping).filter((index) => index !== fields.handle);
  const lastIndex = records.findLastIndex((record) => !isBlankRecord(record));

  /** A row without a price is no product if it only has an image, or only heads its variants. */
  function isSupportingRow(index: number, record: string[], itemRecord: string[]): boolean {
    if (record[fields.price!]?.trim()) return false;
    return record === itemRecord
      ? getCell(record, fields.option1) === '' && items.isContinuation(records[index + 1] ?? [])
      : valueIndexes.every((columnIndex) => getCell(record, columnIndex) === '');
  }

  function checkRecord(index: number, record: string[], name: string): void {
    if (malformedIndexes.has(index)) throw new RowRefusal(reasons.malformedQuotes);
    if (hasShiftedCells(record, table, fields.price!)) {
      throw new RowRefusal(reasons.extraCells(table.delimiter.trim() || table.delimiter));
    }
    // An export fills `tracksStock` for every product, also for one that is called "Total".
    if (index === lastIndex && TOTAL_ROW_NAME.test(name) && !getCell(record, fields.tracksStock)) {
      throw new RowRefusal(reasons.totalRow);
    }
  }

  for (let index = firstDataIndex; index <= lastIndex; index++) {
    const record = records[index]!;
    if (isBlankRecord(record)) continue;
    const itemRecord = items.findItemRecord(record);
    const name = items.getName(record, itemRecord);
    try {
      checkRecord(index, record, name);
      if (isSupportingRow(index, record, itemRecord)) result.skippedRowCount++;
      else result.rows.push(parseRow(index + 1, name, record, itemRecord));
    } catch (error) {
      if (!(error instanceof RowRefusal)) throw error;
      result.errors.push({ rowNumber: index + 1, reason: error.reason, name: name || undefined });
    }
  }
  return result;
}

/**
 * Reads a catalogue, finding its columns by name. A refusal of the whole file is an error in row 1.
 * `options.taxes` are the seller's taxes, which the file's tax columns are matched with.
 */
export function parseCatalogCsv(
  text: string,
  options: RowParserOptions & { taxes?: readonly Tax[] },
): ParsedCatalog {
  try {
    const table = readCsvTable(text);
    return parseCatalogTable(table, recognizeColumns(table.headers, options.taxes ?? []), options);
  } catch (error) {
    if (!(error instanceof CsvFileError)) throw error;
    return { rows: [], errors: [{ rowNumber: 1, reason: error.message }], skippedRowCount: 0 };
  }
}
