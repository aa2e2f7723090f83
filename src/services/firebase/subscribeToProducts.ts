import { onSnapshot, type DocumentSnapshot, type Firestore } from 'firebase/firestore';

import type { SyncCursor } from '../sync/productRecord';
import type { ProductPage, Unsubscribe } from '../sync/SyncServer';
import { MAX_CONCURRENT_EDIT_COUNT } from '../sync/takeIndependentEdits';
import { keepSubscribed, type SubscriptionControls } from './keepSubscribed';
import { getSyncedAt, parseProductRecord, queryPage } from './productReads';

/** A listener holds its whole result and processes it at each change, so the live one is small. */
const LIVE_PAGE_SIZE = 32;
const CATCH_UP_PAGE_SIZE = 500;

// `syncedAt` is the time of a write's request, so concurrent writes can commit in another order.
// A cursor therefore stays a number of documents behind the newest that has been received.
/** After a full page, another device may be importing, with this many writes uncommitted. */
const FULL_PAGE_OVERLAP = MAX_CONCURRENT_EDIT_COUNT;
const LAST_PAGE_OVERLAP = 8;
/** How long the last catch-up page stays open without a change, for such writes to commit. */
const SETTLE_DELAY_MS = 10_000;

/** Listens to the page after `initialCursor`, and moves on to the next whenever a page is full. */
export function subscribeToProducts(
  firestore: Firestore,
  uid: string,
  initialCursor: SyncCursor | undefined,
  onPage: (page: ProductPage) => void,
  onError: () => void,
): Unsubscribe {
  let pageStart = initialCursor;
  let pageSize = LIVE_PAGE_SIZE;

  function subscribeToPage({ restart, handleError }: SubscriptionControls): Unsubscribe {
    const changedDocuments = new Map<string, DocumentSnapshot>();
    let settleTimer: ReturnType<typeof setTimeout> | undefined;

    function openPage(start: SyncCursor | undefined, size: number): void {
      pageStart = start;
      pageSize = size;
      restart();
    }

    const unsubscribe = onSnapshot(
      queryPage(firestore, uid, pageStart, pageSize),
      { includeMetadataChanges: true },
      (snapshot) => {
        clearTimeout(settleTimer);
        // A document leaves the page when a newer version sorts past its end, never by deletion.
        for (const change of snapshot.docChanges()) {
          if (change.type !== 'removed') changedDocuments.set(change.doc.id, change.doc);
        }
        if (snapshot.metadata.fromCache) return;

        const records = [...changedDocuments.values()].flatMap(
          (document) => parseProductRecord(document) ?? [],
        );
        changedDocuments.clear();
        const isFull = snapshot.size === pageSize;
        const overlap = isFull ? FULL_PAGE_OVERLAP : LAST_PAGE_OVERLAP;
        const last = snapshot.docs[snapshot.size - 1 - overlap];
        const cursor = last ? { syncedAt: getSyncedAt(last), productId: last.id } : pageStart;

        if (!isFull && pageSize === CATCH_UP_PAGE_SIZE) {
          settleTimer = setTimeout(() => openPage(cursor, LIVE_PAGE_SIZE), SETTLE_DELAY_MS);
        }
        onPage({ records, cursor, isLast: !isFull });
        if (isFull) openPage(cursor, CATCH_UP_PAGE_SIZE);
      },
      handleError,
    );
    return () => {
      clearTimeout(settleTimer);
      unsubscribe();
    };
  }

  return keepSubscribed(subscribeToPage, onError);
}
