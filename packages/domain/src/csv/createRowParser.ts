import { MAX_CATEGORY_LENGTH, MAX_DESCRIPTION_LENGTH, MAX_PRODUCT_NAME_LENGTH } from '../limits';
import type { CatalogRow } from './CatalogRow';
import { ARCHIVED_HEADER_PATTERN, TRACKER_HEADER_PATTERN } from './columnNames';
import { convertHtmlToText } from './convertHtmlToText';
import { inferDecimalSeparator, type DecimalSeparator } from './numberFormat';
import { createPriceParser, parseCount, parseTaxRate, type GetSeparator } from './parseNumberCells';
import {
  checkLength,
  getCell,
  getRawCell,
  joinLines,
  parseAnswer,
  parseCode,
} from './parseTextCells';
import type { CsvTable } from './readCsvTable';
import { reasons, RowRefusal } from './reasons';
import type { ColumnMapping } from './recognizeColumns';

export interface RowParserOptions {
  currency: string;
  locale: string;
  /** The seller's answer to how "1.000" is read. By default, the rest of the file decides. */
  decimalSeparator?: DecimalSeparator;
}

/** Reads one product. `itemRecord` is the first row of its item. Throws `RowRefusal`. */
type RowParser = (
  rowNumber: number,
  name: string,
  record: string[],
  itemRecord: string[],
) => CatalogRow;

function truncateDescription(description: string): string {
  const start = description.slice(0, MAX_DESCRIPTION_LENGTH - 1);
  return `${start.replace(/[\ud800-\udbff]$/, '').trimEnd()}…`;
}

export function createRowParser(
  table: CsvTable,
  mapping: ColumnMapping,
  { currency, locale, decimalSeparator }: RowParserOptions,
): RowParser {
  const { fields } = mapping;
  const getHeader = (columnIndex: number | undefined): string =>
    getCell(table.headers, columnIndex);
  const taxColumns = Object.entries(mapping.taxes).filter(([, index]) => index !== undefined);
  const parsePriceCell = createPriceParser(currency, locale);
  const isTrackerColumn = TRACKER_HEADER_PATTERN.test(getHeader(fields.tracksStock));
  const isArchivedColumn = ARCHIVED_HEADER_PATTERN.test(getHeader(fields.status));
  // The apps that export a handle also keep descriptions as HTML.
  const isHtml = fields.handle !== undefined || /html/i.test(getHeader(fields.description));

  const separatorGetters = table.headers.map((_header, columnIndex): GetSeparator => {
    let inferred: { separator?: DecimalSeparator } | undefined;
    return () => {
      if (decimalSeparator) return decimalSeparator;
      inferred ??= { separator: inferDecimalSeparator(table, mapping, columnIndex, locale) };
      return inferred.separator;
    };
  });

  function readPrice(record: string[]): number {
    const columnIndex = getCell(record, fields.storePrice) ? fields.storePrice : fields.price;
    return parsePriceCell(getCell(record, columnIndex), separatorGetters[columnIndex!]!);
  }

  function readCount(record: string[], columnIndex: number | undefined, label: string) {
    if (columnIndex === undefined) return undefined;
    return parseCount(getCell(record, columnIndex), label, separatorGetters[columnIndex]!);
  }

  function readAnswer(record: string[], itemRecord: string[], columnIndex: number | undefined) {
    if (columnIndex === undefined) return undefined;
    const text = getCell(record, columnIndex) || getCell(itemRecord, columnIndex);
    return parseAnswer(text, table.headers[columnIndex] ?? '');
  }

  function isArchived(record: string[], itemRecord: string[]): boolean {
    return isArchivedColumn
      ? readAnswer(record, itemRecord, fields.status) === true
      : getCell(itemRecord, fields.status).toLowerCase() === 'archived';
  }

  function readStock(row: CatalogRow, record: string[], itemRecord: string[]): void {
    row.tracksStock = isTrackerColumn
      ? getCell(record, fields.tracksStock) !== ''
      : readAnswer(record, itemRecord, fields.tracksStock);
    if (row.tracksStock !== false) {
      row.stock =
        readCount(record, fields.newStock, 'stock count') ??
        readCount(record, fields.stock, 'stock count');
    }
    row.lowStockThreshold = readCount(record, fields.lowStockThreshold, 'low stock level');
    if ((row.lowStockThreshold ?? 0) < 0) {
      throw new RowRefusal(reasons.negative('low stock level', String(row.lowStockThreshold)));
    }
  }

  function readDescription(row: CatalogRow, itemRecord: string[]): void {
    const cell = getCell(itemRecord, fields.description);
    const description = isHtml && cell !== '' ? convertHtmlToText(cell) : cell;
    if (description.length > MAX_DESCRIPTION_LENGTH) row.isDescriptionTruncated = true;
    row.description = row.isDescriptionTruncated
      ? truncateDescription(description)
      : description || undefined;
  }

  function readTaxes(row: CatalogRow, record: string[], itemRecord: string[]): void {
    row.isTaxable = readAnswer(record, itemRecord, fields.isTaxable);
    row.taxRatePct = parseTaxRate(
      getCell(record, fields.taxRate) || getCell(itemRecord, fields.taxRate),
    );
    if (taxColumns.length === 0) return;
    row.taxAnswers = {};
    for (const [taxId, columnIndex] of taxColumns) {
      row.taxAnswers[taxId] = readAnswer(record, itemRecord, columnIndex);
    }
  }

  return (rowNumber, name, record, itemRecord) => {
    if (name === '') throw new RowRefusal(reasons.missingName);
    if (name.includes('\ufffd')) throw new RowRefusal(reasons.lostCharacters(name));
    if (isArchived(record, itemRecord)) throw new RowRefusal(reasons.archived);
    const category = joinLines(getCell(itemRecord, fields.category));
    const row: CatalogRow = {
      rowNumber,
      name: checkLength(name, 'name', MAX_PRODUCT_NAME_LENGTH),
      priceMinor: readPrice(record),
      sku: parseCode(getRawCell(record, fields.sku), 'SKU'),
      barcode: parseCode(getRawCell(record, fields.barcode), 'barcode'),
      category: checkLength(category, 'category', MAX_CATEGORY_LENGTH) || undefined,
    };
    readDescription(row, itemRecord);
    readStock(row, record, itemRecord);
    readTaxes(row, record, itemRecord);
    return row;
  };
}
