import { normalizeSku } from '@snaptill/domain';

import type { OutboxEntry, ProductEdit } from './outboxEntry';
import type { ProductMirror } from './ProductMirror';
import { getLiveProduct } from './productRecord';

const MAX_EDIT_COUNT = 100;

/** Returns the product and the SKUs that `edit` may write. */
function getConflictKeys(edit: ProductEdit, mirror: ProductMirror): string[] {
  const skus = [
    getLiveProduct(mirror.getRecord(edit.productId)?.value)?.sku,
    edit.kind === 'create' ? edit.product.sku : undefined,
    edit.kind === 'update' ? edit.changedFields.sku : undefined,
  ];
  const skuKeys = skus.flatMap((sku) => (sku ? `sku:${normalizeSku(sku)}` : []));
  return [`product:${edit.productId}`, ...skuKeys];
}

/** Returns the leading edits of `entries` that give the same result in any order. */
export function takeIndependentEdits(
  entries: Iterable<OutboxEntry>,
  mirror: ProductMirror,
): ProductEdit[] {
  const edits: ProductEdit[] = [];
  const usedKeys = new Set<string>();
  for (const entry of entries) {
    if (entry.kind === 'sale' || edits.length === MAX_EDIT_COUNT) break;
    const keys = getConflictKeys(entry, mirror);
    if (keys.some((key) => usedKeys.has(key))) break;
    for (const key of keys) usedKeys.add(key);
    edits.push(entry);
  }
  return edits;
}
