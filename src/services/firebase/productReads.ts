import { productSchema, productTombstoneSchema } from '@snaptill/domain';
import {
  collection,
  doc,
  documentId,
  getCountFromServer,
  getDocFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase/firestore';

import type { ProductRecord, SyncCursor } from '../sync/productRecord';
import type { ProductPage, Unsubscribe } from '../sync/SyncServer';
import { keepSubscribed } from './keepSubscribed';

/** A listener holds its whole result and processes it at each change, so the live one is small. */
const LIVE_PAGE_SIZE = 32;
const CATCH_UP_PAGE_SIZE = 500;
/**
 * Concurrent writes can commit in another order than their server timestamps, so the cursor stays
 * this many documents behind the newest.
 */
const CURSOR_OVERLAP = 8;
const MICROSECONDS_PER_SECOND = 1_000_000;

function getSyncedAt(snapshot: DocumentSnapshot): number {
  const syncedAt: unknown = snapshot.get('syncedAt');
  if (!(syncedAt instanceof Timestamp)) return 0;
  return syncedAt.seconds * MICROSECONDS_PER_SECOND + Math.floor(syncedAt.nanoseconds / 1000);
}

function toTimestamp(syncedAt: number): Timestamp {
  const seconds = Math.floor(syncedAt / MICROSECONDS_PER_SECOND);
  return new Timestamp(seconds, (syncedAt % MICROSECONDS_PER_SECOND) * 1000);
}

/** Returns undefined for a document that is missing or invalid. */
export function parseProductRecord(snapshot: DocumentSnapshot): ProductRecord | undefined {
  const data = snapshot.data();
  const { data: value } = (data?.isDeleted ? productTombstoneSchema : productSchema).safeParse(
    data,
  );
  return value && { value, syncedAt: getSyncedAt(snapshot) };
}

function queryProducts(firestore: Firestore, uid: string): Query {
  return query(collection(firestore, 'products'), where('ownerId', '==', uid));
}

function queryPage(
  firestore: Firestore,
  uid: string,
  cursor: SyncCursor | undefined,
  pageSize: number,
): Query {
  return query(
    queryProducts(firestore, uid),
    orderBy('syncedAt'),
    orderBy(documentId()),
    ...(cursor ? [startAfter(toTimestamp(cursor.syncedAt), cursor.productId)] : []),
    limit(pageSize),
  );
}

/** Listens to the page after `initialCursor`, and moves on to the next whenever a page is full. */
export function subscribeToProducts(
  firestore: Firestore,
  uid: string,
  initialCursor: SyncCursor | undefined,
  onPage: (page: ProductPage) => void,
  onError: () => void,
): Unsubscribe {
  let cursor = initialCursor;
  let isCatchingUp = false;
  return keepSubscribed(({ restart, handleError }) => {
    const pageSize = isCatchingUp ? CATCH_UP_PAGE_SIZE : LIVE_PAGE_SIZE;
    const changedDocuments = new Map<string, DocumentSnapshot>();
    return onSnapshot(
      queryPage(firestore, uid, cursor, pageSize),
      { includeMetadataChanges: true },
      (snapshot) => {
        // A document leaves the page when a newer version sorts past its end, never by deletion.
        for (const change of snapshot.docChanges()) {
          if (change.type !== 'removed') changedDocuments.set(change.doc.id, change.doc);
        }
        if (snapshot.metadata.fromCache) return;

        const records = [...changedDocuments.values()].flatMap(
          (document) => parseProductRecord(document) ?? [],
        );
        changedDocuments.clear();
        const last = snapshot.docs[snapshot.size - 1 - CURSOR_OVERLAP];
        if (last) cursor = { syncedAt: getSyncedAt(last), productId: last.id };
        const isFull = snapshot.size === pageSize;
        onPage({ records, cursor, isLast: !isFull });
        if (!isFull && !isCatchingUp) return;
        isCatchingUp = isFull;
        restart();
      },
      handleError,
    );
  }, onError);
}

export async function countProducts(firestore: Firestore, uid: string): Promise<number> {
  return (await getCountFromServer(queryProducts(firestore, uid))).data().count;
}

export async function fetchProducts(
  firestore: Firestore,
  productIds: readonly string[],
): Promise<ProductRecord[]> {
  const snapshots = await Promise.all(
    productIds.map((productId) => getDocFromServer(doc(firestore, 'products', productId))),
  );
  return snapshots.flatMap((snapshot) => parseProductRecord(snapshot) ?? []);
}
