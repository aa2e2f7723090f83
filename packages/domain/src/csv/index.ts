export type { ProductPatch } from './applyRow';
export type { CatalogRow, RowError } from './CatalogRow';
export { CATALOG_FIELDS, REQUIRED_FIELDS, type CatalogField } from './columnNames';
export * from './decodeCsvFile';
export { findAmbiguousNumber, type DecimalSeparator } from './numberFormat';
export * from './parseCatalogCsv';
export * from './planImport';
export { findSampleCell, readCsvTable, type CsvTable } from './readCsvTable';
export { CsvFileError } from './reasons';
export {
  findUnmappedTaxHeaders,
  getMappedColumnIndexes,
  recognizeColumns,
  type ColumnMapping,
} from './recognizeColumns';
export * from './writeProductsCsv';
export * from './writeRejectionsCsv';
export * from './writeSalesCsv';
