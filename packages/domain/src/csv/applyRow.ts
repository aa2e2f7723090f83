import { normalizeBarcode, normalizeSku } from '../catalog/normalize';
import type { Product, ProductInput } from '../schemas/product';
import type { Tax } from '../schemas/tax';
import type { CatalogRow } from './CatalogRow';
import { resolveTaxIds } from './resolveTaxIds';

/** The fields that an import changes on a product. It never unsets one. */
export type ProductPatch = Partial<ProductInput>;

function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** Makes line breaks, no-break spaces and repeated spaces equal to one space. */
export function normalizeSpaces(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** For each text field, the form in which two values count as the same. */
const TEXT_NORMALIZERS = [
  ['name', normalizeSpaces],
  ['sku', normalizeSku],
  ['barcode', normalizeBarcode],
  ['category', normalizeSpaces],
  ['description', normalizeLineBreaks],
] as const;

function getTracksStock(row: CatalogRow): boolean | undefined {
  return row.tracksStock ?? (row.stock === undefined ? undefined : true);
}

/** Builds a new product. Its stock is tracked only if `row` says so or has a count. */
export function buildProductInput(row: CatalogRow, taxes: readonly Tax[]): ProductInput {
  const input: ProductInput = {
    name: row.name,
    priceMinor: row.priceMinor,
    stock: row.stock ?? 0,
    tracksStock: getTracksStock(row) ?? false,
    taxIds: resolveTaxIds(row, undefined, taxes),
  };
  for (const [field] of TEXT_NORMALIZERS) {
    const text = row[field];
    if (text !== undefined) input[field] = text;
  }
  if (row.lowStockThreshold !== undefined) input.lowStockThreshold = row.lowStockThreshold;
  return input;
}

/** Returns the fields in which `row` differs from `product`. An empty cell changes nothing. */
export function buildProductPatch(
  row: CatalogRow,
  product: Product,
  taxes: readonly Tax[],
): ProductPatch {
  const patch: ProductPatch = {};
  for (const [field, normalize] of TEXT_NORMALIZERS) {
    const text = row[field];
    if (text === undefined || text === product[field]) continue;
    if (normalize(text) !== normalize(product[field] ?? '')) patch[field] = text;
  }
  for (const field of ['priceMinor', 'stock', 'lowStockThreshold'] as const) {
    const value = row[field];
    if (value !== undefined && value !== product[field]) patch[field] = value;
  }
  const tracksStock = getTracksStock(row);
  if (tracksStock === !(product.tracksStock ?? true)) patch.tracksStock = tracksStock;

  const taxIds = resolveTaxIds(row, product.taxIds, taxes);
  const hasSameTaxes =
    taxIds.length === product.taxIds.length && taxIds.every((id) => product.taxIds.includes(id));
  if (!hasSameTaxes) patch.taxIds = taxIds;
  return patch;
}

export function isEmptyPatch(patch: ProductPatch): boolean {
  return Object.keys(patch).length === 0;
}
