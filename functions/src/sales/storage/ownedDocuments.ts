import type { Refund, Transaction } from '@snaptill/domain';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { ApiError } from '../../shared/ApiError';
import { REFUNDS, TRANSACTIONS } from './collections';

export function getSaleRef(db: Firestore, transactionId: string): DocumentReference<Transaction> {
  return db.collection(TRANSACTIONS).doc(transactionId) as DocumentReference<Transaction>;
}

export function getRefundRef(db: Firestore, refundId: string): DocumentReference<Refund> {
  return db.collection(REFUNDS).doc(refundId) as DocumentReference<Refund>;
}

/** Returns the document's data. A missing document and another seller's are both `not_found`. */
export function requireOwned<Data extends { ownerId: string }>(
  snapshot: DocumentSnapshot<Data>,
  uid: string,
): Data {
  const data = snapshot.data();
  if (data?.ownerId !== uid) {
    throw new ApiError('not_found', `uid ${uid} has no document ${snapshot.ref.path}`);
  }
  return data;
}

/** Like `requireOwned`, but returns undefined if the id is unused. */
export function findOwned<Data extends { ownerId: string }>(
  snapshot: DocumentSnapshot<Data>,
  uid: string,
): Data | undefined {
  return snapshot.exists ? requireOwned(snapshot, uid) : undefined;
}
