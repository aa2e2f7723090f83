import path from 'node:path';

import { LOOPBACK_HOST } from './addresses';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli';
import { DEV_DIRECTORY, getOutputDirectory } from './paths';
import type { Service } from './Service';
import type { StackContext } from './StackContext';
import { startProcess } from './startProcess';

/** Serves the dev entry to Expo Go, simulators and the browser, with fast refresh. */
export function startMetro({ stack, bindHost, signal, onCrash }: StackContext): Promise<Service> {
  const hostOption = bindHost === LOOPBACK_HOST ? '--localhost' : '--lan';
  return startProcess({
    label: 'Expo',
    command: process.execPath,
    args: [EXPO_CLI_PATH, 'start', '--go', hostOption, '--port', String(stack.ports.app)],
    workingDirectory: DEV_DIRECTORY,
    environment: { ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: stack.host },
    logPath: path.join(getOutputDirectory(stack.name), 'expo.log'),
    readyPattern: /Waiting on http/,
    printsOutputWhenReady: true,
    signal,
    onCrash,
  });
}
