import { formatPlainAmount } from '../money/formatAmount';
import type { Product } from '../schemas/product';
import type { Tax } from '../schemas/tax';
import { COLUMN_NAMES, type CatalogField } from './columnNames';
import { formatTaxHeader } from './recognizeColumns';
import { escapeCode, escapeText, writeCsv } from './spreadsheetText';

function formatAnswer(isYes: boolean): string {
  return isYes ? 'Y' : 'N';
}

/** Writes `products` as a file that `parseCatalogCsv` reads back, with a column for every tax. */
export function writeProductsCsv(
  products: readonly Product[],
  taxes: readonly Tax[],
  { currency, locale }: { currency: string; locale: string },
): string {
  const columns: [CatalogField, (product: Product) => string][] = [
    ['name', ({ name }) => escapeText(name)],
    ['price', ({ priceMinor }) => formatPlainAmount(priceMinor, currency, locale)],
    ['sku', ({ sku = '' }) => escapeCode(sku)],
    ['barcode', ({ barcode = '' }) => escapeCode(barcode)],
    ['category', ({ category = '' }) => escapeText(category)],
    ['description', ({ description = '' }) => escapeText(description)],
    ['tracksStock', ({ tracksStock = true }) => formatAnswer(tracksStock)],
    ['stock', ({ tracksStock = true, stock }) => (tracksStock ? String(stock) : '')],
    ['lowStockThreshold', ({ lowStockThreshold = '' }) => String(lowStockThreshold)],
  ];
  const headers = [
    ...columns.map(([field]) => COLUMN_NAMES[field][0]),
    ...taxes.map(formatTaxHeader),
  ];
  const records = products.map((product) => [
    ...columns.map(([, formatCell]) => formatCell(product)),
    ...taxes.map((tax) => formatAnswer(product.taxIds.includes(tax.id))),
  ]);
  return writeCsv([headers, ...records], locale);
}
