import { test as base, expect, type Locator, type Page, type Request } from '@playwright/test';

import { LOOPBACK_HOST } from '../../../dev/stack/addresses';
import { currentStack } from '../../../dev/stack/currentStack';
import { createFakeTerminalClient, type FakeTerminalClient } from '../../fakes/terminal/client';
import { createSeller, type Seller, type ShopKind } from './createSeller';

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

/** Makes the app end its Firestore listeners, for which closing the context leaves no time. */
async function endListeners(page: Page): Promise<void> {
  if (!page.url().startsWith(currentStack.urls.app)) return;
  const isTermination = (request: Request) => request.url().includes('TYPE=terminate');
  // A page that never signed in, or that is closing, sends no such request.
  await Promise.allSettled([
    page.waitForRequest(isTermination, { timeout: 1_000 }).then((request) => request.response()),
    page.evaluate(() => dispatchEvent(new Event('pagehide'))),
  ]);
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
    await use(context);
    await context.setOffline(false);
    await Promise.all(context.pages().map(endListeners));
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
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
