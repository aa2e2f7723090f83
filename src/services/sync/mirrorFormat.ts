import type { Product } from '@snaptill/domain';
import { z } from 'zod';

import type { ProductRecord } from './productRecord';

/** At 50,000 products a chunk holds about 200, which stays far below the 2 MB value limit. */
export const CHUNK_COUNT = 256;
export const CHUNK_KEY_PREFIX = 'mirror/chunks/';
export const MANIFEST_KEY = 'mirror/manifest';

/** Part of the storage format: a different hash would look for stored products in other chunks. */
export function getChunkIndex(productId: string): number {
  let hash = 0;
  for (let index = 0; index < productId.length; index++) {
    hash = (hash * 31 + productId.charCodeAt(index)) % 65_521;
  }
  return hash % CHUNK_COUNT;
}

/** Written after the chunks, so it never claims more than they hold. */
export const manifestSchema = z.object({
  cursor: z.object({ syncedAt: z.number(), productId: z.string() }).optional(),
  isComplete: z.boolean(),
  /** The chunks that must exist. */
  chunkIndexes: z.array(z.int()),
});
export type Manifest = z.infer<typeof manifestSchema>;

function isStoredRecord(record: { value?: Partial<Product>; syncedAt?: unknown } | null): boolean {
  const product = record?.value;
  return (
    typeof record?.syncedAt === 'number' &&
    typeof product?.id === 'string' &&
    typeof product.ownerId === 'string' &&
    typeof product.name === 'string' &&
    typeof product.priceMinor === 'number' &&
    typeof product.stock === 'number' &&
    typeof product.createdAt === 'number' &&
    typeof product.updatedAt === 'number' &&
    Array.isArray(product.taxIds) &&
    typeof (product.sku ?? '') === 'string' &&
    typeof (product.barcode ?? '') === 'string' &&
    typeof (product.category ?? '') === 'string' &&
    typeof (product.description ?? '') === 'string' &&
    typeof (product.photoPath ?? '') === 'string' &&
    typeof (product.tracksStock ?? true) === 'boolean' &&
    typeof (product.lowStockThreshold ?? 0) === 'number'
  );
}

/**
 * Checks types only. `productSchema` validated each product before it was stored, and running it
 * again would take most of a cold start.
 */
export const chunkSchema = z.custom<ProductRecord[]>(
  (chunk) => Array.isArray(chunk) && chunk.every(isStoredRecord),
);
