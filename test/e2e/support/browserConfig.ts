import '../../../dev/stack/setUpEnvironment';

import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { currentStack } from '../../../dev/stack/currentStack';
import { findChromium } from '../../../dev/stack/findExecutable';
import { ROOT_DIRECTORY } from '../../../dev/stack/paths';

// Playwright empties its output directory, so concurrent runs need one each. Workers inherit the id.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

/** The settings that the end-to-end tests, the screenshots and the screen benchmark share. */
export const browserConfig: PlaywrightTestConfig = {
  outputDir: path.join(ROOT_DIRECTORY, 'test-results', process.env.PLAYWRIGHT_RUN_ID),
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: currentStack.urls.app,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    permissions: ['camera'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
};
