import type { Profile } from '@snaptill/domain';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { ApiError } from './ApiError';

export function getProfileRef(db: Firestore, uid: string): DocumentReference {
  return db.collection('profiles').doc(uid);
}

export function requireProfile(snapshot: DocumentSnapshot): Profile {
  if (!snapshot.exists) throw new ApiError('profile_missing', `uid ${snapshot.id} has no profile`);
  return snapshot.data() as Profile;
}
