import { snapLedgerEntrySchema, type SnapLedgerEntry } from '@snaptill/domain';
import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
} from 'firebase/firestore';

import { runFirestoreRequest } from '../firebase/runFirestoreRequest';

const PAGE_SIZE = 30;

export interface SnapLedgerPage {
  entries: SnapLedgerEntry[];
  hasMore: boolean;
}

/** Returns the seller's ledger entries that are older than `lastEntry`, newest first. */
export async function fetchSnapLedgerPage(
  firestore: Firestore,
  uid: string,
  lastEntry?: SnapLedgerEntry,
): Promise<SnapLedgerPage> {
  const pageQuery = query(
    collection(firestore, 'snapLedger'),
    where('ownerId', '==', uid),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(lastEntry ? [startAfter(lastEntry.createdAt, lastEntry.id)] : []),
    limit(PAGE_SIZE),
  );
  const { docs } = await runFirestoreRequest(() => getDocsFromServer(pageQuery));
  return {
    entries: docs.map((document) => snapLedgerEntrySchema.parse(document.data())),
    hasMore: docs.length === PAGE_SIZE,
  };
}
