import { randomUUID } from 'node:crypto';

import { INITIAL_SNAP_GRANT, MAX_PROFILE_NAME_LENGTH, type Profile } from '@snaptill/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { ApiError } from '../shared/ApiError';
import { getProfileRef } from '../shared/profiles';
import { truncateText } from '../shared/truncateText';
import { addLedgerEntry } from '../snaps/snapLedger';
import { getAccountDeletions } from './accountDeletions';

export interface IdentityClaims {
  uid: string;
  name?: unknown;
  email?: string;
}

/** Creates the profile and its snap grant, or returns the profile that exists. */
export function createProfile(
  db: Firestore,
  { uid, name, email }: IdentityClaims,
  currency: string,
): Promise<Profile> {
  const profileRef = getProfileRef(db, uid);
  return db.runTransaction(async (transaction) => {
    const existingProfile = await transaction.get(profileRef);
    if (existingProfile.exists) return existingProfile.data() as Profile;

    const deletion = await transaction.get(getAccountDeletions(db).doc(uid));
    if (deletion.exists) throw new ApiError('account_deleted', `uid ${uid} was deleted`);

    const profile: Profile = {
      id: uid,
      ownerId: uid,
      name: typeof name === 'string' ? truncateText(name, MAX_PROFILE_NAME_LENGTH) : '',
      businessName: '',
      email: email ?? '',
      currency,
      snapsBalance: 0,
      purchaseAccountToken: randomUUID(),
      createdAt: Date.now(),
    };
    transaction.create(profileRef, profile);
    addLedgerEntry(db, transaction, { ownerId: uid, delta: INITIAL_SNAP_GRANT, reason: 'grant' });
    return { ...profile, snapsBalance: INITIAL_SNAP_GRANT };
  });
}
