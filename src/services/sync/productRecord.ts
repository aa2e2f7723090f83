import { isTombstone, productSchema, type Product, type ProductTombstone } from '@snaptill/domain';

export type ProductValue = Product | ProductTombstone;

/** One version of a document in `products`. */
export interface ProductRecord {
  value: ProductValue;
  /**
   * The document's server timestamp, in microseconds. A write does not return it, so the record of
   * this device's own write carries that of the version it replaced, or 0 for a new product.
   */
  syncedAt: number;
}

/** A position in the seller's products, ordered by `syncedAt` and then by id. */
export interface SyncCursor {
  syncedAt: number;
  productId: string;
}

export function isNewerRecord(record: ProductRecord, other: ProductRecord): boolean {
  return record.syncedAt === other.syncedAt
    ? record.value.updatedAt > other.value.updatedAt
    : record.syncedAt > other.syncedAt;
}

export function getLiveProduct(value: ProductValue | undefined): Product | undefined {
  return value && !isTombstone(value) ? value : undefined;
}

const PRODUCT_FIELDS = productSchema.keyof().options;

export function isSameProduct(left: Product | undefined, right: Product | undefined): boolean {
  if (!left || !right) return left === right;
  return PRODUCT_FIELDS.every((field) =>
    field === 'taxIds' ? left.taxIds.join() === right.taxIds.join() : left[field] === right[field],
  );
}
