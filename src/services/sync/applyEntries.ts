import { isTombstone, type Product } from '@snaptill/domain';

import type { OutboxEntry, ProductEdit, SaleEntry, UpdateEdit } from './outboxEntry';
import { getLiveProduct, type ProductRecord, type ProductValue } from './productRecord';

function applyUpdate(product: Product, edit: UpdateEdit): Product {
  const stock = product.stock + edit.stockDelta;
  const result = { ...product, ...edit.changedFields, stock, updatedAt: edit.updatedAt };
  for (const field of edit.clearedFields) delete result[field];
  return result;
}

/**
 * Returns the result of `edit`, or `value` itself if the edit does not apply: the later `updatedAt`
 * wins, and a deletion is final. Applying an edit twice therefore changes nothing.
 */
export function applyEdit(
  value: ProductValue | undefined,
  edit: ProductEdit,
): ProductValue | undefined {
  if (edit.kind === 'create') return value ?? edit.product;
  if (!value || isTombstone(value) || value.updatedAt >= edit.updatedAt) return value;
  if (edit.kind === 'update') return applyUpdate(value, edit);
  return { id: value.id, ownerId: value.ownerId, isDeleted: true, updatedAt: edit.updatedAt };
}

function applySale(value: ProductValue | undefined, { sale }: SaleEntry): ProductValue | undefined {
  const product = getLiveProduct(value);
  if (!product || product.tracksStock === false) return value;
  const soldQty = sale.lines.reduce(
    (total, line) => total + (line.productId === product.id ? line.qty : 0),
    0,
  );
  return { ...product, stock: product.stock - soldQty };
}

/** Returns the product that the seller sees: the mirrored `record` with its `entries` applied. */
export function applyEntries(
  record: ProductRecord | undefined,
  entries: readonly OutboxEntry[],
): Product | undefined {
  const syncedAt = record?.syncedAt ?? 0;
  let value = record?.value;
  for (const entry of entries) {
    if (entry.kind !== 'sale') value = applyEdit(value, entry);
    else if (syncedAt <= (entry.sentAfter ?? Infinity)) value = applySale(value, entry);
  }
  return getLiveProduct(value);
}
