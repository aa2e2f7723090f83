import { mkdirSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { LOOPBACK_HOST, PROJECT_ID } from './addresses';
import { getStackEnvironment } from './currentStack';
import { DATA_DIRECTORY, getOutputDirectory, ROOT_DIRECTORY } from './paths';
import type { Service } from './Service';
import type { StackContext } from './StackContext';
import { startProcess } from './startProcess';

/** Tests wait for a timeout of the recognizer, so their stack shortens it. */
const TEST_RECOGNITION_TIMEOUT_MS = 3_000;

function writeJson(filePath: string, value: unknown): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(value, undefined, 2));
}

function buildFirebaseConfig({ stack: { ports }, bindHost }: StackContext): unknown {
  return {
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    functions: { source: 'functions' },
    emulators: {
      auth: { host: bindHost, port: ports.auth },
      firestore: { host: bindHost, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host: bindHost, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.emulatorHub },
      logging: { host: LOOPBACK_HOST, port: ports.emulatorLogging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // The rules tests use project ids of their own.
      singleProjectMode: false,
    },
  };
}

/**
 * Returns variables that give the CLI private settings and temporary files. It then has no login,
 * usage reporting, update check or message of the day to go online for, and the two stacks do not
 * overwrite each other's hub locator, through which the CLI saves its data.
 */
function isolateFirebaseCli(outputDirectory: string, stackName: string): Record<string, string> {
  const configDirectory = path.join(outputDirectory, 'config');
  writeJson(path.join(configDirectory, 'configstore/firebase-tools.json'), {
    usage: false,
    motd: { fetched: Date.now() },
  });
  // Not under outputDirectory: it holds Unix sockets, whose paths are limited to about 100 bytes.
  const temporaryDirectory = path.join(os.tmpdir(), `snaptill-${stackName}`);
  mkdirSync(temporaryDirectory, { recursive: true });
  return { XDG_CONFIG_HOME: configDirectory, TMPDIR: temporaryDirectory, NO_UPDATE_NOTIFIER: '1' };
}

/** Starts the Auth, Firestore and Functions emulators. The functions must be bundled already. */
export function startEmulators(context: StackContext): Promise<Service> {
  const { stack, signal, onCrash } = context;
  const outputDirectory = getOutputDirectory(stack.name);
  writeJson(path.join(outputDirectory, 'firebase.json'), buildFirebaseConfig(context));

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  const environment = {
    ...getStackEnvironment(stack),
    ...isolateFirebaseCli(outputDirectory, stack.name),
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    // Lists the functions through a file instead of a server on a random port of every interface.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  };
  if (stack.name === 'dev') {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    args.push('--import', DATA_DIRECTORY, '--export-on-exit');
  } else {
    Object.assign(environment, { RECOGNITION_TIMEOUT_MS: String(TEST_RECOGNITION_TIMEOUT_MS) });
  }

  return startProcess({
    label: 'The Firebase emulators',
    command: 'firebase',
    args,
    workingDirectory: outputDirectory,
    environment,
    logPath: path.join(outputDirectory, 'emulators.log'),
    readyPattern: /All emulators ready/,
    signal,
    onCrash,
  });
}
