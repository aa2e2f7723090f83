import type { Product } from '../schemas/product';

export const DEFAULT_LOW_STOCK_THRESHOLD = 5;

export type StockLevel = 'untracked' | 'in_stock' | 'low' | 'out' | 'negative';

export function getStockLevel(
  product: Pick<Product, 'stock' | 'tracksStock' | 'lowStockThreshold'>,
): StockLevel {
  const { stock, tracksStock = true, lowStockThreshold = DEFAULT_LOW_STOCK_THRESHOLD } = product;
  if (!tracksStock) return 'untracked';
  if (stock < 0) return 'negative';
  if (stock === 0) return 'out';
  return stock <= lowStockThreshold ? 'low' : 'in_stock';
}
