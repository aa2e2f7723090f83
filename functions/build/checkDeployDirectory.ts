// Builds the production functions outside the workspace, installs their dependencies as Cloud Build
// does, and loads them with no setting or secret, as the Firebase CLI does during a deploy.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { endpoints } from '@snaptill/domain';

import { bundleProductionFunctions } from './bundleFunctions';

const EXPECTED_FUNCTION_NAMES = [...Object.keys(endpoints), 'reconcileAllAccounts'].sort();

async function discoverFunctionNames(directory: string): Promise<string[]> {
  const manifestPath = path.join(directory, 'manifest.json');
  execFileSync(process.execPath, ['node_modules/.bin/firebase-functions', '.'], {
    cwd: directory,
    stdio: 'inherit',
    env: {
      FUNCTIONS_CONTROL_API: 'true',
      FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath,
      GCLOUD_PROJECT: 'demo-deploy-check',
      METADATA_SERVER_DETECTION: 'none',
      NODE_ENV: 'production',
    },
  });
  const manifest = JSON.parse(await readFile(manifestPath, 'utf8')) as { endpoints: object };
  return Object.keys(manifest.endpoints).sort();
}

async function checkDeployDirectory(): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'snaptill-functions-'));
  try {
    await bundleProductionFunctions(directory);
    const npmArguments = ['install', '--no-audit', '--no-fund', '--loglevel=error'];
    execFileSync('npm', npmArguments, { cwd: directory, stdio: 'inherit' });
    assert.deepEqual(await discoverFunctionNames(directory), EXPECTED_FUNCTION_NAMES);
    console.log(
      `The deploy directory installs and loads ${EXPECTED_FUNCTION_NAMES.length} functions.`,
    );
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

void checkDeployDirectory();
