import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { currentStack } from '../../../dev/stack/currentStack';
import { createNexoTerminal } from '../../../functions/src/adapters/nexo';
import { createSaleContext, type PaymentTerminal } from '../../../functions/src/sales';
import { getUtcOffsetMinutes } from '../../../src/services/device/getUtcOffsetMinutes';
import { launchApp, openTab, press, type Shop } from '../../support/acceptance';

const VAT = { taxId: 'vat', name: 'VAT', ratePct: 20 };

export const COFFEE = { nameSnapshot: 'Coffee', unitPriceMinor: 1200, qty: 2, taxSnapshot: [VAT] };
export const BREAD = { nameSnapshot: 'Bread', unitPriceMinor: 500, qty: 1, taxSnapshot: [] };

/** Returns an order on the device's own clock, so that it counts as today's in any time zone. */
export function buildLocalOrder(shop: Shop, lines, fields = {}) {
  return {
    ...shop.buildOrder(lines),
    utcOffsetMinutes: getUtcOffsetMinutes(Date.now()),
    ...fields,
  };
}

export function sellForCash(shop: Shop, lines, fields = {}) {
  const payment = { tenderedMinor: 0, paidAt: Date.now(), ...fields };
  return shop.call('recordCashSale', { ...buildLocalOrder(shop, lines), ...payment });
}

export async function sellByCard(shop: Shop, lines) {
  await shop.pairTerminal();
  return shop.call('collectPayment', { ...buildLocalOrder(shop, lines), attemptId: randomUUID() });
}

/** Returns a context whose requests reach the terminal, but time out without any response. */
export function createLostResponseContext(shop: Shop) {
  const nexoTerminal = createNexoTerminal({
    url: `${currentStack.urls.fakeTerminal}/sync`,
    authHeaderName: 'x-api-key',
    authHeaderValue: 'test',
    saleId: 'snaptill',
  });
  const terminal: PaymentTerminal = {
    getStatus: async () => 'online',
    async sendRequest(request) {
      await nexoTerminal.sendRequest(request, new AbortController().signal);
      return { type: 'unknown' };
    },
    queryOutcome: async () => ({ type: 'unknown' }),
    abortPayment: async () => {},
  };
  // The clock stands still, so that the request cannot expire before it is sent.
  const time = Date.now();
  const timing = { getTime: () => time, paymentTimeoutMs: 1, pollIntervalMs: 1 };
  return createSaleContext({ db: shop.db, getTerminal: () => terminal, ...timing });
}

/** Lets each call of `functionName` run, then fails it as a lost connection would. */
export function dropResponses(functionName: string) {
  const realFetch = fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await realFetch(url, options);
    if (String(url).endsWith(`/${functionName}`)) throw new TypeError('Network request failed');
    return response;
  });
}

export async function openSales(shop: Shop) {
  const app = await launchApp(shop);
  await openTab('Sales');
  return app;
}

/** Launches the app and opens the receipt of the shop's first sale. */
export async function openFirstReceipt(shop: Shop) {
  const app = await openSales(shop);
  await press(/#1$/);
  await screen.findByText('Receipt #1');
  return app;
}
