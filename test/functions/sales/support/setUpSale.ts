import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { getNetChargedMinor, startFakeTerminal } from '../../../fakes/terminal';
import { buildLine, buildOrder, createShop } from './createShop';

export const PAYMENT_TIMEOUT_MS = 120_000;
/** The age at which NotFound proves that a request was never delivered. */
export const UNDELIVERED_AGE_MS = 180_000;
export const DAY_MS = 24 * 60 * 60 * 1000;
/** Dependencies under which a call stops waiting for the terminal after half a second. */
export const SHORT_TIMEOUT = { paymentTimeoutMs: 500 };

let terminalServer;

beforeAll(async () => {
  terminalServer = await startFakeTerminal({ port: 0 });
});

afterAll(() => terminalServer.close());

/** Returns a new shop with an order of 2 × 12.00 from a stock of 10, and shorthands for both. */
export async function setUpSale(behavior = {}) {
  const shop = await createShop(terminalServer.url);
  const product = await shop.addProduct();
  const order = buildOrder([buildLine(product, 2)]);
  const { transactionId } = order;
  const setBehavior = (nextBehavior) => shop.control.setBehavior(shop.terminalId, nextBehavior);
  const listOperations = () => shop.control.listOperations(shop.terminalId);
  const collect = (overrides?) =>
    shop.call('collectPayment', { ...order, attemptId: randomUUID() }, overrides);
  await setBehavior(behavior);

  return {
    shop,
    product,
    order,
    transactionId,
    setBehavior,
    listOperations,
    collect,
    cancel: () => shop.call('cancelPayment', order),
    check: () => shop.call('checkPayment', { transactionId }),
    payCash: (fields?) =>
      shop.call('recordCashSale', {
        ...order,
        tenderedMinor: 5000,
        paidAt: shop.getTime(),
        ...fields,
      }),
    pressButton: (button) => shop.control.pressButton(shop.terminalId, button),
    getStock: () => shop.getStock(product.id),
    getChargedMinor: async () => getNetChargedMinor(await listOperations()),
    /** Collects until the timeout, and leaves the clock at 121 s. */
    async collectUntilTimeout() {
      const sale = await collect(SHORT_TIMEOUT);
      shop.advanceClock(PAYMENT_TIMEOUT_MS + 1000);
      return sale;
    },
    async waitUntilPending() {
      while (!(await listOperations()).some(({ status }) => status === 'pending')) await sleep(10);
    },
  };
}
