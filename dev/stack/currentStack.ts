import { getStack, LOOPBACK_HOST, PROJECT_ID, type Stack, type StackName } from './addresses';

function readStackName(): StackName {
  const name = process.env.SNAPTILL_STACK ?? 'dev';
  if (name === 'dev' || name === 'test') return name;
  throw new RangeError(`SNAPTILL_STACK must be "dev" or "test", got "${name}"`);
}

/** The stack that `SNAPTILL_STACK` selects, on loopback. Tests and scripts take addresses from it. */
export const currentStack = getStack(readStackName());

/** The variables from which firebase-admin and the dev functions entry read `stack`'s addresses. */
export function getStackEnvironment({ name, ports }: Stack): Record<string, string> {
  const { urls } = getStack(name);
  return {
    SNAPTILL_STACK: name,
    GCLOUD_PROJECT: PROJECT_ID,
    // Stops Google's auth library from probing for a cloud metadata server.
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.functions}`,
    FAKE_TERMINAL_URL: urls.fakeTerminal,
    FAKE_RECOGNIZER_URL: urls.fakeRecognizer,
    FAKE_STORES_URL: urls.fakeStores,
    FAKE_INBOX_URL: urls.fakeInbox,
    FAKE_SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.fakeSmtp}`,
  };
}
