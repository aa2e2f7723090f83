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

const PAGE_SIZE = 500;
/**
 * Concurrent writes can commit in another order than their server timestamps, so the cursor stays
 * this many documents behind the newest.
 */
const CURSOR_OVERLAP = 8;
/** A listener holds its whole result and processes it at each change, so it is kept this small. */
const MAX_LIVE_RESULT_SIZE = 24;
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

function queryPage(firestore: Firestore, uid: string, cursor: SyncCursor | undefined): Query {
  return query(
    queryProducts(firestore, uid),
    orderBy('syncedAt'),
    orderBy(documentId()),
    ...(cursor ? [startAfter(toTimestamp(cursor.syncedAt), cursor.productId)] : []),
    limit(PAGE_SIZE),
  );
}

/** Listens to the page after `initialCursor`, and moves the cursor on as the page fills. */
export function subscribeToProducts(
  firestore: Firestore,
  uid: string,
  initialCursor: SyncCursor | undefined,
  onPage: (page: ProductPage) => void,
  onError: () => void,
): Unsubscribe {
  let cursor = initialCursor;
  return keepSubscribed(({ restart, handleError }) => {
    const changedDocuments = new Map<string, DocumentSnapshot>();
    return onSnapshot(
      queryPage(firestore, uid, cursor),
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
        onPage({ records, cursor, isLast: snapshot.size < PAGE_SIZE });
        if (snapshot.size > MAX_LIVE_RESULT_SIZE) restart();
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
