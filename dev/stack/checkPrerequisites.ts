import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { findExecutable } from './findExecutable';
import { StartupError } from './Service';
import type { StackContext } from './StackContext';

const MIN_JAVA_VERSION = 17;

function checkPrograms(): void {
  if (!findExecutable('firebase')) {
    throw new StartupError('The Firebase CLI is not on PATH: run `npm i -g firebase-tools@14`.');
  }
  const { stderr } = spawnSync('java', ['-version'], { encoding: 'utf8' });
  const javaVersion = Number(/version "(\d+)/.exec(stderr ?? '')?.[1] ?? 0);
  if (javaVersion < MIN_JAVA_VERSION) {
    throw new StartupError(
      `The Firestore emulator needs Java ${MIN_JAVA_VERSION} or later on PATH: install a JDK.`,
    );
  }
}

async function checkPortIsFree(name: string, port: number, host: string): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new StartupError(
      `Port ${port} (${name}) is in use: stop the program on it, often an earlier run of this command.`,
    );
  }
  await once(server.close(), 'close');
}

/** Throws a `StartupError` for the first missing program or busy port. */
export async function checkPrerequisites({ stack, bindHost }: StackContext): Promise<void> {
  checkPrograms();
  for (const [name, port] of Object.entries(stack.ports)) {
    await checkPortIsFree(name, port, bindHost);
  }
}
