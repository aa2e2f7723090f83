import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface FirebaseClientOptions {
  config: FirebaseOptions;
  /** Where the sign-in session is kept between launches. */
  persistence: Persistence;
  functionsRegion?: string;
  appName?: string;
}

export function createFirebaseClient(options: FirebaseClientOptions): FirebaseClient {
  const app = initializeApp(options.config, options.appName);
  return {
    auth: initializeAuth(app, { persistence: options.persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app, options.functionsRegion),
  };
}
