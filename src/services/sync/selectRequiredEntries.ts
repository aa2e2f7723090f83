import { getConflictKeys } from './getConflictKeys';
import type { OutboxEntry } from './outboxEntry';
import type { ProductMirror } from './ProductMirror';

/**
 * Returns, in order, the edits of `productIds` in `entries` and the earlier entries that they
 * depend on. These can be sent ahead of the rest without changing any result.
 */
export function selectRequiredEntries(
  entries: Iterable<OutboxEntry>,
  productIds: ReadonlySet<string>,
  mirror: ProductMirror,
): OutboxEntry[] {
  const requiredEntries: OutboxEntry[] = [];
  const requiredKeys = new Set<string>();
  for (const entry of [...entries].reverse()) {
    const isRequested = entry.kind !== 'sale' && productIds.has(entry.productId);
    if (!isRequested && requiredKeys.size === 0) continue;
    const keys = getConflictKeys(entry, mirror);
    if (!isRequested && !keys.some((key) => requiredKeys.has(key))) continue;
    for (const key of keys) requiredKeys.add(key);
    requiredEntries.push(entry);
  }
  return requiredEntries.reverse();
}
