import { defineConfig } from '@playwright/test';

import { browserConfig } from '../e2e/support/browserConfig';

export default defineConfig(browserConfig, {
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small', use: { viewport: { width: 320, height: 568 } }, grepInvert: /@not-small/ },
  ],
});
