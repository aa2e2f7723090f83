import {
  buildCatalogIndex,
  getProduct,
  removeProduct,
  upsertProduct,
  type CatalogIndex,
} from '@snaptill/domain';

import type { SellerStorage } from '../device/SellerStorage';
import { applyEntries } from './applyEntries';
import { createTaskQueue } from './createTaskQueue';
import { Outbox } from './Outbox';
import { getAffectedProductIds, type OutboxEntry } from './outboxEntry';
import { ProductMirror } from './ProductMirror';
import { isSameProduct, type ProductRecord } from './productRecord';

export interface LocalChange {
  hasProductChanged: boolean;
  hasOutboxChanged: boolean;
}

/** The mirror, the outbox, and the index of what the seller sees: the one applied to the other. */
export class LocalCatalog {
  readonly index: CatalogIndex;
  private readonly listeners: ((change: LocalChange) => void)[] = [];
  private readonly enqueueAppend = createTaskQueue();

  private constructor(
    readonly mirror: ProductMirror,
    readonly outbox: Outbox,
  ) {
    this.index = buildCatalogIndex(mirror.listProducts());
    this.updateIndex(outbox.getAffectedProductIds());
  }

  static async load(storage: SellerStorage): Promise<LocalCatalog> {
    return new LocalCatalog(await ProductMirror.load(storage), await Outbox.load(storage));
  }

  subscribe(listener: (change: LocalChange) => void): void {
    this.listeners.push(listener);
  }

  /** Stores and shows the entries that `planEntries` returns. It runs after earlier appends. */
  append(planEntries: () => OutboxEntry[]): Promise<void> {
    return this.enqueueAppend(async () => {
      const entries = planEntries();
      if (entries.length === 0) return;
      await this.outbox.append(entries);
      this.publish(entries.flatMap(getAffectedProductIds), true);
    });
  }

  /** Mirrors `records` and, in the same step, takes `acknowledgedEntries` out of the outbox. */
  receive(
    records: readonly ProductRecord[],
    acknowledgedEntries: readonly OutboxEntry[] = [],
  ): void {
    const changedIds = this.mirror.merge(records);
    for (const entry of acknowledgedEntries) this.outbox.acknowledge(entry);
    const productIds = [...changedIds, ...acknowledgedEntries.flatMap(getAffectedProductIds)];
    this.publish(productIds, acknowledgedEntries.length > 0);
  }

  /** Stores the mirror, then removes the entries that it includes. Calls must not overlap. */
  async save(): Promise<number> {
    const acknowledgedSegments = this.outbox.getAcknowledgedSegments();
    const recordCount = await this.mirror.save();
    await this.outbox.removeSegments(acknowledgedSegments);
    return recordCount;
  }

  publish(productIds: readonly string[], hasOutboxChanged: boolean): void {
    const hasProductChanged = this.updateIndex(productIds);
    for (const listener of this.listeners) listener({ hasProductChanged, hasOutboxChanged });
  }

  private updateIndex(productIds: readonly string[]): boolean {
    let hasProductChanged = false;
    for (const productId of new Set(productIds)) {
      const previous = getProduct(this.index, productId);
      const record = this.mirror.getRecord(productId);
      const product = applyEntries(record, this.outbox.getProductEntries(productId));
      if (isSameProduct(previous, product)) continue;
      if (product) upsertProduct(this.index, product);
      else removeProduct(this.index, productId);
      hasProductChanged = true;
    }
    return hasProductChanged;
  }
}
