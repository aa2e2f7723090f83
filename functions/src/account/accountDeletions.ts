import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

/** Marks a deletion in progress. The document id is the uid. */
export interface AccountDeletion {
  /** When the sign-in record was removed. */
  userDeletedAt?: number;
}

export function getAccountDeletions(db: Firestore): CollectionReference {
  return db.collection('accountDeletions');
}
