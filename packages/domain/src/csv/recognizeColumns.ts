import { normalizeName, normalizeSearchText } from '../catalog/normalize';
import { isSupportedCurrency } from '../money/currencies';
import type { Tax } from '../schemas/tax';
import {
  CATALOG_FIELDS,
  COLUMN_NAMES,
  NEUTRAL_NOTE_PATTERN,
  STORE_HEADER_PATTERNS,
  TAX_HEADER_PATTERN,
  type CatalogField,
} from './columnNames';

/** Zero-based column indexes. */
export interface ColumnMapping {
  fields: Partial<Record<CatalogField, number>>;
  /** By tax id, the yes/no column that says whether the tax applies. */
  taxes: Partial<Record<string, number>>;
}

const IGNORED_CHARACTERS = /[\s\u200b"'.,:;*#?!_()[\]$£€¥-]/g;

function removeIgnoredCharacters(name: string): string {
  return normalizeSearchText(name).replace(IGNORED_CHARACTERS, '');
}

function getHeaderKey(header: string): string {
  return removeIgnoredCharacters(
    header
      .replace(/\((.*)\)\W*$/, (note, text: string) =>
        NEUTRAL_NOTE_PATTERN.test(text) || isSupportedCurrency(text.toUpperCase()) ? '' : note,
      )
      .replace(/[\s_]([A-Z]{3})$/, (suffix, code: string) =>
        isSupportedCurrency(code) ? '' : suffix,
      ),
  );
}

const KEYS_BY_FIELD = CATALOG_FIELDS.map(
  (field) => [field, COLUMN_NAMES[field].map(getHeaderKey)] as const,
);

function findStoreName(headers: readonly string[]): string | undefined {
  for (const pattern of STORE_HEADER_PATTERNS) {
    const storeName = headers.map((header) => pattern.exec(header)?.[1]).find(Boolean);
    if (storeName) return storeName;
  }
  return undefined;
}

/** Finds each field's column by its header. No column goes to two fields. */
export function recognizeFields(headers: readonly string[]): ColumnMapping['fields'] {
  const storeName = findStoreName(headers);
  const storeKeys = headers.map((header) =>
    getHeaderKey(storeName ? header.replace(storeName, '{store}') : header),
  );
  const plainKeys = storeName ? headers.map(getHeaderKey) : storeKeys;
  const fields: ColumnMapping['fields'] = {};
  for (const [field, keys] of KEYS_BY_FIELD) {
    const columnIndex = keys
      .map((key) => (key.includes('{store}') ? storeKeys : plainKeys).indexOf(key))
      .find((index) => index >= 0 && !Object.values(fields).includes(index));
    if (columnIndex !== undefined) fields[field] = columnIndex;
  }
  return fields;
}

export function formatTaxHeader({ name, ratePct }: Tax): string {
  return `Tax - ${name} (${ratePct}%)`;
}

function parseTaxHeader(header: string): { name: string; ratePct: number } | undefined {
  const [, name, rate] = TAX_HEADER_PATTERN.exec(header) ?? [];
  return name && rate ? { name, ratePct: Number(rate.replace(',', '.')) } : undefined;
}

/** Ways to tell that a header stands for a tax, best first. The rates must agree in all of them. */
const TAX_MATCHERS: ((header: string, tax: Tax) => boolean)[] = [
  (header, tax) => header === formatTaxHeader(tax),
  (header, tax) => {
    const parsed = parseTaxHeader(header);
    return (
      parsed?.ratePct === tax.ratePct && normalizeName(parsed.name) === normalizeName(tax.name)
    );
  },
  (header, tax) => tax.isActive && parseTaxHeader(header)?.ratePct === tax.ratePct,
];

function recognizeTaxes(headers: readonly string[], taxes: readonly Tax[]): ColumnMapping['taxes'] {
  const columnIndexes: ColumnMapping['taxes'] = {};
  for (const isMatch of TAX_MATCHERS) {
    headers.forEach((header, columnIndex) => {
      if (Object.values(columnIndexes).includes(columnIndex)) return;
      const [tax, otherTax] = taxes.filter(
        (candidate) => columnIndexes[candidate.id] === undefined && isMatch(header, candidate),
      );
      if (tax && !otherTax) columnIndexes[tax.id] = columnIndex;
    });
  }
  return columnIndexes;
}

export function recognizeColumns(headers: readonly string[], taxes: readonly Tax[]): ColumnMapping {
  return { fields: recognizeFields(headers), taxes: recognizeTaxes(headers, taxes) };
}

export function getMappedColumnIndexes({ fields, taxes }: ColumnMapping): number[] {
  return [...Object.values(fields), ...Object.values(taxes)].filter((index) => index !== undefined);
}

/** Returns the headers of the tax columns that `mapping` gives to none of the seller's taxes. */
export function findUnmappedTaxHeaders(
  headers: readonly string[],
  mapping: ColumnMapping,
): string[] {
  const mappedIndexes = getMappedColumnIndexes(mapping);
  return headers.filter(
    (header, index) => TAX_HEADER_PATTERN.test(header) && !mappedIndexes.includes(index),
  );
}
