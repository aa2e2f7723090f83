import type { Product } from '../schemas/product';
import { getStockLevel } from './stock';
import type { CatalogIndex, CatalogSummary } from './types';

export interface StockCounts {
  lowCount: number;
  /** Includes the products whose stock is negative. */
  outCount: number;
}

/** Adds `product` to the counts of `summary`, or subtracts it if `delta` is -1. */
export function countProduct(summary: CatalogSummary, product: Product, delta: 1 | -1): void {
  const stockLevel = getStockLevel(product);
  if (stockLevel === 'low') summary.lowCount += delta;
  if (stockLevel === 'out' || stockLevel === 'negative') summary.outCount += delta;

  if (!product.category) return;
  const previousCount = summary.productCountsByCategory.get(product.category) ?? 0;
  const productCount = previousCount + delta;
  if (productCount > 0) summary.productCountsByCategory.set(product.category, productCount);
  else summary.productCountsByCategory.delete(product.category);
  if (previousCount === 0 || productCount === 0) summary.sortedCategories = undefined;
}

function getSummary(index: CatalogIndex): CatalogSummary {
  if (!index.summary) {
    index.summary = { lowCount: 0, outCount: 0, productCountsByCategory: new Map() };
    for (const { product } of index.sortedEntries) countProduct(index.summary, product, 1);
  }
  return index.summary;
}

export function getStockCounts(index: CatalogIndex): StockCounts {
  const { lowCount, outCount } = getSummary(index);
  return { lowCount, outCount };
}

/** Returns the categories in use, sorted. The array keeps its identity until the set changes. */
export function getCategories(index: CatalogIndex): readonly string[] {
  const summary = getSummary(index);
  summary.sortedCategories ??= [...summary.productCountsByCategory.keys()].sort((left, right) =>
    left.localeCompare(right),
  );
  return summary.sortedCategories;
}
