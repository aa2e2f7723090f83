import { onSnapshot, type Query } from 'firebase/firestore';
import type { z } from 'zod';

export type Unsubscribe = () => void;

export interface Listener<Value> {
  onChange(value: Value): void;
  /** The server refused the query, or a document is malformed. No further change follows. */
  onError(error: unknown): void;
}

/**
 * Follows the server's result of `source`. A `fromCache` snapshot may be incomplete, so it is not
 * reported. An unchanged document is parsed once and keeps its identity.
 */
export function subscribeToDocuments<Value>(
  source: Query,
  schema: z.ZodType<Value>,
  listener: Listener<Value[]>,
): Unsubscribe {
  const valuesById = new Map<string, Value>();
  const unsubscribe = onSnapshot(
    source,
    { includeMetadataChanges: true },
    (snapshot) => {
      snapshot.docChanges().forEach(({ doc }) => valuesById.delete(doc.id));
      if (snapshot.metadata.fromCache) return;

      const values: Value[] = [];
      try {
        for (const document of snapshot.docs) {
          const value = valuesById.get(document.id) ?? schema.parse(document.data());
          valuesById.set(document.id, value);
          values.push(value);
        }
      } catch (error) {
        unsubscribe();
        listener.onError(error);
        return;
      }
      listener.onChange(values);
    },
    listener.onError,
  );
  return unsubscribe;
}
