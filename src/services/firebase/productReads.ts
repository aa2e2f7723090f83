import { productSchema, productTombstoneSchema } from '@snaptill/domain';
import {
  collection,
  doc,
  documentId,
  getCountFromServer,
  getDocFromServer,
  limit,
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

const MICROSECONDS_PER_SECOND = 1_000_000;

export function getSyncedAt(snapshot: DocumentSnapshot): number {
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

export function queryPage(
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
