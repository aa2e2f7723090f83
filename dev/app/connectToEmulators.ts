import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import {
  createFirebaseClient,
  type FirebaseClient,
} from '../../src/services/firebase/FirebaseClient';
import { PROJECT_ID, type Stack } from '../stack/addresses';

export function connectToEmulators(
  { host, ports, urls }: Stack,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const config = { projectId: PROJECT_ID, apiKey: 'emulator' };
  const client = createFirebaseClient({ config, persistence, appName });
  connectAuthEmulator(client.auth, urls.auth, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
