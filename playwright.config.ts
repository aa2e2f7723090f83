import { defineConfig } from '@playwright/test';

import { browserConfig } from './test/e2e/support/browserConfig';

export default defineConfig(browserConfig, { testDir: 'test/e2e' });
