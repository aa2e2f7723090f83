import { existsSync } from 'node:fs';
import path from 'node:path';

import { StartupError } from './Service';

export function findExecutable(name: string): string | undefined {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return directories.map((directory) => path.join(directory, name)).find(existsSync);
}

/** Returns `CHROMIUM_PATH`, or else the first Chromium or Chrome on PATH. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome'].map(findExecutable).find(Boolean);
  if (executablePath) return executablePath;
  throw new StartupError('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
}
