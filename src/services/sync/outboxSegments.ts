import { z } from 'zod';

import type { SellerStorage } from '../device/SellerStorage';
import { outboxEntrySchema, type OutboxEntry } from './outboxEntry';
import { splitIntoBatches } from './splitIntoBatches';

const KEY_PREFIX = 'outbox/';
/** The largest product edit is about 15 KB of JSON, so a part stays below the 2 MB value limit. */
const MAX_ENTRIES_PER_PART = 100;

const partSchema = z.array(outboxEntrySchema);

/**
 * The entries of one append, stored under `outbox/<sequence>/<part index>`. Part 0 is written last
 * and removed first, and the other parts count only while it exists, so a segment is atomic.
 */
export interface Segment {
  sequence: number;
  entries: OutboxEntry[];
  /** The storage keys of the parts, in order. */
  keys: string[];
}

export interface StoredSegments {
  /** Oldest first. */
  segments: Segment[];
  /** Whether a part did not match the schema. Its segment holds the entries of the other parts. */
  hasCorruptPart: boolean;
}

export async function writeSegment(
  storage: SellerStorage,
  sequence: number,
  entries: OutboxEntry[],
): Promise<Segment> {
  const parts = splitIntoBatches(entries, MAX_ENTRIES_PER_PART);
  const keys = parts.map((_part, partIndex) => `${KEY_PREFIX}${sequence}/${partIndex}`);
  for (let partIndex = parts.length - 1; partIndex >= 0; partIndex--) {
    await storage.write(keys[partIndex]!, parts[partIndex]);
  }
  return { sequence, entries, keys };
}

export async function removeSegment(storage: SellerStorage, segment: Segment): Promise<void> {
  for (const key of segment.keys) await storage.remove(key);
}

/** The remains of an interrupted write or removal are returned as a segment with no entries. */
export async function readSegments(storage: SellerStorage): Promise<StoredSegments> {
  const parts = [...(await storage.readAll(KEY_PREFIX, partSchema))]
    .map(([key, entries]) => {
      const [sequence = 0, partIndex = 0] = key.slice(KEY_PREFIX.length).split('/').map(Number);
      return { key, entries, sequence, partIndex };
    })
    .sort((left, right) => left.sequence - right.sequence || left.partIndex - right.partIndex);

  const segments: Segment[] = [];
  let hasCorruptPart = false;
  let hasFirstPart = false;
  for (const { key, entries, sequence, partIndex } of parts) {
    if (segments[segments.length - 1]?.sequence !== sequence) {
      segments.push({ sequence, entries: [], keys: [] });
      hasFirstPart = partIndex === 0;
    }
    const segment = segments[segments.length - 1]!;
    segment.keys.push(key);
    if (hasFirstPart && entries) segment.entries.push(...entries);
    if (hasFirstPart && !entries) hasCorruptPart = true;
  }
  return { segments, hasCorruptPart };
}
