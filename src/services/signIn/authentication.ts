import {
  onAuthStateChanged,
  signInWithCredential,
  signOut as signOutOfFirebase,
} from 'firebase/auth';

import { AppError } from '../AppError';
import type { AppServices } from '../AppServices';

/** Opens the sign-in service, exchanges its result for a Firebase session, and returns the uid. */
export async function signIn({ firebase, signInProvider }: AppServices): Promise<string> {
  const credential = await signInProvider.requestCredential();
  try {
    return (await signInWithCredential(firebase.auth, credential)).user.uid;
  } catch (cause) {
    throw new AppError('sign_in_failed', 'signInWithCredential rejected the credential', { cause });
  }
}

export function signOut({ firebase }: AppServices): Promise<void> {
  return signOutOfFirebase(firebase.auth);
}

/** Waits for Firebase to restore its session, which can take a minute on a stalled connection. */
export async function getSignedInUid({ firebase }: AppServices): Promise<string | undefined> {
  await firebase.auth.authStateReady();
  return firebase.auth.currentUser?.uid;
}

export function subscribeToUid(
  { firebase }: AppServices,
  listener: (uid: string | undefined) => void,
): () => void {
  return onAuthStateChanged(firebase.auth, (user) => listener(user?.uid));
}
