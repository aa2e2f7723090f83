// Builds the production app for iOS and Android, and the production functions. Fails if bytecode
// exceeds its size limit, or if a bundle contains a fake, a stand-in or a test login.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { DEV_PROVIDER_ID } from '../dev/accounts/devOidcConfig';
import { PROJECT_ID } from '../dev/stack/addresses';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../dev/stack/expoCli';
import { ROOT_DIRECTORY } from '../dev/stack/paths';
import { bundleProductionFunctions } from '../functions/build/bundleFunctions';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 8_000_000;
const DEV_MODULE_PATTERN = /^\/?(dev|test|bench)\//;
const DEV_STRINGS = [PROJECT_ID, DEV_PROVIDER_ID, 'Demo shop', 'Empty account', 'FAKE_'];

function exportApp(outputDirectory: string, options: string[]): void {
  const args = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'export', ...args, ...options, '--output-dir', outputDirectory],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function findBundle(outputDirectory: string, platform: string, extension: string): string {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  assert(fileName, `${directory} has no ${extension} file`);
  return path.join(directory, fileName);
}

function assertNoDevCode(label: string, code: string, modulePaths: string[]): void {
  assert(
    modulePaths.some((modulePath) => modulePath.includes('packages/domain/')),
    `the module list of ${label} lacks packages/domain, so it was not read correctly`,
  );
  const findings = [
    ...modulePaths.filter((modulePath) => DEV_MODULE_PATTERN.test(modulePath)),
    ...DEV_STRINGS.filter((text) => code.includes(text)),
  ];
  assert.deepEqual(findings, [], `${label} contains dev code: ${findings.join(', ')}`);
  console.log(`${label}: no dev code in ${modulePaths.length} modules`);
}

function checkBytecodeSize(outputDirectory: string): void {
  exportApp(outputDirectory, []);
  for (const platform of PLATFORMS) {
    const { size } = statSync(findBundle(outputDirectory, platform, '.hbc'));
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode`);
    assert(size < MAX_BYTECODE_BYTES, `${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
}

function checkAppModules(outputDirectory: string): void {
  exportApp(outputDirectory, ['--no-bytecode', '--source-maps']);
  for (const platform of PLATFORMS) {
    const bundlePath = findBundle(outputDirectory, platform, '.js');
    const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
      sources: string[];
    };
    assertNoDevCode(platform, readFileSync(bundlePath, 'utf8'), sourceMap.sources);
  }
}

async function checkFunctionsModules(outputDirectory: string): Promise<void> {
  await bundleProductionFunctions(outputDirectory);
  const code = readFileSync(path.join(outputDirectory, 'index.js'), 'utf8');
  // esbuild starts each module with a comment that holds its path.
  assertNoDevCode('functions', code, code.match(/(?<=^\/\/ )\S+$/gm) ?? []);
}

async function main(): Promise<void> {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'snaptill-bundles-'));
  try {
    await checkFunctionsModules(path.join(directory, 'functions'));
    checkAppModules(path.join(directory, 'javascript'));
    checkBytecodeSize(path.join(directory, 'bytecode'));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

void main();
