import { isTombstone, type Product } from '@snaptill/domain';

import type { SellerStorage } from '../device/SellerStorage';
import {
  CHUNK_COUNT,
  CHUNK_KEY_PREFIX,
  chunkSchema,
  getChunkIndex,
  MANIFEST_KEY,
  manifestSchema,
  type Manifest,
} from './mirrorFormat';
import { isNewerRecord, type ProductRecord, type SyncCursor } from './productRecord';

/**
 * This device's copy of the server's products, without unsynced edits. Changes apply in memory;
 * `save` stores the chunks that changed. Tombstones stay in memory only, where they keep a delayed
 * response from restoring a deleted product.
 */
export class ProductMirror {
  /** Every version up to this position has been received. */
  cursor?: SyncCursor;
  /** Whether the first download has finished. */
  isComplete = false;

  private readonly chunks: ProductRecord[][] = Array.from({ length: CHUNK_COUNT }, () => []);
  private readonly storedChunkIndexes = new Set<number>();
  private readonly dirtyChunkIndexes = new Set<number>();
  private isManifestDirty = false;
  private isManifestInvalid = false;

  private constructor(private readonly storage: SellerStorage) {}

  /** Keeps the intact chunks. If one is corrupt or missing, the download starts again. */
  static async load(storage: SellerStorage): Promise<ProductMirror> {
    const mirror = new ProductMirror(storage);
    const manifest = await storage.read(MANIFEST_KEY, manifestSchema);
    const storedChunks = await storage.readAll(CHUNK_KEY_PREFIX, chunkSchema);
    for (let chunkIndex = 0; chunkIndex < CHUNK_COUNT; chunkIndex++) {
      const chunk = storedChunks.get(CHUNK_KEY_PREFIX + chunkIndex);
      if (!chunk) continue;
      mirror.chunks[chunkIndex] = chunk;
      mirror.storedChunkIndexes.add(chunkIndex);
    }

    if (manifest?.chunkIndexes.every((chunkIndex) => mirror.storedChunkIndexes.has(chunkIndex))) {
      mirror.cursor = manifest.cursor;
      mirror.isComplete = manifest.isComplete;
    } else {
      mirror.isManifestInvalid = manifest !== undefined;
    }
    return mirror;
  }

  getRecord(productId: string): ProductRecord | undefined {
    return this.chunks[getChunkIndex(productId)]!.find(({ value }) => value.id === productId);
  }

  getRecordCount(): number {
    return this.chunks.reduce((count, chunk) => count + chunk.length, 0);
  }

  listProducts(): Product[] {
    const products: Product[] = [];
    for (const chunk of this.chunks) {
      for (const { value } of chunk) if (!isTombstone(value)) products.push(value);
    }
    return products;
  }

  /** Takes each of `records` that is newer than the mirrored one, and returns the ids of those. */
  merge(records: readonly ProductRecord[]): string[] {
    const changedIds: string[] = [];
    for (const record of records) {
      const productId = record.value.id;
      const chunkIndex = getChunkIndex(productId);
      const chunk = this.chunks[chunkIndex]!;
      const recordIndex = chunk.findIndex(({ value }) => value.id === productId);
      if (recordIndex === -1) chunk.push(record);
      else if (isNewerRecord(record, chunk[recordIndex]!)) chunk[recordIndex] = record;
      else continue;
      this.dirtyChunkIndexes.add(chunkIndex);
      changedIds.push(productId);
    }
    return changedIds;
  }

  advance(cursor: SyncCursor | undefined, isLastPage: boolean): void {
    this.isManifestDirty ||= cursor !== this.cursor || (isLastPage && !this.isComplete);
    this.cursor = cursor;
    this.isComplete ||= isLastPage;
  }

  /** Stores the changes made before the call, and returns how many records it wrote. */
  async save(): Promise<number> {
    const { cursor, isComplete, isManifestDirty } = this;
    const chunkIndexes = [...this.dirtyChunkIndexes];
    this.dirtyChunkIndexes.clear();
    this.isManifestDirty = false;
    try {
      const recordCount = await this.saveChunks(chunkIndexes);
      if (isManifestDirty) {
        const manifest: Manifest = {
          cursor,
          isComplete,
          chunkIndexes: [...this.storedChunkIndexes],
        };
        await this.storage.write(MANIFEST_KEY, manifest);
      }
      return recordCount;
    } catch (error) {
      for (const chunkIndex of chunkIndexes) this.dirtyChunkIndexes.add(chunkIndex);
      this.isManifestDirty ||= isManifestDirty;
      throw error;
    }
  }

  private async saveChunks(chunkIndexes: readonly number[]): Promise<number> {
    if (this.isManifestInvalid) {
      // The old cursor must go first, or a partly refilled chunk would pass as complete.
      await this.storage.remove(MANIFEST_KEY);
      this.isManifestInvalid = false;
    }
    let recordCount = 0;
    for (const chunkIndex of chunkIndexes) {
      const records = this.chunks[chunkIndex]!.filter(({ value }) => !isTombstone(value));
      await this.storage.write(CHUNK_KEY_PREFIX + chunkIndex, records);
      this.storedChunkIndexes.add(chunkIndex);
      recordCount += records.length;
    }
    return recordCount;
  }
}
