import { getStockLevel, type Product, type StockLevel } from '@snaptill/domain';

export const STOCK_FILTERS = ['all', 'low', 'out'] as const;
export type StockFilter = (typeof STOCK_FILTERS)[number];

const FILTER_LEVELS: Record<Exclude<StockFilter, 'all'>, readonly StockLevel[]> = {
  low: ['low'],
  out: ['out', 'negative'],
};

export function filterByStock(
  products: readonly Product[],
  filter: StockFilter,
): readonly Product[] {
  if (filter === 'all') return products;
  return products.filter((product) => FILTER_LEVELS[filter].includes(getStockLevel(product)));
}
