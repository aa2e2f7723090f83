import { screen, waitFor } from '@testing-library/react-native';

import { getNetChargedMinor, type TerminalMode } from '../../fakes/terminal/client';
import { createShop, fakeTerminal, launchApp, openTab, press, type Shop } from '../acceptance';

export async function pressAll(...names: (string | RegExp)[]) {
  for (const name of names) await press(name);
}

/** Launches a shop with a paired terminal and ten of Coffee at $12.00, on the Checkout tab. */
export async function launchCheckout(payment: TerminalMode = 'approve') {
  const shop = await createShop();
  await Promise.all([
    shop.addProduct(),
    shop.pairTerminal(),
    fakeTerminal.setBehavior(shop.terminalId, { payment }),
  ]);
  const app = await launchApp(shop);
  await openTab('Checkout');
  return { shop, app };
}

/** Resolves once the terminal is asking for the card for one Coffee. */
export async function launchAtWaitingForCard(payment: TerminalMode = 'manual') {
  const { shop, app } = await launchCheckout(payment);
  await pressAll('Add Coffee', 'Review', 'Collect payment');
  await waitFor(async () =>
    expect(await fakeTerminal.listOperations(shop.terminalId)).toHaveLength(1),
  );
  return { shop, app };
}

export function findReceipt() {
  return screen.findByRole('button', { name: 'New sale' });
}

export async function getChargedMinor(shop: Shop) {
  return getNetChargedMinor(await fakeTerminal.listOperations(shop.terminalId));
}

/** Waits until the shop's sales on the server, oldest first, match `expectedSales`. */
export function expectSales(shop: Shop, expectedSales: object[]) {
  return waitFor(async () => {
    const sales = await shop.readDocuments('transactions');
    expect(sales.sort((first, second) => first.createdAt - second.createdAt)).toMatchObject(
      expectedSales,
    );
  });
}
