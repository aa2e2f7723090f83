// Generates the iOS and Android projects in a temporary copy, and checks what they declare.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../dev/stack/expoCli';
import { ROOT_DIRECTORY } from '../dev/stack/paths';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins'];
const EXPECTED_ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'VIBRATE'];
const EXPECTED_IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

function generateProjects(directory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'prebuild', '--no-install'], {
    cwd: directory,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'pipe',
    encoding: 'utf8',
  });
}

function checkAndroidProject(directory: string): void {
  const manifest = readFileSync(path.join(directory, 'app/src/main/AndroidManifest.xml'), 'utf8');
  const permissions = (manifest.match(/<uses-permission [^>]+>/g) ?? [])
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => /android:name="[\w.]+\.(\w+)"/.exec(element)?.[1]);
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  console.log(`Android permissions: ${permissions.join(', ')}`);

  const gradleProperties = readFileSync(path.join(directory, 'gradle.properties'), 'utf8');
  assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=\d{3,}$/m);
}

function checkIosProject(directory: string): void {
  const plist = readFileSync(path.join(directory, 'Snaptill/Info.plist'), 'utf8');
  const entries = [...plist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g)];
  assert.deepEqual(entries.map(([, key]) => key).sort(), EXPECTED_IOS_PERMISSIONS);
  for (const [, key, purpose = ''] of entries) {
    assert.match(purpose, /^Snaptill /, `${key} has a library's default text: "${purpose}"`);
    console.log(`iOS ${key}: ${purpose}`);
  }
}

const projectDirectory = mkdtempSync(path.join(os.tmpdir(), 'snaptill-prebuild-'));
try {
  generateProjects(projectDirectory);
  checkAndroidProject(path.join(projectDirectory, 'android'));
  checkIosProject(path.join(projectDirectory, 'ios'));
} finally {
  rmSync(projectDirectory, { recursive: true });
}
