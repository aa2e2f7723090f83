import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  setLogLevel,
  terminate,
  type Firestore,
} from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { PROJECT_ID } from '../../../dev/stack/addresses';
import { currentStack } from '../../../dev/stack/currentStack';
import {
  createFirebaseClient,
  type FirebaseClient,
} from '../../../src/services/firebase/FirebaseClient';
import { getAdminAuth } from '../../support/emulator';
import { onMaximumBackoff } from '../../support/onMaximumBackoff';

const openClients = new Set<Firestore>();

// The SDK warns of every refused write and lost connection, which these tests cause on purpose.
setLogLevel('error');

onMaximumBackoff(async () => {
  for (const firestore of openClients) {
    await disableNetwork(firestore);
    if (openClients.has(firestore)) await enableNetwork(firestore);
  }
});

/** Returns a new client that is signed in as `uid` and reaches the emulators through `ports`. */
export async function openFirebaseClient(
  uid: string,
  ports: { firestore: number; functions: number },
): Promise<FirebaseClient> {
  const { host } = currentStack;
  const client = createFirebaseClient({
    config: { projectId: PROJECT_ID, apiKey: 'demo' },
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  connectAuthEmulator(client.auth, `http://${host}:${currentStack.ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  await signInWithCustomToken(client.auth, await getAdminAuth().createCustomToken(uid));
  openClients.add(client.firestore);
  return client;
}

export async function closeFirebaseClient({ auth, firestore }: FirebaseClient): Promise<void> {
  openClients.delete(firestore);
  await terminate(firestore);
  await deleteApp(auth.app);
}
