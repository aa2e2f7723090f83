import { getConflictKeys } from './getConflictKeys';
import type { OutboxEntry, ProductEdit } from './outboxEntry';
import type { ProductMirror } from './ProductMirror';

export const MAX_CONCURRENT_EDIT_COUNT = 100;

/** Returns the leading edits of `entries` that give the same result in any order. */
export function takeIndependentEdits(
  entries: Iterable<OutboxEntry>,
  mirror: ProductMirror,
): ProductEdit[] {
  const edits: ProductEdit[] = [];
  const usedKeys = new Set<string>();
  for (const entry of entries) {
    if (entry.kind === 'sale' || edits.length === MAX_CONCURRENT_EDIT_COUNT) break;
    const keys = getConflictKeys(entry, mirror);
    if (keys.some((key) => usedKeys.has(key))) break;
    for (const key of keys) usedKeys.add(key);
    edits.push(entry);
  }
  return edits;
}
