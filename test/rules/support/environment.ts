import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel, writeBatch, type Firestore } from 'firebase/firestore';

import { currentStack } from '../../../dev/stack/currentStack';

export const OWNER_ID = 'owner';
export const OTHER_SELLER_ID = 'other-seller';

/** Documents by path. Null deletes. */
export type Writes = Record<string, object | null>;

/** Registers hooks that give the test file a project of its own, and empty it after each test. */
export function setUpRulesEnvironment() {
  let environment: RulesTestEnvironment;
  const clients = {} as Record<'owner' | 'otherSeller' | 'signedOut', Firestore>;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: currentStack.host,
        port: currentStack.ports.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    Object.assign(clients, {
      owner: environment.authenticatedContext(OWNER_ID).firestore(),
      otherSeller: environment.authenticatedContext(OTHER_SELLER_ID).firestore(),
      signedOut: environment.unauthenticatedContext().firestore(),
    });
  });
  afterEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  /** Writes as the server does, past the rules. */
  function seed(path: string, data: object): Promise<void> {
    return environment.withSecurityRulesDisabled((context) =>
      setDoc(doc(context.firestore(), path), data),
    );
  }

  return { clients, seed };
}

export function commit(firestore: Firestore, writes: Writes): Promise<void> {
  const batch = writeBatch(firestore);
  for (const [path, data] of Object.entries(writes)) {
    if (data) batch.set(doc(firestore, path), data);
    else batch.delete(doc(firestore, path));
  }
  return batch.commit();
}

export function expectDenied(request: Promise<unknown>): Promise<void> {
  return expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}

export async function expectAllowed(request: Promise<unknown>): Promise<void> {
  await expect(request.then(() => 'allowed')).resolves.toBe('allowed');
}
