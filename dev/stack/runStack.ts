import './setUpEnvironment';

import { rmSync } from 'node:fs';

import { getStack, LOOPBACK_HOST } from './addresses';
import { checkPrerequisites } from './checkPrerequisites';
import { currentStack } from './currentStack';
import { getOutputDirectory } from './paths';
import { combineServices, StartupError, type Service } from './Service';
import type { StackContext } from './StackContext';
import { startEmulators } from './startEmulators';
import { startFakes } from './startFakes';
import { startFunctionsBundler } from './startFunctionsBundler';
import { startWebServers } from './startWebServers';

type StartService = (context: StackContext) => Promise<Service>;

export interface StackOptions {
  /** This computer's address on the network. Without it, everything binds to loopback. */
  lanHost?: string;
  /** Serves the app. Tests without a browser leave it out. */
  startApp?: StartService;
}

/** Rejects only after every promise has settled, so that no service starts after the clean-up. */
async function waitForAll(promises: unknown[]): Promise<void> {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}

/**
 * Starts the current stack, runs `task`, and stops the stack. The context's `signal` aborts on Ctrl-C and when
 * a part of the stack crashes. Sets the process's exit code if anything fails.
 */
export async function runStack(
  { lanHost, startApp }: StackOptions,
  task: (context: StackContext) => Promise<void>,
): Promise<void> {
  const stack = getStack(currentStack.name, lanHost);
  const bindHost = lanHost ? '0.0.0.0' : LOOPBACK_HOST;
  const controller = new AbortController();
  const { signal } = controller;
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => controller.abort());

  const context: StackContext = {
    stack,
    bindHost,
    signal,
    onCrash: (error) => controller.abort(error),
  };
  const services: Service[] = [];
  async function start(startService: StartService): Promise<void> {
    try {
      services.push(await startService(context));
    } catch (error) {
      controller.abort(error);
      throw error;
    }
  }

  try {
    await checkPrerequisites(context);
    console.log(`Starting the ${stack.name} stack…`);
    rmSync(getOutputDirectory(stack.name), { recursive: true, force: true });
    await start(startFunctionsBundler);
    await start(startFakes);
    await start(startWebServers);
    await waitForAll([start(startEmulators), startApp && start(startApp)]);
    await task(context);
  } catch (error) {
    controller.abort(error);
  }

  const reason: unknown = signal.reason;
  if (reason instanceof Error && reason.name !== 'AbortError') {
    console.error(reason instanceof StartupError ? reason.message : reason);
    process.exitCode = 1;
  }
  await combineServices(services).close();
}
