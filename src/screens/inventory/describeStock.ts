import { getStockLevel, type Product, type StockLevel } from '@snaptill/domain';

import { t } from '../../i18n';
import type { Tone } from '../../theme';

const STOCK_TONES: Record<StockLevel, Tone> = {
  untracked: 'neutral',
  in_stock: 'success',
  low: 'warning',
  out: 'error',
  negative: 'error',
};

export interface StockDescription {
  text: string;
  tone: Tone;
  /** More were sold than were counted. */
  needsCheck: boolean;
}

export function describeStock(product: Product): StockDescription {
  const level = getStockLevel(product);
  return {
    text: t(`inventory.stock.${level}`, { stock: product.stock }),
    tone: STOCK_TONES[level],
    needsCheck: level === 'negative',
  };
}
