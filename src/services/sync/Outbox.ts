import type { SellerStorage } from '../device/SellerStorage';
import { getAffectedProductIds, type OutboxEntry, type SaleEntry } from './outboxEntry';
import { readSegments, removeSegment, writeSegment, type Segment } from './outboxSegments';

/**
 * The product edits and cash sales that the server has not acknowledged, oldest first. An entry is
 * stored before it is pending, and stays stored until its whole segment is acknowledged, so a
 * restart can replay it again.
 */
export class Outbox {
  private readonly pendingEntries = new Map<string, OutboxEntry>();
  private readonly entriesByProductId = new Map<string, OutboxEntry[]>();
  private nextSequence: number;

  private constructor(
    private readonly storage: SellerStorage,
    private segments: Segment[],
    /** Whether stored entries were unreadable at launch. */
    readonly hasLostEntries: boolean,
  ) {
    this.nextSequence = (segments[segments.length - 1]?.sequence ?? 0) + 1;
    for (const segment of segments) this.addPending(segment.entries);
  }

  static async load(storage: SellerStorage): Promise<Outbox> {
    const { segments, hasCorruptPart } = await readSegments(storage);
    return new Outbox(storage, segments, hasCorruptPart);
  }

  getPendingCount(): number {
    return this.pendingEntries.size;
  }

  getEntries(): IterableIterator<OutboxEntry> {
    return this.pendingEntries.values();
  }

  getProductEntries(productId: string): readonly OutboxEntry[] {
    return this.entriesByProductId.get(productId) ?? [];
  }

  getAffectedProductIds(): string[] {
    return [...this.entriesByProductId.keys()];
  }

  isPending(entryId: string): boolean {
    return this.pendingEntries.has(entryId);
  }

  /** Stores all of `entries` or none. Calls must not overlap. */
  async append(entries: OutboxEntry[]): Promise<void> {
    const segment = await writeSegment(this.storage, this.nextSequence++, entries);
    this.segments.push(segment);
    this.addPending(entries);
  }

  /** Stores `sentAfter` on `entry`, which must be alone in its segment. */
  async setSentAfter(entry: SaleEntry, sentAfter: number | undefined): Promise<void> {
    const { sequence } = this.segments.find((segment) => segment.entries[0] === entry)!;
    await writeSegment(this.storage, sequence, [{ ...entry, sentAfter }]);
    entry.sentAfter = sentAfter;
  }

  acknowledge(entry: OutboxEntry): void {
    this.pendingEntries.delete(entry.id);
    for (const productId of getAffectedProductIds(entry)) {
      const remainingEntries = this.getProductEntries(productId).filter(
        ({ id }) => id !== entry.id,
      );
      if (remainingEntries.length > 0) this.entriesByProductId.set(productId, remainingEntries);
      else this.entriesByProductId.delete(productId);
    }
  }

  getAcknowledgedSegments(): Segment[] {
    return this.segments.filter(({ entries }) => !entries.some(({ id }) => this.isPending(id)));
  }

  async removeSegments(segments: readonly Segment[]): Promise<void> {
    for (const segment of segments) {
      await removeSegment(this.storage, segment);
      this.segments = this.segments.filter((other) => other !== segment);
    }
  }

  private addPending(entries: readonly OutboxEntry[]): void {
    for (const entry of entries) {
      if (this.isPending(entry.id)) continue;
      this.pendingEntries.set(entry.id, entry);
      for (const productId of getAffectedProductIds(entry)) {
        this.entriesByProductId.set(productId, [...this.getProductEntries(productId), entry]);
      }
    }
  }
}
