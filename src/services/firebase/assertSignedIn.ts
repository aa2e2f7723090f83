import type { Auth } from 'firebase/auth';

import { AppError } from '../AppError';

export function assertSignedIn(auth: Auth, uid: string): void {
  if (auth.currentUser?.uid !== uid) {
    throw new AppError('unauthenticated', `uid ${uid} is no longer signed in`);
  }
}
