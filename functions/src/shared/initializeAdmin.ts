import { initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

export interface AdminServices {
  db: Firestore;
  auth: Auth;
}

/** Initializes the default firebase-admin app from the environment. Call it once per process. */
export function initializeAdmin(): AdminServices {
  const app = initializeApp();
  const db = getFirestore(app);
  db.settings({ ignoreUndefinedProperties: true });
  return { db, auth: getAuth(app) };
}
