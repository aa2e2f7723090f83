import type { AuthCredential } from 'firebase/auth';

export interface SignInProvider {
  /** Opens the sign-in service. Rejects with `sign_in_cancelled` or `sign_in_failed`. */
  requestCredential(): Promise<AuthCredential>;
}
