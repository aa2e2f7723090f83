import type { Product } from '../schemas/product';
import { addCodes, removeCodes } from './codeIndex';
import { normalizeSearchText } from './normalize';
import { countProduct } from './summary';
import type { CatalogEntry, CatalogIndex } from './types';
import { addWords, hasSameWords, removeWords } from './wordIndex';

function compareEntries(left: CatalogEntry, right: CatalogEntry): number {
  if (left.sortKey !== right.sortKey) return left.sortKey < right.sortKey ? -1 : 1;
  return left.product.id < right.product.id ? -1 : 1;
}

/** Returns the index in `sortedEntries` at which `entry` is, or belongs. */
function findSortedIndex(sortedEntries: readonly CatalogEntry[], entry: CatalogEntry): number {
  let lowIndex = 0;
  let highIndex = sortedEntries.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (compareEntries(sortedEntries[middleIndex]!, entry) < 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

function createEntry(product: Product, ordinal: number): CatalogEntry {
  return { product, sortKey: normalizeSearchText(product.name), ordinal };
}

/** Indexes `products`, whose ids must be distinct. */
export function buildCatalogIndex(products: readonly Product[]): CatalogIndex {
  const sortedEntries = products.map(createEntry).sort(compareEntries);
  const entriesById = new Map<string, CatalogEntry>();
  for (const entry of sortedEntries) entriesById.set(entry.product.id, entry);
  return { entriesById, sortedEntries, nextOrdinal: products.length };
}

export function getProduct(index: CatalogIndex, productId: string): Product | undefined {
  return index.entriesById.get(productId)?.product;
}

export function getProductCount(index: CatalogIndex): number {
  return index.sortedEntries.length;
}

export function getSortedProducts(index: CatalogIndex): readonly Product[] {
  index.sortedProducts ??= index.sortedEntries.map((entry) => entry.product);
  return index.sortedProducts;
}

function insertEntry(index: CatalogIndex, entry: CatalogEntry): void {
  index.entriesById.set(entry.product.id, entry);
  index.sortedEntries.splice(findSortedIndex(index.sortedEntries, entry), 0, entry);
  if (index.words) addWords(index.words, entry);
}

function deleteEntry(index: CatalogIndex, entry: CatalogEntry): void {
  index.entriesById.delete(entry.product.id);
  index.sortedEntries.splice(findSortedIndex(index.sortedEntries, entry), 1);
  if (index.words) removeWords(index.words, entry);
}

function updateLookups(index: CatalogIndex, removed?: Product, added?: Product): void {
  const { codes, summary } = index;
  if (codes && removed) removeCodes(codes, removed);
  if (codes && added) addCodes(codes, added);
  // Adding first keeps the count of a category above zero while its only product is edited.
  if (summary && added) countProduct(summary, added, 1);
  if (summary && removed) countProduct(summary, removed, -1);
  index.sortedProducts = undefined;
}

/** Adds `product` to `index` in place, or replaces the product with its id. */
export function upsertProduct(index: CatalogIndex, product: Product): void {
  const entry = index.entriesById.get(product.id);
  updateLookups(index, entry?.product, product);
  if (entry && hasSameWords(entry.product, product)) {
    entry.product = product;
    return;
  }
  if (entry) deleteEntry(index, entry);
  insertEntry(index, createEntry(product, index.nextOrdinal++));
}

/** Removes a product from `index` in place. An unknown `productId` changes nothing. */
export function removeProduct(index: CatalogIndex, productId: string): void {
  const entry = index.entriesById.get(productId);
  if (!entry) return;
  updateLookups(index, entry.product, undefined);
  deleteEntry(index, entry);
}
