import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../../dev/stack/paths';
import { getButton, test as base } from '../../e2e/support/fixtures';
import { addExtremeValues } from './addExtremeValues';

export { expect, getButton, getTab } from '../../e2e/support/fixtures';
export { LONG_PRODUCT_NAME } from './addExtremeValues';

/** Longer than the app's transitions, which run in JavaScript and so cannot be awaited. */
const TRANSITION_MS = 500;

const SAFE_AREA_INSETS = { regular: { top: 47, bottom: 34 }, small: { top: 20, bottom: 0 } };

/** Presses the buttons named `names`, in order. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

interface Fixtures {
  /** True in the `small` project, whose demo shop also has the values of `addExtremeValues`. */
  isSmall: boolean;
  /** Writes screenshots/<project>/<scenario file>-<name>.png. */
  capture(name: string, otherPage?: Page): Promise<void>;
}

export const test = base.extend<Fixtures>({
  async isSmall({ viewport }, use) {
    await use(viewport?.width === 320);
  },

  async page({ page, context, isSmall }, use) {
    const session = await context.newCDPSession(page);
    const insets = SAFE_AREA_INSETS[isSmall ? 'small' : 'regular'];
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await use(page);
  },

  async signIn({ signIn, isSmall }, use) {
    await use((shopKind, prepare) =>
      signIn(shopKind, async (seller) => {
        if (isSmall && shopKind === 'demo') await addExtremeValues(seller);
        await prepare?.(seller);
      }),
    );
  },

  async capture({ page }, use, { project, file }) {
    await use(async (name, target = page) => {
      await target.waitForTimeout(TRANSITION_MS);
      await target.waitForFunction(() =>
        [...document.images].every((image) => {
          image.loading = 'eager';
          return image.complete;
        }),
      );
      const fileName = `${path.basename(file, '.spec.ts')}-${name}.png`;
      await target.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', project.name, fileName),
      });
    });
  },
});
