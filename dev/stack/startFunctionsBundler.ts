import path from 'node:path';

import { bundleFunctions } from '../../functions/build/bundleFunctions';
import { DEV_DIRECTORY, getOutputDirectory } from './paths';
import type { Service } from './Service';
import type { StackContext } from './StackContext';

/** Bundles the dev functions entry. On the dev stack it rebuilds on change and the emulator reloads. */
export async function startFunctionsBundler({ stack }: StackContext): Promise<Service> {
  const bundle = await bundleFunctions({
    entryPoint: path.join(DEV_DIRECTORY, 'functions/index.ts'),
    outputDirectory: path.join(getOutputDirectory(stack.name), 'functions'),
    watch: stack.name === 'dev',
  });
  return { close: bundle.dispose };
}
