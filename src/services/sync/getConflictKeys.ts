import { normalizeSku } from '@snaptill/domain';

import { getAffectedProductIds, type OutboxEntry } from './outboxEntry';
import type { ProductMirror } from './ProductMirror';
import { getLiveProduct } from './productRecord';

/** Returns the products and SKUs that `entry` may write. Entries that share one keep their order. */
export function getConflictKeys(entry: OutboxEntry, mirror: ProductMirror): string[] {
  const productKeys = getAffectedProductIds(entry).map((productId) => `product:${productId}`);
  if (entry.kind === 'sale') return productKeys;

  const skus = [
    getLiveProduct(mirror.getRecord(entry.productId)?.value)?.sku,
    entry.kind === 'create' ? entry.product.sku : undefined,
    entry.kind === 'update' ? entry.changedFields.sku : undefined,
  ];
  return [...productKeys, ...skus.flatMap((sku) => (sku ? `sku:${normalizeSku(sku)}` : []))];
}
