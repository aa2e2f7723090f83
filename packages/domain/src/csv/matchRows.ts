import { findProductByBarcode, findProductBySku } from '../catalog/codeIndex';
import { getSortedProducts } from '../catalog/catalogIndex';
import { normalizeBarcode, normalizeName, normalizeSku } from '../catalog/normalize';
import type { CatalogIndex } from '../catalog/types';
import type { Product } from '../schemas/product';
import type { Tax } from '../schemas/tax';
import { buildProductPatch, isEmptyPatch, normalizeSpaces } from './applyRow';
import type { CatalogRow } from './CatalogRow';
import { reasons } from './reasons';

/** A row with neither `product` nor `refusal` is a new product. */
export interface RowMatch {
  row: CatalogRow;
  product?: Product;
  refusal?: string;
}

const CODES = [
  { field: 'sku', label: 'SKU', normalize: normalizeSku },
  { field: 'barcode', label: 'barcode', normalize: normalizeBarcode },
] as const;

function isOpen({ product, refusal }: RowMatch): boolean {
  return product === undefined && refusal === undefined;
}

/** Refuses each open row whose key an earlier row has. Rows with an undefined key never repeat. */
function refuseRepeats(
  matches: readonly RowMatch[],
  getKey: (row: CatalogRow) => string | undefined,
  getReason: (row: CatalogRow, firstRowNumber: number) => string,
): void {
  const firstRowNumbers = new Map<string, number>();
  for (const match of matches) {
    const key = match.refusal === undefined ? getKey(match.row) : undefined;
    if (key === undefined) continue;
    const firstRowNumber = firstRowNumbers.get(key);
    if (firstRowNumber === undefined) firstRowNumbers.set(key, match.row.rowNumber);
    else if (isOpen(match)) match.refusal = getReason(match.row, firstRowNumber);
  }
}

function matchByCode(matches: readonly RowMatch[], index: CatalogIndex): void {
  for (const match of matches.filter(isOpen)) {
    if (match.row.sku) match.product = findProductBySku(index, match.row.sku);
  }
  const matchedProducts = new Set(matches.map(({ product }) => product));
  for (const match of matches) {
    const { barcode } = match.row;
    if (barcode === undefined || match.refusal !== undefined) continue;
    if (normalizeBarcode(barcode) === normalizeBarcode(match.product?.barcode ?? '')) continue;
    const owner = findProductByBarcode(index, barcode);
    if (!owner) continue;
    if (match.product || matchedProducts.has(owner)) {
      match.refusal = reasons.barcodeInUse(barcode, owner.name);
    } else {
      match.product = owner;
    }
  }
}

function getNameKey({ name }: { name: string }): string {
  return normalizeName(normalizeSpaces(name));
}

function groupByName<Item>(items: readonly Item[], getKey: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** An open row's codes are not in the catalogue, so a product that has such a code is another one. */
function hasOtherCode(product: Product, row: CatalogRow): boolean {
  return CODES.some(({ field }) => product[field] !== undefined && row[field] !== undefined);
}

/** Pairs rows and products of one name: first those that are equal, then a sole remaining product. */
function matchNamesakes(matches: RowMatch[], products: Product[], taxes: readonly Tax[]): void {
  const unmatchedProducts = new Set(products);
  const pair = (match: RowMatch, product: Product): void => {
    match.product = product;
    unmatchedProducts.delete(product);
  };
  for (const match of matches) {
    for (const product of unmatchedProducts) {
      if (product.priceMinor !== match.row.priceMinor) continue;
      if (!isEmptyPatch(buildProductPatch(match.row, product, taxes))) continue;
      pair(match, product);
      break;
    }
  }
  for (const match of matches.filter(isOpen)) {
    const { row } = match;
    const candidates = [...unmatchedProducts].filter((product) => !hasOtherCode(product, row));
    const samePriced = candidates.filter(({ priceMinor }) => priceMinor === row.priceMinor);
    const [product, otherProduct] = samePriced.length === 1 ? samePriced : candidates;
    if (otherProduct) match.refusal = reasons.ambiguousName(row.name, candidates.length);
    else if (product) pair(match, product);
  }
}

/** Finds each row's product by SKU, then barcode, then name. No product is matched twice. */
export function matchRows(
  rows: readonly CatalogRow[],
  index: CatalogIndex,
  taxes: readonly Tax[],
): RowMatch[] {
  const matches = rows.map((row): RowMatch => ({ row }));
  for (const { field, label, normalize } of CODES) {
    refuseRepeats(
      matches,
      (row) => row[field] && normalize(row[field]),
      (row, firstRowNumber) => reasons.repeatedCode(label, row[field]!, firstRowNumber),
    );
  }
  matchByCode(matches, index);

  const matchedProducts = new Set(matches.map(({ product }) => product));
  const productsByName = groupByName(
    getSortedProducts(index).filter((product) => !matchedProducts.has(product)),
    getNameKey,
  );
  for (const [key, group] of groupByName(matches.filter(isOpen), ({ row }) => getNameKey(row))) {
    const products = productsByName.get(key);
    if (products) matchNamesakes(group, products, taxes);
  }

  // Without a code, only the price or the category tells two products of one name apart.
  refuseRepeats(
    matches,
    (row) =>
      (row.sku ?? row.barcode) ? undefined : [getNameKey(row), row.priceMinor, row.category].join(),
    (_row, firstRowNumber) => reasons.repeatedProduct(firstRowNumber),
  );
  return matches;
}
