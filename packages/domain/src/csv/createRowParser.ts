import { MAX_CATEGORY_LENGTH, MAX_DESCRIPTION_LENGTH, MAX_PRODUCT_NAME_LENGTH } from '../limits';
import type { CatalogRow } from './CatalogRow';
import { ARCHIVED_HEADER_PATTERN, TRACKER_HEADER_PATTERN, type CatalogField } from './columnNames';
import { convertHtmlToText } from './convertHtmlToText';
import { createSeparatorGetters, type DecimalSeparator, type GetSeparator } from './numberFormat';
import {
  createCountParser,
  createPriceParser,
  namesOtherCurrency,
  parseTaxRate,
} from './parseNumberCells';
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
  const isTrackerColumn = TRACKER_HEADER_PATTERN.test(getHeader(fields.tracksStock));
  const isArchivedColumn = ARCHIVED_HEADER_PATTERN.test(getHeader(fields.status));
  // The apps that export a handle also keep descriptions as HTML.
  const isHtml = fields.handle !== undefined || /html/i.test(getHeader(fields.description));

  const separatorGetters = createSeparatorGetters(table, mapping, locale);

  /** Returns a function that reads the cell of `field`, or gives undefined if that cell is empty. */
  function createNumberReader(
    field: CatalogField,
    createParser: (getSeparator: GetSeparator) => (text: string) => number | undefined,
  ): (record: string[]) => number | undefined {
    const columnIndex = fields[field];
    if (columnIndex === undefined) return () => undefined;
    const parse = createParser(() => decimalSeparator ?? separatorGetters[columnIndex]?.());
    return (record) => {
      const text = getCell(record, columnIndex);
      return text === '' ? undefined : parse(text);
    };
  }

  function createPriceReader(field: CatalogField): (record: string[]) => number | undefined {
    const header = getHeader(fields[field]);
    const refusePrice = (): never => {
      throw new RowRefusal(reasons.otherColumnCurrency(header, currency));
    };
    return createNumberReader(field, (getSeparator) =>
      namesOtherCurrency(header, currency, locale)
        ? refusePrice
        : createPriceParser(currency, locale, getSeparator),
    );
  }

  const createCountReader = (field: CatalogField, label: string) =>
    createNumberReader(field, (getSeparator) => createCountParser(label, getSeparator));
  const readPrice = createPriceReader('price');
  const readStorePrice = createPriceReader('storePrice');
  const readCount = createCountReader('stock', 'stock count');
  const readNewCount = createCountReader('newStock', 'stock count');
  const readThreshold = createCountReader('lowStockThreshold', 'low stock level');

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
    if (row.tracksStock !== false) row.stock = readNewCount(record) ?? readCount(record);
    row.lowStockThreshold = readThreshold(record);
    if ((row.lowStockThreshold ?? 0) < 0) {
      throw new RowRefusal(reasons.negative('low stock level', String(row.lowStockThreshold)));
    }
  }

  // An item's variants are adjacent, so its description is converted once.
  let describedRecord: string[] | undefined;
  let description = '';

  function readDescription(row: CatalogRow, itemRecord: string[]): void {
    if (itemRecord !== describedRecord) {
      const cell = getCell(itemRecord, fields.description);
      description = isHtml && cell !== '' ? convertHtmlToText(cell) : cell;
      describedRecord = itemRecord;
    }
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
    const priceMinor = readStorePrice(record) ?? readPrice(record);
    if (priceMinor === undefined) throw new RowRefusal(reasons.noFixedPrice);
    const category = joinLines(getCell(itemRecord, fields.category));
    const row: CatalogRow = {
      rowNumber,
      name: checkLength(name, 'name', MAX_PRODUCT_NAME_LENGTH),
      priceMinor,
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
