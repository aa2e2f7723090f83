import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Order, Product } from '@snaptill/domain';

import { buildLine, buildOrder, type Shop } from '../functions/sales/support/createShop';
import { interruptAt, InterruptionError } from '../functions/sales/support/interruptions';
import { PAYMENT_TIMEOUT_MS, type Scenario, type Step } from './scenarios';

async function playStep(shop: Shop, order: Order, step: Step): Promise<unknown> {
  const buildRequest = () => ({ ...order, attemptId: randomUUID() });
  const collect = () => shop.call('collectPayment', buildRequest());
  switch (step.action) {
    case 'collect':
      return collect();
    case 'double_tap':
      return Promise.all([collect(), collect()]);
    case 'cancel_meanwhile':
      return Promise.all([
        collect(),
        sleep(step.cancelDelayMs).then(() => shop.call('cancelPayment', order)),
      ]);
    case 'before_send':
    case 'after_send':
      return shop
        .call('collectPayment', buildRequest(), interruptAt(step.action, shop.adapter))
        .catch((error: unknown) => {
          if (!(error instanceof InterruptionError)) throw error;
        });
  }
}

async function refundFirstItem(shop: Shop, order: Order): Promise<void> {
  if ((await shop.getSale(order.transactionId)).status !== 'paid') return;
  const selections = [{ lineIndex: 0, qty: 1 }];
  const request = { ...order, refundId: randomUUID(), selections, restock: true };
  await Promise.all([shop.call('refundSale', request), shop.call('refundSale', request)]);
}

async function payCashInstead(shop: Shop, order: Order): Promise<void> {
  const { status, totalMinor } = await shop.call('cancelPayment', order);
  if (status !== 'cancelled') return;
  const cashOrder = buildOrder(order.lines);
  await shop.call('recordCashSale', {
    ...cashOrder,
    tenderedMinor: totalMinor,
    paidAt: shop.getTime(),
  });
}

export async function playScenario(
  shop: Shop,
  products: readonly Product[],
  { items, steps, ending }: Scenario,
): Promise<void> {
  const order = buildOrder(
    items.map(({ productIndex, qty }) => buildLine(products[productIndex] as Product, qty)),
  );
  for (const step of steps) {
    await shop.control.setBehavior(shop.terminalId, step.behavior);
    await playStep(shop, order, step);
    shop.advanceClock(PAYMENT_TIMEOUT_MS);
  }

  if (ending === 'cancel') await shop.call('cancelPayment', order);
  if (ending === 'pay_cash') await payCashInstead(shop, order);
  if (ending === 'refund') await refundFirstItem(shop, order);
}
