import type { Profile } from '@snaptill/domain';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { getProfileRef } from '../shared/profiles';

/** Marks a deletion in progress. The document id is the uid. */
export interface AccountDeletion {
  /** The removed profile, kept until the deletion can no longer be rolled back. */
  profile?: Profile;
  /** When the sign-in record was removed. */
  userDeletedAt?: number;
}

export function getAccountDeletions(db: Firestore): CollectionReference {
  return db.collection('accountDeletions');
}

/** Removes the profile, without which no payment, refund or scan can start. Idempotent. */
export function startDeletion(db: Firestore, uid: string): Promise<AccountDeletion> {
  const deletionRef = getAccountDeletions(db).doc(uid);
  const profileRef = getProfileRef(db, uid);
  return db.runTransaction(async (transaction) => {
    const existingDeletion = await transaction.get(deletionRef);
    if (existingDeletion.exists) return existingDeletion.data() as AccountDeletion;

    const deletion = { profile: (await transaction.get(profileRef)).data() as Profile | undefined };
    transaction.create(deletionRef, deletion);
    transaction.delete(profileRef);
    return deletion;
  });
}

/** Undoes `startDeletion`, unless the sign-in record has been removed since. */
export function rollBackDeletion(db: Firestore, uid: string): Promise<void> {
  const deletionRef = getAccountDeletions(db).doc(uid);
  return db.runTransaction(async (transaction) => {
    const deletion = (await transaction.get(deletionRef)).data() as AccountDeletion | undefined;
    if (!deletion || deletion.userDeletedAt) return;

    if (deletion.profile) transaction.set(getProfileRef(db, uid), deletion.profile);
    transaction.delete(deletionRef);
  });
}
