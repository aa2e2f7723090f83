import { spawn, spawnSync } from 'node:child_process';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { StartupError, type Service } from './Service';

const START_TIMEOUT_MS = 240_000;
const STOP_TIMEOUT_MS = 30_000;

export interface ProcessOptions {
  /** Names the process in messages. */
  label: string;
  command: string;
  args: string[];
  workingDirectory: string;
  environment: Record<string, string>;
  logPath: string;
  /** Output that shows that the process accepts requests. */
  readyPattern: RegExp;
  /** Also prints the output that follows `readyPattern`. */
  printsOutputWhenReady?: boolean;
  /** Aborting stops a process that is not ready yet. */
  signal: AbortSignal;
  /** Called if the process exits after it was ready and before `close`. */
  onCrash(error: StartupError): void;
}

function listChildPids(pid: number): number[] {
  const { stdout } = spawnSync('pgrep', ['-P', String(pid)], { encoding: 'utf8' });
  return (stdout?.match(/\d+/g) ?? []).map(Number);
}

/** Kills the process group `pid`, and those of its children: the Firebase CLI gives Java its own. */
function killProcessGroups(pid: number): void {
  for (const groupId of [...listChildPids(pid), pid]) {
    try {
      process.kill(-groupId, 'SIGKILL');
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
    }
  }
}

/** Starts a long-running process, writes its output to `logPath`, and resolves once it is ready. */
export async function startProcess(options: ProcessOptions): Promise<Service> {
  const { label, logPath, signal } = options;
  signal.throwIfAborted();
  mkdirSync(path.dirname(logPath), { recursive: true });
  const log = createWriteStream(logPath);

  // In its own process group, the child does not receive Ctrl-C in addition to our SIGINT.
  // The Firebase CLI takes a second SIGINT as an order to exit without saving its data.
  const child = spawn(options.command, options.args, {
    cwd: options.workingDirectory,
    env: { ...process.env, ...options.environment, FORCE_COLOR: '0' },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const exited = new Promise<void>((resolve) => {
    child.once('exit', () => resolve()).once('error', () => resolve());
  });
  const exitError = new StartupError(`${label} stopped unexpectedly. See ${logPath}`);

  let isClosing = false;
  async function close(): Promise<void> {
    isClosing = true;
    child.kill('SIGINT');
    await Promise.race([exited, sleep(STOP_TIMEOUT_MS, undefined, { ref: false })]);
    if (child.pid !== undefined) killProcessGroups(child.pid);
  }

  const ready = new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        log.write(chunk);
        if (options.readyPattern.test(chunk.toString())) resolve();
      });
    }
    void exited.then(() => reject(exitError));
    signal.addEventListener('abort', () => reject(signal.reason));
    const timeoutError = new StartupError(`${label} did not start in time. See ${logPath}`);
    setTimeout(() => reject(timeoutError), START_TIMEOUT_MS).unref();
  });

  try {
    await ready;
  } catch (error) {
    await close();
    throw error;
  }
  if (options.printsOutputWhenReady) {
    child.stdout.pipe(process.stdout);
    child.stderr.pipe(process.stderr);
  }
  void exited.then(() => isClosing || options.onCrash(exitError));
  return { close };
}
