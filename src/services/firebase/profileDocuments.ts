import {
  profileSchema,
  remoteSettingsSchema,
  type Profile,
  type ProfileInput,
} from '@snaptill/domain';
import { doc, onSnapshot, runTransaction, type Firestore } from 'firebase/firestore';

import type { Unsubscribe } from '../sync/SyncServer';
import { keepSubscribed } from './keepSubscribed';

/** The SDK raises a `fromCache` snapshot for a document only after it has lost the server. */
export function subscribeToProfile(
  firestore: Firestore,
  uid: string,
  onProfile: (profile: Profile) => void,
  onReachability: (isReachable: boolean) => void,
): Unsubscribe {
  return keepSubscribed(({ handleError }) =>
    onSnapshot(
      doc(firestore, 'profiles', uid),
      { includeMetadataChanges: true },
      (snapshot) => {
        const { fromCache } = snapshot.metadata;
        onReachability(!fromCache);
        const { data: profile } = profileSchema.safeParse(snapshot.data());
        if (profile && !fromCache) onProfile(profile);
      },
      handleError,
    ),
  );
}

/** A transaction fails without a connection, where `updateDoc` would wait in the SDK's queue. */
export function updateProfile(
  firestore: Firestore,
  uid: string,
  input: ProfileInput,
): Promise<void> {
  return runTransaction(firestore, async (transaction) => {
    transaction.update(doc(firestore, 'profiles', uid), input);
  });
}

export function subscribeToScanAdThreshold(
  firestore: Firestore,
  onThreshold: (scanAdThreshold: number) => void,
): Unsubscribe {
  return keepSubscribed(({ handleError }) =>
    onSnapshot(
      doc(firestore, 'settings', 'remote'),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.metadata.fromCache) return;
        onThreshold(
          remoteSettingsSchema.shape.scanAdThreshold.parse(snapshot.get('scanAdThreshold')),
        );
      },
      handleError,
    ),
  );
}
