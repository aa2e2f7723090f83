import { test as base, expect, type Locator, type Page } from '@playwright/test';

import { LOOPBACK_HOST } from '../../../dev/stack/addresses';
import { currentStack } from '../../../dev/stack/currentStack';
import { common } from '../../../src/i18n/en/common';
import { createFakeTerminalClient, type FakeTerminalClient } from '../../fakes/terminal/client';
import { createSeller, type Seller, type ShopKind } from './createSeller';
import { trackListenChannels } from './trackListenChannels';

/** Metro can take this long to build the first bundle. */
const LAUNCH_TIMEOUT_MS = 90_000;

export interface Fixtures {
  /** Creates a seller, runs `prepare`, and opens the app as that seller, without the sign-in page. */
  signIn(shopKind: ShopKind, prepare?: (seller: Seller) => Promise<unknown>): Promise<Seller>;
  terminal: FakeTerminalClient;
}

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name });
}

/** Returns the topmost visible button whose name is exactly `name`, or matches it. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export const test = base.extend<Fixtures>({
  async context({ context }, use) {
    await context.route(
      ({ protocol, hostname }) => protocol.startsWith('http') && hostname !== LOOPBACK_HOST,
      (route) => route.abort(),
    );
    // Leaves Metro's sockets unconnected, so that a saved file does not reload the page mid-test.
    await context.routeWebSocket(/.*/, () => {});

    const uncaughtErrors: Error[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    const removeListeners = trackListenChannels(context);
    await use(context);
    await removeListeners();
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },

  async page({ page }, use) {
    await use(page);
    // The app's error boundary catches a render error, so it is not among the uncaught errors.
    const crashScreenCount = page.isClosed()
      ? 0
      : await page.getByText(common.crash.action).count();
    expect(crashScreenCount, 'crash screens in the page').toBe(0);
  },

  async signIn({ page }, use) {
    await use(async (shopKind, prepare) => {
      const seller = await createSeller(shopKind);
      await prepare?.(seller);
      await page.goto(`/?account=${seller.uid}`);
      await getTab(page, 'Inventory').waitFor({ timeout: LAUNCH_TIMEOUT_MS });
      return seller;
    });
  },

  terminal: createFakeTerminalClient(currentStack.urls.fakeTerminal),
});

export { expect };
