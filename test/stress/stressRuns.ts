import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  buildLine,
  buildOrder,
  createShop,
  type Shop,
} from '../functions/sales/support/createShop';
import { getAdminFirestore } from '../support/emulator';
import { auditShop, type Audit } from './auditShop';
import { playScenario } from './playScenario';
import { generateScenarios, PAYMENT_TIMEOUT_MS, PRODUCT_PRICES, type Scenario } from './scenarios';

const SHOP_COUNT = 8;
const RECOVERY_DELAY_MS = 10 * 60_000;

/** Ends the faults, approves what still waits on the terminal, then reconciles once. */
async function recoverShop(shop: Shop): Promise<void> {
  await shop.control.setBehavior(shop.terminalId, { payment: 'approve', reversal: 'approve' });
  await sleep(3 * PAYMENT_TIMEOUT_MS);
  for (const { id, status } of await shop.control.listOperations(shop.terminalId)) {
    if (status === 'pending') await shop.control.pressButton(shop.terminalId, 'approve', id);
  }
  shop.advanceClock(RECOVERY_DELAY_MS);
  // The default timeout applies, so that a slow machine leaves no new reversal unresolved.
  await shop.reconcile({ paymentTimeoutMs: undefined });
}

async function runShop(terminalUrl: string, scenarios: readonly Scenario[]): Promise<Audit> {
  const shop = await createShop(terminalUrl, { paymentTimeoutMs: PAYMENT_TIMEOUT_MS });
  const products = await Promise.all(
    PRODUCT_PRICES.map((priceMinor) => shop.addProduct({ priceMinor })),
  );
  for (const scenario of scenarios) await playScenario(shop, products, scenario);
  await recoverShop(shop);
  return auditShop(shop, products);
}

/** Runs `saleCount` seeded sales with faults, divided among shops that work in parallel. */
export async function runFaultySales(
  terminalUrl: string,
  seed: number,
  saleCount: number,
): Promise<Audit> {
  const scenarios = generateScenarios(seed, saleCount);
  const audits = await Promise.all(
    Array.from({ length: SHOP_COUNT }, (_, shopIndex) =>
      runShop(
        terminalUrl,
        scenarios.filter((_scenario, index) => index % SHOP_COUNT === shopIndex),
      ),
    ),
  );
  return {
    sales: audits.flatMap((audit) => audit.sales),
    operations: audits.flatMap((audit) => audit.operations),
    violations: audits.flatMap((audit) => audit.violations),
  };
}

/** Pays `saleCount` sales of one product at the same time. */
export async function runConcurrentSales(terminalUrl: string, saleCount: number): Promise<Audit> {
  const shop = await createShop(terminalUrl);
  const product = await shop.addProduct();
  await Promise.all(
    Array.from({ length: saleCount }, () =>
      shop.call('collectPayment', { ...buildOrder([buildLine(product)]), attemptId: randomUUID() }),
    ),
  );
  return auditShop(shop, [product]);
}

/** Pays one sale whose product is deleted while the terminal processes the payment. */
export async function runDeletedProductSale(terminalUrl: string): Promise<Audit> {
  const shop = await createShop(terminalUrl);
  const product = await shop.addProduct();
  const productRef = getAdminFirestore().doc(`products/${product.id}`);
  const tombstone = { id: product.id, ownerId: shop.uid, isDeleted: true, updatedAt: 2 };
  const { adapter } = shop;
  const terminal: typeof adapter = {
    ...adapter,
    sendRequest: (...parameters) =>
      productRef.set(tombstone).then(() => adapter.sendRequest(...parameters)),
  };

  const request = { ...buildOrder([buildLine(product)]), attemptId: randomUUID() };
  await shop.call('collectPayment', request, { getTerminal: () => terminal });

  const audit = await auditShop(shop, []);
  if ((await shop.getStock(product.id)) !== undefined)
    audit.violations.push('tombstone has a stock');
  return audit;
}
