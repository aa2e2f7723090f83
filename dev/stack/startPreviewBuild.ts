import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

import { startHttpServer } from '../../test/fakes/startHttpServer';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli';
import { DEV_DIRECTORY, getOutputDirectory } from './paths';
import type { Service } from './Service';
import type { StackContext } from './StackContext';

/** Builds the browser preview once, in production mode, and serves it on the app's port. */
export async function startPreviewBuild({ stack, signal }: StackContext): Promise<Service> {
  const previewDirectory = path.join(getOutputDirectory(stack.name), 'preview');
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', previewDirectory],
    { cwd: DEV_DIRECTORY, env: { ...process.env, ...EXPO_ENVIRONMENT }, signal },
  );

  const app = express();
  app.use(express.static(previewDirectory));
  app.get('/sign-in', (_request, response) => {
    response.sendFile('index.html', { root: previewDirectory });
  });
  return startHttpServer(app, stack.ports.app);
}
