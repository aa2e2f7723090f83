import { salesSummarySchema, type SalesSummary } from '@snaptill/domain';
import { onSnapshotsInSync, where, type Firestore } from 'firebase/firestore';
import { z } from 'zod';

import { queryOwned } from './queryOwned';
import { subscribeToDocuments, type Listener, type Unsubscribe } from './subscribeToDocuments';

/** Firestore's limit on the values of an `in` filter. */
const MAX_IN_VALUE_COUNT = 30;

const saleIdSchema = z.object({ id: z.string() }).transform(({ id }) => id);

export interface SummaryRequest {
  fromLocalDate: string;
  /** Cash sales made on this device, which the server may or may not have yet. */
  cashSaleIds: readonly string[];
}

export interface SummarySnapshot {
  summaries: SalesSummary[];
  /** Those of `cashSaleIds` that `summaries` includes. */
  countedSaleIds: string[];
}

/**
 * Follows the summaries and the given cash sales together. The server writes a sale and its
 * summary in one commit, so results that are in sync tell exactly which sales are counted.
 */
export function subscribeToSummaries(
  firestore: Firestore,
  uid: string,
  { fromLocalDate, cashSaleIds }: SummaryRequest,
  { onChange, onError }: Listener<SummarySnapshot>,
): Unsubscribe {
  const chunkCount = Math.ceil(cashSaleIds.length / MAX_IN_VALUE_COUNT);
  const countedIdsByChunk = new Map<number, string[]>();
  let summaries: SalesSummary[] | undefined;
  let hasChanged = false;

  function subscribeToChunk(chunkIndex: number): Unsubscribe {
    const start = chunkIndex * MAX_IN_VALUE_COUNT;
    const filter = where('id', 'in', cashSaleIds.slice(start, start + MAX_IN_VALUE_COUNT));
    return subscribeToDocuments(queryOwned(firestore, uid, 'transactions', filter), saleIdSchema, {
      onChange(saleIds) {
        countedIdsByChunk.set(chunkIndex, saleIds);
        hasChanged = true;
      },
      onError,
    });
  }

  const unsubscribers = [
    ...Array.from({ length: chunkCount }, (_, chunkIndex) => subscribeToChunk(chunkIndex)),
    subscribeToDocuments(
      queryOwned(firestore, uid, 'salesSummaries', where('localDate', '>=', fromLocalDate)),
      salesSummarySchema,
      {
        onChange(documents) {
          summaries = documents;
          hasChanged = true;
        },
        onError,
      },
    ),
    onSnapshotsInSync(firestore, () => {
      if (!hasChanged || !summaries || countedIdsByChunk.size < chunkCount) return;
      hasChanged = false;
      onChange({ summaries, countedSaleIds: [...countedIdsByChunk.values()].flat() });
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
